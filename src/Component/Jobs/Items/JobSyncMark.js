import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { StatusChip } from '../../../Control';
import { selectHasPendingMove } from '../../../Redux/Jobs/seriesSelectors';
import SyncMark, { useSyncLabel } from '../../Sync/SyncMark';

const PENDING_MOVE_LABEL = 'Time may change';

/** Returns the mark's text, or undefined. The state of the job's own unsent changes takes precedence. */
export const useJobSyncLabel = job => {
  const hasPendingMove = useSelector(state => selectHasPendingMove(state, job));
  return (
    useSyncLabel(job.id) ?? (hasPendingMove ? PENDING_MOVE_LABEL : undefined)
  );
};

/** SyncMark for a job. It also marks a visit whose series has unsent new times. */
const JobSyncMark = ({ job, style }) =>
  useJobSyncLabel(job) === PENDING_MOVE_LABEL ? (
    <StatusChip
      label={PENDING_MOVE_LABEL}
      icon="clock-alert-outline"
      tone="warning"
      style={[styles.mark, style]}
    />
  ) : (
    <SyncMark recordId={job.id} style={style} />
  );

const styles = StyleSheet.create({
  mark: { alignSelf: 'flex-start' },
});

export default JobSyncMark;
