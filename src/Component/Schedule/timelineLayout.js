import { MINUTE_MS, toIsoString } from '../../Core/dates';
import { TYPOGRAPHY } from '../../Themes';

/** Timeline draws an hour 100 points high, and has no setting for it. */
export const POINTS_PER_MINUTE = 100 / 60;
export const TIME_COLUMN_WIDTH = 68;

/**
 * Timeline parses times in the phone's time zone. Every day is laid out on this
 * date, on which no zone changed its clocks, so positions are wall-clock minutes.
 */
export const LAYOUT_DAY = '2021-06-15';

const formatLayoutTime = minuteOfDay =>
  toIsoString(Date.parse(LAYOUT_DAY) + minuteOfDay * MINUTE_MS)
    .slice(0, 19)
    .replace('T', ' ');

/** block is a job block or a free slot of Core/timeline. */
export const buildTimelineEvent = block => ({
  ...block,
  id: block.job?.id ?? `slot-${block.startMinute}`,
  start: formatLayoutTime(block.startMinute),
  end: formatLayoutTime(block.endMinute),
  color: 'transparent',
});

export const buildTimelineTheme = colors => ({
  calendarBackground: colors.card,
  line: { backgroundColor: colors.border },
  verticalLine: { width: 0 },
  timeLabel: {
    ...TYPOGRAPHY.chip,
    fontFamily: undefined,
    fontWeight: '400',
    color: colors.textMuted,
    marginTop: -3,
    paddingLeft: 0,
  },
  event: { paddingLeft: 0, paddingTop: 0, borderWidth: 0 },
});
