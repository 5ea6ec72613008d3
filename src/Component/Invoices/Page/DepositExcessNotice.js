import { useSelector } from 'react-redux';

import { confirmAction, Notice, showToast } from '../../../Control';
import {
  getDepositExcessCents,
  getDepositRefundCents,
  isDepositExcessOnCard,
} from '../../../Core/invoiceRules';
import { useAction } from '../../../Hooks/useAction';
import { useMoney } from '../../../Hooks/useMoney';
import { selectInvoicesByJob } from '../../../Redux/Invoices/invoiceSelectors';
import { reduceDeposits } from '../../../Redux/Invoices/invoiceThunks';
import { selectIsManager } from '../../../Redux/Records/recordSelectors';

const DRAFT_MESSAGE =
  'Add anything that is missing and send this invoice. You can then settle the difference here.';

const CARD_MESSAGE =
  'It was paid by card, and a card is refunded only in full. Refund that payment on the deposit, reduce the deposit here, then take what is due.';

const describeRefund = (refund, credit) => ({
  message: `Give ${refund} back to the client, then record it here.`,
  actionLabel: 'Record refund',
  question: `Did you give back ${refund}?`,
  confirmLabel: 'Yes, record it',
  consequence: `The deposit goes down to ${credit}, and the ${refund} no longer counts as revenue. This can't be undone.`,
  result: `${refund} refund recorded.`,
});

const describeReduction = credit => ({
  message:
    "The client hasn't paid that part, so there is nothing to give back.",
  actionLabel: 'Reduce deposit',
  question: `Reduce the deposit to ${credit}?`,
  confirmLabel: 'Yes, reduce it',
  consequence: "The client no longer owes the rest. This can't be undone.",
  result: `Deposit reduced to ${credit}.`,
});

/** Shows a manager that the job's deposits exceed its invoice, and settles the excess once the invoice is issued. */
const DepositExcessNotice = ({ invoice }) => {
  const runAction = useAction();
  const { formatMoney } = useMoney();
  const isManager = useSelector(selectIsManager);
  const jobInvoices = useSelector(state =>
    selectInvoicesByJob(state, invoice.jobId),
  );
  const excessCents = getDepositExcessCents(invoice, jobInvoices);
  if (!isManager || excessCents === 0) {
    return null;
  }

  const refundCents = getDepositRefundCents(invoice, jobInvoices);
  const credit = formatMoney(invoice.depositCreditCents);
  const texts =
    refundCents > 0
      ? describeRefund(formatMoney(refundCents), credit)
      : describeReduction(credit);
  const blockedMessage =
    invoice.status === 'draft'
      ? DRAFT_MESSAGE
      : isDepositExcessOnCard(invoice, jobInvoices) && CARD_MESSAGE;

  const confirmReduction = async () => {
    const isConfirmed = await confirmAction({
      title: texts.question,
      message: texts.consequence,
      confirmLabel: texts.confirmLabel,
    });
    if (isConfirmed) {
      await runAction(reduceDeposits(invoice), () =>
        showToast({ message: texts.result }),
      );
    }
  };

  return (
    <Notice
      tone="warning"
      title={`Deposit is ${formatMoney(excessCents)} too much`}
      message={blockedMessage || texts.message}
      actionLabel={texts.actionLabel}
      onAction={blockedMessage ? undefined : confirmReduction}
    />
  );
};

export default DepositExcessNotice;
