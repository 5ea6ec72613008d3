import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { Header, IconButton, Notice, Screen } from '../../../Control';
import { formatDocumentNumber } from '../../../Core/documents';
import {
  canTakePayment,
  isDepositInvoice,
  isInvoiceUnpaid,
} from '../../../Core/invoiceRules';
import { isDepositSuperseded } from '../../../Core/paymentRules';
import { selectInvoicesByJob } from '../../../Redux/Invoices/invoiceSelectors';
import { selectJobById } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import CardConnectionNotice from '../../CardPayment/CardConnectionNotice';
import useCanCollectCard from '../../CardPayment/useCanCollectCard';
import DocumentPartyCard from '../../Documents/Page/DocumentPartyCard';
import MessageSection from '../../Documents/Page/MessageSection';
import { useDocumentSharing } from '../../Documents/useDocumentSharing';
import LineItemsCard from '../../LineItems/LineItemsCard';
import { useInvoiceButtons } from '../useInvoiceButtons';
import { useInvoiceEmail } from '../useInvoiceEmail';
import { useVoidMenuItems } from '../useVoidMenuItems';
import ApprovedDiscountNotice from './ApprovedDiscountNotice';
import DepositExcessNotice from './DepositExcessNotice';
import DepositSheet from './DepositSheet';
import DueDateSheet from './DueDateSheet';
import EmailsSection from './EmailsSection';
import InvoiceSummaryCard from './InvoiceSummaryCard';
import PaymentsSection from './PaymentsSection';
import RecordPaymentSheet from './RecordPaymentSheet';

const InvoiceDetail = ({ invoice, requestedAction }) => {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const job = useSelector(state => selectJobById(state, invoice.jobId));
  const isSuperseded = useSelector(state =>
    isDepositSuperseded(invoice, selectInvoicesByJob(state, invoice.jobId)),
  );
  const canCollectCard = useCanCollectCard(invoice);
  const sharing = useDocumentSharing('invoice', invoice);
  const emailItem = useInvoiceEmail(invoice);
  const voidItems = useVoidMenuItems(invoice);
  const buttons = useInvoiceButtons(invoice, {
    sharing,
    canCollectCard,
    onRecordPayment: () => setOpenSheet('payment'),
  });
  const isPayable = canTakePayment(invoice);
  const closeSheet = () => setOpenSheet(null);

  useEffect(() => {
    if (requestedAction === 'recordPayment') {
      navigation.setParams({ action: undefined });
      setOpenSheet(isPayable ? 'payment' : null);
    }
  }, [requestedAction, isPayable, navigation]);

  const editDraft = () =>
    isDepositInvoice(invoice)
      ? setOpenSheet('deposit')
      : navigation.navigate(ROUTES.INVOICE_FORM, { invoiceId: invoice.id });

  const menuItems = [
    ...sharing.menuItems,
    !isSuperseded && emailItem,
    isInvoiceUnpaid(invoice) && {
      icon: 'calendar-edit',
      label: 'Change due date',
      onPress: () => setOpenSheet('dueDate'),
    },
    {
      icon: 'creation-outline',
      label: 'Ask the assistant',
      onPress: () =>
        navigation.navigate(ROUTES.ASSISTANT, {
          contextType: 'invoice',
          contextId: invoice.id,
        }),
    },
    ...voidItems,
  ];

  return (
    <Screen
      header={
        <Header
          title={formatDocumentNumber(invoice)}
          menuItems={menuItems}
          actions={
            invoice.status === 'draft' && (
              <IconButton
                icon="pencil-outline"
                label="Edit invoice"
                color="onHeader"
                onPress={editDraft}
              />
            )
          }
        />
      }
      footer={!isSuperseded && buttons}
    >
      {sharing.notice && <Notice {...sharing.notice} />}
      <InvoiceSummaryCard invoice={invoice} />
      {canCollectCard && <CardConnectionNotice />}
      {isSuperseded && (
        <Notice
          tone="warning"
          message="The job has been invoiced, so this deposit is no longer needed."
        />
      )}
      <ApprovedDiscountNotice invoice={invoice} />
      <DepositExcessNotice invoice={invoice} />
      <DocumentPartyCard clientId={invoice.clientId} jobId={invoice.jobId} />
      <LineItemsCard lineItems={invoice.lineItems} totals={invoice} />
      <PaymentsSection invoice={invoice} />
      <EmailsSection emails={invoice.emails} onResend={emailItem?.onPress} />
      <MessageSection message={invoice.message} />
      {openSheet === 'payment' && (
        <RecordPaymentSheet invoice={invoice} onClose={closeSheet} />
      )}
      {openSheet === 'dueDate' && (
        <DueDateSheet invoice={invoice} onClose={closeSheet} />
      )}
      {openSheet === 'deposit' && (
        <DepositSheet job={job} deposit={invoice} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default InvoiceDetail;
