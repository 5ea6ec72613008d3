import { drawSignature } from '../../browser/signature';
import { prepareBillingMember } from '../billingBusiness';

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
      await device.tap('More actions');
      await device.tap('Request deposit');
      await device.tap('25%', 'radio');
    },
  },
  buildScene('price-book', [/^Price book/]),
  buildScene('price-book-item', [/^Price book/, /^After-hours/]),
  buildScene('price-book-empty', [/^Price book/], { member: 'emptyOwner' }),
];
