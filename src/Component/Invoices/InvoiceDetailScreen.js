import { useSelector } from 'react-redux';

import { selectInvoiceById } from '../../Redux/Records/recordSelectors';
import MissingDocumentScreen from '../Documents/MissingDocumentScreen';
import InvoiceDetail from './Page/InvoiceDetail';

/** The param action: 'recordPayment' opens Record payment, on a mounted screen too. */
const InvoiceDetailScreen = ({ route }) => {
  const { invoiceId, action } = route.params;
  const invoice = useSelector(state => selectInvoiceById(state, invoiceId));

  return invoice ? (
    <InvoiceDetail invoice={invoice} requestedAction={action} />
  ) : (
    <MissingDocumentScreen
      documentType="invoice"
      title="Invoice"
      id={invoiceId}
    />
  );
};

export default InvoiceDetailScreen;
