import { formatInlineDay } from './dateFormat';
import { addDays, countDaysBetween, getDay } from './dates';
import {
  getBalanceCents,
  getInvoiceDisplayStatus,
  isInvoiceOverdue,
  isPaymentSucceeded,
} from './invoiceRules';
import { sumCents } from './money';
import { formatCount } from './text';

export const INVOICE_FILTERS = [
  'draft',
  'sent',
  'partially_paid',
  'overdue',
  'paid',
  'void',
];

/** The cache holds every paid and void invoice of this many days, and only some older ones. */
export const CACHED_DAY_COUNT = 90;

export const isHistoryFilter = filter => ['paid', 'void'].includes(filter);

/** Returns {all, draft, sent, ...}. Each invoice is under its display status only, and keeps its order. */
export const groupInvoicesByFilter = (invoices, today) => {
  const groups = Object.fromEntries(
    INVOICE_FILTERS.map(filter => [filter, []]),
  );
  invoices.forEach(invoice =>
    groups[getInvoiceDisplayStatus(invoice, today)].push(invoice),
  );
  return { ...groups, all: invoices };
};

/** Returns the balance of one filter's invoices, or for paid and void the total issued in the cached period. */
export const calculateFilterTotalCents = (filter, invoices, today) => {
  if (!isHistoryFilter(filter)) {
    return sumCents(invoices, getBalanceCents);
  }
  const firstDay = addDays(today, 1 - CACHED_DAY_COUNT);
  return sumCents(
    invoices.filter(invoice => invoice.issueDate >= firstDay),
    invoice => invoice.totalCents,
  );
};

const getPaidDay = (invoice, timeZone) =>
  invoice.payments
    .filter(isPaymentSucceeded)
    .map(payment => getDay(payment.receivedAt, timeZone))
    .sort()
    .pop() ?? invoice.issueDate;

/** "Not sent", "Due Mar 23", "12 days late", "Paid today" or "Voided". */
export const formatInvoiceTiming = (invoice, today, timeZone) => {
  if (isInvoiceOverdue(invoice, today)) {
    const dayCount = countDaysBetween(invoice.dueDate, today);
    return `${formatCount(dayCount, 'day')} late`;
  }
  switch (invoice.status) {
    case 'draft':
      return 'Not sent';
    case 'void':
      return 'Voided';
    case 'paid':
      return `Paid ${formatInlineDay(getPaidDay(invoice, timeZone) ?? today, today)}`;
    default:
      return `Due ${formatInlineDay(invoice.dueDate ?? today, today)}`;
  }
};
