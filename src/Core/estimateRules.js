import { formatInlineDay } from './dateFormat';
import { addDays, getDay } from './dates';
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
