import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { confirmAction, showToast } from '../../Control';
import { addEmailBreaks } from '../../Core/text';
import { emailInvoice } from '../../Redux/Invoices/invoiceThunks';
import {
  selectClientById,
  selectServices,
} from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import { useAction } from '../../Hooks/useAction';

const MAIL_OFF_MESSAGE = "Email isn't set up on your business's server.";

/** Returns the "Email to client" menu item, or null for a void invoice. */
export const useInvoiceEmail = invoice => {
  const navigation = useNavigation();
  const runAction = useAction();
  const { clientId } = invoice;
  const isMailOn = useSelector(selectServices).mail;
  const email = useSelector(state => selectClientById(state, clientId)?.email);

  const confirmEmail = async () => {
    const recipient = addEmailBreaks(email);
    const isConfirmed = await confirmAction({
      title: 'Email this invoice?',
      message:
        invoice.status === 'draft'
          ? `The PDF goes to ${recipient}, and the invoice can no longer be edited.`
          : `The PDF goes to ${recipient}.`,
      confirmLabel: 'Send email',
    });
    if (isConfirmed) {
      await runAction(emailInvoice(invoice), () =>
        showToast({ message: `Email to ${recipient} queued.` }),
      );
    }
  };

  const getAction = () => {
    if (!isMailOn) {
      return {
        description: MAIL_OFF_MESSAGE,
        onPress: () => showToast({ tone: 'info', message: MAIL_OFF_MESSAGE }),
      };
    }
    return email
      ? { description: addEmailBreaks(email), onPress: confirmEmail }
      : {
          description: 'Add their email address first',
          onPress: () => navigation.navigate(ROUTES.CLIENT_FORM, { clientId }),
        };
  };

  return invoice.status === 'void'
    ? null
    : { icon: 'email-outline', label: 'Email to client', ...getAction() };
};
