import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { JOB_STATUS_LABELS } from '../../Core/jobStatus';
import {
  selectClientById,
  selectIsManager,
  selectMemberById,
} from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import { useSyncLabel } from '../Sync/SyncMark';

/**
 * What every card, row and block shows of a job. assigneeName is null for a
 * technician, who sees only their own jobs.
 */
export const useJobSummary = job => {
  const navigation = useNavigation();
  const clientName = useSelector(
    state => selectClientById(state, job.clientId)?.name,
  );
  const assigneeName = useSelector(state =>
    selectIsManager(state)
      ? (selectMemberById(state, job.assigneeId)?.name ?? 'Unassigned')
      : null,
  );
  const syncLabel = useSyncLabel(job.id);

  return {
    clientName,
    assigneeName,
    assigneeFirstName: assigneeName?.split(' ')[0],
    statusLabel: JOB_STATUS_LABELS[job.status],
    syncLabel,
    openJob: () => navigation.push(ROUTES.JOB_DETAIL, { jobId: job.id }),
  };
};
