import { buildTimestamp, getDayBounds } from './dates';
import {
  findOverlappingJobs,
  getNextQuarterHour,
  isJobWithin,
  validateJobTimes,
} from './jobTimes';

const CHICAGO = 'America/Chicago';
const buildTime = (day, hour) => buildTimestamp(day, hour * 60, CHICAGO);
const buildVisit = (id, startHour, endHour, fields) => ({
  id,
  assigneeId: 'sam',
  status: 'scheduled',
  startAt: buildTime('2027-03-09', startHour),
  endAt: buildTime('2027-03-09', endHour),
  ...fields,
});
const listShownDays = job =>
  ['2027-03-11', '2027-03-12', '2027-03-13', '2027-03-14'].filter(day =>
    isJobWithin(job, getDayBounds(day, CHICAGO)),
  );

test.each([9, 10])('a 10:00 start with an end at %i:00 is refused', endHour => {
  expect(validateJobTimes(buildVisit('a', 10, endHour))).toBe(
    'End must be after start.',
  );
});

test('a job of exactly 24 hours is accepted', () => {
  const startAt = buildTime('2027-06-15', 8);
  const endAt = buildTime('2027-06-16', 8);

  expect(validateJobTimes({ startAt, endAt })).toBeUndefined();
});

test('DST duration: 08:00 to 08:00 across the end of daylight time is refused', () => {
  const startAt = buildTime('2027-11-06', 8);
  const endAt = buildTime('2027-11-07', 8);

  expect(validateJobTimes({ startAt, endAt })).toBe(
    'A job can last at most 24 hours.',
  );
});

test('Overnight: Friday 22:30 to Saturday 01:15 shows on both days', () => {
  const startAt = buildTime('2027-03-12', 22.5);
  const endAt = buildTime('2027-03-13', 1.25);

  expect(listShownDays({ startAt, endAt })).toEqual([
    '2027-03-12',
    '2027-03-13',
  ]);
});

test('a job that ends at 00:00 shows on the first day only', () => {
  const startAt = buildTime('2027-03-12', 22);
  const endAt = buildTime('2027-03-13', 0);

  expect(listShownDays({ startAt, endAt })).toEqual(['2027-03-12']);
});

test.each([
  ['2027-03-09T15:01:00Z', '2027-03-09T15:15:00.000Z'],
  ['2027-03-09T23:45:00Z', '2027-03-10T00:00:00.000Z'],
])('the quarter hour after %s is %s', (now, expected) => {
  expect(getNextQuarterHour(now)).toBe(expected);
});

test.each([
  ['shares half an hour', buildVisit('b', 10.5, 12), 1],
  ['starts when it ends', buildVisit('b', 11, 12), 0],
  ['is cancelled', buildVisit('b', 10, 11, { status: 'cancelled' }), 0],
  ['has another assignee', buildVisit('b', 10, 11, { assigneeId: 'jo' }), 0],
  ['is the same job', buildVisit('a', 10, 11), 0],
])('overlap with a job that %s', (_, otherJob, expectedCount) => {
  expect(findOverlappingJobs(buildVisit('a', 10, 11), [otherJob])).toHaveLength(
    expectedCount,
  );
});

test('unassigned jobs do not overlap each other', () => {
  const [job, otherJob] = ['a', 'b'].map(id =>
    buildVisit(id, 10, 11, { assigneeId: null }),
  );

  expect(findOverlappingJobs(job, [otherJob])).toEqual([]);
});
