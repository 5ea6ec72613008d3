import { queueChanges } from '../src/Redux/Queue/queueThunks';
import { createStore } from '../src/Redux/createStore';
import { startApp } from '../src/Redux/startApp';
import { syncNow } from '../src/Redux/Sync/syncThunks';
import { buildPlatform } from './fakes/platform';
import { buildStorage } from './fakes/storage';

const WRITE_METHOD_PATTERN = /^(set|remove|clear|save|delete)/;

const openIdleSocket = () => ({ setIsEnabled: () => {} });

/**
 * Returns a phone that runs the real store and sync engine. Its storage outlives kill(), after which the killed
 * process can reach neither storage nor the network. beforeWrite() runs before each storage write, and may kill it.
 */
export const createDevice = ({
  fetch,
  platform = buildPlatform(),
  openSocket = openIdleSocket,
  beforeWrite = () => {},
}) => {
  const storage = buildStorage();
  let isOnline = true;
  let appProcess;

  const launchProcess = () => {
    const launched = { isAlive: true };
    const guardMethods = methods =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...args) => {
            if (launched.isAlive && WRITE_METHOD_PATTERN.test(name)) {
              beforeWrite();
            }
            if (!launched.isAlive) {
              throw new Error(`${name} was called by a killed process`);
            }
            return method(...args);
          },
        ]),
      );
    launched.store = createStore({
      ...guardMethods({ fetch }),
      platform: {
        ...platform,
        secureStore: guardMethods(platform.secureStore),
        fileStore: guardMethods(platform.fileStore),
      },
      createStorage: name => guardMethods(storage.createStorage(name)),
      openSocket,
      runWhenIdle: task => task(),
      subscribeToNetwork: listener => {
        launched.onNetworkChange = listener;
        listener(isOnline);
        return () => {};
      },
      subscribeToAppState: listener => {
        launched.onAppStateChange = listener;
        return () => {};
      },
    });
    return launched;
  };

  const device = {
    storage,
    platform,
    isAlive: () => appProcess.isAlive,
    isOnline: () => isOnline,
    dispatch: action => appProcess.store.dispatch(action),
    select: (selector, ...args) =>
      selector(appProcess.store.getState(), ...args),
    queue: (...changes) => device.dispatch(queueChanges(changes)),
    sync: () => device.dispatch(syncNow()),

    /** Resolves as soon as selector(state) is truthy. */
    waitForState: selector =>
      new Promise(resolve => {
        const { store } = appProcess;
        const checkState = () => {
          if (selector(store.getState())) {
            unsubscribe();
            resolve();
          }
        };
        const unsubscribe = store.subscribe(checkState);
        checkState();
      }),

    setIsOnline: value => {
      isOnline = value;
      appProcess.onNetworkChange(value);
    },
    setIsForeground: value => appProcess.onAppStateChange(value),

    kill: () => {
      if (appProcess?.isAlive) {
        appProcess.isAlive = false;
        appProcess.stopApp();
        device.dispatch((dispatch, getState, { syncEngine }) =>
          syncEngine.stop(),
        );
      }
    },

    /** Kills the running process, if any, and resolves when the new one has restored its session. */
    launch: async () => {
      device.kill();
      appProcess = launchProcess();
      appProcess.stopApp = device.dispatch(startApp());
      await device.waitForState(state => state.session.isRestored);
    },
  };
  return device;
};
