import { parseDecimal } from './decimal';
import { MAX_LINE_ITEM_COUNT } from './limits';
import {
  validateLineDescription,
  validateQuantity,
  validateUnitPrice,
} from './lineItemRules';
import { parseMoney } from './money';

const BULLET_PATTERN = /^(?:[-*•]|\d+[.)])\s+/;
const TABLE_RULE_PATTERN = /^[\s|:-]+$/;
const TABLE_HEADER_PATTERN = /\|\s*(?:quantity|qty)\s*\|/i;

/** Returns a line item for "description | quantity | unit price", or null when any part is not acceptable. */
const parseLine = (line, organisation) => {
  const cells = line
    .replace(BULLET_PATTERN, '')
    .replace(/^\||\|$|\*\*/g, '')
    .split('|')
    .map(cell => cell.trim());
  const [description, quantity, unitPrice] = cells;
  const isValid =
    cells.length === 3 &&
    !validateLineDescription(description) &&
    !validateQuantity(quantity) &&
    !validateUnitPrice(unitPrice, organisation);

  return isValid
    ? {
        description,
        quantity: parseDecimal(quantity),
        unitPriceCents: parseMoney(unitPrice, organisation),
      }
    : null;
};

/**
 * Splits a reply into suggested line items and the text around them. Returns
 * null unless every row parses, so that no suggested line is silently lost.
 */
export const parseSuggestedLineItems = (reply, organisation) => {
  const lines = reply.split('\n').map(line => line.trim());
  const lineItems = lines
    .filter(
      line =>
        line.includes('|') &&
        !TABLE_RULE_PATTERN.test(line) &&
        !TABLE_HEADER_PATTERN.test(line),
    )
    .map(line => parseLine(line, organisation));

  if (
    lineItems.length === 0 ||
    lineItems.length > MAX_LINE_ITEM_COUNT ||
    lineItems.includes(null)
  ) {
    return null;
  }
  const text = lines
    .filter(line => line && !line.includes('|') && !line.startsWith('```'))
    .join('\n');
  return { lineItems, text };
};
