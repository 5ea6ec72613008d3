import moment from 'moment-timezone';

import {
  countDaysBetween,
  crossesMidnight,
  getDay,
  MINUTE_MS,
  toMilliseconds,
} from './dates';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a day (YYYY-MM-DD) with a moment pattern. */
export const formatDayAs = (day, pattern) => moment.utc(day).format(pattern);

const formatWithYear = (day, today, pattern) =>
  formatDayAs(
    day,
    day.slice(0, 4) === today?.slice(0, 4) ? pattern : `${pattern}, YYYY`,
  );

const getRelativeDayName = (day, today) =>
  RELATIVE_DAY_NAMES[countDaysBetween(today, day)];

/** "Mar 9"; "Mar 9, 2026" when today is omitted or in another year. */
export const formatDay = (day, today) => formatWithYear(day, today, 'MMM D');

/** "Tuesday, March 9", with the year as in formatDay. */
export const formatLongDay = (day, today) =>
  formatWithYear(day, today, 'dddd, MMMM D');

/** "Today", "Tomorrow", "Yesterday" or "Tue, Mar 9". */
export const formatRelativeDay = (day, today) =>
  getRelativeDayName(day, today) ?? formatWithYear(day, today, 'ddd, MMM D');

/** "Today, March 9" or "Friday, March 12", for a date field. */
export const formatFieldDay = (day, today) => {
  const relativeName = getRelativeDayName(day, today);
  return relativeName
    ? `${relativeName}, ${formatDayAs(day, 'MMMM D')}`
    : formatLongDay(day, today);
};

/** "today", "tomorrow", "yesterday" or "Mar 9", inside a sentence. */
export const formatInlineDay = (day, today) =>
  getRelativeDayName(day, today)?.toLowerCase() ?? formatDay(day, today);

const toLocalTime = (timestamp, timeZone) =>
  moment.tz(toMilliseconds(timestamp), timeZone);

/** "9:40 AM" */
export const formatTime = (timestamp, timeZone) =>
  toLocalTime(timestamp, timeZone).format('h:mm A');

/** "9:30 – 11:00 AM", "11:00 AM – 1:00 PM" or "Fri 10:30 PM – Sat 1:15 AM". */
export const formatTimeRange = (startAt, endAt, timeZone) => {
  const start = toLocalTime(startAt, timeZone);
  const end = toLocalTime(endAt, timeZone);
  if (crossesMidnight(startAt, endAt, timeZone)) {
    return `${start.format('ddd h:mm A')} – ${end.format('ddd h:mm A')}`;
  }
  const sharesPeriod = start.format('D A') === end.format('D A');
  return `${start.format(sharesPeriod ? 'h:mm' : 'h:mm A')} – ${end.format('h:mm A')}`;
};

/** "Today, 9:40 AM" or "Tue, Mar 9, 9:40 AM". */
export const formatDateTime = (timestamp, timeZone, today) =>
  `${formatRelativeDay(getDay(timestamp, timeZone), today)}, ${formatTime(timestamp, timeZone)}`;

/** "9:40 AM" when the timestamp is today, otherwise as formatDateTime. */
export const formatRecentTime = (timestamp, timeZone, today) =>
  getDay(timestamp, timeZone) === today
    ? formatTime(timestamp, timeZone)
    : formatDateTime(timestamp, timeZone, today);

/** "45 min", "2 hr" or "1 hr 30 min", rounded down to whole minutes. */
export const formatDuration = durationMs => {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
};

/** "9:30 AM", for wall-clock minutes since midnight. */
export const formatMinuteOfDay = minuteOfDay =>
  formatTime(minuteOfDay * MINUTE_MS, 'UTC');

/** "09:40", the value of a time field. */
export const formatClockTime = (timestamp, timeZone) =>
  toLocalTime(timestamp, timeZone).format('HH:mm');

/** The wall-clock minutes since midnight of a formatClockTime result. */
export const parseClockTime = clockTime =>
  moment.duration(clockTime).asMinutes();
