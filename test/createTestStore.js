import { EMPTY_COLLECTIONS, updateCollections } from '../src/Core/collections';
import { createStore } from '../src/Redux/createStore';
import { preferencesChanged } from '../src/Redux/Preferences/preferences';
import {
  sessionClosed,
  sessionOpened,
} from '../src/Redux/Session/sessionSlice';
import { cacheLoaded, syncStatusChanged } from '../src/Redux/Sync/syncSlice';
import { buildMember, buildOrganisation } from './factories';
import { buildFetch } from './fakes/fetch';
import { buildPlatform } from './fakes/platform';
import { buildStorage } from './fakes/storage';

export const SERVER_URL = 'https://tallyvan.test';

/**
 * Returns a store that is signed in as `member` and holds the given records: clients, jobs, invoices, estimates,
 * priceBookItems and unappliedPayments. Its sync engine is stopped, so changes stay queued. store.storage,
 * store.platform and store.fetch are its fakes.
 */
export const createTestStore = ({
  member = buildMember(),
  members = [],
  organisation = buildOrganisation(),
  services = { mail: true, cardGateway: true, assistant: true },
  memberValues = {},
  queue,
  isOnline = true,
  isLoading = false,
  isSignedIn = true,
  platform = buildPlatform(),
  routes,
  fetch = buildFetch(routes),
  ...records
} = {}) => {
  const storage = buildStorage();
  const store = createStore({
    platform,
    fetch,
    createStorage: storage.createStorage,
    runWhenIdle: task => task(),
  });
  store.dispatch(preferencesChanged({ serverUrl: SERVER_URL }));
  store.dispatch(syncStatusChanged({ isOnline }));

  const account = {
    serverUrl: SERVER_URL,
    memberId: member.id,
    orgId: organisation.id,
  };
  const collections = updateCollections(EMPTY_COLLECTIONS, {
    records: {
      ...records,
      organisations: [organisation],
      members: [...members, member],
    },
  });
  const lastSyncedAt = isLoading ? null : new Date().toISOString();
  const metadata = { cursor: 'cursor', lastSyncedAt, services };

  store.dispatch((dispatch, getState, { api, syncEngine }) => {
    // A test that signs in must not leave timers and sockets behind.
    syncEngine.start = () => {};
    if (!isSignedIn) {
      dispatch(sessionClosed());
      return;
    }
    api.setCredentials({
      ...account,
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
    });
    dispatch(
      sessionOpened({
        account,
        memberValues,
        queue: { changes: [], notices: [], unreadableCount: 0, ...queue },
      }),
    );
    dispatch(cacheLoaded({ collections, metadata }));
  });
  return Object.assign(store, { storage, platform, fetch });
};

/** Returns the queue as {table, op, payload} objects, oldest first. */
export const getQueuedChanges = store =>
  store
    .getState()
    .queue.changes.map(({ table, op, payload }) => ({ table, op, payload }));
