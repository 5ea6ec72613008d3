import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast } from '../../Control';
import { isCardStateFinal } from '../../Core/cardRules';
import { selectCardAttempt } from '../../Redux/CardPayments/cardAttempt';
import { resumeCardPayment } from '../../Redux/CardPayments/cardThunks';
import { ROUTES } from '../../routeNames';

/**
 * Makes sure that no outcome goes unseen: it reopens Collect Payment after a
 * restart, and when a payment that the user left in Processing ends.
 */
const CardPaymentMonitor = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useSelector(selectCardAttempt);
  const hasOutcome = isCardStateFinal(attempt?.state);

  const showAttempt = useEffectEvent(() => {
    if (attempt && !attempt.isCancelling) {
      const { invoiceId } = attempt;
      navigation.navigate(ROUTES.COLLECT_PAYMENT, { invoiceId }, { pop: true });
    }
  });

  useEffect(() => {
    showAttempt();
    dispatch(resumeCardPayment()).catch(showErrorToast);
  }, [dispatch]);

  useEffect(() => {
    if (hasOutcome) {
      showAttempt();
    }
  }, [hasOutcome]);

  return null;
};

export default CardPaymentMonitor;
