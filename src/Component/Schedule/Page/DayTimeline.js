import { useMemo, useState } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { Timeline } from 'react-native-calendars';

import { getMinuteOfDay } from '../../../Core/dates';
import {
  buildFreeSlots,
  buildJobBlocks,
  getFirstVisibleMinute,
} from '../../../Core/timeline';
import { useNow } from '../../../Hooks/useNow';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { SPACING, useColors } from '../../../Themes';
import TimelineEvent from '../Items/TimelineEvent';
import {
  buildTimelineEvent,
  buildTimelineTheme,
  LAYOUT_DAY,
  POINTS_PER_MINUTE,
  TIME_COLUMN_WIDTH,
} from '../timelineLayout';

// Timeline lays out for the window's width when it was loaded, which a split screen can reduce.
const INITIAL_WIDTH = Dimensions.get('window').width;

/** Without onNewJob, free time is not tappable. */
const DayTimeline = ({ day, jobs, onNewJob }) => {
  const colors = useColors();
  const timeZone = useTimeZone();
  const { width } = useWindowDimensions();
  const now = useNow();
  const nowMinute = day === useToday() ? getMinuteOfDay(now, timeZone) : null;
  const hasSlots = Boolean(onNewJob);
  const jobBlocks = useMemo(
    () => buildJobBlocks(jobs, day, timeZone),
    [day, jobs, timeZone],
  );
  // Timeline's own background press does not work on React Native 0.86, so free slots are events.
  const events = useMemo(
    () =>
      [...jobBlocks, ...(hasSlots ? buildFreeSlots(jobBlocks) : [])].map(
        buildTimelineEvent,
      ),
    [hasSlots, jobBlocks],
  );
  const [scrollOffset] = useState(
    () => getFirstVisibleMinute(jobBlocks, nowMinute) * POINTS_PER_MINUTE,
  );

  return (
    <Timeline
      // The library reads its theme and its spacing once.
      key={`${colors.card}:${width}`}
      date={LAYOUT_DAY}
      events={events}
      format24h={false}
      scrollOffset={scrollOffset}
      timelineLeftInset={TIME_COLUMN_WIDTH}
      rightEdgeSpacing={SPACING.md + Math.max(0, INITIAL_WIDTH - width)}
      theme={buildTimelineTheme(colors)}
      // showNowIndicator follows the phone's time zone, so the now line is a thin unavailable block.
      unavailableHours={
        nowMinute === null
          ? undefined
          : [{ start: nowMinute / 60, end: (nowMinute + 1) / 60 }]
      }
      unavailableHoursColor={colors.danger}
      renderEvent={event => (
        <TimelineEvent
          event={event}
          nowMinute={nowMinute}
          onSelectSlot={minute => onNewJob(day, minute)}
        />
      )}
    />
  );
};

export default DayTimeline;
