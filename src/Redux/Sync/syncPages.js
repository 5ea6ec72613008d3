import { isSameValue } from '../../Core/changes';
import {
  COLLECTION_BY_TABLE,
  COLLECTIONS,
  mapCollections,
} from '../../Core/collections';

const PAGED_COLLECTIONS = COLLECTIONS.filter(
  collection => !['organisations', 'members'].includes(collection),
);

/** Returns the page's records by collection. */
export const getPageRecords = page => ({
  ...mapCollections(collection => page[collection] ?? []),
  organisations: page.organisation ? [page.organisation] : [],
});

export const countPagedRecords = records =>
  PAGED_COLLECTIONS.reduce(
    (count, collection) => count + records[collection].length,
    0,
  );

/** Drops the records that the cache already holds, so that they keep their identity and are not written again. */
export const omitUnchangedRecords = (records, confirmed) =>
  mapCollections(collection =>
    records[collection].filter(record => {
      const cachedRecord = confirmed[collection].get(record.id);
      return !cachedRecord || !isSameValue(record, cachedRecord);
    }),
  );

export const getTombstoneIds = page =>
  mapCollections(collection =>
    page.tombstones
      .filter(({ table }) => COLLECTION_BY_TABLE[table] === collection)
      .map(({ id }) => id),
  );

/** Returns the ids, by collection, of the cached records that a completed full sync did not send. */
export const findUnlistedIds = (confirmed, listedIds) =>
  mapCollections(collection =>
    confirmed[collection]
      .values()
      .map(record => record.id)
      .filter(id => !listedIds[collection].has(id)),
  );

export const mergeIds = (...idSets) =>
  mapCollections(collection => idSets.flatMap(ids => ids?.[collection] ?? []));
