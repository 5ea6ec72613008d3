import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { groupClientsByInitial, sortClients } from '../../Core/clientSearch';
import { selectClients } from '../Records/recordSelectors';
import { selectUnsentChanges } from '../Sync/syncSelectors';

// These results hold every client, so only the latest is kept.
const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };
const SUGGESTED_TAG_COUNT = 12;

/** Every client, archived ones included, in name order. */
export const selectSortedClients = createSelector(
  [selectClients],
  clients => sortClients(clients.values()),
  LATEST_ONLY,
);

export const selectActiveClients = createSelector(
  [selectSortedClients],
  clients => clients.filter(client => !client.archived),
  LATEST_ONLY,
);

/** The sections of the Clients list: one for each initial, then the archived clients. */
export const selectClientSections = createSelector(
  [selectSortedClients, selectActiveClients],
  (clients, activeClients) => [
    ...groupClientsByInitial(activeClients),
    { title: 'Archived', data: clients.filter(client => client.archived) },
  ],
  LATEST_ONLY,
);

/** Returns true for a client that was added on this phone and has not reached the server. */
export const selectIsClientUnsent = (state, clientId) =>
  selectUnsentChanges(state).some(
    ({ op, payload }) => op === 'insert' && payload.id === clientId,
  );

/** The most used tags, most used first. */
export const selectCommonTags = createSelector(
  [selectClients],
  clients => {
    const countsByTag = new Map();
    for (const tag of clients.values().flatMap(client => client.tags)) {
      countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
    }
    return [...countsByTag]
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .slice(0, SUGGESTED_TAG_COUNT)
      .map(([tag]) => tag);
  },
  LATEST_ONLY,
);
