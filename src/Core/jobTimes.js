import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toIsoString,
  toMilliseconds,
} from './dates';

const MAX_JOB_DURATION_MS = DAY_MS;
const DEFAULT_JOB_DURATION_MS = HOUR_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export const getJobDuration = ({ startAt, endAt }) =>
  toMilliseconds(endAt) - toMilliseconds(startAt);

/** Returns the message to show beside the end time, or undefined. The limit is elapsed time. */
export const validateJobTimes = times => {
  const durationMs = getJobDuration(times);
  if (durationMs <= 0) {
    return 'End must be after start.';
  }
  return durationMs > MAX_JOB_DURATION_MS
    ? 'A job can last at most 24 hours.'
    : undefined;
};

/** Every current time zone offset is a multiple of 15 minutes, so no zone is needed. */
export const getNextQuarterHour = now =>
  toIsoString(
    (Math.floor(toMilliseconds(now) / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS,
  );

export const buildJobTimes = (
  startAt,
  durationMs = DEFAULT_JOB_DURATION_MS,
) => ({
  startAt: toIsoString(startAt),
  endAt: toIsoString(toMilliseconds(startAt) + durationMs),
});

/** True when the job shares time with [startMs, endMs), such as a day's bounds. */
export const isJobWithin = (job, { startMs, endMs }) =>
  toMilliseconds(job.startAt) < endMs && toMilliseconds(job.endAt) > startMs;

/** The jobs of the same assignee that share time with job. Cancelled and unassigned jobs overlap nothing. */
export const findOverlappingJobs = (job, otherJobs) => {
  if (!job.assigneeId || job.status === 'cancelled') {
    return [];
  }
  const bounds = {
    startMs: toMilliseconds(job.startAt),
    endMs: toMilliseconds(job.endAt),
  };
  return otherJobs.filter(
    otherJob =>
      otherJob.id !== job.id &&
      otherJob.assigneeId === job.assigneeId &&
      otherJob.status !== 'cancelled' &&
      isJobWithin(otherJob, bounds),
  );
};

export const sumJobDurations = jobs =>
  jobs.reduce((totalMs, job) => totalMs + getJobDuration(job), 0);
