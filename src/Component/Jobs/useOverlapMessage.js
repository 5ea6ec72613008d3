import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { formatTimeRange } from '../../Core/dateFormat';
import { formatCount } from '../../Core/text';
import { useTimeZone } from '../../Hooks/useToday';
import { selectOverlappingJobs } from '../../Redux/Jobs/jobSelectors';

/** Names the assignee's other job at the same time, or returns null. */
export const useOverlapMessage = ({
  id,
  assigneeId,
  status,
  startAt,
  endAt,
}) => {
  const timeZone = useTimeZone();
  const job = useMemo(
    () => ({ id, assigneeId, status, startAt, endAt }),
    [id, assigneeId, status, startAt, endAt],
  );
  const [firstJob, ...otherJobs] = useSelector(
    state => selectOverlappingJobs(state, job),
    shallowEqual,
  );
  if (!firstJob) {
    return null;
  }
  const timeRange = formatTimeRange(firstJob.startAt, firstJob.endAt, timeZone);
  const suffix =
    otherJobs.length > 0
      ? `, and ${formatCount(otherJobs.length, 'other job')}`
      : '';
  return `Overlaps “${firstJob.title}”, ${timeRange}${suffix}.`;
};
