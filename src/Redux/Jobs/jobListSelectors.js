import { createSelector } from '@reduxjs/toolkit';

import { sortJobsFromToday } from '../../Core/jobList';
import { selectJobs } from '../Records/recordSelectors';
import { selectDayBounds } from './jobSelectors';

/** (state, today) => every cached job: today's and later ones soonest first, then earlier ones latest first. */
export const selectJobsFromToday = createSelector(
  [selectJobs, selectDayBounds],
  (jobs, { startMs }) => sortJobsFromToday(jobs.values(), startMs),
);
