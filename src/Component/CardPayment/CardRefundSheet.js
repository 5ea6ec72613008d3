import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Notice,
  Sheet,
  showToast,
  TextField,
} from '../../Control';
import { MAX_NAME_LENGTH, validateLength } from '../../Core/limits';
import { useMoney } from '../../Hooks/useMoney';
import { refundCardPayment } from '../../Redux/CardPayments/cardThunks';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';
import CardConnectionNotice from './CardConnectionNotice';

const validateReason = reason =>
  reason.trim() === ''
    ? "Say why you're refunding this payment."
    : validateLength(reason, MAX_NAME_LENGTH);

const CardRefundSheet = ({ payment, onClose }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const amountText = useMoney().formatMoney(payment.amountCents);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { reason: '' },
  });

  const submitRefund = handleSubmit(async ({ reason }) => {
    try {
      const status = await dispatch(refundCardPayment(payment.id, reason));
      onClose();
      showToast(
        status === 'refunded'
          ? { message: `${amountText} refunded to the card.` }
          : {
              tone: 'info',
              message:
                'Refund requested. The payment will show as refunded once the card processor confirms it.',
            },
      );
    } catch (error) {
      setError('root', { message: error.message });
    }
  });

  return (
    <Sheet
      title="Refund card payment"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={`Refund ${amountText}`}
          variant="danger"
          disabled={!isOnline}
          loading={formState.isSubmitting}
          onPress={submitRefund}
        />
      }
    >
      <AppText color="textMuted">
        {`${amountText} goes back to the client's card and is added to the balance due. This can't be undone.`}
      </AppText>
      <CardConnectionNotice />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        returnKeyType="done"
        rules={{ validate: validateReason }}
      />
      {formState.errors.root && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
    </Sheet>
  );
};

export default CardRefundSheet;
