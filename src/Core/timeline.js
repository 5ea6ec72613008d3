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
