import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Button, ButtonRow, Card, Notice } from '../../../Control';
import { joinDetails } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import {
  selectClientById,
  selectInvoiceById,
} from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';
import PaymentRow from './PaymentRow';

const UnappliedPaymentCard = ({ payment, onApply, onDismiss }) => {
  const amount = useMoney().formatMoney(payment.amountCents);
  const client = useSelector(state =>
    selectClientById(state, payment.clientId),
  );
  const invoice = useSelector(state =>
    selectInvoiceById(state, payment.invoiceId),
  );
  const title = joinDetails(client?.name ?? 'Unknown client', invoice?.number);

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="headline">
        {title}
      </AppText>
      <View style={styles.payment}>
        <PaymentRow payment={payment} />
      </View>
      <Notice tone="warning" message={payment.reason} />
      <ButtonRow>
        <Button
          label="Dismiss"
          aria-label={`Dismiss ${amount} from ${title}`}
          variant="secondary"
          size="small"
          onPress={onDismiss}
        />
        <Button
          label="Apply"
          aria-label={`Apply ${amount} from ${title}`}
          size="small"
          onPress={onApply}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  payment: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.md },
});

export default UnappliedPaymentCard;
