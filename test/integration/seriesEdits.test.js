import { connectDevice } from '../../dev/simulation/connectDevice';
import { createBusiness } from '../../dev/stack/accounts';
import { startStack } from '../../dev/stack/startStack';
import { createId } from '../../src/Core/changes';
import { addDays, buildTimestamp, HOUR_MS } from '../../src/Core/dates';
import { buildJobTimes } from '../../src/Core/jobTimes';
import {
  cancelJobAndLaterJobs,
  saveJobEdit,
} from '../../src/Redux/Jobs/jobThunks';
import { selectFlaggedChanges } from '../../src/Redux/Queue/queueSelectors';
import {
  selectJobById,
  selectJobs,
} from '../../src/Redux/Records/recordSelectors';
import { selectUnsentCount } from '../../src/Redux/Sync/syncSelectors';

const TIME_ZONE = 'America/Chicago';
// A Tuesday. Weekly visits from it cross the clock change of 13 March.
const FIRST_DAY = '2101-03-01';
const WEEKLY = { frequency: 'weekly', count: 5 };
const FILTER_LINE = {
  description: 'Filter',
  quantity: 1,
  unitPriceCents: 2400,
  taxable: true,
  sort: 0,
};

let stack;
let device;

beforeAll(async () => {
  stack = await startStack();
}, 300_000);
afterEach(() => device.kill());
afterAll(() => stack.stop());

const buildTimes = (day, hour, durationMs) =>
  buildJobTimes(buildTimestamp(day, hour * 60, TIME_ZONE), durationMs);

/** The visits as the device shows them, in the order of their occurrences. */
const listVisits = () =>
  device
    .select(selectJobs)
    .values()
    .sort((a, b) => a.occurrenceDate.localeCompare(b.occurrenceDate));

const describeVisits = () =>
  listVisits().map(({ title, status, startAt, endAt, lineItems }) => ({
    title,
    status,
    startAt,
    endAt,
    lines: lineItems.map(({ id, quantity }) => ({ id, quantity })),
  }));

/** Books a series, and takes the owner's device offline once it holds the visits. */
const bookSeries = async (recurrence, firstDay = FIRST_DAY) => {
  const { owner } = await createBusiness(stack, { timezone: TIME_ZONE });
  const client = await owner.api.post('/clients', { name: 'Dana Reyes' });
  await owner.api.post('/jobs', {
    clientId: client.id,
    title: 'Filter change',
    recurrence,
    ...buildTimes(firstDay, 9),
  });
  device = await connectDevice(stack, owner);
  device.setIsOnline(false);
  return listVisits();
};

const editVisit = ({ id }, fields, options) =>
  device.dispatch(
    saveJobEdit(device.select(selectJobById, id), fields, options),
  );

const editLaterVisits = (visit, fields) =>
  editVisit(visit, fields, { includesLaterJobs: true });

const expectSyncToChangeNothing = async () => {
  const expectedVisits = describeVisits();
  device.setIsOnline(true);
  await device.sync();
  expect(device.select(selectFlaggedChanges)).toEqual([]);
  expect(device.select(selectUnsentCount)).toBe(0);
  expect(describeVisits()).toEqual(expectedVisits);
};

describe('the phone predicts what the server makes of', () => {
  test.each([
    ['an edit', ([line]) => [{ ...line, quantity: 3 }]],
    ['the removal', () => []],
  ])('%s of a line that an unsent series edit copied', async (_, edit) => {
    const visits = await bookSeries(WEEKLY);
    await editLaterVisits(visits[0], {
      lineItems: [{ ...FILTER_LINE, id: createId() }],
    });

    await editVisit(visits[2], { lineItems: edit(listVisits()[2].lineItems) });

    await expectSyncToChangeNothing();
  });

  test.each([
    ['unsent', async () => {}],
    ['sent', expectSyncToChangeNothing],
  ])('a series edit after the %s move of one visit', async (_, settleMove) => {
    const visits = await bookSeries(WEEKLY);
    await editVisit(visits[2], buildTimes(addDays(FIRST_DAY, 15), 13));
    await settleMove();
    device.setIsOnline(false);

    await editLaterVisits(visits[0], { title: 'Full service' });

    await expectSyncToChangeNothing();
  });

  test('a cancellation from a visit that was moved past the next one', async () => {
    const visits = await bookSeries(WEEKLY);
    await editVisit(visits[1], buildTimes(addDays(FIRST_DAY, 16), 9));
    await editVisit(visits[3], buildTimes(addDays(FIRST_DAY, 22), 9));

    await device.dispatch(cancelJobAndLaterJobs(listVisits()[1]));

    await expectSyncToChangeNothing();
  });

  test.each([
    ['a new time of day', WEEKLY, FIRST_DAY, FIRST_DAY],
    ['another weekday', WEEKLY, FIRST_DAY, '2101-03-04'],
    [
      'a date that short months lack',
      { frequency: 'monthly', count: 5 },
      '2101-01-05',
      '2101-01-31',
    ],
    [
      'a date in the next month',
      { frequency: 'monthly', interval: 2, count: 4 },
      '2101-01-30',
      '2101-02-02',
    ],
    [
      'the third Thursday',
      { frequency: 'monthly', monthlyMode: 'weekday', count: 5 },
      FIRST_DAY,
      '2101-03-17',
    ],
    [
      'a fifth weekday',
      { frequency: 'monthly', monthlyMode: 'weekday', count: 5 },
      FIRST_DAY,
      '2101-03-30',
    ],
    [
      'another day of the year',
      { frequency: 'yearly' },
      FIRST_DAY,
      '2101-04-06',
    ],
  ])('a series moved to %s', async (_, recurrence, firstDay, newDay) => {
    const visits = await bookSeries(recurrence, firstDay);

    await editLaterVisits(visits[0], buildTimes(newDay, 14, 2 * HOUR_MS));

    await expectSyncToChangeNothing();
  });

  test('two moves of a series, the second from an earlier visit', async () => {
    const visits = await bookSeries(WEEKLY);
    await editLaterVisits(visits[3], buildTimes(addDays(FIRST_DAY, 23), 11));

    await editLaterVisits(visits[1], buildTimes(addDays(FIRST_DAY, 8), 15));

    await expectSyncToChangeNothing();
  });
});
