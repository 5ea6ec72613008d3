import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Avatar, ListRow, StatusChip } from '../../../Control';
import { joinLabel } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import { useToday } from '../../../Hooks/useToday';
import {
  selectClientBalanceCents,
  selectClientOverdueCents,
} from '../../../Redux/Invoices/invoiceSelectors';
import { ROUTES } from '../../../routeNames';
import SyncMark, { useSyncLabel } from '../../Sync/SyncMark';

const useClientStatus = client => {
  const { formatMoney } = useMoney();
  const today = useToday();
  const balanceCents = useSelector(state =>
    selectClientBalanceCents(state, client.id),
  );
  const overdueCents = useSelector(state =>
    selectClientOverdueCents(state, client.id, today),
  );

  if (overdueCents > 0) {
    return {
      label: `${formatMoney(overdueCents)} late`,
      tone: 'danger',
      icon: 'alert-circle',
    };
  }
  if (balanceCents > 0) {
    return {
      label: `${formatMoney(balanceCents)} due`,
      tone: 'warning',
      icon: 'clock-outline',
    };
  }
  return client.archived
    ? { label: 'Archived', icon: 'archive-outline' }
    : null;
};

/** Opens Client Detail, or calls onSelect(client). */
const ClientRow = ({ client, onSelect }) => {
  const navigation = useNavigation();
  const status = useClientStatus(client);
  const syncLabel = useSyncLabel(client.id);
  const subtitle =
    client.address?.split(/[,\n]/)[0] || client.phone || client.email;

  const handlePress = () =>
    onSelect
      ? onSelect(client)
      : navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId: client.id });

  return (
    <ListRow
      title={client.name}
      subtitle={subtitle}
      label={joinLabel(client.name, subtitle, status?.label, syncLabel)}
      leading={<Avatar name={client.name} />}
      trailing={status && <StatusChip {...status} />}
      stacksWhenNarrow
      onPress={handlePress}
    >
      <SyncMark recordId={client.id} />
    </ListRow>
  );
};

export default memo(ClientRow);
