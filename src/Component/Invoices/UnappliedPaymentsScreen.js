import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, EmptyState, Header, Screen, showToast } from '../../Control';
import { formatPayment } from '../../Core/paymentRules';
import { useMoney } from '../../Hooks/useMoney';
import { dismissUnappliedPayment } from '../../Redux/Invoices/paymentThunks';
import { selectUnappliedPayments } from '../../Redux/Records/recordSelectors';
import ReasonSheet from '../Documents/ReasonSheet';
import UnappliedPaymentCard from './Items/UnappliedPaymentCard';
import ApplyPaymentSheet from './Page/ApplyPaymentSheet';

const DISMISSAL_REASONS = ['Recorded twice', 'Given back to the client'];

const UnappliedPaymentsScreen = () => {
  const dispatch = useDispatch();
  const { organisation } = useMoney();
  const payments = [...useSelector(selectUnappliedPayments).values()].sort(
    (first, second) =>
      Date.parse(first.receivedAt) - Date.parse(second.receivedAt),
  );
  const [appliedPayment, setAppliedPayment] = useState(null);
  const [dismissedPayment, setDismissedPayment] = useState(null);

  const dismissPayment = async reason => {
    await dispatch(dismissUnappliedPayment(dismissedPayment, reason));
    showToast({ message: 'Payment dismissed.' });
  };

  return (
    <Screen header={<Header title="Unapplied payments" />}>
      {payments.length === 0 ? (
        <EmptyState
          icon="check-all"
          tone="success"
          title="Every payment is on an invoice."
          message="A payment that your team takes but that doesn't fit its invoice waits here."
        />
      ) : (
        <AppText color="textMuted">
          Your team took this money, but it isn't on an invoice or in your
          revenue yet.
        </AppText>
      )}
      {payments.map(payment => (
        <UnappliedPaymentCard
          key={payment.id}
          payment={payment}
          onApply={() => setAppliedPayment(payment)}
          onDismiss={() => setDismissedPayment(payment)}
        />
      ))}
      {appliedPayment && (
        <ApplyPaymentSheet
          payment={appliedPayment}
          onClose={() => setAppliedPayment(null)}
        />
      )}
      {dismissedPayment && (
        <ReasonSheet
          title="Dismiss payment"
          subtitle={formatPayment(dismissedPayment, organisation)}
          hint="It won't count as revenue. This can't be undone."
          usualReasons={DISMISSAL_REASONS}
          submitLabel="Dismiss payment"
          onSave={dismissPayment}
          onClose={() => setDismissedPayment(null)}
        />
      )}
    </Screen>
  );
};

export default UnappliedPaymentsScreen;
