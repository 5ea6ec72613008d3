import { useController, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import {
  AmountField,
  DateField,
  FormSheet,
  Notice,
  SegmentedControl,
  showToast,
  TextField,
} from '../../../Control';
import { getNoonDate } from '../../../Core/dates';
import { getBalanceCents } from '../../../Core/invoiceRules';
import { NAME_RULES } from '../../../Core/limits';
import {
  PAYMENT_METHOD_LABELS,
  PENDING_CARD_MESSAGE,
  validatePaymentAmount,
} from '../../../Core/paymentRules';
import { useMoney } from '../../../Hooks/useMoney';
import { useToday } from '../../../Hooks/useToday';
import { selectCardAttempt } from '../../../Redux/CardPayments/cardAttempt';
import { recordPayment } from '../../../Redux/Invoices/paymentThunks';

const METHOD_OPTIONS = ['cash', 'check', 'other'].map(value => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

const REFERENCE_FIELDS = {
  check: {
    label: 'Check number',
    placeholder: 'Optional',
    inputMode: 'numeric',
  },
  other: { label: 'Reference', placeholder: 'Bank transfer, for example' },
};

// Offline, the cache can lack the pending payment of a card that this phone has read.
const selectIsCardProcessing = (state, invoiceId) => {
  const attempt = selectCardAttempt(state);
  return attempt?.invoiceId === invoiceId && attempt.state === 'processing';
};

const RecordPaymentSheet = ({ invoice, onClose }) => {
  const dispatch = useDispatch();
  const today = useToday();
  const { organisation, formatMoney, formatMoneyInput, parseMoney } =
    useMoney();
  const isCardProcessing = useSelector(state =>
    selectIsCardProcessing(state, invoice.id),
  );
  const balanceCents = getBalanceCents(invoice);
  const form = useForm({
    defaultValues: {
      method: 'cash',
      amount: formatMoneyInput(balanceCents),
      reference: '',
      day: today,
    },
  });
  const { control } = form;
  const { field: methodField } = useController({ control, name: 'method' });
  const referenceField = REFERENCE_FIELDS[methodField.value];

  const savePayment = async ({ method, amount, reference, day }) => {
    const amountCents = parseMoney(amount);
    const receivedAt =
      day === today ? new Date() : getNoonDate(day, organisation.timezone);
    await dispatch(
      recordPayment(invoice, {
        amountCents,
        method,
        reference: (referenceField && reference.trim()) || null,
        receivedAt: receivedAt.toISOString(),
      }),
    );
    showToast({ message: `${formatMoney(amountCents)} payment recorded.` });
  };

  return (
    <FormSheet
      form={form}
      title="Record payment"
      subtitle={`Balance due ${formatMoney(balanceCents)}`}
      submitLabel="Save payment"
      onSave={savePayment}
      onClose={onClose}
    >
      {isCardProcessing && (
        <Notice tone="warning" message={PENDING_CARD_MESSAGE} />
      )}
      <SegmentedControl
        label="Payment method"
        options={METHOD_OPTIONS}
        value={methodField.value}
        onChange={methodField.onChange}
      />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        textVariant="subtitle"
        returnKeyType={referenceField ? undefined : 'done'}
        rules={{
          validate: text => validatePaymentAmount(text, invoice, organisation),
        }}
      />
      {referenceField && (
        <TextField
          control={control}
          name="reference"
          returnKeyType="done"
          rules={NAME_RULES}
          {...referenceField}
        />
      )}
      <DateField
        control={control}
        name="day"
        label="Date"
        timeZone={organisation.timezone}
        maximumDate={today}
      />
    </FormSheet>
  );
};

export default RecordPaymentSheet;
