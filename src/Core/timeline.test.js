import {
  assignColumns,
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

test('a five-minute job before midnight fills the last half hour of its day', () => {
  const job = { startAt: '2027-03-10T05:50Z', endAt: '2027-03-10T05:55Z' };

  expect(getRange(job, '2027-03-09')).toEqual([23.5 * 60, 24 * 60]);
});

test('a job across the repeated hour of a clock change keeps a positive height', () => {
  const job = { startAt: '2027-11-07T06:45Z', endAt: '2027-11-07T07:15Z' };

  expect(getRange(job, '2027-11-07')).toEqual([105, 135]);
});

test('free slots cover the minutes around a job', () => {
  const slots = buildFreeSlots([{ startMinute: 45, endMinute: 150 }]);

  expect(slots.slice(0, 3).map(toRange)).toEqual([
    [0, 45],
    [150, 180],
    [180, 240],
  ]);
});

describe('assignColumns', () => {
  const getColumns = (...ranges) =>
    assignColumns(
      ranges.map(([startMinute, endMinute]) => ({ startMinute, endMinute })),
    ).map(block => [block.columnIndex, block.columnCount]);

  test('consecutive jobs have one column', () => {
    expect(getColumns([0, 60], [60, 120])).toEqual([
      [0, 1],
      [0, 1],
    ]);
  });

  test('a job reuses the first column that has become free', () => {
    expect(getColumns([0, 60], [30, 180], [60, 120])).toEqual([
      [0, 2],
      [1, 2],
      [0, 2],
    ]);
  });

  test('an overlap does not narrow a later job', () => {
    expect(getColumns([0, 60], [0, 60], [90, 120])).toEqual([
      [0, 2],
      [1, 2],
      [0, 1],
    ]);
  });
});

test.each([
  ['another day opens at its first job', null, 480],
  ['today opens at a job that the previous hour would cut off', 660, 480],
  ['today opens at the previous hour when no job is recent', 915, 840],
  ['today opens at midnight in its first hour', 20, 0],
])('%s', (_, nowMinute, expectedMinute) => {
  expect(
    getFirstVisibleMinute([{ startMinute: 480, endMinute: 630 }], nowMinute),
  ).toBe(expectedMinute);
});
