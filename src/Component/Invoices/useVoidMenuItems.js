import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { confirmAction, showToast } from '../../Control';
import { validateVoid } from '../../Core/paymentRules';
import { selectInvoicesByJob } from '../../Redux/Invoices/invoiceSelectors';
import {
  voidAndCopyInvoice,
  voidInvoice,
} from '../../Redux/Invoices/invoiceThunks';
import { selectIsManager } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import { useAction } from '../../Hooks/useAction';

export const useVoidMenuItems = invoice => {
  const navigation = useNavigation();
  const runAction = useAction();
  const isManager = useSelector(selectIsManager);
  const refusal = useSelector(state =>
    validateVoid(invoice, selectInvoicesByJob(state, invoice.jobId)),
  );
  if (!isManager || invoice.status === 'void') {
    return [];
  }

  const confirmVoid = async (confirmLabel, message, thunk, onSuccess) => {
    if (refusal) {
      showToast({ tone: 'warning', message: refusal });
    } else if (
      await confirmAction({
        title: `Void ${invoice.number ?? 'this invoice'}?`,
        message,
        confirmLabel,
        destructive: true,
      })
    ) {
      await runAction(thunk, onSuccess);
    }
  };

  const openCopy = invoiceId => {
    navigation.replace(ROUTES.INVOICE_DETAIL, { invoiceId });
    showToast({ message: 'Invoice voided. This is the new draft.' });
  };

  return [
    invoice.status !== 'draft' && {
      icon: 'content-copy',
      label: 'Void and copy',
      description: 'Correct it in a new draft',
      onPress: () =>
        confirmVoid(
          'Void and copy',
          "A new draft with the same lines takes its place. This can't be undone.",
          voidAndCopyInvoice(invoice),
          openCopy,
        ),
    },
    {
      icon: 'cancel',
      label: 'Void',
      destructive: true,
      onPress: () =>
        confirmVoid(
          'Void invoice',
          "It stays in your records, and nothing is owed on it. This can't be undone.",
          voidInvoice(invoice),
        ),
    },
  ];
};
