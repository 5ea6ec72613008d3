import { DAY_MS } from './dates';
import { isDepositInvoice, isInvoiceUnpaid } from './invoiceRules';
import { isJobAwaitingInvoice, isJobOpen } from './jobStatus';

// One day longer than the server's 90, so that the phone never evicts a record that a full sync would send.
const WINDOW_DAY_COUNT = 91;

/** Returns a time that the server's clock has reached. The server writes every updatedAt in one format, in UTC. */
const findLatestServerTime = (...recordMaps) => {
  let latestTimestamp = '';
  recordMaps.forEach(records =>
    records.values().forEach(({ updatedAt }) => {
      if (updatedAt > latestTimestamp) {
        latestTimestamp = updatedAt;
      }
    }),
  );
  return Date.parse(latestTimestamp) || 0;
};

/**
 * Returns the ids, by collection, of the closed records that are older than the sync window at nowMs. The server's
 * build_stored_documents applies the same window to a full sync.
 */
export const findEvictableIds = ({ jobs, invoices }, nowMs) => {
  // An evicted record returns only when it changes, so a phone clock that is ahead must not move the window.
  const trustedNowMs = Math.min(nowMs, findLatestServerTime(jobs, invoices));
  const windowStartMs = trustedNowMs - WINDOW_DAY_COUNT * DAY_MS;
  const isOld = timestamp => Date.parse(timestamp) < windowStartMs;

  // A paid deposit is needed to compute the credit on its job's standard invoice, until that is paid.
  const isInvoiceOpen = invoice =>
    invoice.status === 'draft' ||
    isInvoiceUnpaid(invoice) ||
    (isDepositInvoice(invoice) &&
      invoice.status === 'paid' &&
      invoices.get(jobs.get(invoice.jobId)?.invoiceId)?.status !== 'paid');

  const invoiceIds = [];
  const retainedJobIds = new Set();
  invoices.values().forEach(invoice => {
    if (
      !isInvoiceOpen(invoice) &&
      isOld(invoice.issueDate ?? invoice.createdAt)
    ) {
      invoiceIds.push(invoice.id);
    } else {
      retainedJobIds.add(invoice.jobId);
    }
  });
  const jobIds = jobs
    .values()
    .filter(
      job =>
        !isJobOpen(job) &&
        !isJobAwaitingInvoice(job) &&
        !retainedJobIds.has(job.id) &&
        isOld(job.endAt),
    )
    .map(job => job.id);
  return { jobs: jobIds, invoices: invoiceIds };
};
