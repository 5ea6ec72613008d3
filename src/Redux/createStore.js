import { configureStore } from '@reduxjs/toolkit';
import { createApiClient } from '../API/apiClient';
import { preferencesChanged } from './Preferences/preferences';
import { rootReducer } from './rootReducer';
import { closeSession } from './Session/sessionThunks';
import { createDeviceStorage } from './Storage/deviceStorage';
import { createSyncEngine } from './Sync/syncEngine';

/**
 * Creates the store, which does nothing until startApp is dispatched. Thunks receive `sources` with api, storage and
 * syncEngine as their third argument.
 * @param {object} sources
 * @param {object} sources.platform
 * @param {(name: string) => object} sources.createStorage Returns an AsyncStorage database.
 * @param {typeof fetch} sources.fetch
 * @param {typeof import('../API/socket').openSocket} sources.openSocket
 * @param {(task: () => void) => void} sources.runWhenIdle Runs task after the pending frame is drawn.
 * @param {(listener: (isOnline: boolean) => void) => () => void} sources.subscribeToNetwork
 * @param {(listener: (isForeground: boolean) => void) => () => void} sources.subscribeToAppState
 */
export const createStore = sources => {
  const { platform, createStorage, fetch } = sources;
  const storage = createDeviceStorage(createStorage, platform);
  const api = createApiClient({
    fetch,
    saveCredentials: storage.credentials.save,
    onSessionEnd: code => store.dispatch(closeSession(code)),
  });
  const dependencies = { ...sources, api, storage };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every cached record on every action, and a RecordMap is not a plain object.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  dependencies.syncEngine = createSyncEngine(store, dependencies);
  store.dispatch(preferencesChanged({ serverUrl: platform.defaultServerUrl }));
  return store;
};
