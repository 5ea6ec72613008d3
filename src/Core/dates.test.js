import {
  addDays,
  addMonths,
  buildTimestamp,
  countDaysBetween,
  getDay,
  getDayBounds,
  getNoonDate,
  getWeekDays,
  HOUR_MS,
} from './dates';

const CHICAGO = 'America/Chicago';

test('the day of a timestamp follows the given time zone', () => {
  expect(getDay('2027-06-16T01:30:00Z', CHICAGO)).toBe('2027-06-15');
});

test.each([
  ['2027-03-14', 23],
  ['2027-06-15', 24],
  ['2027-11-07', 25],
])('%s lasts %i hours in Chicago', (day, expectedHours) => {
  const { startMs, endMs } = getDayBounds(day, CHICAGO);

  expect(endMs - startMs).toBe(expectedHours * HOUR_MS);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const { startMs } = getDayBounds('2027-09-05', 'America/Santiago');

  expect(getDay(startMs - 1, 'America/Santiago')).toBe('2027-09-04');
  expect(getDay(startMs, 'America/Santiago')).toBe('2027-09-05');
});

test('day arithmetic crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test('adding a month to the 31st gives the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('a week runs from Sunday to Saturday', () => {
  const days = getWeekDays('2027-03-09');

  expect([days[0], days[6]]).toEqual(['2027-03-07', '2027-03-13']);
});

test.each([
  ['2027-03-09', '2027-03-09T15:00:00.000Z'],
  ['2027-03-16', '2027-03-16T14:00:00.000Z'],
])('09:00 on %s in Chicago is %s', (day, expected) => {
  expect(buildTimestamp(day, 9 * 60, CHICAGO)).toBe(expected);
});

test('a wall-clock time that a clock change skips moves forward', () => {
  expect(buildTimestamp('2027-03-14', 150, CHICAGO)).toBe(
    '2027-03-14T08:30:00.000Z',
  );
});

test('a picker date converts back to its day', () => {
  const timeZone = 'Pacific/Kiritimati';

  expect(getDay(getNoonDate('2027-03-09', timeZone), timeZone)).toBe(
    '2027-03-09',
  );
});
