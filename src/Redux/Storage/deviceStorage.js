import { createCacheStorage } from './cacheStorage';
import { createPhotoStorage } from './photoStorage';
import { createQueueStorage } from './queueStorage';
import { createValueStorage } from './valueStorage';

const CREDENTIALS_KEY = 'credentials';

/** Returns a string that is unique to the server and member, and safe in a file name. */
const getStorageScope = ({ serverUrl, memberId }) =>
  `${memberId}-${serverUrl.replace(
    /[^a-z0-9]/g,
    character => `_${character.charCodeAt(0).toString(16)}`,
  )}`;

/** Groups everything that the app persists. createStorage(name) returns an AsyncStorage database. */
export const createDeviceStorage = (
  createStorage,
  { secureStore, fileStore },
) => {
  const memberStorages = new Map();

  // The queue has a database of its own, so that erasing or losing the cache cannot touch it.
  const createMemberStorage = scope => ({
    cache: createCacheStorage(createStorage(`cache-${scope}`)),
    queue: createQueueStorage(createStorage(`queue-${scope}`)),
    values: createValueStorage(createStorage(`values-${scope}`)),
    photos: createPhotoStorage(fileStore, scope),
  });

  return {
    preferences: createValueStorage(createStorage('preferences')),

    credentials: {
      load: async () => JSON.parse(await secureStore.getItem(CREDENTIALS_KEY)),
      save: credentials =>
        secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
      clear: () => secureStore.removeItem(CREDENTIALS_KEY),
    },

    getMemberStorage: session => {
      const scope = getStorageScope(session);
      if (!memberStorages.has(scope)) {
        memberStorages.set(scope, createMemberStorage(scope));
      }
      return memberStorages.get(scope);
    },
  };
};
