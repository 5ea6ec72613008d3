import {
  calculateAxisMaximum,
  calculateChangePercent,
  formatAxisLabel,
} from './dashboardRules';

test.each([
  [11200, 10000, 12],
  [8750, 10000, -13],
  [9999, 10000, 0],
  [500, 0, null],
])('%i against %i is a change of %s percent', (value, previous, expected) => {
  expect(calculateChangePercent(value, previous)).toBe(expected);
});

test.each([
  [142000, 150000],
  [100000, 100000],
  [81000, 100000],
])('the axis for a maximum of %i ends at %i', (maxValue, expected) => {
  expect(calculateAxisMaximum(maxValue)).toBe(expected);
});

test.each([
  [75000, 2, '750'],
  [150000, 2, '1.5k'],
  [2000000, 0, '2M'],
])('%i with %i digits is labelled %s', (cents, currencyDigits, expected) => {
  expect(formatAxisLabel(cents, { currencyDigits })).toBe(expected);
});
