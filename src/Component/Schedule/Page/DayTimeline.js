import { useMemo, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { getMinuteOfDay, MINUTES_PER_DAY } from '../../../Core/dates';
import {
  assignColumns,
  buildFreeSlots,
  buildJobBlocks,
  getFirstVisibleMinute,
} from '../../../Core/timeline';
import { useTextScale } from '../../../Hooks';
import { useNow } from '../../../Hooks/useNow';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { createStyles, FAB_SIZE, SPACING } from '../../../Themes';
import FreeSlot from '../Items/FreeSlot';
import HourGrid from '../Items/HourGrid';
import JobBlock from '../Items/JobBlock';
import NowLine from '../Items/NowLine';
import {
  getBlockFrame,
  getPointsPerMinute,
  TIME_COLUMN_WIDTH,
  TIMELINE_RIGHT_PADDING,
} from '../timelineLayout';

/**
 * Without onNewJob, free time is not tappable. The Timeline of react-native-calendars is not used: it puts each
 * event in a touchable with no role, and fixes the hour height, the width and the time zone.
 */
const DayTimeline = ({ day, jobs, onNewJob }) => {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const textScale = useTextScale();
  const now = useNow();
  const nowMinute = day === useToday() ? getMinuteOfDay(now, timeZone) : null;
  const scrollViewRef = useRef(null);
  const jobBlocks = useMemo(
    () => assignColumns(buildJobBlocks(jobs, day, timeZone)),
    [day, jobs, timeZone],
  );

  const timeColumnWidth = TIME_COLUMN_WIDTH * textScale;
  const visibleWidth =
    useWindowDimensions().width - timeColumnWidth - TIMELINE_RIGHT_PADDING;
  const pointsPerMinute = getPointsPerMinute(jobBlocks, textScale);
  // A screen reader follows this order.
  const entries = [...jobBlocks, ...(onNewJob ? buildFreeSlots(jobBlocks) : [])]
    .sort((first, second) => first.startMinute - second.startMinute)
    .map(block => ({
      ...block,
      frame: getBlockFrame(block, { pointsPerMinute, visibleWidth, textScale }),
    }));
  const canvasSize = {
    width: Math.max(0, ...entries.map(({ frame }) => frame.left + frame.width)),
    height: MINUTES_PER_DAY * pointsPerMinute,
  };

  const scrollToFirstVisibleMinute = () =>
    scrollViewRef.current.scrollTo({
      y: getFirstVisibleMinute(jobBlocks, nowMinute) * pointsPerMinute,
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      style={styles.timeline}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToFirstVisibleMinute}
    >
      <View>
        <HourGrid
          hourHeight={60 * pointsPerMinute}
          labelWidth={timeColumnWidth}
        />
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          style={{ marginLeft: timeColumnWidth }}
          contentContainerStyle={styles.columns}
        >
          <View style={canvasSize}>
            {entries.map(({ job, startMinute, frame }) =>
              job ? (
                <JobBlock key={job.id} job={job} {...frame} />
              ) : (
                <FreeSlot
                  key={startMinute}
                  startMinute={startMinute}
                  frame={frame}
                  onPress={() => onNewJob(day, startMinute)}
                />
              ),
            )}
          </View>
        </ScrollView>
        {nowMinute !== null && (
          <NowLine top={nowMinute * pointsPerMinute} left={timeColumnWidth} />
        )}
      </View>
    </ScrollView>
  );
};

const useStyles = createStyles(colors => ({
  timeline: { backgroundColor: colors.card },
  content: {
    paddingTop: SPACING.lg,
    paddingBottom: FAB_SIZE + 2 * SPACING.lg,
  },
  columns: { paddingRight: TIMELINE_RIGHT_PADDING },
}));

export default DayTimeline;
