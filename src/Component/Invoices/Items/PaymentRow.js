import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Avatar, ListRow, StatusChip } from '../../../Control';
import { formatRelativeDay } from '../../../Core/dateFormat';
import { getDay } from '../../../Core/dates';
import { formatPaymentMethod } from '../../../Core/paymentRules';
import { joinDetails, joinLabel } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { selectMemberById } from '../../../Redux/Records/recordSelectors';
import SyncMark, { useSyncLabel } from '../../Sync/SyncMark';

const METHOD_ICONS = {
  cash: 'cash',
  check: 'checkbook',
  other: 'bank-outline',
  card_present: 'contactless-payment',
};

const STATUS_CHIPS = {
  pending: { label: 'In progress', icon: 'timer-sand', tone: 'info' },
  failed: { label: 'Declined', icon: 'close-circle', tone: 'danger' },
  refunded: { label: 'Reversed', icon: 'undo-variant', tone: 'neutral' },
};

const REFUND_CHIPS = {
  pending: { label: 'Refund pending', icon: 'timer-sand', tone: 'warning' },
  refused: { label: 'Refund failed', icon: 'alert-circle', tone: 'danger' },
};

const getStatusChip = ({ status, method, refundStatus }) =>
  status === 'refunded' && method === 'card_present'
    ? { ...STATUS_CHIPS.refunded, label: 'Refunded' }
    : (REFUND_CHIPS[refundStatus] ?? STATUS_CHIPS[status]);

/** payment may also be an unapplied payment, which has no status. */
const PaymentRow = ({ payment, onPress }) => {
  const amount = useMoney().formatMoney(payment.amountCents);
  const today = useToday();
  const timeZone = useTimeZone();
  const member = useSelector(state =>
    selectMemberById(state, payment.recordedBy),
  );
  const syncLabel = useSyncLabel(payment.id);
  const statusChip = getStatusChip(payment);
  const title = formatPaymentMethod(payment);
  const subtitle = joinDetails(
    formatRelativeDay(getDay(payment.receivedAt, timeZone), today),
    member?.name,
  );
  const isCancelled = ['failed', 'refunded'].includes(payment.status);

  return (
    <ListRow
      leading={
        <Avatar
          icon={METHOD_ICONS[payment.method]}
          tone={statusChip?.tone ?? (payment.status ? 'success' : 'warning')}
        />
      }
      title={title}
      titleVariant="body"
      subtitle={subtitle}
      label={joinLabel(
        title,
        subtitle,
        payment.reversalReason,
        syncLabel,
        amount,
        statusChip?.label,
      )}
      stacksWhenNarrow={Boolean(payment.refundStatus)}
      hasChevron={Boolean(onPress)}
      trailing={
        <>
          <AppText
            variant="bodyStrong"
            color={isCancelled ? 'textMuted' : 'text'}
            style={isCancelled && styles.cancelled}
          >
            {amount}
          </AppText>
          {statusChip && <StatusChip {...statusChip} />}
        </>
      }
      onPress={onPress}
    >
      {Boolean(payment.reversalReason) && (
        <AppText variant="caption" color="textMuted">
          {payment.reversalReason}
        </AppText>
      )}
      <SyncMark recordId={payment.id} />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});

export default PaymentRow;
