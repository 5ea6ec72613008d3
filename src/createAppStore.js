import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { openSocket } from './API/socket';
import { createStore } from './Redux/createStore';

const IDLE_TIMEOUT_MS = 100;

const subscribeToNetwork = listener => {
  // NetInfo's reachability test calls a third-party host. The sync requests test the only host that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
};

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', appState =>
    listener(appState !== 'background'),
  );
  return () => subscription.remove();
};

/** Creates the store on the phone's storage, network and application state. */
export const createAppStore = platform =>
  createStore({
    platform,
    createStorage: createAsyncStorage,
    fetch: request => fetch(request),
    openSocket,
    runWhenIdle: task =>
      requestIdleCallback(task, { timeout: IDLE_TIMEOUT_MS }),
    subscribeToNetwork,
    subscribeToAppState,
  });
