import { screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import { chooseOption } from '../../../test/formActions';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import {
  AS_OWNER,
  AS_SAM,
  buildTime,
  buildVisit,
  jo,
  sam,
  startClockInEachTest,
} from '../../../test/workday';
import { ROUTES } from '../../routeNames';

startClockInEachTest();

const renderSchedule = options =>
  renderScreen(ROUTES.SCHEDULE, { ...AS_OWNER, ...options });
const queryButtons = name => screen.queryAllByRole('button', { name });
const chooseDate = async dayLabel => {
  await pressButton(/choose a date/);
  await screen.findByRole('button', { name: 'Next month' });
  await pressButton(dayLabel);
};

test("a free slot books that time for the filter's technician", async () => {
  const { store } = await renderSchedule();
  await chooseOption('Technician', 'Jo Park');

  await pressButton('New job at 2:00 PM');
  await pressButton(/^Client, /);
  await pressButton(/Dana Reyes/);
  await pressButton('Save job');

  await waitFor(() =>
    expect(getQueuedChanges(store)).toMatchObject([
      { payload: { startAt: buildTime('14:00'), assigneeId: jo.id } },
    ]),
  );
});

test('booked time is not a free slot', async () => {
  await renderSchedule({ jobs: [buildVisit('10:00', '11:30')] });

  expect(
    queryButtons(/New job at (9|10|11):[03]0 AM/).map(slot =>
      slot.props.accessibilityLabel.slice(11),
    ),
  ).toEqual(['9:00 AM', '11:30 AM']);
});

test('each of four simultaneous short jobs shows its status as text', async () => {
  const statuses = ['scheduled', 'in_progress', 'completed', 'cancelled'];
  await renderSchedule({
    jobs: statuses.map(status => buildVisit('10:00', '10:15', { status })),
  });

  expect(
    screen.getAllByText(/^(Scheduled|In progress|Completed|Cancelled)/),
  ).toHaveLength(4);
});

test('a technician has no free slots and no filter', async () => {
  await renderSchedule(AS_SAM);

  expect(queryButtons(/New job|Technician/)).toEqual([]);
});

test('the day total leaves out cancelled jobs', async () => {
  await renderSchedule({
    jobs: [
      buildVisit('10:00', '11:00'),
      buildVisit('10:00', '11:00', { status: 'cancelled' }),
    ],
  });

  expect(screen.getByText('1 job')).toBeOnTheScreen();
});

test('the date picker opens a day with its jobs', async () => {
  await renderSchedule({
    jobs: [buildVisit('10:00', '11:00', { day: '2027-03-30' })],
  });

  await chooseDate('Tue 30 March, 1 job');

  expect(
    await screen.findByRole('button', { name: /No heat upstairs/ }),
  ).toBeOnTheScreen();
});

test('Overnight: the week lists the job on both days and counts it once', async () => {
  const job = buildVisit('22:30', '23:00', {
    day: '2027-03-12',
    endAt: buildTime('01:15', '2027-03-13'),
  });
  await renderSchedule({ jobs: [job] });

  await pressButton('Week', 'radio');

  expect(queryButtons(/Fri 10:30 PM – Sat 1:15 AM/)).toHaveLength(2);
  expect(screen.getByText('1 job')).toBeOnTheScreen();
});

test('at large text the day is a list with no slots', async () => {
  await renderSchedule({
    jobs: [buildVisit('10:00', '11:00')],
    platform: { textScale: 2 },
  });

  expect(
    screen.getByRole('heading', { name: 'Today, March 9' }),
  ).toBeOnTheScreen();
  expect(queryButtons(/New job at/)).toEqual([]);
});

describe('reassigning', () => {
  const jobs = [
    buildVisit('08:00', '09:00', { title: 'Finished', status: 'completed' }),
    buildVisit('10:00', '11:00', { title: 'First' }),
    buildVisit('12:00', '13:00', { title: 'Second' }),
    buildVisit('14:00', '15:00', { title: 'Third' }),
    buildVisit('10:30', '11:30', { title: 'Ducts', assigneeId: jo.id }),
  ];
  const openSheet = async () => {
    const result = await renderSchedule({ jobs });
    await chooseOption('Technician', sam.name);
    await pressButton('Reassign');
    await chooseOption('Move to', jo.name);
    return result;
  };

  test('moves the selected open jobs together', async () => {
    const { store } = await openSheet();

    await pressButton(/^Second/, 'checkbox');
    await pressButton('Move 2 jobs');

    expect(
      getQueuedChanges(store).map(({ payload }) => [
        payload.id,
        payload.changedFields,
      ]),
    ).toEqual([
      [jobs[1].id, { assigneeId: jo.id }],
      [jobs[3].id, { assigneeId: jo.id }],
    ]);
  });

  test("warns of an overlap with the new assignee's job", async () => {
    await openSheet();

    expect(
      screen.getByRole('checkbox', { name: /^First.*Overlaps “Ducts”/ }),
    ).toBeOnTheScreen();
  });
});
