import { createSelector } from '@reduxjs/toolkit';

import { sortDocuments } from '../../Core/documents';
import { findJobEstimate } from '../../Core/estimateRules';
import { createIndexSelector } from '../Records/createIndexSelector';
import { selectEstimates } from '../Records/recordSelectors';

/** Every cached estimate, newest first. */
export const selectSortedEstimates = createSelector(
  [selectEstimates],
  estimates => sortDocuments(estimates.values()),
);

/** (state, clientId) => the client's estimates, newest first. */
export const selectEstimatesByClient = createSelector(
  [createIndexSelector(selectEstimates, estimate => estimate.clientId)],
  sortDocuments,
);

/** (state, jobId) => the estimates that were made from the job or became it, newest first. */
export const selectEstimatesByJob = createSelector(
  [createIndexSelector(selectEstimates, estimate => estimate.jobId)],
  sortDocuments,
);

/** Returns the estimate whose tax rate and discount the job's invoice takes, or undefined. */
export const selectJobEstimate = (state, job) =>
  findJobEstimate(job, selectEstimatesByJob(state, job.id));
