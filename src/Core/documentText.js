import { formatDay } from './dateFormat';
import { getDay } from './dates';
import { formatDecimal } from './decimal';
import { getBalanceCents, isInvoiceUnpaid } from './invoiceRules';
import { formatMoney } from './money';
import { formatPaymentMethod } from './paymentRules';
import { calculateLineTotalCents } from './totals';

const joinLines = lines => lines.filter(Boolean).join('\n');
const joinParagraphs = paragraphs => paragraphs.filter(Boolean).join('\n\n');

const formatTitle = (label, document) =>
  document.number ? `${label} ${document.number}` : label;

/** "2 × $45.00" */
export const formatLineQuantity = (lineItem, organisation) =>
  `${formatDecimal(lineItem.quantity)} × ${formatMoney(lineItem.unitPriceCents, organisation)}`;

/** "Flame sensor (2 × $45.00)" */
export const formatLineLabel = (lineItem, organisation) =>
  `${lineItem.description} (${formatLineQuantity(lineItem, organisation)})`;

/** Returns the rows between a document's lines and its total, as {label, cents}. Deductions are negative. */
export const listSubtotalRows = document =>
  [
    { label: 'Subtotal', cents: document.subtotalCents },
    document.discountCents > 0 && {
      label: 'Discount',
      cents: -Math.min(document.discountCents, document.subtotalCents) || 0,
    },
    {
      label: `Tax (${formatDecimal(document.taxRate)}%)`,
      cents: document.taxCents,
    },
    document.depositCreditCents > 0 && {
      label: 'Less deposit',
      cents: -document.depositCreditCents,
    },
  ].filter(Boolean);

const formatAmountRows = (rows, organisation) =>
  joinLines(
    rows.map(row => `${row.label}: ${formatMoney(row.cents, organisation)}`),
  );

const formatLinesAndTotals = (document, organisation) =>
  joinParagraphs([
    formatAmountRows(
      document.lineItems.map(lineItem => ({
        label: formatLineLabel(lineItem, organisation),
        cents: calculateLineTotalCents(lineItem),
      })),
      organisation,
    ),
    formatAmountRows(
      [
        ...listSubtotalRows(document),
        { label: 'Total', cents: document.totalCents },
      ],
      organisation,
    ),
  ]);

const formatHeading = (title, { organisation, client }) =>
  joinLines([
    `${title} from ${organisation.name}`,
    client && `For ${client.name}`,
  ]);

/** The plain text that is shared in place of the PDF. context is {organisation, client, clientPageUrl}. */
export const formatInvoiceText = (invoice, context) => {
  const { organisation, clientPageUrl } = context;
  const isUnpaid = isInvoiceUnpaid(invoice);
  const label = { draft: 'Draft invoice', void: 'Void invoice' }[
    invoice.status
  ];
  return joinParagraphs([
    formatHeading(formatTitle(label ?? 'Invoice', invoice), context),
    formatLinesAndTotals(invoice, organisation),
    joinLines([
      invoice.paidCents > 0 &&
        `Paid: ${formatMoney(invoice.paidCents, organisation)}`,
      `Balance due: ${formatMoney(getBalanceCents(invoice), organisation)}`,
      isUnpaid && invoice.dueDate && `Due ${formatDay(invoice.dueDate)}`,
    ]),
    invoice.message,
    isUnpaid && organisation.paymentInstructions,
    clientPageUrl,
  ]);
};

export const formatEstimateText = (estimate, context) =>
  joinParagraphs([
    formatHeading(formatTitle('Estimate', estimate), context),
    estimate.title,
    formatLinesAndTotals(estimate, context.organisation),
    estimate.status === 'sent' &&
      estimate.expiryDate &&
      `Valid until ${formatDay(estimate.expiryDate)}`,
    estimate.message,
    context.clientPageUrl,
  ]);

export const formatReceiptText = (invoice, payment, context) => {
  const { organisation, clientPageUrl } = context;
  const balanceCents = getBalanceCents(invoice);
  return joinParagraphs([
    formatHeading('Receipt', context),
    joinLines([
      `Received: ${formatMoney(payment.amountCents, organisation)}`,
      `Paid by: ${formatPaymentMethod(payment)}`,
      `Date: ${formatDay(getDay(payment.receivedAt, organisation.timezone))}`,
    ]),
    joinLines([
      `${formatTitle('Invoice', invoice)} total: ${formatMoney(invoice.totalCents, organisation)}`,
      balanceCents === 0
        ? 'Paid in full. Thank you!'
        : `Balance due: ${formatMoney(balanceCents, organisation)}`,
    ]),
    clientPageUrl,
  ]);
};
