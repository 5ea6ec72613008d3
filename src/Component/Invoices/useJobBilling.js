import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { canTakePayment } from '../../Core/invoiceRules';
import { canRequestDeposit } from '../../Core/paymentRules';
import { selectInvoicesByJob } from '../../Redux/Invoices/invoiceSelectors';
import { createJobInvoice } from '../../Redux/Invoices/invoiceThunks';
import { selectInvoiceById } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import { useAction } from '../../Hooks/useAction';
import DepositSheet from './Page/DepositSheet';

/**
 * Returns what a job's screen needs for billing: primaryAction (Button props, or null until the job is completed),
 * menuItems, and `sheet`, an element that the screen must render.
 */
export const useJobBilling = job => {
  const navigation = useNavigation();
  const runAction = useAction();
  const [isDepositOpen, setIsDepositOpen] = useState(false);
  const invoice = useSelector(state => selectInvoiceById(state, job.invoiceId));
  const jobInvoices = useSelector(state => selectInvoicesByJob(state, job.id));

  const openInvoice = (invoiceId, action) =>
    navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId, action });

  const createInvoice = () =>
    job.lineItems.length === 0
      ? navigation.navigate(ROUTES.INVOICE_FORM, { jobId: job.id })
      : runAction(createJobInvoice(job.id), openInvoice);

  const getPrimaryAction = () => {
    if (!job.invoiceId) {
      return job.invoiceWaived
        ? null
        : {
            label: 'Create invoice',
            icon: 'receipt-text-outline',
            onPress: createInvoice,
          };
    }
    return invoice && canTakePayment(invoice)
      ? {
          label: 'Take payment',
          icon: 'cash',
          onPress: () => openInvoice(invoice.id, 'recordPayment'),
        }
      : {
          label: 'View invoice',
          icon: 'receipt-text-outline',
          variant: 'secondary',
          onPress: () => openInvoice(job.invoiceId),
        };
  };

  return {
    primaryAction: job.status === 'completed' ? getPrimaryAction() : null,
    menuItems: [
      {
        icon: 'file-sign',
        label: 'Create estimate',
        onPress: () =>
          navigation.navigate(ROUTES.ESTIMATE_FORM, { jobId: job.id }),
      },
      canRequestDeposit(job, jobInvoices) && {
        icon: 'cash-clock',
        label: 'Request deposit',
        onPress: () => setIsDepositOpen(true),
      },
    ],
    sheet: isDepositOpen && (
      <DepositSheet
        job={job}
        onCreated={openInvoice}
        onClose={() => setIsDepositOpen(false)}
      />
    ),
  };
};
