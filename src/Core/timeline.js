import {
  getDayBounds,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toMilliseconds,
} from './dates';

export const SLOT_MINUTES = 30;
const MIN_SLOT_MINUTES = 15;

/**
 * The wall-clock minutes that each job occupies on day. An overnight job is cut
 * at midnight, and a short one is extended to one slot so that it can be tapped.
 */
export const buildJobBlocks = (jobs, day, timeZone) => {
  const { startMs, endMs } = getDayBounds(day, timeZone);
  return jobs.map(job => {
    const firstMinute =
      toMilliseconds(job.startAt) <= startMs
        ? 0
        : getMinuteOfDay(job.startAt, timeZone);
    const lastMinute =
      toMilliseconds(job.endAt) >= endMs
        ? MINUTES_PER_DAY
        : getMinuteOfDay(job.endAt, timeZone);
    const startMinute = Math.min(firstMinute, MINUTES_PER_DAY - SLOT_MINUTES);
    return {
      job,
      startMinute,
      endMinute: Math.max(lastMinute, startMinute + SLOT_MINUTES),
    };
  });
};

const subtractBlock = (slot, block) =>
  [
    { ...slot, endMinute: Math.min(slot.endMinute, block.startMinute) },
    { ...slot, startMinute: Math.max(slot.startMinute, block.endMinute) },
  ].filter(part => part.endMinute - part.startMinute >= MIN_SLOT_MINUTES);

/** The half-hour slots of a day, less the minutes that jobBlocks occupy. */
export const buildFreeSlots = jobBlocks =>
  jobBlocks.reduce(
    (slots, block) => slots.flatMap(slot => subtractBlock(slot, block)),
    Array.from({ length: MINUTES_PER_DAY / SLOT_MINUTES }, (_, index) => ({
      startMinute: index * SLOT_MINUTES,
      endMinute: (index + 1) * SLOT_MINUTES,
    })),
  );

const EMPTY_DAY_START_MINUTE = 8 * 60;
const MAX_LOOKBACK_MINUTES = 150;
const TOP_MARGIN_MINUTES = 10;

/**
 * The minute at which a day's timeline opens. Today (nowMinute is not null)
 * opens at a recent job or the previous hour, and another day at its first job.
 */
export const getFirstVisibleMinute = (jobBlocks, nowMinute) => {
  const startMinutes = jobBlocks.map(block => block.startMinute);
  const minute =
    nowMinute === null
      ? (startMinutes[0] ?? EMPTY_DAY_START_MINUTE)
      : Math.min(
          (Math.floor(nowMinute / 60) - 1) * 60,
          ...startMinutes.filter(
            startMinute => startMinute >= nowMinute - MAX_LOOKBACK_MINUTES,
          ),
        );
  return Math.max(0, minute - TOP_MARGIN_MINUTES);
};
