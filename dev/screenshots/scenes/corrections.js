import { buildTimestamp, getToday } from '../../../src/Core/dates';
import { buildJobTimes } from '../../../src/Core/jobTimes';
import { chooseDateOrTime } from '../../browser/jobActions';
import { createBusiness } from '../../stack/accounts';
import { createExcessDeposit } from '../../stack/excessDeposit';

/** Returns a scene's `prepare`, which calls createRecords(api, client, timezone) in a new business. */
const prepareBusiness =
  createRecords =>
  async ({ stack, seed: { timezone } }) => {
    const { owner } = await createBusiness(stack, { timezone });
    const client = await owner.api.post('/clients', { name: 'Dana Reyes' });
    await createRecords(owner.api, client, timezone);
    return { member: owner };
  };

const prepareSeries = prepareBusiness((api, client, timezone) =>
  api.post('/jobs', {
    clientId: client.id,
    title: 'Filter change',
    recurrence: { frequency: 'weekly', interval: 1, count: 4 },
    ...buildJobTimes(buildTimestamp(getToday(timezone), 14 * 60, timezone)),
  }),
);

const prepareDeposit = paidCents =>
  prepareBusiness((api, client) => createExcessDeposit(api, client, paidCents));

const openRepeatSheet = async ({ device }) => {
  await device.tap('Filter change');
  await device.tap('More actions');
  await device.tap('Change repeat');
  await device.page.getByRole('button', { name: 'Set repeat' }).waitFor();
};

const moveSeriesOffline = async ({ device }) => {
  await device.tap('All jobs');
  await device.page.getByText('4 jobs').filter({ visible: true }).waitFor();
  await device.setOffline(true);
  await device.tap(/^Filter change.*Today/);
  await device.tap('Edit job');
  await chooseDateOrTime(device, 'Start time', '16:00');
  await device.tap('Save job');
  await device.tap('This and later jobs');
  await device.page.getByRole('button', { name: 'Start job' }).waitFor();
  await device.tap('Back');
};

const openInvoice = async ({ device }) => {
  await device.openTab('Invoices');
  await device.tap(/^Dana Reyes, INV-0001/);
};

const openRefundQuestion = async ({ device }) => {
  await openInvoice({ device });
  await device.tap('Record refund');
};

export default [
  { name: 'series-moved', prepare: prepareSeries, arrange: moveSeriesOffline },
  { name: 'repeat', prepare: prepareSeries, arrange: openRepeatSheet },
  {
    name: 'repeat-offline',
    prepare: prepareSeries,
    arrange: async ({ device, page }) => {
      await openRepeatSheet({ device });
      await device.setOffline(true);
      await device.tap('Set repeat');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'deposit-paid',
    prepare: prepareDeposit(15000),
    arrange: openInvoice,
  },
  {
    name: 'deposit-unpaid',
    prepare: prepareDeposit(5000),
    arrange: openInvoice,
  },
  {
    name: 'deposit-refund',
    prepare: prepareDeposit(15000),
    arrange: openRefundQuestion,
  },
  {
    name: 'deposit-reduced',
    prepare: prepareDeposit(15000),
    arrange: async ({ device, page }) => {
      await openRefundQuestion({ device });
      await device.tap('Yes, record it');
      await page.getByText('$40.00 refund recorded.').waitFor();
      await device.tap('Back');
      await device.tap(/^Dana Reyes, INV-0002/);
    },
  },
];
