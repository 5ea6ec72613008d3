import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../Control';
import { joinDetails } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import {
  selectClientById,
  selectInvoiceById,
} from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';

const LONG_AMOUNT_LENGTH = 9;

// The invoice leaves the cache when its job is reassigned during the payment.
const selectInvoiceLabel = (state, invoiceId) => {
  const invoice = selectInvoiceById(state, invoiceId);
  const client = invoice && selectClientById(state, invoice.clientId);
  return joinDetails(client?.name, invoice?.number);
};

const AmountHeading = ({ invoiceId, amountCents, caption }) => {
  const label = useSelector(state => selectInvoiceLabel(state, invoiceId));
  const amountText = useMoney().formatMoney(amountCents);

  return (
    <View accessible style={styles.heading}>
      <AppText color="textMuted" align="center">
        {label}
      </AppText>
      <AppText
        variant="display"
        align="center"
        maxScale={1.2}
        style={amountText.length <= LONG_AMOUNT_LENGTH && styles.largeAmount}
      >
        {amountText}
      </AppText>
      {caption && (
        <AppText variant="label" color="textMuted" align="center">
          {caption}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  largeAmount: { fontSize: 48, lineHeight: 60 },
});

export default AmountHeading;
