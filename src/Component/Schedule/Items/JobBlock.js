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
  const titleLineCount = width < WIDE_WIDTH && lineCount > 3 ? 2 : 1;

  const listDetailLines = () => {
    if (width >= WIDE_WIDTH) {
      return [
        [clientName, assigneeFirstName, statusLabel],
        [timeRange],
        [job.address],
      ];
    }
    return width >= MEDIUM_WIDTH
      ? [[assigneeFirstName, statusLabel], [clientName], [timeRange]]
      : [[assigneeFirstName], [statusLabel], [clientName], [timeRange]];
  };
  const detailLines = listDetailLines().filter(parts => parts.some(Boolean));

  return (
    <Touchable
      role="button"
      label={joinLabel(job.title, ...detailLines.flat(), summary.syncLabel)}
      onPress={summary.openJob}
      style={[styles.block, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <View style={[styles.accent, { backgroundColor: colors[tone] }]} />
      {children}
      <View style={styles.titleRow}>
        {width >= MEDIUM_WIDTH && (
          <Icon name={icon} size={15} color={tone} style={styles.icon} />
        )}
        <AppText
          variant="chip"
          color={tone}
          numberOfLines={titleLineCount}
          style={[styles.title, job.status === 'cancelled' && styles.cancelled]}
        >
          {job.title}
        </AppText>
      </View>
      {detailLines
        .slice(0, Math.max(0, lineCount - titleLineCount))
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
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  titleRow: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 1 },
  title: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  detail: { fontWeight: '400' },
});

export default JobBlock;
