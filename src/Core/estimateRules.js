import { calculateTotals } from './totals';

/** Returns true for a sent estimate whose expiryDate is before today (YYYY-MM-DD, organisation time zone). */
export const isEstimateExpired = (estimate, today) =>
  estimate.status === 'sent' &&
  Boolean(estimate.expiryDate) &&
  estimate.expiryDate < today;

/** Returns the stored status, or 'expired'. */
export const getEstimateDisplayStatus = (estimate, today) =>
  isEstimateExpired(estimate, today) ? 'expired' : estimate.status;

/** Returns the estimate with the totals that the server derives from its lines. */
export const deriveEstimate = estimate => {
  const { subtotalCents, taxCents, totalCents } = calculateTotals(estimate);
  return { ...estimate, subtotalCents, taxCents, totalCents };
};
