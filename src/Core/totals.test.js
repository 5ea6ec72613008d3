import totalsCases from '../../test/cases/invoice-totals.json';
import { calculateTotals } from './totals';

const workLines = [{ quantity: 1, unitPriceCents: 100000, taxable: true }];

test.each(totalsCases)('$name', ({ expected, ...document }) => {
  expect(calculateTotals(document)).toMatchObject(expected);
});

test('a line without the taxable field is taxed', () => {
  const lineItems = [{ quantity: 1, unitPriceCents: 1000 }];

  expect(calculateTotals({ lineItems, taxRate: 10 }).taxCents).toBe(100);
});

test('a discount above the subtotal is capped', () => {
  expect(
    calculateTotals({ lineItems: workLines, taxRate: 10, discountCents: 1e6 }),
  ).toMatchObject({ discountCents: 100000, taxCents: 0, totalCents: 0 });
});

test('Deposit: the credit is subtracted after tax', () => {
  expect(
    calculateTotals({ lineItems: workLines, taxRate: 10, depositCents: 40000 }),
  ).toMatchObject({ taxCents: 10000, totalCents: 70000 });
});

test('a deposit above the total is credited up to the total', () => {
  expect(
    calculateTotals({ lineItems: workLines, taxRate: 10, depositCents: 2e5 }),
  ).toMatchObject({ depositCreditCents: 110000, totalCents: 0 });
});
