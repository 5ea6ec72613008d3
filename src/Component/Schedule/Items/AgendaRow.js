import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow } from '../../../Control';
import { formatTime, formatTimeRange } from '../../../Core/dateFormat';
import { crossesMidnight } from '../../../Core/dates';
import { joinDetails, joinLabel } from '../../../Core/text';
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
  const { clientName, assigneeFirstName, statusLabel, syncLabel, openJob } =
    useJobSummary(job);
  const { icon, tone } = JOB_STATUS_APPEARANCE[job.status];
  const startTime = formatTime(job.startAt, timeZone);
  const endTime = formatTime(job.endAt, timeZone);
  const overnightRange =
    crossesMidnight(job.startAt, job.endAt, timeZone) &&
    formatTimeRange(job.startAt, job.endAt, timeZone);
  const minWidth = TIME_COLUMN_WIDTH * useTextScale();

  return (
    <ListRow
      title={job.title}
      label={joinLabel(
        startTime,
        endTime,
        job.title,
        assigneeFirstName,
        clientName,
        statusLabel,
        overnightRange,
        syncLabel,
      )}
      leading={
        <View style={[styles.times, { minWidth }]}>
          <AppText variant="labelStrong">{startTime}</AppText>
          <AppText variant="caption" color="textMuted">
            {endTime}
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
          {statusLabel}
        </AppText>
      </View>
      {overnightRange && (
        <IconText icon="weather-night">{overnightRange}</IconText>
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
