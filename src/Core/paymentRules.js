import { getDay } from './dates';
import {
  getBalanceCents,
  isDepositInvoice,
  isInvoiceIssued,
  isPaymentSucceeded,
} from './invoiceRules';
import { isJobOpen } from './jobStatus';
import { validateAmount, validateUnitPrice } from './lineItemRules';
import { formatMoney, parseMoney, sumCents } from './money';

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  check: 'Check',
  other: 'Other',
  card_present: 'Card',
};

const ZERO_AMOUNT_MESSAGE = 'Enter an amount above zero.';
export const PENDING_CARD_MESSAGE =
  'A card payment is in progress on this invoice. Wait for it to finish.';

const isPaymentPending = payment => payment.status === 'pending';

/** "Cash", "Check #1042" or "Other · Bank transfer". */
export const formatPaymentMethod = ({ method, reference }) => {
  const label = PAYMENT_METHOD_LABELS[method];
  if (!reference) {
    return label;
  }
  return method === 'check'
    ? `${label} #${reference.replace(/^#/, '')}`
    : `${label} · ${reference}`;
};

/** "Check #1042 · $50.00" */
export const formatPayment = (payment, organisation) =>
  `${formatPaymentMethod(payment)} · ${formatMoney(payment.amountCents, organisation)}`;

/** Returns the balance less the amount that a live card session reserves. */
export const getPayableCents = invoice =>
  getBalanceCents(invoice) -
  sumCents(
    invoice.payments.filter(isPaymentPending),
    payment => payment.amountCents,
  );

/** Returns the message for an amount that the invoice cannot take, or undefined. */
export const validatePaymentAmount = (text, invoice, organisation) => {
  const amountCents = parseMoney(text, organisation);
  const balanceCents = getBalanceCents(invoice);
  if (amountCents === null) {
    return validateAmount(text, organisation);
  }
  if (amountCents === 0) {
    return ZERO_AMOUNT_MESSAGE;
  }
  if (amountCents > balanceCents) {
    return `That's more than the ${formatMoney(balanceCents, organisation)} balance.`;
  }
  return amountCents > getPayableCents(invoice)
    ? PENDING_CARD_MESSAGE
    : undefined;
};

/** A deposit is one line, so it has a unit price's limit. */
export const validateDepositAmount = (text, organisation) =>
  parseMoney(text, organisation) === 0
    ? ZERO_AMOUNT_MESSAGE
    : validateUnitPrice(text, organisation);

/** A manager reverses any cash, check or other payment, and a technician their own on the day that they recorded it. */
export const canReversePayment = (
  payment,
  { memberId, isManager, today, timeZone },
) =>
  isPaymentSucceeded(payment) &&
  payment.method !== 'card_present' &&
  (isManager ||
    (payment.recordedBy === memberId &&
      getDay(payment.recordedAt, timeZone) === today));

/** Returns true while the job has no issued standard invoice, which fixes the deposit credit. */
const areDepositsOpen = jobInvoices =>
  !jobInvoices.some(
    invoice => !isDepositInvoice(invoice) && isInvoiceIssued(invoice),
  );

export const canRequestDeposit = (job, jobInvoices) =>
  isJobOpen(job) && areDepositsOpen(jobInvoices);

/** Returns true for a draft deposit that can no longer be issued. */
export const isDepositSuperseded = (invoice, jobInvoices) =>
  isDepositInvoice(invoice) &&
  invoice.status === 'draft' &&
  !areDepositsOpen(jobInvoices);

/** Returns the message that says why the invoice cannot be voided, or undefined. */
export const validateVoid = (invoice, jobInvoices) => {
  if (invoice.payments.some(isPaymentPending)) {
    return PENDING_CARD_MESSAGE;
  }
  if (invoice.payments.some(isPaymentSucceeded)) {
    return 'Reverse the payments on this invoice first.';
  }
  const isCredited =
    isDepositInvoice(invoice) &&
    isInvoiceIssued(invoice) &&
    !areDepositsOpen(jobInvoices);
  return isCredited
    ? "This deposit is credited on the job's invoice. Void that invoice first."
    : undefined;
};
