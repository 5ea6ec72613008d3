import { createSelector } from '@reduxjs/toolkit';
import { findHeldChanges, isChangeFlagged } from '../../Core/queueRules';
import {
  selectClients,
  selectMembers,
  selectOrganisation,
} from '../Records/recordSelectors';
import { selectUnsentChanges } from '../Sync/syncSelectors';

// Describes a queue that outlived its cache, when the server refuses the member before it sends the organisation.
const UNKNOWN_ORGANISATION = {
  currency: 'XXX',
  currencyDigits: 2,
  timezone: 'UTC',
};

const NO_CHANGES = [];

export const selectNotices = state => state.queue.notices;

/** Returns the number of stored changes that this version of the app cannot read. */
export const selectUnreadableCount = state => state.queue.unreadableCount;

/** Returns true when a stored change uploads the photo, or may do so because it is unreadable. */
export const selectIsPhotoQueued = (state, photoId) =>
  selectUnreadableCount(state) > 0 ||
  state.queue.changes.some(change => change.payload.id === photoId);

export const selectFlaggedChanges = createSelector(
  [selectUnsentChanges],
  changes => {
    const flaggedChanges = changes.filter(isChangeFlagged);
    return flaggedChanges.length > 0 ? flaggedChanges : NO_CHANGES;
  },
);

export const selectWaitingChanges = createSelector(
  [selectUnsentChanges],
  changes => changes.filter(change => !isChangeFlagged(change)),
);

/** Returns a Map from the id of each held change to the rejected insert that holds it. */
export const selectBlockers = createSelector(
  [selectUnsentChanges],
  findHeldChanges,
);

/** Returns the changes that cannot be sent until `change` is. */
export const selectChangesHeldBy = (state, change) =>
  selectUnsentChanges(state).filter(
    ({ id }) => selectBlockers(state).get(id)?.id === change.id,
  );

/** Returns the context that Core/changeDescription takes. */
export const selectDescriptionContext = createSelector(
  [selectOrganisation, selectClients, selectMembers],
  (organisation, clients, members) => ({
    organisation: organisation ?? UNKNOWN_ORGANISATION,
    getRecord: (collection, id) => ({ clients, members })[collection].get(id),
  }),
);
