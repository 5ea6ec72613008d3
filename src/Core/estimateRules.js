import { formatInlineDay } from './dateFormat';
import { addDays, getDay } from './dates';
import { isDepositInvoice } from './invoiceRules';
import { hasAllLines } from './lineItemRules';
import { calculateTotals } from './totals';

export const DEFAULT_VALIDITY_DAY_COUNT = 30;

/** Returns true for a sent estimate whose expiryDate is before today (YYYY-MM-DD, organisation time zone). */
const isEstimateExpired = (estimate, today) =>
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

/** Returns the fields that send the estimate today. A missing or past expiryDate is replaced. */
export const buildEstimateIssueFields = ({ expiryDate }, today) => ({
  status: 'sent',
  issueDate: today,
  expiryDate:
    expiryDate && expiryDate >= today
      ? expiryDate
      : addDays(today, DEFAULT_VALIDITY_DAY_COUNT),
});

/** Returns what last happened to the estimate ("Sent Mar 9") and, while it is open, its expiry ("Valid until Apr 8"). */
export const formatEstimateCaptions = (estimate, today, timeZone) => {
  const { status, issueDate, expiryDate, decidedAt, createdAt } = estimate;
  const formatEvent = (verb, day) => `${verb} ${formatInlineDay(day, today)}`;
  if (status === 'approved' || status === 'declined') {
    const verb = status === 'approved' ? 'Approved' : 'Declined';
    return { leftCaption: formatEvent(verb, getDay(decidedAt, timeZone)) };
  }
  const expiryVerb = expiryDate < today ? 'Expired' : 'Valid until';
  return {
    leftCaption:
      status === 'sent'
        ? formatEvent('Sent', issueDate)
        : formatEvent('Created', getDay(createdAt, timeZone)),
    rightCaption: expiryDate && formatEvent(expiryVerb, expiryDate),
  };
};

const isEstimateApproved = estimate => estimate.status === 'approved';

/** Returns true for an estimate that was added to the job or became it. */
export const isEstimateLinked = (estimate, job) =>
  Boolean(estimate.addedToJobAt) || estimate.id === job.estimateId;

const findLastAddedEstimate = estimates =>
  estimates
    .filter(estimate => estimate.addedToJobAt)
    .sort(
      (first, second) =>
        Date.parse(second.addedToJobAt) - Date.parse(first.addedToJobAt),
    )[0];

/**
 * Returns the estimate that prices the job, in this order: the one that was last added to it, the one that it was
 * booked from, or an approved one whose lines it has.
 */
export const findJobEstimate = (job, jobEstimates) =>
  findLastAddedEstimate(jobEstimates) ??
  jobEstimates.find(estimate => estimate.id === job.estimateId) ??
  jobEstimates.find(
    estimate =>
      isEstimateApproved(estimate) && hasAllLines(job, estimate.lineItems),
  );

/** Returns an approved estimate with a discount when the job's draft standard invoice has none, or undefined. */
export const findUnappliedDiscountEstimate = (invoice, jobEstimates) =>
  invoice.status === 'draft' &&
  !isDepositInvoice(invoice) &&
  invoice.subtotalCents > 0 &&
  invoice.discountCents === 0
    ? jobEstimates.find(
        estimate => isEstimateApproved(estimate) && estimate.discountCents > 0,
      )
    : undefined;
