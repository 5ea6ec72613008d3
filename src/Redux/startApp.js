import { loadPreferences } from './Preferences/preferences';
import { restoreSession } from './Session/sessionThunks';
import { recheckConnection } from './Sync/syncThunks';

/** Restores the preferences and the session, and starts syncing. Returns the function that stops it. */
export const startApp =
  () =>
  (
    dispatch,
    getState,
    { subscribeToNetwork, subscribeToAppState, syncEngine },
  ) => {
    const unsubscribeFunctions = [
      subscribeToNetwork(syncEngine.setIsOnline),
      subscribeToAppState(isForeground => {
        syncEngine.setIsForeground(isForeground);
        if (isForeground) {
          dispatch(recheckConnection());
        }
      }),
    ];
    const restoration = dispatch(loadPreferences()).then(() =>
      dispatch(restoreSession()),
    );
    return async () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      await restoration;
      syncEngine.stop();
    };
  };
