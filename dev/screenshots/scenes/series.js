import { buildTimestamp, getToday } from '../../../src/Core/dates';
import { buildJobTimes } from '../../../src/Core/jobTimes';
import { chooseDateOrTime } from '../../browser/jobActions';
import { createBusiness } from '../../stack/accounts';

const prepareSeries = async ({ stack, seed: { timezone } }) => {
  const { owner } = await createBusiness(stack, { timezone });
  const client = await owner.api.post('/clients', { name: 'Dana Reyes' });
  await owner.api.post('/jobs', {
    clientId: client.id,
    title: 'Filter change',
    recurrence: { frequency: 'weekly', interval: 1, count: 4 },
    ...buildJobTimes(buildTimestamp(getToday(timezone), 14 * 60, timezone)),
  });
  return { member: owner };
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

export default [
  { name: 'moved-offline', prepare: prepareSeries, arrange: moveSeriesOffline },
];
