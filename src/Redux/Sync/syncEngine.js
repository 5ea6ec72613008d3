import { loadCache } from './loadCache';
import { createPuller } from './pullRecords';
import { pushChanges } from './pushChanges';
import { syncStatusChanged } from './syncSlice';
import { createTaskRunner } from './taskRunner';
import { uploadPhotos } from './uploadPhotos';

// A socket notification can be lost, so a slow timer bounds how stale the cache can get.
const POLL_INTERVAL_MS = 120_000;

/** Binds the dependencies to the open session. After close(), its tasks fail at their next use of the store. */
const createSessionContext = (store, { api, storage, platform }) => {
  let isOpen = true;
  const requireOpen =
    method =>
    (...args) => {
      if (!isOpen) {
        throw new Error('The sync session is closed');
      }
      return method(...args);
    };
  return {
    api: {
      GET: requireOpen(api.GET),
      POST: requireOpen(api.POST),
      transferFile: requireOpen(api.transferFile),
    },
    storage: storage.getMemberStorage(store.getState().session.account),
    fileStore: platform.fileStore,
    dispatch: requireOpen(store.dispatch),
    getState: requireOpen(store.getState),
    canReachNetwork: () => isOpen && store.getState().sync.isOnline,
    close: () => {
      isOpen = false;
    },
  };
};

/** Runs three independent tasks for the open session: sending changes, uploading photos and reading sync pages. */
const startSessionSync = (store, dependencies) => {
  const session = createSessionContext(store, dependencies);
  const createRunner = (task, onError = () => {}) =>
    createTaskRunner(task, { canRun: session.canReachNetwork, onError });
  const reportFailure = () =>
    session.dispatch(syncStatusChanged({ isServerFailing: true }));

  // It rejects only when the session closes first.
  const cacheLoad = Promise.allSettled([loadCache(session)]);
  const pullRecords = createPuller(session);

  const reader = createRunner(async () => {
    await cacheLoad;
    const isRecovering = session.getState().sync.isServerFailing;
    await pullRecords();
    if (isRecovering) {
      sendQueue();
    }
  }, reportFailure);
  const uploader = createRunner(() => uploadPhotos(session, reader.requestRun));
  const writer = createRunner(
    () =>
      pushChanges(session, () => {
        reader.requestRun();
        uploader.requestRun();
      }),
    reportFailure,
  );

  const sendQueue = () => {
    uploader.requestRun();
    return writer.requestRun();
  };
  const syncNow = async () => {
    await Promise.all([cacheLoad, sendQueue()]);
    await reader.requestRun();
  };

  const socket = dependencies.openSocket(dependencies.api, reader.requestRun);
  let pollTimer;

  const setIsActive = isActive => {
    clearInterval(pollTimer);
    socket.setIsEnabled(isActive);
    if (isActive) {
      pollTimer = setInterval(syncNow, POLL_INTERVAL_MS);
    }
  };

  return {
    syncNow,
    sendQueue,
    /** Also runs in the background: the queue is sent for as long as the system lets the app run. */
    resume: isForeground => {
      setIsActive(isForeground && session.canReachNetwork());
      sendQueue();
      reader.requestRun();
    },
    stop: () => {
      session.close();
      setIsActive(false);
      [reader, uploader, writer].forEach(runner => runner.cancelRetry());
    },
  };
};

/** Creates the store's engine, which runs between start() and stop() and ignores requests otherwise. */
export const createSyncEngine = (store, dependencies) => {
  let sessionSync = null;
  let isForeground = true;

  const stop = () => {
    sessionSync?.stop();
    sessionSync = null;
  };

  return {
    start: () => {
      stop();
      sessionSync = startSessionSync(store, dependencies);
      sessionSync.resume(isForeground);
    },
    stop,
    syncNow: async () => sessionSync?.syncNow(),
    sendQueue: () => sessionSync?.sendQueue(),

    setIsOnline: isOnline => {
      if (isOnline !== store.getState().sync.isOnline) {
        store.dispatch(syncStatusChanged({ isOnline }));
        sessionSync?.resume(isForeground);
      }
    },
    setIsForeground: value => {
      if (value !== isForeground) {
        isForeground = value;
        sessionSync?.resume(isForeground);
      }
    },
  };
};
