import {
  formatDay,
  formatDuration,
  formatFieldDay,
  formatInlineDay,
  formatRecentTime,
  formatRelativeDay,
  formatTimeRange,
} from './dateFormat';
import { MINUTE_MS } from './dates';

const CHICAGO = 'America/Chicago';
const TODAY = '2027-03-09';

test.each([
  [formatDay, '2027-03-09', 'Mar 9'],
  [formatDay, '2026-12-31', 'Dec 31, 2026'],
  [formatRelativeDay, '2027-03-08', 'Yesterday'],
  [formatRelativeDay, '2027-03-12', 'Fri, Mar 12'],
  [formatInlineDay, '2027-03-10', 'tomorrow'],
  [formatFieldDay, '2027-03-09', 'Today, March 9'],
  [formatFieldDay, '2027-03-12', 'Friday, March 12'],
])('%p shows %s as %s', (format, day, expected) => {
  expect(format(day, TODAY)).toBe(expected);
});

test.each([
  ['2027-03-09T15:30Z', '2027-03-09T17:00Z', '9:30 – 11:00 AM'],
  ['2027-03-09T17:00Z', '2027-03-09T19:00Z', '11:00 AM – 1:00 PM'],
  ['2027-03-10T04:00Z', '2027-03-10T06:00Z', '10:00 PM – 12:00 AM'],
  ['2027-03-13T04:30Z', '2027-03-13T07:15Z', 'Fri 10:30 PM – Sat 1:15 AM'],
])('%s to %s reads %s', (startAt, endAt, expected) => {
  expect(formatTimeRange(startAt, endAt, CHICAGO)).toBe(expected);
});

test.each([
  ['2027-03-09T15:40Z', '9:40 AM'],
  ['2027-03-09T03:00Z', 'Yesterday, 9:00 PM'],
])('the recent time %s reads %s', (timestamp, expected) => {
  expect(formatRecentTime(timestamp, CHICAGO, TODAY)).toBe(expected);
});

test.each([
  [0.5, '0 min'],
  [45, '45 min'],
  [120, '2 hr'],
  [90, '1 hr 30 min'],
])('%d minutes read %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
