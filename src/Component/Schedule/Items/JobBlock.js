import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../Control';
import { formatTimeRange } from '../../../Core/dateFormat';
import { joinDetails, joinLabel } from '../../../Core/text';
import { useTextScale } from '../../../Hooks';
import { useTimeZone } from '../../../Hooks/useToday';
import { SPACING, TYPOGRAPHY, useColors } from '../../../Themes';
import { JOB_STATUS_APPEARANCE } from '../../Jobs/jobStatusAppearance';
import { useJobSummary } from '../../Jobs/useJobSummary';

const WIDE_WIDTH = 220;
const MEDIUM_WIDTH = 125;
const COLUMN_GAP = 3;
const ROW_GAP = 2;
const VERTICAL_PADDING = SPACING.xs;

/** The parts of each line, most important first. Every block has room for two lines, so the status starts the second. */
const listLines = (job, summary, timeRange, textWidth) => {
  const { clientName, assigneeFirstName, statusLabel } = summary;
  const syncLine = [summary.syncLabel];
  if (textWidth >= WIDE_WIDTH) {
    const details = [statusLabel, assigneeFirstName, clientName];
    return [[job.title], details, syncLine, [timeRange], [job.address]];
  }
  // In a narrow column, the assignee is what tells simultaneous jobs apart.
  const firstLines =
    textWidth < MEDIUM_WIDTH && assigneeFirstName
      ? [[assigneeFirstName], [statusLabel], syncLine, [job.title]]
      : [[job.title], [statusLabel, assigneeFirstName], syncLine];
  return [...firstLines, [clientName], [timeRange]];
};

const insetFrame = ({ top, left, width, height }) => ({
  top,
  left: left + COLUMN_GAP,
  width: width - COLUMN_GAP,
  height: height - ROW_GAP,
});

/** A job on the timeline, with as many lines as fit in its frame: top, left, width and height. */
const JobBlock = ({ job, ...frame }) => {
  const summary = useJobSummary(job);
  const timeRange = formatTimeRange(job.startAt, job.endAt, useTimeZone());
  const { icon, tone } = JOB_STATUS_APPEARANCE[job.status];
  const colors = useColors();
  const textScale = useTextScale();
  const lineCount = Math.floor(
    (frame.height - 2 * VERTICAL_PADDING) /
      (TYPOGRAPHY.chip.lineHeight * textScale),
  );
  const lines = listLines(
    job,
    summary,
    timeRange,
    frame.width / textScale,
  ).filter(parts => parts.some(Boolean));
  const [heading, ...details] = lines
    .slice(0, lineCount)
    .map(parts => joinDetails(...parts));

  return (
    <Touchable
      role="button"
      label={joinLabel(...lines.flat())}
      onPress={summary.openJob}
      style={[
        styles.block,
        insetFrame(frame),
        { backgroundColor: colors[`${tone}Surface`] },
      ]}
    >
      <View style={styles.headingRow}>
        <Icon name={icon} size={15} color={tone} />
        <AppText
          variant="chip"
          color={tone}
          numberOfLines={1}
          style={[
            styles.heading,
            job.status === 'cancelled' && styles.cancelled,
          ]}
        >
          {heading}
        </AppText>
      </View>
      {details.map((text, index) => (
        <AppText
          key={index}
          variant="chip"
          color={tone}
          numberOfLines={1}
          style={styles.detail}
        >
          {text}
        </AppText>
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    paddingTop: VERTICAL_PADDING,
    borderRadius: SPACING.sm,
    overflow: 'hidden',
  },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  heading: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  detail: { fontWeight: '400' },
});

export default memo(JobBlock);
