import { createSelector } from '@reduxjs/toolkit';

import { sortDocuments } from '../../Core/documents';
import { hasAllLines } from '../../Core/lineItemRules';
import { createIndexSelector } from '../Records/createIndexSelector';
import {
  selectEstimateById,
  selectEstimates,
} from '../Records/recordSelectors';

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

/** Returns the estimate that the job was booked from, or else an approved one whose lines were added to the job. */
export const selectJobEstimate = (state, job) =>
  selectEstimateById(state, job.estimateId) ??
  selectEstimatesByJob(state, job.id).find(
    estimate =>
      estimate.status === 'approved' && hasAllLines(job, estimate.lineItems),
  );
