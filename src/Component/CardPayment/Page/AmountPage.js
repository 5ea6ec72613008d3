import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { usePlatform } from '../../../Context';
import {
  Button,
  Card,
  EmptyState,
  Header,
  Notice,
  Screen,
} from '../../../Control';
import AmountField from '../../../Control/Form/AmountField';
import { getBalanceCents } from '../../../Core/invoiceRules';
import { validatePaymentAmount } from '../../../Core/paymentRules';
import { useMoney } from '../../../Hooks/useMoney';
import { selectIsOnline } from '../../../Redux/Sync/syncSelectors';
import CardConnectionNotice from '../CardConnectionNotice';
import AmountHeading from '../Items/AmountHeading';
import useLocationPermission from '../useLocationPermission';

// Apple requires this exact label on the button that starts a read.
const START_LABELS = {
  proximity_reader: 'Tap to Pay on iPhone',
  provider_app: 'Take card payment',
};

const HEADER = <Header title="Collect payment" />;

const AmountPage = ({ invoice, initialAmountCents, errorMessage, onStart }) => {
  const { cardReader, location } = usePlatform();
  const { organisation, formatMoneyInput, parseMoney } = useMoney();
  const isOnline = useSelector(selectIsOnline);
  const { isRefused, requestLocation } = useLocationPermission();
  const balanceCents = getBalanceCents(invoice);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      amount: formatMoneyInput(initialAmountCents ?? balanceCents),
    },
  });

  // The cache can still hold the last attempt's reservation, so the server judges reservations.
  const validateAmount = text =>
    validatePaymentAmount(text, { ...invoice, payments: [] }, organisation);

  const submitAmount = handleSubmit(async ({ amount }) => {
    if (await requestLocation()) {
      onStart(parseMoney(amount));
    }
  });

  if (balanceCents === 0) {
    return (
      <Screen header={HEADER} scrollable={false}>
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title="Nothing left to collect"
          message="This invoice has no balance due."
        />
      </Screen>
    );
  }
  if (isRefused) {
    return (
      <Screen header={HEADER} scrollable={false}>
        <EmptyState
          icon="map-marker-off-outline"
          tone="warning"
          title="Card payments need your location"
          message="Card networks require it to help prevent fraud. Allow location for Tallyvan in your phone's settings, then come back."
          actionLabel="Open phone settings"
          onAction={() => location.openSettings()}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={HEADER}
      footer={
        <Button
          label={START_LABELS[cardReader.readerType]}
          icon="contactless-payment"
          disabled={!isOnline}
          onPress={submitAmount}
        />
      }
    >
      <AmountHeading
        invoiceId={invoice.id}
        amountCents={balanceCents}
        caption="Balance due"
      />
      <Card>
        <AmountField
          control={control}
          name="amount"
          label="Amount to charge"
          hint="Enter less to take part of the balance."
          textVariant="subtitle"
          returnKeyType="done"
          rules={{ validate: validateAmount }}
        />
      </Card>
      <CardConnectionNotice />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Screen>
  );
};

export default AmountPage;
