import { DAY_MS } from '../../Core/dates';
import { createRecordIndex } from '../../Core/recordIndex';

// The cache lists its job ids by UTC start day, so that start-up can read Today's jobs before everything else.

const DAY_PREFIX = 'day:';
const IN_PROGRESS_KEY = 'jobsInProgress';

// In any time zone, a job of at most 24 hours that touches today starts on one of these UTC days.
const DAY_OFFSETS = [-2, -1, 0, 1];

const getDayKey = timeMs =>
  DAY_PREFIX + new Date(timeMs).toISOString().slice(0, 10);

export const getJobIndexKey = job =>
  job.status === 'in_progress'
    ? IN_PROGRESS_KEY
    : DAY_PREFIX + job.startAt.slice(0, 10);

export const findIndexedJobs = createRecordIndex(getJobIndexKey);

export const listStartupIndexKeys = nowMs => [
  IN_PROGRESS_KEY,
  ...DAY_OFFSETS.map(offset => getDayKey(nowMs + offset * DAY_MS)),
];

/** Returns a predicate for the index keys that no later start-up reads. */
export const createExpiredKeyTest = nowMs => {
  const firstKey = getDayKey(nowMs + DAY_OFFSETS[0] * DAY_MS);
  return key => key.startsWith(DAY_PREFIX) && key < firstKey;
};
