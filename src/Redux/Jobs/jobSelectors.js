import { createSelector } from '@reduxjs/toolkit';

import { DAY_MS, getDayBounds, toMilliseconds } from '../../Core/dates';
import { getJobStartMs, sortJobsByStart } from '../../Core/jobList';
import { findOverlappingJobs, isJobWithin } from '../../Core/jobTimes';
import { createRecordSorter } from '../../Core/recordSort';
import { createIndexSelector } from '../Records/createIndexSelector';
import { createLatestSelector } from '../Records/createLatestSelector';
import {
  selectJobs,
  selectMembers,
  selectOrganisation,
} from '../Records/recordSelectors';

export const getUtcDayNumber = timestamp =>
  Math.floor(toMilliseconds(timestamp) / DAY_MS);

export const selectTimeZone = state =>
  selectOrganisation(state)?.timezone ?? 'UTC';

export const selectDayBounds = createSelector(
  [(state, day) => day, selectTimeZone],
  getDayBounds,
);

/** Every cached job in start order. */
export const selectSortedJobs = createLatestSelector(
  [selectJobs],
  createRecordSorter(getJobStartMs),
);

export const selectJobsByStatus = createIndexSelector(
  selectJobs,
  job => job.status,
);

const selectUnsortedJobsByClient = createIndexSelector(
  selectJobs,
  job => job.clientId,
);

/** Latest first. */
export const selectJobsByClient = createSelector(
  [selectUnsortedJobsByClient],
  jobs => sortJobsByStart(jobs).reverse(),
);

// Indexing by UTC day needs no time zone lookup for each job.
const selectJobsByUtcStartDay = createIndexSelector(selectJobs, job =>
  getUtcDayNumber(job.startAt),
);

/**
 * Input selectors for the jobs that can share time with a period of one day
 * from selectStart. A job lasts at most 24 hours, so it starts on the period's
 * UTC day or an adjacent one.
 */
const buildNearbyJobSelectors = selectStart =>
  [-1, 0, 1].map(
    dayOffset => (state, argument) =>
      selectJobsByUtcStartDay(
        state,
        getUtcDayNumber(selectStart(state, argument)) + dayOffset,
      ),
  );

/** The jobs that show on a day, in start order. */
export const selectJobsByDay = createSelector(
  [
    selectDayBounds,
    ...buildNearbyJobSelectors(
      (state, day) => selectDayBounds(state, day).startMs,
    ),
  ],
  (bounds, ...jobGroups) =>
    sortJobsByStart(jobGroups.flat().filter(job => isJobWithin(job, bounds))),
);

/** The jobs that overlap `{id, assigneeId, status, startAt, endAt}`, in start order. */
export const selectOverlappingJobs = createSelector(
  [
    (state, job) => job,
    ...buildNearbyJobSelectors((state, job) => job.startAt),
  ],
  (job, ...jobGroups) =>
    sortJobsByStart(findOverlappingJobs(job, jobGroups.flat())),
);

/** The first scheduled job that starts after a day, or null. */
export const selectNextJobAfterDay = createSelector(
  [state => selectJobsByStatus(state, 'scheduled'), selectDayBounds],
  (jobs, { endMs }) =>
    jobs.reduce(
      (nextJob, job) =>
        getJobStartMs(job) >= endMs &&
        (!nextJob || getJobStartMs(job) < getJobStartMs(nextJob))
          ? job
          : nextJob,
      null,
    ),
);

/** Active members first, then by name. An inactive member's jobs still need reassigning. */
export const selectSortedMembers = createSelector([selectMembers], members =>
  [...members.values()].sort(
    (a, b) => b.active - a.active || a.name.localeCompare(b.name),
  ),
);
