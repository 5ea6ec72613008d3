import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, SplitRow, StatusChip } from '../../../Control';
import { joinLabel } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import { useToday } from '../../../Hooks/useToday';
import {
  selectClientBalanceCents,
  selectClientOverdueCents,
} from '../../../Redux/Invoices/invoiceSelectors';
import { selectIsManager } from '../../../Redux/Records/recordSelectors';

const ClientBalanceCard = ({ clientId }) => {
  const { formatMoney } = useMoney();
  const today = useToday();
  const title = useSelector(selectIsManager)
    ? 'Unpaid balance'
    : 'Unpaid balance on your jobs';
  const balanceCents = useSelector(state =>
    selectClientBalanceCents(state, clientId),
  );
  const overdueCents = useSelector(state =>
    selectClientOverdueCents(state, clientId, today),
  );
  const overdueText =
    overdueCents > 0 && `${formatMoney(overdueCents)} overdue`;

  return (
    <Card label={joinLabel(title, formatMoney(balanceCents), overdueText)}>
      <SplitRow>
        <View style={styles.amount}>
          <AppText variant="caption" color="textMuted">
            {title}
          </AppText>
          <AppText variant="subtitle">{formatMoney(balanceCents)}</AppText>
        </View>
        {overdueText && (
          <StatusChip label={overdueText} icon="alert-circle" tone="danger" />
        )}
        {balanceCents === 0 && (
          <StatusChip label="Nothing due" icon="check-circle" tone="success" />
        )}
      </SplitRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
});

export default ClientBalanceCard;
