import { View } from 'react-native';

import { Touchable } from '../../../Control';
import { formatMinuteOfDay } from '../../../Core/dateFormat';
import { createStyles, RADIUS } from '../../../Themes';
import { POINTS_PER_MINUTE } from '../timelineLayout';
import JobBlock from './JobBlock';

/** The content of one Timeline event: a job, or a free slot that opens New Job. */
const TimelineEvent = ({ event, nowMinute, onSelectSlot }) => {
  const styles = useStyles();
  const { job, startMinute, endMinute, width, height } = event;

  if (!job) {
    return (
      <Touchable
        role="button"
        label={`New job at ${formatMinuteOfDay(startMinute)}`}
        onPress={() => onSelectSlot(startMinute)}
        style={styles.slot}
        pressedStyle={styles.pressedSlot}
      />
    );
  }
  const containsNow =
    nowMinute !== null && nowMinute >= startMinute && nowMinute < endMinute;
  const top = (nowMinute - startMinute) * POINTS_PER_MINUTE;
  return (
    <JobBlock job={job} width={width} height={height}>
      {containsNow && <View style={[styles.nowLine, { top }]} />}
    </JobBlock>
  );
};

const useStyles = createStyles(colors => ({
  slot: { flex: 1, alignSelf: 'stretch', borderRadius: RADIUS.field },
  pressedSlot: { backgroundColor: colors.infoSurface },
  // A job block covers the timeline's own line, so it continues it behind its text.
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: POINTS_PER_MINUTE,
    opacity: 0.3,
    backgroundColor: colors.danger,
  },
}));

export default TimelineEvent;
