import { createTestStore } from '../../../test/createTestStore';
import {
  buildInvoice,
  buildOrganisation,
  buildPayment,
} from '../../../test/factories';
import { selectTodaySummary } from './todaySelectors';

const getCollectedCents = (timezone, day, receivedAt) => {
  const store = createTestStore({
    organisation: buildOrganisation({ timezone }),
    invoices: [
      buildInvoice({
        payments: [buildPayment({ amountCents: 5000, receivedAt })],
      }),
    ],
  });
  return selectTodaySummary(store.getState(), day).collectedCents;
};

test.each([
  ['America/Chicago', '2027-03-09', '2027-03-09T06:00:00Z'],
  ['America/Chicago', '2027-03-09', '2027-03-10T05:59:59Z'],
  ['Europe/London', '2027-10-31', '2027-10-31T12:00:00Z'],
])('in %s, %s includes a payment at %s', (timezone, day, receivedAt) => {
  expect(getCollectedCents(timezone, day, receivedAt)).toBe(5000);
});

test('a payment at the following midnight is not collected today', () => {
  expect(
    getCollectedCents('America/Chicago', '2027-03-09', '2027-03-10T06:00:00Z'),
  ).toBe(0);
});
