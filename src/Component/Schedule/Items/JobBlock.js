import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../Control';
import { JOB_STATUS_LABELS } from '../../../Core/jobStatus';
import { joinDetails } from '../../../Core/text';
import { useTextScale } from '../../../Hooks';
import { SPACING, TYPOGRAPHY, useColors } from '../../../Themes';
import { JOB_STATUS_APPEARANCE } from '../../Jobs/jobStatusAppearance';
import { useJobSummary } from '../../Jobs/useJobSummary';

const NARROW_WIDTH = 200;
const ICON_MIN_WIDTH = 110;
const VERTICAL_PADDING = 6;

/** A job on the timeline, with as many lines as fit in width and height. children are drawn behind the text. */
const JobBlock = ({ job, width, height, children }) => {
  const summary = useJobSummary(job);
  const { icon, tone } = JOB_STATUS_APPEARANCE[job.status];
  const colors = useColors();
  const lineHeight = TYPOGRAPHY.chip.lineHeight * useTextScale();
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight);
  const statusLabel = JOB_STATUS_LABELS[job.status];
  const { clientName, assigneeFirstName, timeRange } = summary;
  const isNarrow = width < NARROW_WIDTH;
  const titleLineCount = isNarrow && lineCount > 3 ? 2 : 1;
  const details = isNarrow
    ? [assigneeFirstName, statusLabel, clientName, timeRange]
    : [
        joinDetails(clientName, assigneeFirstName, statusLabel),
        timeRange,
        job.address,
      ];

  return (
    <Touchable
      role="button"
      label={summary.buildLabel(timeRange)}
      onPress={summary.openJob}
      style={[styles.block, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      {children}
      <View style={styles.titleRow}>
        {width >= ICON_MIN_WIDTH && (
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
      {details
        .filter(Boolean)
        .slice(0, Math.max(0, lineCount - titleLineCount))
        .map((text, index) => (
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
    flex: 1,
    alignSelf: 'stretch',
    marginRight: 3,
    marginBottom: 2,
    paddingHorizontal: SPACING.sm,
    paddingTop: VERTICAL_PADDING,
    borderRadius: 10,
    overflow: 'hidden',
  },
  titleRow: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 1 },
  title: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  detail: { fontWeight: '400' },
});

export default JobBlock;
