import { useSelector } from 'react-redux';
import { ListRow } from '../../Control';
import { formatChangeCount } from '../../Core/changeDescription';
import { formatDateTime } from '../../Core/dateFormat';
import { useTimeZone, useToday } from '../../Hooks/useToday';
import {
  selectLastSyncedAt,
  selectUnsentCount,
} from '../../Redux/Sync/syncSelectors';
import { useSyncSummary } from './useSyncSummary';

const getWorkingStatus = unsentCount =>
  unsentCount > 0
    ? {
        icon: 'cloud-upload-outline',
        message: `Syncing ${formatChangeCount(unsentCount)}`,
      }
    : { icon: 'cloud-check-outline', message: 'Everything is synced' };

/** A ListRow with the state of syncing and the time of the last sync. */
const SyncStatusRow = ({ onPress }) => {
  const timeZone = useTimeZone();
  const today = useToday();
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const unsentCount = useSelector(selectUnsentCount);
  const { icon, tone, message } =
    useSyncSummary() ?? getWorkingStatus(unsentCount);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={message}
      subtitle={
        lastSyncedAt
          ? `Last sync: ${formatDateTime(lastSyncedAt, timeZone, today)}`
          : "The first sync hasn't finished"
      }
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
};

export default SyncStatusRow;
