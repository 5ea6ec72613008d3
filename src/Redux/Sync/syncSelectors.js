import { createSelector } from '@reduxjs/toolkit';
import {
  findHeldChanges,
  isChangeFlagged,
  isChangeUnsent,
} from '../../Core/queueRules';

export const selectUnsentChanges = createSelector(
  [state => state.queue.changes],
  changes => changes.filter(isChangeUnsent),
);

export const selectIsOnline = state => state.sync.isOnline;

/** Returns true until the store holds every record: the cache is being read, or the first sync is incomplete. */
export const selectIsLoading = state =>
  !state.sync.isCacheLoaded || !state.sync.metadata?.lastSyncedAt;

export const selectLastSyncedAt = state =>
  state.sync.metadata?.lastSyncedAt ?? null;

/** Returns {receivedCount, totalCount} during a full sync, and null otherwise. */
export const selectSyncProgress = state => state.sync.progress;

export const selectIsServerFailing = state => state.sync.isServerFailing;

export const selectIsStorageFailing = state => state.sync.isStorageFailing;

export const selectUnsentCount = state => selectUnsentChanges(state).length;

const selectSyncStatesById = createSelector([selectUnsentChanges], changes => {
  const heldChanges = findHeldChanges(changes);
  const syncStates = new Map();
  changes.forEach(change => {
    const needsReview = isChangeFlagged(change) || heldChanges.has(change.id);
    // A series has the id of its first visit, which a series edit need not touch.
    const rowIds = change.table === 'job_series' ? [] : [change.payload.id];
    [...rowIds, change.target.id]
      .filter(id => syncStates.get(id) !== 'review')
      .forEach(id => syncStates.set(id, needsReview ? 'review' : 'unsent'));
  });
  return syncStates;
});

/** @returns {'unsent'|'review'|null} The state of a record, with its embedded rows, or of one embedded row. */
export const selectRecordSyncState = (state, id) =>
  selectSyncStatesById(state).get(id) ?? null;
