import { memo } from 'react';
import { useSelector } from 'react-redux';

import { AppText, ListRow } from '../../../Control';
import { formatDateTime, formatTimeRange } from '../../../Core/dateFormat';
import { joinDetails, joinLabel } from '../../../Core/text';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { selectJobById } from '../../../Redux/Records/recordSelectors';
import SyncMark from '../../Sync/SyncMark';
import { useJobSummary } from '../useJobSummary';
import JobStatusChip from './JobStatusChip';

const JobRowContent = ({ job, showsClient, showsDay }) => {
  const timeZone = useTimeZone();
  const today = useToday();
  const summary = useJobSummary(job);
  const time = showsDay
    ? formatDateTime(job.startAt, timeZone, today)
    : formatTimeRange(job.startAt, job.endAt, timeZone);
  return (
    <ListRow
      title={job.title}
      subtitle={
        showsClient &&
        joinDetails(summary.clientName, summary.assigneeFirstName)
      }
      label={joinLabel(
        job.title,
        showsClient && summary.clientName,
        summary.assigneeFirstName,
        time,
        summary.syncLabel,
        summary.statusLabel,
      )}
      trailing={<JobStatusChip status={job.status} />}
      onPress={summary.openJob}
    >
      <AppText variant="caption" color="textMuted">
        {joinDetails(!showsClient && summary.assigneeFirstName, time)}
      </AppText>
      <SyncMark recordId={job.id} />
    </ListRow>
  );
};

/** A list row that opens Job Detail. Under a day's heading, pass showsDay={false}. */
const JobRow = ({ jobId, showsClient = true, showsDay = true }) => {
  const job = useSelector(state => selectJobById(state, jobId));
  return job ? (
    <JobRowContent job={job} showsClient={showsClient} showsDay={showsDay} />
  ) : null;
};

export default memo(JobRow);
