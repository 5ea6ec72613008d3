import { convertToThousandths, multiplyByFraction } from './decimal';
import { sumCents } from './money';

const THOUSANDTHS_PER_UNIT = 1000;

export const calculateLineTotalCents = ({ quantity, unitPriceCents }) =>
  multiplyByFraction(
    unitPriceCents,
    convertToThousandths(quantity),
    THOUSANDTHS_PER_UNIT,
  );

export const calculateSubtotalCents = lineItems =>
  sumCents(lineItems, calculateLineTotalCents);

export const isLineTaxable = lineItem => lineItem.taxable !== false;

/**
 * Returns the totals of an invoice or estimate. discountCents is capped at the subtotal and prorated over the taxable
 * lines. depositCents is credited after tax, up to the amount that leaves a total of zero.
 */
export const calculateTotals = ({
  lineItems,
  taxRate,
  discountCents = 0,
  depositCents = 0,
}) => {
  const subtotalCents = calculateSubtotalCents(lineItems);
  const taxableCents = calculateSubtotalCents(lineItems.filter(isLineTaxable));
  const appliedDiscountCents = Math.min(discountCents, subtotalCents);
  const taxableDiscountCents =
    subtotalCents === 0
      ? 0
      : multiplyByFraction(appliedDiscountCents, taxableCents, subtotalCents);
  const taxCents = multiplyByFraction(
    taxableCents - taxableDiscountCents,
    convertToThousandths(taxRate),
    100 * THOUSANDTHS_PER_UNIT,
  );
  const grossCents = subtotalCents - appliedDiscountCents + taxCents;
  const depositCreditCents = Math.min(depositCents, grossCents);
  return {
    subtotalCents,
    discountCents: appliedDiscountCents,
    taxCents,
    depositCreditCents,
    totalCents: grossCents - depositCreditCents,
  };
};
