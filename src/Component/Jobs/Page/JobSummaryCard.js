import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, SplitRow } from '../../../Control';
import {
  formatDuration,
  formatRecentTime,
  formatRelativeDay,
  formatTimeRange,
} from '../../../Core/dateFormat';
import { getDay } from '../../../Core/dates';
import { describeStatusChange, getTimeOnSite } from '../../../Core/jobStatus';
import { describeInterval } from '../../../Core/recurrence';
import { joinDetails } from '../../../Core/text';
import { useNow } from '../../../Hooks/useNow';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { selectMemberById } from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';
import SyncMark from '../../Sync/SyncMark';
import IconText from '../Items/IconText';
import JobStatusChip from '../Items/JobStatusChip';
import JobAssignee from './JobAssignee';

const JobSummaryCard = ({ job }) => {
  const timeZone = useTimeZone();
  const today = useToday();
  const timeOnSiteMs = getTimeOnSite(job, useNow());
  const statusChange = useSelector(state =>
    describeStatusChange(
      job,
      selectMemberById(state, job.statusChangedBy)?.name,
    ),
  );
  const dayText = formatRelativeDay(getDay(job.startAt, timeZone), today);

  return (
    <Card>
      <SplitRow>
        <JobStatusChip status={job.status} />
        {timeOnSiteMs !== null && (
          <AppText variant="caption" color="textMuted">
            {`${formatDuration(timeOnSiteMs)} on site`}
          </AppText>
        )}
      </SplitRow>
      <AppText role="heading" aria-level={2} variant="subtitle">
        {job.title}
      </AppText>
      <View style={styles.details}>
        <IconText icon="clock-outline">
          {joinDetails(
            `${dayText}, ${formatTimeRange(job.startAt, job.endAt, timeZone)}`,
            job.serviceType !== job.title && job.serviceType,
          )}
        </IconText>
        {job.recurrence && (
          <IconText icon="repeat">{describeInterval(job.recurrence)}</IconText>
        )}
        {statusChange && (
          <IconText icon="history">
            {joinDetails(
              statusChange,
              formatRecentTime(job.statusChangedAt, timeZone, today),
            )}
          </IconText>
        )}
        {job.invoiceWaived && !job.invoiceId && (
          <IconText icon="receipt-text-remove-outline">
            No invoice needed
          </IconText>
        )}
        <JobAssignee job={job} />
        <SyncMark recordId={job.id} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  details: { gap: SPACING.xs + 2 },
});

export default JobSummaryCard;
