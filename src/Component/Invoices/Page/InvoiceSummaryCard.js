import { ProgressBar } from '../../../Control';
import { formatDay, formatInlineDay } from '../../../Core/dateFormat';
import { getDay } from '../../../Core/dates';
import { formatInvoiceTiming } from '../../../Core/invoiceList';
import {
  getBalanceCents,
  getInvoiceDisplayStatus,
  isDepositInvoice,
} from '../../../Core/invoiceRules';
import { useMoney } from '../../../Hooks/useMoney';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import DocumentSummaryCard from '../../Documents/Page/DocumentSummaryCard';
import { INVOICE_STATUS_CHIPS } from '../../Documents/statusChips';

const InvoiceSummaryCard = ({ invoice }) => {
  const { formatMoney } = useMoney();
  const today = useToday();
  const timeZone = useTimeZone();
  const { paidCents, totalCents, dueDate } = invoice;
  const status = getInvoiceDisplayStatus(invoice, today);
  const timing = formatInvoiceTiming(invoice, today, timeZone);
  const dueCaption = dueDate ? `Due ${formatDay(dueDate, today)}` : '';
  const paidCaption =
    totalCents === 0 && invoice.depositCreditCents > 0
      ? 'Covered by the deposit'
      : `${formatMoney(paidCents)} of ${formatMoney(totalCents)} paid`;
  const captionsByStatus = {
    draft: [
      `Created ${formatInlineDay(getDay(invoice.createdAt, timeZone), today)}`,
      dueCaption,
    ],
    void: [`${formatMoney(totalCents)} voided`, ''],
    sent: [
      `Issued ${formatInlineDay(invoice.issueDate ?? today, today)}`,
      timing,
    ],
    overdue:
      paidCents > 0
        ? [paidCaption, `${dueCaption} · ${timing}`]
        : [dueCaption, timing],
  };
  const [leftCaption, rightCaption] = captionsByStatus[status] ?? [
    paidCaption,
    timing,
  ];

  return (
    <DocumentSummaryCard
      recordId={invoice.id}
      label={isDepositInvoice(invoice) ? 'Deposit due' : 'Balance due'}
      cents={getBalanceCents(invoice)}
      statusChip={INVOICE_STATUS_CHIPS[status]}
      leftCaption={leftCaption}
      rightCaption={rightCaption}
      rightColor={status === 'overdue' ? 'danger' : undefined}
    >
      {(paidCents > 0 || status === 'paid') && (
        <ProgressBar
          color="success"
          fraction={totalCents === 0 ? 1 : paidCents / totalCents}
        />
      )}
    </DocumentSummaryCard>
  );
};

export default InvoiceSummaryCard;
