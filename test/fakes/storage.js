const MAX_VALUE_LENGTH = 2 * 1024 * 1024;
const MAX_BATCH_SIZE = 999;

/**
 * Returns in-memory AsyncStorage databases with Android's limits. `databases` maps each name to a Map of its entries,
 * and writtenLength counts the characters written.
 */
export const buildStorage = () => {
  const databases = new Map();
  let isFull = false;

  const checkBatchSize = keys => {
    if (keys.length > MAX_BATCH_SIZE) {
      throw new Error(`A batch has ${keys.length} keys`);
    }
  };

  const createStorage = name => {
    if (!databases.has(name)) {
      databases.set(name, new Map());
    }
    const entries = databases.get(name);
    const database = {
      getMany: async keys => {
        checkBatchSize(keys);
        return Object.fromEntries(
          keys.map(key => [key, entries.get(key) ?? null]),
        );
      },
      setMany: async values => {
        checkBatchSize(Object.keys(values));
        const texts = Object.values(values);
        if (isFull || texts.some(text => text.length > MAX_VALUE_LENGTH)) {
          throw new Error(`Database ${name} refused the write`);
        }
        Object.entries(values).forEach(([key, text]) => {
          entries.set(key, text);
          storage.writtenLength += key.length + text.length;
        });
      },
      removeMany: async keys => {
        checkBatchSize(keys);
        keys.forEach(key => entries.delete(key));
      },
      getItem: async key => entries.get(key) ?? null,
      setItem: (key, text) => database.setMany({ [key]: text }),
      removeItem: key => database.removeMany([key]),
      getAllKeys: async () => [...entries.keys()],
      clear: async () => entries.clear(),
    };
    return database;
  };

  const storage = {
    databases,
    createStorage,
    writtenLength: 0,
    setIsFull: value => {
      isFull = value;
    },
  };
  return storage;
};
