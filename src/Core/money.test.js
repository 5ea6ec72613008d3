import fc from 'fast-check';
import { formatDecimal, parseDecimal } from './decimal';
import {
  formatMoney,
  formatMoneyInput,
  formatWholeMoney,
  getCurrencySymbol,
  parseMoney,
} from './money';
import { calculateTotals } from './totals';

const USD = { currency: 'USD', currencyDigits: 2 };
const JPY = { currency: 'JPY', currencyDigits: 0 };
const HUF = { currency: 'HUF', currencyDigits: 2 };
const KWD = { currency: 'KWD', currencyDigits: 3 };
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'];

test('Minor units: JPY 8,000 at 10% shows ¥8,800', () => {
  const unitPriceCents = parseMoney('8,000', JPY, 'en-US');
  const { totalCents } = calculateTotals({
    lineItems: [{ quantity: 1, unitPriceCents }],
    taxRate: 10,
  });

  expect(formatMoney(totalCents, JPY, 'en-US')).toBe('¥8,800');
});

test("Currency digits: HUF keeps the organisation's two digits", () => {
  expect(formatMoney(125050, HUF, 'en-US')).toBe('HUF\u00a01,250.50');
});

test('the largest possible total is formatted to the cent', () => {
  expect(formatMoney(259974000000001, USD, 'en-US')).toBe(
    '$2,599,740,000,000.01',
  );
});

test('a whole amount rounds half up', () => {
  expect(formatWholeMoney(348250, USD, 'en-US')).toBe('$3,483');
});

test('the currency symbol has no digits or spaces', () => {
  expect(getCurrencySymbol({ currency: 'EUR' }, 'de-DE')).toBe('€');
});

test.each([
  ['89,50', 'de-DE', 8950],
  ['1,250.00', 'en-US', 125000],
  ['19.99', 'en-US', 1999],
  ['$45', 'en-US', 4500],
  ['89,50', 'en-US', 8950],
  ['19.99', 'de-DE', 1999],
  ['1,250', 'en-US', 125000],
  ['1.250', 'de-DE', 125000],
  ['1.250,5 €', 'de-DE', 125050],
  ['1 250,50', 'fr-FR', 125050],
  ['1,25,000', 'en-IN', 12500000],
  ['١٩٫٩٩', 'ar-EG', 1999],
  ['.5', 'en-US', 50],
  ['45.', 'en-US', 4500],
])('Decimal separator: %s in %s is %i', (text, locale, expectedCents) => {
  expect(parseMoney(text, USD, locale)).toBe(expectedCents);
});

test.each([
  '',
  '.',
  '$',
  '-5',
  '5k',
  '1e3',
  '1.999',
  '1.2.3',
  '12,34.56',
  '4 5',
  '9'.repeat(20),
])('"%s" is not an amount', text => {
  expect(parseMoney(text, USD, 'en-US')).toBeNull();
});

test('the text of an amount field parses back to the same amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 2e12 }),
      fc.constantFrom(USD, JPY, KWD),
      fc.constantFrom(...LOCALES),
      (cents, organisation, locale) => {
        const text = formatMoneyInput(cents, organisation, locale);
        expect(parseMoney(text, organisation, locale)).toBe(cents);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('the text of a quantity parses back to the same quantity', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999000 }),
      fc.constantFrom(...LOCALES),
      (thousandths, locale) => {
        const quantity = thousandths / 1000;
        const text = formatDecimal(quantity, locale);
        expect(parseDecimal(text, locale)).toBe(quantity);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a quantity with a leading zero is never read as grouped', () => {
  expect(parseDecimal('0,125', 'en-US')).toBe(0.125);
});
