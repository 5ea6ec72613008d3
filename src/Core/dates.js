import moment from 'moment-timezone';

/*
 * A "day" is a calendar date, YYYY-MM-DD, in the organisation's time zone; days
 * compare as strings. A "timestamp" is an instant: an ISO string, a Date or
 * epoch milliseconds. To filter a large table by day, compare toMilliseconds
 * with one getDayBounds result instead of calling getDay for each record.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

const DAY_FORMAT = 'YYYY-MM-DD';

export const toMilliseconds = timestamp =>
  typeof timestamp === 'string' ? Date.parse(timestamp) : Number(timestamp);

export const toIsoString = timestamp =>
  new Date(toMilliseconds(timestamp)).toISOString();

export const getDay = (timestamp, timeZone) =>
  moment.tz(toMilliseconds(timestamp), timeZone).format(DAY_FORMAT);

export const getToday = timeZone => getDay(Date.now(), timeZone);

export const addDays = (day, dayCount) =>
  toIsoString(Date.parse(day) + dayCount * DAY_MS).slice(0, 10);

export const addMonths = (day, monthCount) =>
  moment.utc(day).add(monthCount, 'months').format(DAY_FORMAT);

/** Positive when toDay is after fromDay. */
export const countDaysBetween = (fromDay, toDay) =>
  (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;

/** 0 is Sunday. */
export const getWeekday = day => new Date(Date.parse(day)).getUTCDay();

export const listDays = (firstDay, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));

/** The seven days, from Sunday, of the week that contains day. */
export const getWeekDays = day => listDays(addDays(day, -getWeekday(day)), 7);

/** The epoch milliseconds at which day starts (inclusive) and ends (exclusive). */
export const getDayBounds = (day, timeZone) => ({
  startMs: moment.tz(day, DAY_FORMAT, timeZone).valueOf(),
  endMs: moment.tz(addDays(day, 1), DAY_FORMAT, timeZone).valueOf(),
});

/** Wall-clock minutes since midnight. */
export const getMinuteOfDay = (timestamp, timeZone) => {
  const localTime = moment.tz(toMilliseconds(timestamp), timeZone);
  return localTime.hours() * 60 + localTime.minutes();
};

/** The ISO timestamp of a wall-clock time on day. A time that a clock change skips moves forward. */
export const buildTimestamp = (day, minuteOfDay, timeZone) => {
  const [year, month, date] = day.split('-').map(Number);
  const hour = Math.floor(minuteOfDay / 60);
  return moment
    .tz([year, month - 1, date, hour, minuteOfDay % 60], timeZone)
    .toISOString();
};

/** Noon of day as a Date, for a date picker's `value`; getDay converts its result back. */
export const getNoonDate = (day, timeZone) =>
  new Date(buildTimestamp(day, 12 * 60, timeZone));

/** False for a period that ends exactly at midnight. */
export const crossesMidnight = (startAt, endAt, timeZone) =>
  getDay(startAt, timeZone) !== getDay(toMilliseconds(endAt) - 1, timeZone);
