import { createId } from './changes';
import { parseDecimal } from './decimal';
import { validateRequiredName } from './limits';
import { formatMoney, parseMoney } from './money';
import { isLineTaxable } from './totals';

const MAX_QUANTITY = 9999;
const MAX_UNIT_PRICE_MAJOR_UNITS = 1_000_000;
const MAX_TAX_RATE = 30;

// Each validator takes a field's text and returns the message for the user, or undefined.

export const validateLineDescription = text =>
  validateRequiredName(text, 'Enter a description.');

export const validateQuantity = text => {
  const quantity = parseDecimal(text);
  if (quantity === null) {
    return 'Enter a number with up to 3 decimals.';
  }
  return quantity === 0 || quantity > MAX_QUANTITY
    ? 'Enter more than 0, up to 9,999.'
    : undefined;
};

export const validateAmount = (text, organisation) => {
  const example = formatMoney(
    45 * 10 ** organisation.currencyDigits,
    organisation,
  );
  return parseMoney(text, organisation) === null
    ? `Enter an amount such as ${example}.`
    : undefined;
};

export const validateUnitPrice = (text, organisation) => {
  const maxCents =
    MAX_UNIT_PRICE_MAJOR_UNITS * 10 ** organisation.currencyDigits;
  return parseMoney(text, organisation) > maxCents
    ? `Enter ${formatMoney(maxCents, organisation)} or less.`
    : validateAmount(text, organisation);
};

export const validateTaxRate = text => {
  const taxRate = parseDecimal(text);
  return taxRate === null || taxRate > MAX_TAX_RATE
    ? `Enter a rate from 0 to ${MAX_TAX_RATE}, with up to 3 decimals.`
    : undefined;
};

export const validateDiscount = (text, subtotalCents, organisation) => {
  if (text.trim() === '') {
    return undefined;
  }
  return parseMoney(text, organisation) > subtotalCents
    ? `That's more than the ${formatMoney(subtotalCents, organisation)} subtotal.`
    : validateAmount(text, organisation);
};

export const getNextLineSort = lineItems =>
  Math.max(-1, ...lineItems.map(lineItem => lineItem.sort)) + 1;

/** Returns the lines with new ids and no parent, to embed in another record's insert. */
export const copyLineItems = lineItems =>
  lineItems.map((lineItem, index) => ({
    id: createId(),
    description: lineItem.description,
    quantity: lineItem.quantity,
    unitPriceCents: lineItem.unitPriceCents,
    taxable: isLineTaxable(lineItem),
    sort: index,
  }));

const isSameLine = (first, second) =>
  first.description === second.description &&
  first.quantity === second.quantity &&
  first.unitPriceCents === second.unitPriceCents;

/** Returns true when record has a copy of each of lineItems, whatever else it has. */
export const hasAllLines = (record, lineItems) =>
  lineItems.length > 0 &&
  lineItems.every(lineItem =>
    record.lineItems.some(other => isSameLine(lineItem, other)),
  );
