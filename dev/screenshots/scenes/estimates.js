import { drawSignature } from '../../browser/signature';
import { prepareBillingMember } from '../billingBusiness';
import { buildStepScene, fillSearch, openFromMore } from '../steps';

const prepare = prepareBillingMember('owner');

const tapUnderMore = async (device, buttonNames) => {
  await device.openTab('More');
  for (const buttonName of buttonNames) {
    await device.tap(buttonName);
  }
};

const buildScene = (name, buttonNames, memberFields = { prepare }) => ({
  name,
  ...memberFields,
  arrange: ({ device }) => tapUnderMore(device, buttonNames),
});

export default [
  buildScene('list', [/^Estimates/]),
  buildScene('list-empty', [/^Estimates/], { member: 'emptyOwner' }),
  buildScene('list-technician', [/^Estimates/], {
    prepare: prepareBillingMember('technician'),
  }),
  buildStepScene(
    'no-results',
    { prepare },
    openFromMore('Estimates'),
    fillSearch('Zimmer'),
  ),
  buildScene('new', [/^Estimates/, 'New estimate']),
  buildScene('sent', [/^Estimates/, /^Marcus Oyelaran, EST/]),
  buildScene(
    'signature',
    [/^Estimates/, /^Marcus Oyelaran, EST/, 'Get signature'],
    {
      prepare: prepareBillingMember('technician'),
    },
  ),
  {
    name: 'signed',
    prepare,
    arrange: async ({ device, page }) => {
      await tapUnderMore(device, [
        /^Estimates/,
        /^Marcus Oyelaran, EST/,
        'Get signature',
      ]);
      await drawSignature(page);
    },
  },
  buildScene('approved', [/^Estimates/, /^Grace Lindqvist, EST/]),
  {
    name: 'job-created',
    prepare,
    arrange: async ({ device }) => {
      await tapUnderMore(device, [/^Estimates/, /^Grace Lindqvist, EST/]);
      await device.setOffline(true);
      await device.tap('Create job');
    },
  },
  buildScene('editor', [/^Estimates/, /^Émile Sauvé, EST/, 'Edit estimate']),
  {
    name: 'deposit',
    prepare,
    arrange: async ({ device }) => {
      await tapUnderMore(device, [/^Estimates/, /^Grace Lindqvist, EST/]);
      await device.setOffline(true);
      await device.tap('Add to this job');
      await device.page.getByRole('button', { name: 'Start job' }).waitFor();
      await device.tap('More actions');
      await device.tap('Request deposit');
      await device.tap('25%', 'radio');
    },
  },
  buildScene('price-book', [/^Price book/]),
  buildStepScene(
    'price-book-no-results',
    { prepare },
    openFromMore('Price book'),
    fillSearch('zebra'),
  ),
  buildScene('price-book-item', [/^Price book/, /^After-hours/]),
  buildScene('price-book-empty', [/^Price book/], { member: 'emptyOwner' }),
];
