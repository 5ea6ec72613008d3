import { DAY_MS } from './dates';
import { isJobAwaitingInvoice, isJobOpen } from './jobStatus';

// One day longer than the server's 90, so that the phone never evicts a record that a full sync would send.
const WINDOW_DAY_COUNT = 91;

const OPEN_INVOICE_STATUSES = ['draft', 'sent', 'partially_paid'];

/** Returns the ids, by collection, of the closed records that are older than the sync window at nowMs. */
export const findEvictableIds = ({ jobs, invoices }, nowMs) => {
  const windowStartMs = nowMs - WINDOW_DAY_COUNT * DAY_MS;
  const isOld = timestamp => Date.parse(timestamp) < windowStartMs;

  const invoiceIds = [];
  const retainedJobIds = new Set();
  invoices.values().forEach(invoice => {
    if (
      !OPEN_INVOICE_STATUSES.includes(invoice.status) &&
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
