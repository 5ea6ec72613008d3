import {
  groupClientsByInitial,
  getClientSortKey,
} from '../../Core/clientSearch';
import { createRecordSorter } from '../../Core/recordSort';
import { createLatestSelector } from '../Records/createLatestSelector';
import { selectClients } from '../Records/recordSelectors';
import { selectUnsentChanges } from '../Sync/syncSelectors';

const SUGGESTED_TAG_COUNT = 12;

/** Every client, archived ones included, in name order. */
export const selectSortedClients = createLatestSelector(
  [selectClients],
  createRecordSorter(getClientSortKey),
);

export const selectActiveClients = createLatestSelector(
  [selectSortedClients],
  clients => clients.filter(client => !client.archived),
);

/** The sections of the Clients list: one for each initial, then the archived clients. */
export const selectClientSections = createLatestSelector(
  [selectSortedClients, selectActiveClients],
  (clients, activeClients) => [
    ...groupClientsByInitial(activeClients),
    { title: 'Archived', data: clients.filter(client => client.archived) },
  ],
);

/** Returns true for a client that was added on this phone and has not reached the server. */
export const selectIsClientUnsent = (state, clientId) =>
  selectUnsentChanges(state).some(
    ({ op, payload }) => op === 'insert' && payload.id === clientId,
  );

/** The most used tags, most used first. */
export const selectCommonTags = createLatestSelector(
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
);
