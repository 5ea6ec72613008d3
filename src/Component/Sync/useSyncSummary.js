import { shallowEqual, useSelector } from 'react-redux';
import { selectSyncSummary } from '../../Redux/Sync/syncSummary';

const APPEARANCES = {
  review: { icon: 'alert-circle', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  storage: { icon: 'database-alert-outline', tone: 'danger' },
  progress: { icon: 'cloud-download-outline', tone: 'info' },
  notice: { icon: 'information', tone: 'info' },
};

/** Returns selectSyncSummary's result with its icon and tone, or null. */
export const useSyncSummary = () => {
  const summary = useSelector(selectSyncSummary, shallowEqual);
  return summary && { ...summary, ...APPEARANCES[summary.kind] };
};
