import { formatDay, formatDayAs } from './dateFormat';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  listDays,
} from './dates';
import { formatCount } from './text';

export const MAX_RECURRENCE_INTERVAL = 52;
export const MAX_RECURRENCE_COUNT = 1000;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const FREQUENCY_UNITS = {
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
const WEEK_ORDINALS = ['first', 'second', 'third', 'fourth', 'last'];

/** 0 for the first such weekday of its month. */
const getWeekIndex = day => Math.floor((Number(day.slice(8)) - 1) / 7);

const getMonthNumber = day =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/**
 * Returns the day of the visit for occurrenceDay, given that the visit for move.occurrenceDay went to move.newDay. A
 * monthly or yearly visit takes the moved visit's position in its own month, such as the third Thursday.
 */
export const followMove = (recurrence, move, occurrenceDay) => {
  if (recurrence.frequency === 'weekly') {
    return addDays(
      occurrenceDay,
      countDaysBetween(move.occurrenceDay, move.newDay),
    );
  }
  const day = addMonths(
    move.newDay,
    getMonthNumber(occurrenceDay) - getMonthNumber(move.occurrenceDay),
  );
  if (
    recurrence.frequency === 'yearly' ||
    recurrence.monthlyMode !== 'weekday'
  ) {
    return day;
  }
  const month = day.slice(0, 7);
  const candidates = listDays(`${month}-01`, 31).filter(
    candidate =>
      candidate.startsWith(month) &&
      getWeekday(candidate) === getWeekday(move.newDay),
  );
  return candidates[getWeekIndex(move.newDay)] ?? candidates.at(-1);
};

/** "the 9th" or "the second Tuesday". A fifth weekday repeats as the month's last. */
export const describeMonthlyMode = (monthlyMode, firstDay) => {
  if (monthlyMode !== 'weekday') {
    return `the ${formatDayAs(firstDay, 'Do')}`;
  }
  return `the ${WEEK_ORDINALS[getWeekIndex(firstDay)]} ${WEEKDAY_NAMES[getWeekday(firstDay)]}`;
};

/** The first visit's weekday and the chosen ones, in order. */
const getRecurrenceWeekdays = (recurrence, firstDay) =>
  [...new Set([getWeekday(firstDay), ...(recurrence.weekdays ?? [])])].sort();

/**
 * The recurrence to send for a series that starts on firstDay. The form keeps
 * only the additional weekdays, so that the first one follows the start date.
 */
export const alignRecurrence = (recurrence, firstDay) =>
  recurrence.frequency === 'weekly'
    ? { ...recurrence, weekdays: getRecurrenceWeekdays(recurrence, firstDay) }
    : recurrence;

const describeDays = (recurrence, firstDay) => {
  if (recurrence.frequency === 'yearly') {
    return formatDayAs(firstDay, 'MMMM D');
  }
  if (recurrence.frequency === 'monthly') {
    return describeMonthlyMode(recurrence.monthlyMode, firstDay);
  }
  const names = getRecurrenceWeekdays(recurrence, firstDay).map(
    weekday => WEEKDAY_NAMES[weekday],
  );
  return names.length === 1
    ? names[0]
    : names.map(name => name.slice(0, 3)).join(', ');
};

const describeEnd = ({ until, count }) => {
  if (until) {
    return `, until ${formatDay(until)}`;
  }
  return count ? `, ${formatCount(count, 'visit')}` : '';
};

/** "Every week" or "Every 2 months" */
export const describeInterval = ({ frequency, interval }) =>
  interval > 1
    ? `Every ${interval} ${FREQUENCY_UNITS[frequency]}s`
    : `Every ${FREQUENCY_UNITS[frequency]}`;

/** "Every 2 weeks on Mon, Thu, 10 visits", for a series that starts on firstDay. */
export const describeRecurrence = (recurrence, firstDay) =>
  `${describeInterval(recurrence)} on ${describeDays(recurrence, firstDay)}${describeEnd(recurrence)}`;

/** Returns the message to show beside the repeat field, or undefined. */
export const validateRecurrence = (recurrence, firstDay) =>
  recurrence?.until && recurrence.until <= firstDay
    ? 'The repeat must end after the first visit.'
    : undefined;

/** Returns the message for a text that is not a whole number from minimum to maximum, or undefined. */
export const validateWholeNumber = (text, minimum, maximum) =>
  /^\d+$/.test(text.trim()) &&
  Number(text) >= minimum &&
  Number(text) <= maximum
    ? undefined
    : `Enter a number from ${minimum} to ${maximum}.`;

/** The repeat sheet's fields for recurrence, which is null for a single job. */
export const buildRepeatValues = (recurrence, firstDay) => ({
  frequency: recurrence?.frequency ?? 'weekly',
  interval: recurrence?.interval ?? 1,
  weekdays: recurrence?.weekdays ?? [],
  monthlyMode: recurrence?.monthlyMode ?? 'date',
  end: ['until', 'count'].find(name => recurrence?.[name]) ?? 'never',
  until: recurrence?.until ?? addMonths(firstDay, 6),
  count: String(recurrence?.count ?? 10),
});

export const parseRepeatValues = values => ({
  frequency: values.frequency,
  interval: values.interval,
  ...(values.frequency === 'weekly' && { weekdays: values.weekdays }),
  ...(values.frequency === 'monthly' && { monthlyMode: values.monthlyMode }),
  ...(values.end === 'until' && { until: values.until }),
  ...(values.end === 'count' && { count: Number(values.count) }),
});
