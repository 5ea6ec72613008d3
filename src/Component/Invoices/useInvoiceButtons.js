import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, ButtonRow } from '../../Control';
import { canTakePayment, isPaymentSucceeded } from '../../Core/invoiceRules';
import { useAction } from '../../Hooks/useAction';
import { sendInvoice } from '../../Redux/Invoices/invoiceThunks';
import { shareReceipt } from '../../Redux/Invoices/paymentThunks';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';
import { SPACING } from '../../Themes';
import CollectCardButton from '../CardPayment/CollectCardButton';

/** Returns the footer buttons of Invoice Detail, the primary one last, or null for a void invoice. */
export const useInvoiceButtons = (
  invoice,
  { sharing, canCollectCard, onRecordPayment },
) => {
  const runAction = useAction();
  const isOnline = useSelector(selectIsOnline);
  if (invoice.status === 'void') {
    return null;
  }

  const isDraft = invoice.status === 'draft';
  const isPayable = canTakePayment(invoice);
  const lastPayment = invoice.payments.filter(isPaymentSucceeded).at(-1);
  const hasReceiptButton = !isPayable && Boolean(lastPayment);
  const shareLabel = hasReceiptButton ? 'Share invoice' : 'Share';
  const shareIcon = hasReceiptButton ? undefined : 'share-variant-outline';
  const shareButton = (
    <Button
      key="share"
      label={isDraft ? 'Send' : shareLabel}
      icon={isDraft ? 'send-outline' : shareIcon}
      variant={isPayable || lastPayment ? 'secondary' : 'primary'}
      loading={sharing.isPreparing}
      onPress={() => runAction(sendInvoice(invoice), sharing.sharePdf)}
    />
  );

  if (!isPayable) {
    return [
      shareButton,
      hasReceiptButton && (
        <Button
          key="receipt"
          label="Share receipt"
          onPress={() => runAction(shareReceipt(invoice.id, lastPayment))}
        />
      ),
    ];
  }
  const recordButton = (
    <Button
      key="record"
      label={isDraft ? 'Take payment' : 'Record payment'}
      variant={canCollectCard && isOnline ? 'secondary' : 'primary'}
      onPress={onRecordPayment}
    />
  );
  if (!canCollectCard) {
    return [shareButton, recordButton];
  }
  const cardButton = <CollectCardButton key="card" invoiceId={invoice.id} />;
  if (!isDraft) {
    return [recordButton, cardButton];
  }
  return (
    <View style={styles.rows}>
      <ButtonRow>{[shareButton, recordButton]}</ButtonRow>
      {cardButton}
    </View>
  );
};

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
