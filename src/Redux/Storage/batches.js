// Old Android versions fail on 1,000 keys in one statement.
const BATCH_SIZE = 500;

export const splitIntoBatches = items =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );

/** Returns the [key, text] pairs of those `keys` that exist. */
export const readEntries = async (storage, keys) => {
  const entries = [];
  for (const batch of splitIntoBatches(keys)) {
    entries.push(...Object.entries(await storage.getMany(batch)));
  }
  return entries.filter(([, text]) => text !== null);
};

export const removeKeys = async (storage, keys) => {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
};

/** Returns the parsed value, or undefined when `text` is not JSON. */
export const parseStoredText = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};
