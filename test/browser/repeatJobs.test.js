import {
  addLineItem,
  chooseClient,
  chooseDateOrTime,
  fillField,
} from '../../dev/browser/jobActions';
import { waitUntil } from '../../dev/stack/network';
import { formatClockTime } from '../../src/Core/dateFormat';
import { addDays, getDay } from '../../src/Core/dates';
import { sortJobsByStart } from '../../src/Core/jobList';
import { expectVisible, openDevice } from './support';
import { createCrew } from './support/jobFixtures';

const listJobs = async ({ api }) =>
  sortJobsByStart((await api.get('/jobs')).items);

const findVisits = ({ page }, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

test('a weekly series is booked, then its later visits are edited', async () => {
  const { owner, today, timezone } = await createCrew();
  const device = await openDevice({ member: owner });
  await device.tap('New job');
  await chooseClient(device, 'Dana Reyes');
  await fillField(device, 'Title', 'Filter change');
  await chooseDateOrTime(device, 'Start time', '14:00');
  await device.tap(/^Repeat, /);
  await device.tap('After visits', 'radio');
  await fillField(device, 'Number of visits', '4');
  await device.tap('Set repeat');
  await device.tap('Save job');
  await expectVisible(device.page.getByText('Every week', { exact: true }));
  await device.tap('Back');
  await device.tap('All jobs');
  await expectVisible(device.page.getByText('4 jobs'));

  await findVisits(device, 'Filter change').nth(2).click();
  await device.tap('Edit job');
  await fillField(device, 'Title', 'Full service');
  await chooseDateOrTime(device, 'Start time', '16:00');
  await addLineItem(device, {
    description: 'Filter',
    quantity: '1',
    unitPrice: '24',
  });
  await device.tap('Save job');
  await device.tap('This and later jobs');
  await expectVisible(
    device.page.getByRole('heading', { name: 'Full service' }),
  );
  await device.tap('Back');

  await expectVisible(findVisits(device, 'Full service.*4:00 PM').nth(1));
  expect(
    (await listJobs(owner)).map(job => [
      job.title,
      getDay(job.startAt, timezone),
      formatClockTime(job.startAt, timezone),
      job.lineItems.length,
    ]),
  ).toEqual([
    ['Filter change', today, '14:00', 0],
    ['Filter change', addDays(today, 7), '14:00', 0],
    ['Full service', addDays(today, 14), '16:00', 1],
    ['Full service', addDays(today, 21), '16:00', 1],
  ]);
});

test('cancelling this and later jobs leaves the earlier visit', async () => {
  const { owner, bookJob } = await createCrew();
  await bookJob('Filter change', '14:00', '15:00', {
    recurrence: { frequency: 'weekly', interval: 1, count: 3 },
  });
  const device = await openDevice({ member: owner });
  await device.tap('All jobs');
  await expectVisible(device.page.getByText('3 jobs'));
  await findVisits(device, 'Filter change').nth(1).click();

  await device.tap('More actions');
  await device.tap('Cancel job');
  await device.tap('This and later jobs');

  await waitUntil(
    async () => (await listJobs(owner))[2].status === 'cancelled',
    { description: 'the cancellation of the last visit' },
  );
  expect((await listJobs(owner)).map(job => job.status)).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
  ]);
});

test('a weekly series is changed to every 2 weeks', async () => {
  const { owner, bookJob } = await createCrew();
  await bookJob('Filter change', '14:00', '15:00', {
    recurrence: { frequency: 'weekly', interval: 1, count: 3 },
  });
  const device = await openDevice({ member: owner });
  await device.tap('Filter change');

  await device.tap('More actions');
  await device.tap('Change repeat');
  await device.page.getByLabel('How often').selectOption('Every 2 weeks');
  await device.tap('Set repeat');

  await expectVisible(device.page.getByText('Every 2 weeks', { exact: true }));
  await expectVisible(device.page.getByText('Repeat saved.'));
  expect((await listJobs(owner)).map(job => job.status)).toEqual([
    'scheduled',
    'cancelled',
    'scheduled',
    'scheduled',
  ]);
});
