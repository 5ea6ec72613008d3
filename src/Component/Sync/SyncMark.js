import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { StatusChip } from '../../Control';
import { selectRecordSyncState } from '../../Redux/Sync/syncSelectors';

const MARKS = {
  unsent: { label: 'Not synced yet', icon: 'cloud-upload-outline' },
  review: { label: 'Needs review', icon: 'alert-circle', tone: 'danger' },
};

const useSyncMark = recordId =>
  MARKS[useSelector(state => selectRecordSyncState(state, recordId))];

/** Returns the mark's text, or undefined, for the accessibility label of the row that contains it. */
export const useSyncLabel = recordId => useSyncMark(recordId)?.label;

/** Marks a record, or an embedded row, that has unsent changes. Renders nothing for any other. */
const SyncMark = ({ recordId, style }) => {
  const mark = useSyncMark(recordId);

  return mark ? <StatusChip {...mark} style={[styles.mark, style]} /> : null;
};

const styles = StyleSheet.create({
  mark: { alignSelf: 'flex-start', marginTop: 2 },
});

export default SyncMark;
