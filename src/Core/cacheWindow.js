import { DAY_MS } from './dates';
import { isDepositInvoice, isInvoiceUnpaid } from './invoiceRules';
import { isJobAwaitingInvoice, isJobOpen } from './jobStatus';

// One day longer than the server's 90, so that the phone never evicts a record that a full sync would send.
const WINDOW_DAY_COUNT = 91;

/**
 * Returns the ids, by collection, of the closed records that are older than the sync window at nowMs. The server's
 * list_sync_keys applies the same window to a full sync.
 */
export const findEvictableIds = ({ jobs, invoices }, nowMs) => {
  const windowStartMs = nowMs - WINDOW_DAY_COUNT * DAY_MS;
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
