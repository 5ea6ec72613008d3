import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  confirmAction,
  EmptyState,
  GroupedList,
  SearchField,
  Sheet,
  showToast,
} from '../../../Control';
import { getBalanceCents } from '../../../Core/invoiceRules';
import { getPayableCents } from '../../../Core/paymentRules';
import { searchDocuments } from '../../../Core/recordSearch';
import { useAction } from '../../../Hooks/useAction';
import { useMoney } from '../../../Hooks/useMoney';
import { selectSortedInvoices } from '../../../Redux/Invoices/invoiceSelectors';
import { applyUnappliedPayment } from '../../../Redux/Invoices/paymentThunks';
import { selectClients } from '../../../Redux/Records/recordSelectors';
import { createStyles, SPACING } from '../../../Themes';
import InvoiceRow from '../Items/InvoiceRow';

/** Lists the invoices whose balance covers the payment, the payer's first. */
const ApplyPaymentSheet = ({ payment, onClose }) => {
  const styles = useStyles();
  const runAction = useAction();
  const { formatMoney } = useMoney();
  const invoices = useSelector(selectSortedInvoices);
  const clients = useSelector(selectClients);
  const [query, setQuery] = useState('');
  const amount = formatMoney(payment.amountCents);

  const sections = useMemo(() => {
    const matches = searchDocuments(
      invoices.filter(
        invoice => getPayableCents(invoice) >= payment.amountCents,
      ),
      clients,
      query,
    );
    const isPayersInvoice = invoice => invoice.clientId === payment.clientId;
    return [
      { title: 'This client', data: matches.filter(isPayersInvoice) },
      {
        title: 'Other clients',
        data: matches.filter(invoice => !isPayersInvoice(invoice)),
      },
    ].filter(section => section.data.length > 0);
  }, [invoices, clients, query, payment]);

  const confirmApply = async invoice => {
    const balanceCents = getBalanceCents(invoice);
    const isConfirmed = await confirmAction({
      title: `Apply ${amount} to ${invoice.number ?? 'this invoice'}?`,
      message: `Its balance goes from ${formatMoney(balanceCents)} to ${formatMoney(balanceCents - payment.amountCents)}.`,
      confirmLabel: 'Apply payment',
    });
    if (isConfirmed) {
      onClose();
      await runAction(applyUnappliedPayment(payment, invoice), () =>
        showToast({ message: `${amount} applied.` }),
      );
    }
  };

  return (
    <Sheet
      title={`Apply ${amount}`}
      subtitle="Choose an invoice with at least that much due."
      scrollable={false}
      contentStyle={styles.content}
      onClose={onClose}
    >
      <SearchField
        outlined
        label="Search invoices"
        placeholder="Client or number"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {sections.length === 0 ? (
        <EmptyState
          icon="receipt-text-outline"
          title={
            query
              ? `No invoices match "${query}".`
              : 'No invoice fits this payment.'
          }
          message={
            query
              ? "Try a client's name or an invoice number."
              : 'Create an invoice for it, or dismiss it if the money went back.'
          }
        />
      ) : (
        <GroupedList
          sections={sections}
          renderItem={invoice => (
            <InvoiceRow invoiceId={invoice.id} onPress={confirmApply} />
          )}
        />
      )}
    </Sheet>
  );
};

const useStyles = createStyles(colors => ({
  content: { marginTop: SPACING.sm, backgroundColor: colors.background },
  search: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
}));

export default ApplyPaymentSheet;
