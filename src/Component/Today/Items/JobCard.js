import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, SplitRow, Touchable } from '../../../Control';
import { formatTimeRange } from '../../../Core/dateFormat';
import { formatDistance } from '../../../Core/distance';
import { joinLabel } from '../../../Core/text';
import { useIsLargeText } from '../../../Hooks';
import { useTimeZone } from '../../../Hooks/useToday';
import { selectOrganisation } from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';
import IconText from '../../Jobs/Items/IconText';
import JobStatusChip from '../../Jobs/Items/JobStatusChip';
import { useJobSummary } from '../../Jobs/useJobSummary';
import SyncMark from '../../Sync/SyncMark';
import JobCardActions from './JobCardActions';

const JobCard = ({ job, position, isCurrent }) => {
  const summary = useJobSummary(job);
  const timeRange = formatTimeRange(job.startAt, job.endAt, useTimeZone());
  const country = useSelector(state => selectOrganisation(state)?.country);
  const isLargeText = useIsLargeText();
  const distance = formatDistance(position, job, country);

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={joinLabel(
          timeRange,
          summary.statusLabel,
          job.title,
          summary.clientName,
          summary.assigneeName,
          job.address,
          distance,
          summary.syncLabel,
        )}
        onPress={summary.openJob}
        style={styles.summary}
      >
        <SplitRow style={styles.firstRow}>
          <AppText variant="labelStrong" style={styles.shrink}>
            {timeRange}
          </AppText>
          <JobStatusChip status={job.status} />
        </SplitRow>
        <AppText variant="headline" numberOfLines={isLargeText ? 4 : 2}>
          {job.title}
        </AppText>
        <AppText numberOfLines={isLargeText ? 4 : 2}>
          {summary.clientName}
          {summary.assigneeName && (
            <AppText color={job.assigneeId ? 'textMuted' : 'warning'}>
              {` · ${summary.assigneeName}`}
            </AppText>
          )}
        </AppText>
        {Boolean(job.address || distance) && (
          <SplitRow style={styles.lastRow}>
            <IconText
              icon="map-marker-outline"
              numberOfLines={isLargeText ? 3 : 1}
              style={styles.shrink}
            >
              {job.address || 'Saved location'}
            </IconText>
            {distance && (
              <IconText icon="navigation-variant-outline">{distance}</IconText>
            )}
          </SplitRow>
        )}
        <SyncMark recordId={job.id} style={styles.syncMark} />
      </Touchable>
      {isCurrent && <JobCardActions key={job.id} job={job} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  firstRow: { marginBottom: 2 },
  lastRow: { marginTop: 2 },
  syncMark: { marginTop: SPACING.xs },
  shrink: { flexShrink: 1 },
});

export default memo(JobCard);
