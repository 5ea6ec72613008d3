import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow } from '../../../Control';
import { formatTime } from '../../../Core/dateFormat';
import { crossesMidnight } from '../../../Core/dates';
import { JOB_STATUS_LABELS } from '../../../Core/jobStatus';
import { joinDetails } from '../../../Core/text';
import { useTextScale } from '../../../Hooks';
import { useTimeZone } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';
import IconText from '../../Jobs/Items/IconText';
import { JOB_STATUS_APPEARANCE } from '../../Jobs/jobStatusAppearance';
import { useJobSummary } from '../../Jobs/useJobSummary';
import SyncMark from '../../Sync/SyncMark';

const TIME_COLUMN_WIDTH = 66;

/** A compact row of the week view, with its times in a column of their own. */
const AgendaRow = ({ job }) => {
  const timeZone = useTimeZone();
  const { clientName, assigneeFirstName, timeRange, buildLabel, openJob } =
    useJobSummary(job);
  const { icon, tone } = JOB_STATUS_APPEARANCE[job.status];
  const minWidth = TIME_COLUMN_WIDTH * useTextScale();

  return (
    <ListRow
      title={job.title}
      label={buildLabel(timeRange)}
      leading={
        <View style={[styles.times, { minWidth }]}>
          <AppText variant="labelStrong">
            {formatTime(job.startAt, timeZone)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatTime(job.endAt, timeZone)}
          </AppText>
        </View>
      }
      onPress={openJob}
      style={styles.row}
    >
      <View style={styles.details}>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.people}
        >
          {joinDetails(assigneeFirstName, clientName)}
        </AppText>
        <Icon name={icon} size={15} color={tone} />
        <AppText variant="chip" color={tone}>
          {JOB_STATUS_LABELS[job.status]}
        </AppText>
      </View>
      {crossesMidnight(job.startAt, job.endAt, timeZone) && (
        <IconText icon="weather-night">{timeRange}</IconText>
      )}
      <SyncMark recordId={job.id} />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 10 },
  times: { gap: 1, paddingTop: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  people: { flex: 1 },
});

export default memo(AgendaRow);
