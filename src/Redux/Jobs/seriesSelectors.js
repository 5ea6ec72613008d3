import { createSelector } from '@reduxjs/toolkit';

import { toMilliseconds } from '../../Core/dates';
import { selectUnsentChanges } from '../Sync/syncSelectors';

const selectUnsentSeriesMoves = createSelector([selectUnsentChanges], changes =>
  changes
    .filter(change => change.table === 'job_series')
    .map(change => change.payload)
    .filter(payload => payload.changedFields.startAt),
);

/**
 * Returns true when an unsent "this and later" edit has new times for job's series. Only the server knows which
 * visits were moved individually, so a later visit keeps its old times until the edit is sent.
 */
export const selectHasPendingMove = (state, job) =>
  job.status === 'scheduled' &&
  selectUnsentSeriesMoves(state).some(
    ({ id, fromJobId, previousValues }) =>
      id === job.seriesId &&
      fromJobId !== job.id &&
      toMilliseconds(job.startAt) > toMilliseconds(previousValues.startAt),
  );
