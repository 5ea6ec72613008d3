import {
  getDayBounds,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toMilliseconds,
} from './dates';

const SLOT_MINUTES = 60;
const MIN_BLOCK_MINUTES = 30;

/**
 * The wall-clock minutes that each job occupies on day. An overnight job is cut
 * at midnight, and a short one is extended to MIN_BLOCK_MINUTES so that it can be tapped.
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
    const startMinute = Math.min(
      firstMinute,
      MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
    );
    return {
      job,
      startMinute,
      endMinute: Math.max(lastMinute, startMinute + MIN_BLOCK_MINUTES),
    };
  });
};

/** Splits jobBlocks into groups that are connected by overlaps, in start order. */
const groupOverlappingBlocks = jobBlocks => {
  const groups = [];
  let groupEndMinute = 0;
  for (const block of [...jobBlocks].sort(
    (first, second) => first.startMinute - second.startMinute,
  )) {
    if (block.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups[groups.length - 1].push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
};

/** Adds columnIndex, the first free column, and columnCount, the columns that the block's group needs. */
export const assignColumns = jobBlocks =>
  groupOverlappingBlocks(jobBlocks).flatMap(group => {
    const columnEndMinutes = [];
    const blocks = group.map(block => {
      const freeIndex = columnEndMinutes.findIndex(
        endMinute => endMinute <= block.startMinute,
      );
      const columnIndex = freeIndex < 0 ? columnEndMinutes.length : freeIndex;
      columnEndMinutes[columnIndex] = block.endMinute;
      return { ...block, columnIndex };
    });
    return blocks.map(block => ({
      ...block,
      columnCount: columnEndMinutes.length,
    }));
  });

const subtractBlock = (slot, block) =>
  [
    { ...slot, endMinute: Math.min(slot.endMinute, block.startMinute) },
    { ...slot, startMinute: Math.max(slot.startMinute, block.endMinute) },
  ].filter(part => part.endMinute - part.startMinute >= MIN_BLOCK_MINUTES);

/** The one-hour slots of a day, less the minutes that jobBlocks occupy. */
export const buildFreeSlots = jobBlocks =>
  jobBlocks.reduce(
    (slots, block) => slots.flatMap(slot => subtractBlock(slot, block)),
    Array.from({ length: MINUTES_PER_DAY / SLOT_MINUTES }, (_, index) => ({
      startMinute: index * SLOT_MINUTES,
      endMinute: (index + 1) * SLOT_MINUTES,
    })),
  );

const EMPTY_DAY_START_MINUTE = 8 * 60;
const MAX_LOOKBACK_MINUTES = 210;

/**
 * The minute at which the timeline of jobBlocks, in start order, opens. Another day opens at its first job. Today
 * (nowMinute is not null) opens at the previous hour, or earlier so that a recent job is not cut off.
 */
export const getFirstVisibleMinute = (jobBlocks, nowMinute) => {
  if (nowMinute === null) {
    return jobBlocks[0]?.startMinute ?? EMPTY_DAY_START_MINUTE;
  }
  const previousHourMinute = Math.max(0, Math.floor(nowMinute / 60) - 1) * 60;
  return jobBlocks
    .filter(block => block.startMinute >= nowMinute - MAX_LOOKBACK_MINUTES)
    .reduceRight(
      (minute, block) =>
        block.endMinute >= minute
          ? Math.min(minute, block.startMinute)
          : minute,
      previousHourMinute,
    );
};
