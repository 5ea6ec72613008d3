import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RecordRemovedScreen } from '../../Control';
import { selectCardAttempt } from '../../Redux/CardPayments/cardAttempt';
import {
  closeCardPayment,
  startCardPayment,
} from '../../Redux/CardPayments/cardThunks';
import { selectInvoiceById } from '../../Redux/Records/recordSelectors';
import AmountPage from './Page/AmountPage';
import AttemptPage from './Page/AttemptPage';

const CollectPaymentScreen = ({ navigation, route }) => {
  const { invoiceId } = route.params;
  const dispatch = useDispatch();
  const attempt = useSelector(selectCardAttempt);
  const invoice = useSelector(state => selectInvoiceById(state, invoiceId));
  // The amount page unmounts during an attempt, and comes back with these.
  const [lastAmountCents, setLastAmountCents] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(closeCardPayment());
      }),
    [dispatch, navigation],
  );

  const startPayment = amountCents => {
    setLastAmountCents(amountCents);
    setErrorMessage(null);
    dispatch(startCardPayment(invoiceId, amountCents)).catch(({ message }) =>
      setErrorMessage(message),
    );
  };

  const retryPayment = () => {
    setLastAmountCents(attempt.amountCents);
    dispatch(closeCardPayment());
  };

  if (attempt) {
    return <AttemptPage attempt={attempt} onRetry={retryPayment} />;
  }
  if (!invoice) {
    return <RecordRemovedScreen title="Collect payment" recordName="invoice" />;
  }
  return (
    <AmountPage
      invoice={invoice}
      initialAmountCents={lastAmountCents}
      errorMessage={errorMessage}
      onStart={startPayment}
    />
  );
};

export default CollectPaymentScreen;
