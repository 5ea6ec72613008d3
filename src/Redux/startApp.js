import { loadPreferences } from './Preferences/preferences';
import { restoreSession } from './Session/sessionThunks';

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
      subscribeToAppState(syncEngine.setIsForeground),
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
