import { describeRecurrence, validateRecurrence } from './recurrence';

test.each([
  [{ frequency: 'weekly' }, 'Every week on Tuesday'],
  [
    { frequency: 'weekly', interval: 2, weekdays: [2, 4], count: 10 },
    'Every 2 weeks on Tue, Thu, 10 visits',
  ],
  [
    { frequency: 'monthly', until: '2027-12-31' },
    'Every month on the 9th, until Dec 31, 2027',
  ],
  [
    { frequency: 'monthly', monthlyMode: 'weekday' },
    'Every month on the second Tuesday',
  ],
  [{ frequency: 'yearly' }, 'Every year on March 9'],
])('%j reads "%s"', (fields, expected) => {
  expect(describeRecurrence({ interval: 1, ...fields }, '2027-03-09')).toBe(
    expected,
  );
});

test('a series that ends before its first visit is refused', () => {
  expect(validateRecurrence({ until: '2027-03-08' }, '2027-03-09')).toBe(
    'The repeat must end after the first visit.',
  );
});
