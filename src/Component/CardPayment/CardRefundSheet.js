import { useDispatch } from 'react-redux';
import { showToast } from '../../Control';
import { useMoney } from '../../Hooks/useMoney';
import { refundCardPayment } from '../../Redux/CardPayments/cardThunks';
import ReasonSheet from '../Documents/ReasonSheet';

const USUAL_REASONS = ['Wrong amount', 'Wrong invoice', 'Client asked'];

const PENDING_TOAST = {
  tone: 'info',
  message:
    'Refund requested. The payment will show as refunded once the card processor confirms it.',
};

const CardRefundSheet = ({ payment, onClose }) => {
  const dispatch = useDispatch();
  const amountText = useMoney().formatMoney(payment.amountCents);

  const refundPayment = async reason => {
    const status = await dispatch(refundCardPayment(payment.id, reason));
    showToast(
      status === 'refunded'
        ? { message: `${amountText} refunded to the card.` }
        : PENDING_TOAST,
    );
  };

  return (
    <ReasonSheet
      title="Refund card payment"
      subtitle={`${amountText} goes back to the client's card.`}
      hint="The amount is due again. A refund can't be undone."
      usualReasons={USUAL_REASONS}
      submitLabel={`Refund ${amountText}`}
      onSave={refundPayment}
      onClose={onClose}
    />
  );
};

export default CardRefundSheet;
