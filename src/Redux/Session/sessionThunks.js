import { postLogin, postLogout } from '../../API/auth';
import { describeChange } from '../../Core/changeDescription';
import { savePreference, selectServerUrl } from '../Preferences/preferences';
import {
  selectDescriptionContext,
  selectIsPhotoQueued,
} from '../Queue/queueSelectors';
import { deleteStoredPdfs } from '../Storage/pdfStorage';
import { requireWrite, StorageError } from '../Storage/StorageError';
import { selectUnsentChanges } from '../Sync/syncSelectors';
import { UNSENT_REPORT_KEY } from './sessionSelectors';
import { sessionClosed, sessionOpened } from './sessionSlice';

const CACHE_ERASING_REASONS = [null, 'inactive', 'session_revoked'];

const loadStartupCache = async (cache, orgId) => {
  try {
    return await cache.loadStartupRecords(orgId);
  } catch {
    // The cache is absent, unreadable or of another format. Without metadata, the engine clears and reloads it.
    return {};
  }
};

const openSession =
  credentials =>
  async (dispatch, getState, { api, storage, syncEngine }) => {
    const { serverUrl, memberId, orgId } = credentials;
    const account = { serverUrl, memberId, orgId };
    const memberStorage = storage.getMemberStorage(account);
    const [queue, memberValues, cache] = await Promise.all([
      memberStorage.queue.load(),
      memberStorage.values.load(),
      loadStartupCache(memberStorage.cache, orgId),
    ]);
    api.setCredentials(credentials);
    dispatch(sessionOpened({ account, queue, memberValues, ...cache }));
    syncEngine.start();
  };

/** Opens the stored session without contacting the server, so that an expired token locks nobody out offline. */
export const restoreSession =
  () =>
  async (dispatch, getState, { storage }) => {
    try {
      const credentials = await storage.credentials.load();
      await dispatch(credentials ? openSession(credentials) : sessionClosed());
    } catch {
      dispatch(sessionClosed('storage'));
    }
  };

/** Starts a session with the tokens that the selected server issued. */
export const signInWithTokens =
  ({ accessToken, refreshToken, memberId, orgId }) =>
  async (dispatch, getState, { storage }) => {
    const serverUrl = selectServerUrl(getState());
    const credentials = {
      serverUrl,
      memberId,
      orgId,
      accessToken,
      refreshToken,
    };
    await requireWrite(storage.credentials.save(credentials));
    try {
      await dispatch(openSession(credentials));
    } catch (cause) {
      throw new StorageError(cause);
    }
  };

export const signIn =
  ({ email, password }) =>
  async (dispatch, getState, { api }) => {
    const tokens = await postLogin(api, selectServerUrl(getState()), {
      email: email.trim(),
      password,
    });
    await dispatch(signInWithTokens(tokens));
  };

const buildUnsentReport = (state, photos) =>
  selectUnsentChanges(state).map(change => ({
    id: change.id,
    ...describeChange(change, selectDescriptionContext(state)),
    ...(change.table === 'photos' && {
      fileName: photos.getFileName(change.payload.id, 'full'),
    }),
  }));

/** Ends the session for the server's error code, or null for the member's own choice. The queue is always kept. */
export const closeSession =
  reason =>
  async (dispatch, getState, { api, platform, storage, syncEngine }) => {
    const state = getState();
    const { account } = state.session;
    if (!account) {
      return;
    }
    syncEngine.stop();
    api.setCredentials(null);

    const tasks = [];
    const { cache, values, photos } = storage.getMemberStorage(account);
    if (reason === 'inactive' && selectUnsentChanges(state).length > 0) {
      const report = buildUnsentReport(state, photos);
      tasks.push(dispatch(savePreference(UNSENT_REPORT_KEY, report)));
    }
    dispatch(sessionClosed(reason));

    if (CACHE_ERASING_REASONS.includes(reason)) {
      tasks.push(
        cache.clear(),
        values.clear(),
        photos.sweep(photoId => selectIsPhotoQueued(state, photoId)),
        deleteStoredPdfs(platform.fileStore),
      );
    }
    // The tokens go last: if the app is killed before, the server's next refusal repeats the erasure.
    await Promise.allSettled(tasks);
    if (!getState().session.account) {
      await Promise.allSettled([storage.credentials.clear()]);
    }
  };

export const signOut =
  () =>
  async (dispatch, getState, { api }) => {
    const credentials = api.getCredentials();
    if (credentials) {
      // Offline, the refresh token is not revoked, but no copy of it remains.
      Promise.allSettled([postLogout(api, credentials)]);
    }
    await dispatch(closeSession(null));
  };

export const dismissUnsentReport = () =>
  savePreference(UNSENT_REPORT_KEY, null);
