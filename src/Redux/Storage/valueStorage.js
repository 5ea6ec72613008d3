import { createMutex } from '../../Core/mutex';
import { parseStoredText, readEntries } from './batches';

/** Stores small JSON values whose loss is only an inconvenience, so a storage failure is a result and not an error. */
export const createValueStorage = storage => {
  const runExclusively = createMutex();
  const runWithFallback = (task, fallback) =>
    runExclusively(task).catch(() => fallback);

  return {
    load: () =>
      runWithFallback(async () => {
        const entries = await readEntries(storage, await storage.getAllKeys());
        return Object.fromEntries(
          entries.map(([key, text]) => [key, parseStoredText(text)]),
        );
      }, {}),

    /** Removes the key when value is null. Resolves with whether the write succeeded. */
    save: (key, value) =>
      runWithFallback(async () => {
        await (value === null
          ? storage.removeItem(key)
          : storage.setItem(key, JSON.stringify(value)));
        return true;
      }, false),

    clear: () => runExclusively(() => storage.clear()),
  };
};
