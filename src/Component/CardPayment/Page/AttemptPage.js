import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../../Context';
import {
  AppText,
  Button,
  Header,
  Screen,
  showErrorToast,
  showToast,
} from '../../../Control';
import {
  isCardStateCancellable,
  isCardStateFinal,
} from '../../../Core/cardRules';
import { announce } from '../../../Hooks';
import { useMoney } from '../../../Hooks/useMoney';
import { shareCardReceipt } from '../../../Redux/CardPayments/cardThunks';
import { selectInvoiceById } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import { SPACING } from '../../../Themes';
import { describeAttempt } from '../describeAttempt';
import AmountHeading from '../Items/AmountHeading';
import ReaderEmblem from '../Items/ReaderEmblem';
import StepChips from '../Items/StepChips';

const AttemptPage = ({ attempt, onRetry }) => {
  const { invoiceId, amountCents, state, isCancelling } = attempt;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { cardReader } = usePlatform();
  const { formatMoney } = useMoney();
  const { title, message, icon, tone } = describeAttempt(
    attempt,
    cardReader.readerType,
  );
  const isFinal = isCardStateFinal(state);
  const isInvoicePaid = useSelector(
    rootState => selectInvoiceById(rootState, invoiceId)?.status === 'paid',
  );

  useEffect(() => {
    announce(`${title}. ${message}`);
  }, [title, message]);

  const openInvoice = params =>
    navigation.popTo(ROUTES.INVOICE_DETAIL, { invoiceId, ...params });

  const shareReceipt = () =>
    dispatch(shareCardReceipt(attempt)).catch(showErrorToast);

  const finishPayment = () => {
    openInvoice();
    showToast({
      message: `${formatMoney(amountCents)} paid by card.`,
      // A paid invoice has its own Share receipt button.
      ...(!isInvoicePaid && {
        actionLabel: 'Share receipt',
        onAction: shareReceipt,
      }),
    });
  };

  const renderFooter = () => {
    if (state === 'approved') {
      return (
        <>
          <Button
            key="receipt"
            label="Share receipt"
            variant="secondary"
            onPress={shareReceipt}
          />
          <Button key="done" label="Done" onPress={finishPayment} />
        </>
      );
    }
    if (state === 'declined') {
      return (
        <>
          <Button
            key="other"
            label="Other method"
            variant="secondary"
            onPress={() => openInvoice({ action: 'recordPayment' })}
          />
          <Button key="retry" label="Try again" onPress={onRetry} />
        </>
      );
    }
    // Leaving the screen cancels the attempt.
    return (
      <Button
        label="Cancel"
        variant="secondary"
        disabled={isCancelling || !isCardStateCancellable(state)}
        onPress={() => navigation.goBack()}
      />
    );
  };

  return (
    <Screen header={<Header title="Collect payment" />} footer={renderFooter()}>
      <AmountHeading invoiceId={invoiceId} amountCents={amountCents} />
      <ReaderEmblem
        icon={icon}
        tone={tone}
        isPulsing={state === 'tap'}
        isBusy={!isFinal && state !== 'tap'}
      />
      <View style={styles.status}>
        <AppText
          role="heading"
          aria-level={2}
          variant="subtitle"
          align="center"
        >
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {!isFinal && <StepChips state={state} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
});

export default AttemptPage;
