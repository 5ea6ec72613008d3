import {
  validateDiscount,
  validateLineDescription,
  validateQuantity,
  validateTaxRate,
  validateUnitPrice,
} from './lineItemRules';

const USD = { currency: 'USD', currencyDigits: 2 };
const JPY = { currency: 'JPY', currencyDigits: 0 };

const validators = {
  description: validateLineDescription,
  quantity: validateQuantity,
  'USD price': text => validateUnitPrice(text, USD),
  'JPY price': text => validateUnitPrice(text, JPY),
  'tax rate': validateTaxRate,
  'discount on 100.00': text => validateDiscount(text, 10000, USD),
};

test.each([
  ['description', 'x'.repeat(200)],
  ['quantity', '0.001'],
  ['quantity', '9999'],
  ['USD price', '0'],
  ['USD price', '1,000,000.00'],
  ['tax rate', '0'],
  ['tax rate', '30'],
  ['discount on 100.00', ''],
  ['discount on 100.00', '100'],
])('%s accepts its limit %#', (field, text) => {
  expect(validators[field](text)).toBeUndefined();
});

test.each([
  ['description', ' '],
  ['description', 'x'.repeat(201)],
  ['quantity', '0'],
  ['quantity', '0.0001'],
  ['quantity', '9999.001'],
  ['USD price', ''],
  ['USD price', '1,000,000.01'],
  ['JPY price', '1000001'],
  ['JPY price', '10.5'],
  ['tax rate', '30.001'],
  ['discount on 100.00', '100.01'],
])('%s refuses a value past its limit %#', (field, text) => {
  expect(validators[field](text)).toEqual(expect.any(String));
});
