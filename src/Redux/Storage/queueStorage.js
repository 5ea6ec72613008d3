import { createMutex } from '../../Core/mutex';
import {
  parseStoredText,
  readEntries,
  removeKeys,
  splitIntoBatches,
} from './batches';

const QUEUE_FORMAT_VERSION = 1;

// A change is keyed by its position, so that an edited change replaces the rejected one in one write.
const CHANGE_PREFIX = 'change:';
const NOTICE_PREFIX = 'notice:';

const getChangeKey = change => CHANGE_PREFIX + change.sequence;
const getNoticeKey = notice => NOTICE_PREFIX + notice.id;

const serialize = value =>
  JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, value });

const buildEntries = ({ changes = [], notices = [] }) => [
  ...changes.map(change => [getChangeKey(change), serialize(change)]),
  ...notices.map(notice => [getNoticeKey(notice), serialize(notice)]),
];

const listReadableValues = entries =>
  entries
    .map(([, text]) => parseStoredText(text))
    .filter(stored => stored?.formatVersion === QUEUE_FORMAT_VERSION)
    .map(stored => stored.value);

/** Stores the pending changes and the notices about them. Operations run in the order of their calls. */
export const createQueueStorage = storage => {
  const runExclusively = createMutex();
  let lastSequence = 0;
  // The entries of a failed saveResults, by key. A later write or removal of a key supersedes its entry.
  const dirtyEntries = new Map();

  const writeEntries = async entries => {
    await storage.setMany(Object.fromEntries(entries));
    entries.forEach(([key]) => dirtyEntries.delete(key));
  };

  const writeDirtyEntries = async () => {
    for (const batch of splitIntoBatches([...dirtyEntries])) {
      await writeEntries(batch);
    }
  };

  const load = async () => {
    dirtyEntries.clear();
    const entries = await readEntries(storage, await storage.getAllKeys());
    const filterEntries = prefix =>
      entries.filter(([key]) => key.startsWith(prefix));
    const changeEntries = filterEntries(CHANGE_PREFIX);
    lastSequence = changeEntries.reduce(
      (sequence, [key]) =>
        Math.max(sequence, Number(key.slice(CHANGE_PREFIX.length))),
      lastSequence,
    );
    // An entry of another format stays in storage, for the version of the app that can read it.
    const changes = listReadableValues(changeEntries);
    return {
      changes: changes.sort((a, b) => a.sequence - b.sequence),
      notices: listReadableValues(filterEntries(NOTICE_PREFIX)),
      unreadableCount: changeEntries.length - changes.length,
    };
  };

  return {
    load: () => runExclusively(load),

    allocateSequence: () => ++lastSequence,

    /** Writes all of the changes and notices or none. */
    save: items => runExclusively(() => writeEntries(buildEntries(items))),

    /** Writes the server's answers. When that fails, it rejects and keeps them for flush. */
    saveResults: items =>
      runExclusively(() => {
        buildEntries(items).forEach(entry => dirtyEntries.set(...entry));
        return writeDirtyEntries();
      }),

    flush: () => runExclusively(writeDirtyEntries),

    remove: ({ changes = [], notices = [] }) =>
      runExclusively(async () => {
        const keys = [
          ...changes.map(getChangeKey),
          ...notices.map(getNoticeKey),
        ];
        await removeKeys(storage, keys);
        keys.forEach(key => dirtyEntries.delete(key));
      }),
  };
};
