import { sortDocuments } from './documents';
import {
  buildEstimateIssueFields,
  getEstimateDisplayStatus,
} from './estimateRules';
import { appendSignaturePoint, isSignatureDrawn } from './signature';

const sortNumbers = numbers =>
  sortDocuments(numbers.map(number => ({ number }))).map(
    ({ number }) => number,
  );

test('Number order: INV-10000 is newer than INV-9999', () => {
  expect(sortNumbers(['INV-9999', 'INV-0041', 'INV-10000'])).toEqual([
    'INV-10000',
    'INV-9999',
    'INV-0041',
  ]);
});

test('an unnumbered invoice is the newest', () => {
  expect(sortNumbers(['INV-0041', null, 'INV-10000'])).toEqual([
    null,
    'INV-10000',
    'INV-0041',
  ]);
});

test.each([
  ['sent', '2027-03-09', 'sent'],
  ['sent', '2027-03-08', 'expired'],
  ['approved', '2027-03-08', 'approved'],
])(
  'on 9 March a %s estimate valid until %s is %s',
  (status, expiryDate, expectedStatus) => {
    expect(getEstimateDisplayStatus({ status, expiryDate }, '2027-03-09')).toBe(
      expectedStatus,
    );
  },
);

test('sending an expired estimate renews its expiry date', () => {
  expect(
    buildEstimateIssueFields({ expiryDate: '2027-01-01' }, '2027-03-01'),
  ).toMatchObject({ expiryDate: '2027-03-31' });
});

test('a signature point is scaled to the box and kept inside it', () => {
  expect(appendSignaturePoint('M0 0', 'L', { x: 150, y: 500 }, 300)).toBe(
    'M0 0 L300 240',
  );
});

test('a tap is not a signature', () => {
  expect(isSignatureDrawn('M5 5 L5 5')).toBe(false);
});
