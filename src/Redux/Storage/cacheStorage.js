import {
  COLLECTIONS,
  EMPTY_COLLECTIONS,
  mapCollections,
  updateCollections,
} from '../../Core/collections';
import { createMutex } from '../../Core/mutex';
import { readEntries, removeKeys, splitIntoBatches } from './batches';
import {
  createExpiredKeyTest,
  findIndexedJobs,
  getJobIndexKey,
  listStartupIndexKeys,
} from './startupIndex';

const CACHE_FORMAT_VERSION = 1;

const METADATA_KEY = 'metadata';

const getRecordKey = (collection, id) => `${collection}/${id}`;

/**
 * Stores each confirmed record under its own key, and the metadata {cursor, lastSyncedAt, services} that describes
 * them. A load rejects when the cache is unreadable or has another format.
 */
export const createCacheStorage = storage => {
  const runExclusively = createMutex();
  let trackedCollections = EMPTY_COLLECTIONS;
  // Values that differ from storage, by key; undefined is a removal. They outlast a failed write.
  const dirtyValues = new Map();

  const readRecords = async keys => {
    const records = mapCollections(() => []);
    for (const batch of splitIntoBatches(keys)) {
      (await readEntries(storage, batch)).forEach(([key, text]) =>
        records[key.slice(0, key.indexOf('/'))].push(JSON.parse(text)),
      );
    }
    trackedCollections = updateCollections(trackedCollections, { records });
    return records;
  };

  const readRecordsById = idsByCollection =>
    readRecords(
      Object.entries(idsByCollection).flatMap(([collection, ids]) =>
        [...new Set(ids)]
          .filter(Boolean)
          .map(id => getRecordKey(collection, id)),
      ),
    );

  const clear = async () => {
    trackedCollections = EMPTY_COLLECTIONS;
    dirtyValues.clear();
    await storage.clear();
  };

  const loadStartupRecords = async orgId => {
    trackedCollections = EMPTY_COLLECTIONS;
    dirtyValues.clear();
    const { formatVersion, memberIds, ...metadata } =
      JSON.parse(await storage.getItem(METADATA_KEY)) ?? {};
    if (formatVersion !== CACHE_FORMAT_VERSION) {
      throw new Error(`Cache formatVersion is ${formatVersion}`);
    }
    const index = await readEntries(storage, listStartupIndexKeys(Date.now()));
    const { jobs } = await readRecordsById({
      organisations: [orgId],
      members: memberIds,
      jobs: index.flatMap(([, text]) => JSON.parse(text)),
    });
    await readRecordsById({
      clients: jobs.map(job => job.clientId),
      invoices: jobs.map(job => job.invoiceId),
    });
    return { collections: trackedCollections, metadata };
  };

  const loadRemainingRecords = async () => {
    const keys = await storage.getAllKeys();
    keys
      .filter(createExpiredKeyTest(Date.now()))
      .forEach(key => dirtyValues.set(key, undefined));
    await readRecords(
      keys.filter(key => {
        const [collection, id] = key.split('/');
        return id && !trackedCollections[collection].has(id);
      }),
    );
    return trackedCollections;
  };

  const trackDifferences = collections => {
    const indexKeys = new Set();
    COLLECTIONS.forEach(collection =>
      collections[collection].forEachDifference(
        trackedCollections[collection],
        (record, previousRecord) => {
          const { id } = record ?? previousRecord;
          dirtyValues.set(getRecordKey(collection, id), record);
          if (collection === 'jobs') {
            const versions = [record, previousRecord].filter(Boolean);
            versions.forEach(job => indexKeys.add(getJobIndexKey(job)));
          }
        },
      ),
    );
    const isKeyExpired = createExpiredKeyTest(Date.now());
    [...indexKeys]
      .filter(key => !isKeyExpired(key))
      .forEach(key =>
        dirtyValues.set(
          key,
          findIndexedJobs(collections.jobs, key).map(job => job.id),
        ),
      );
    trackedCollections = collections;
  };

  const save = async (collections, metadata) => {
    trackDifferences(collections);
    const entries = [...dirtyValues];
    await removeKeys(
      storage,
      entries.filter(([, value]) => !value).map(([key]) => key),
    );
    const writes = entries.filter(([, value]) => value);
    // The cursor is written last: after an interruption, the previous cursor fetches these records again.
    writes.push([
      METADATA_KEY,
      {
        ...metadata,
        formatVersion: CACHE_FORMAT_VERSION,
        memberIds: collections.members.values().map(member => member.id),
      },
    ]);
    for (const batch of splitIntoBatches(writes)) {
      await storage.setMany(
        Object.fromEntries(
          batch.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
    }
    dirtyValues.clear();
  };

  return {
    /** Resolves with the metadata and the records that Today shows. */
    loadStartupRecords: orgId =>
      runExclusively(() => loadStartupRecords(orgId)),

    /** Resolves with every record. Those of loadStartupRecords keep their identity. */
    loadRemainingRecords: () => runExclusively(loadRemainingRecords),

    /** Writes the records that differ from the last load or save. */
    save: (collections, metadata) =>
      runExclusively(() => save(collections, metadata)),

    clear: () => runExclusively(clear),
  };
};
