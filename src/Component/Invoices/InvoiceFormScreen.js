import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { RecordRemovedScreen } from '../../Control';
import { getCreditableDepositCents } from '../../Core/invoiceRules';
import { formatCount } from '../../Core/text';
import {
  buildDraftFields,
  selectInvoicesByJob,
} from '../../Redux/Invoices/invoiceSelectors';
import {
  selectInvoiceById,
  selectOrganisation,
} from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import DocumentForm from '../Documents/DocumentForm';

const formatTerms = dayCount =>
  dayCount === 0
    ? 'The day it is sent'
    : `${formatCount(dayCount, 'day')} after it is sent`;

const InvoiceFormScreen = ({ navigation, route }) => {
  const { invoiceId, jobId, clientId } = route.params ?? {};
  const store = useStore();
  const { paymentTermsDays } = useSelector(selectOrganisation);
  const [newFields] = useState(() => ({
    ...buildDraftFields(store.getState(), { jobId, clientId }),
    status: 'draft',
  }));
  const invoice = useSelector(state =>
    invoiceId ? selectInvoiceById(state, invoiceId) : newFields,
  );
  const jobInvoices = useSelector(state =>
    selectInvoicesByJob(state, invoice?.jobId),
  );
  if (!invoice) {
    return <RecordRemovedScreen title="Edit invoice" recordName="invoice" />;
  }

  return (
    <DocumentForm
      documentType="invoice"
      title={invoiceId ? 'Edit invoice' : 'New invoice'}
      initialDocument={invoice}
      dateField={{
        name: 'dueDate',
        label: 'Due date',
        placeholder: formatTerms(paymentTermsDays),
        resetLabel: 'Use the usual terms',
      }}
      depositCents={getCreditableDepositCents(invoice, jobInvoices)}
      lockMessage={
        invoice.status !== 'draft' &&
        "This invoice is no longer a draft, so it can't be edited."
      }
      onCreated={id =>
        navigation.replace(ROUTES.INVOICE_DETAIL, { invoiceId: id })
      }
    />
  );
};

export default InvoiceFormScreen;
