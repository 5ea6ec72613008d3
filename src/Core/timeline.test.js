import {
  buildFreeSlots,
  buildJobBlocks,
  getFirstVisibleMinute,
} from './timeline';

const CHICAGO = 'America/Chicago';
const toRange = ({ startMinute, endMinute }) => [startMinute, endMinute];
const getRange = (job, day) => toRange(buildJobBlocks([job], day, CHICAGO)[0]);

test('an overnight job is cut at midnight on both days', () => {
  const job = { startAt: '2027-03-13T04:30Z', endAt: '2027-03-13T07:15Z' };

  expect(getRange(job, '2027-03-12')).toEqual([22.5 * 60, 24 * 60]);
  expect(getRange(job, '2027-03-13')).toEqual([0, 75]);
});

test('a five-minute job before midnight fills the last slot of its day', () => {
  const job = { startAt: '2027-03-10T05:50Z', endAt: '2027-03-10T05:55Z' };

  expect(getRange(job, '2027-03-09')).toEqual([23.5 * 60, 24 * 60]);
});

test('a job across the repeated hour of a clock change keeps a positive height', () => {
  const job = { startAt: '2027-11-07T06:45Z', endAt: '2027-11-07T07:15Z' };

  expect(getRange(job, '2027-11-07')).toEqual([105, 135]);
});

test('free slots cover the minutes around a job', () => {
  const slots = buildFreeSlots([{ startMinute: 45, endMinute: 105 }]);

  expect(slots.slice(0, 4).map(toRange)).toEqual([
    [0, 30],
    [30, 45],
    [105, 120],
    [120, 150],
  ]);
});

test.each([
  ['another day opens at its first job', null, 470],
  ['today opens at a recent job', 600, 470],
  ['today opens at the previous hour when no job is recent', 915, 830],
])('%s', (_, nowMinute, expectedMinute) => {
  expect(getFirstVisibleMinute([{ startMinute: 480 }], nowMinute)).toBe(
    expectedMinute,
  );
});
