import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../Control';
import { joinDetails, joinLabel } from '../../../Core/text';
import { useTextScale } from '../../../Hooks';
import { SPACING, TYPOGRAPHY, useColors } from '../../../Themes';
import { JOB_STATUS_APPEARANCE } from '../../Jobs/jobStatusAppearance';
import { useJobSummary } from '../../Jobs/useJobSummary';

const WIDE_WIDTH = 200;
const MEDIUM_WIDTH = 110;
const VERTICAL_PADDING = 6;

/** A job on the timeline, with as many lines as fit in width and height. children are drawn behind the text. */
const JobBlock = ({ job, width, height, children }) => {
  const summary = useJobSummary(job);
  const { icon, tone } = JOB_STATUS_APPEARANCE[job.status];
  const colors = useColors();
  const lineHeight = TYPOGRAPHY.chip.lineHeight * useTextScale();
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight);
  const { clientName, assigneeFirstName, statusLabel, timeRange } = summary;
  const isNarrow = width < MEDIUM_WIDTH;
  // A narrow column fits only a few letters, and the assignee is what tells such columns apart.
  const heading = (isNarrow && assigneeFirstName) || job.title;
  const headingLineCount =
    !isNarrow && width < WIDE_WIDTH && lineCount > 3 ? 2 : 1;

  const listDetailLines = () => {
    if (isNarrow) {
      return [[assigneeFirstName && job.title], [clientName]];
    }
    return width < WIDE_WIDTH
      ? [[assigneeFirstName, statusLabel], [clientName], [timeRange]]
      : [
          [clientName, assigneeFirstName, statusLabel],
          [timeRange],
          [job.address],
        ];
  };
  const detailLines = listDetailLines().filter(parts => parts.some(Boolean));
  const labelParts = new Set([
    heading,
    ...detailLines.flat(),
    statusLabel,
    timeRange,
    summary.syncLabel,
  ]);
  const statusIcon = (
    <Icon name={icon} size={15} color={tone} style={styles.icon} />
  );

  return (
    <Touchable
      role="button"
      label={joinLabel(...labelParts)}
      onPress={summary.openJob}
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        { backgroundColor: colors[`${tone}Surface`] },
      ]}
    >
      <View style={[styles.accent, { backgroundColor: colors[tone] }]} />
      {children}
      {isNarrow && statusIcon}
      <View style={styles.titleRow}>
        {!isNarrow && statusIcon}
        <AppText
          variant="chip"
          color={tone}
          numberOfLines={headingLineCount}
          style={[styles.title, job.status === 'cancelled' && styles.cancelled]}
        >
          {heading}
        </AppText>
      </View>
      {detailLines
        .slice(
          0,
          Math.max(0, lineCount - headingLineCount - (isNarrow ? 1 : 0)),
        )
        .map((parts, index) => (
          <AppText
            key={index}
            variant="chip"
            color={tone}
            numberOfLines={1}
            style={styles.detail}
          >
            {joinDetails(...parts)}
          </AppText>
        ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  block: {
    flex: 1,
    alignSelf: 'stretch',
    marginRight: 3,
    marginBottom: 2,
    paddingLeft: SPACING.sm + 2,
    paddingRight: SPACING.xs,
    paddingTop: VERTICAL_PADDING,
    borderRadius: 8,
    overflow: 'hidden',
  },
  narrowBlock: { paddingLeft: SPACING.xs + 2, paddingRight: 1 },
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  titleRow: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 1 },
  title: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  detail: { fontWeight: '400' },
});

export default JobBlock;
