import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { formatInvoiceTiming } from '../../../Core/invoiceList';
import {
  getInvoiceDisplayStatus,
  isDepositInvoice,
} from '../../../Core/invoiceRules';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { selectInvoiceById } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import DocumentRow from '../../Documents/Items/DocumentRow';
import { INVOICE_STATUS_CHIPS } from '../../Documents/statusChips';

/** Opens Invoice Detail, unless onPress(invoice) is given. */
const InvoiceRow = ({ invoiceId, showsClient = true, onPress }) => {
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const invoice = useSelector(state => selectInvoiceById(state, invoiceId));
  if (!invoice) {
    return null;
  }

  return (
    <DocumentRow
      document={invoice}
      details={[
        isDepositInvoice(invoice) && 'Deposit',
        formatInvoiceTiming(invoice, today, timeZone),
      ]}
      statusChip={INVOICE_STATUS_CHIPS[getInvoiceDisplayStatus(invoice, today)]}
      showsClient={showsClient}
      onPress={() =>
        onPress
          ? onPress(invoice)
          : navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId })
      }
    />
  );
};

export default memo(InvoiceRow);
