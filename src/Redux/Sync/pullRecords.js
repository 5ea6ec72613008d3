import { fetchSyncPage } from '../../API/sync';
import { findEvictableIds } from '../../Core/cacheWindow';
import { isSameValue } from '../../Core/changes';
import { COLLECTIONS, mapCollections } from '../../Core/collections';
import { DAY_MS } from '../../Core/dates';
import {
  countPagedRecords,
  findUnlistedIds,
  getPageRecords,
  getTombstoneIds,
  mergeIds,
  omitUnchangedRecords,
} from './syncPages';
import { pageReceived, syncStatusChanged } from './syncSlice';
import { sweepPhotos } from './uploadPhotos';

/**
 * A full sync overwrites the cache in place, so that screens keep their records, and removes the rest at its end.
 * Its cursor is not stored before then: after a restart, the ids it has listed would be unknown.
 */
const createFullSync = () => ({
  cursor: null,
  listedIds: mapCollections(() => new Set()),
  progress: { receivedCount: 0, totalCount: 0 },
});

const advanceFullSync = (fullSync, page, records) => {
  COLLECTIONS.forEach(collection =>
    records[collection].forEach(record =>
      fullSync.listedIds[collection].add(record.id),
    ),
  );
  fullSync.cursor = page.cursor;
  fullSync.progress = {
    receivedCount: fullSync.progress.receivedCount + countPagedRecords(records),
    totalCount: page.totalCount ?? fullSync.progress.totalCount,
  };
};

/** Returns pullRecords(), the one writer of the cache, which reads sync pages until the server has no more. */
export const createPuller = session => {
  let fullSync = null;
  let lastEvictionTime = 0;
  // Retired changes leave storage only after the records that contain them are stored.
  let storedRetiredChanges = [];

  const persist = async () => {
    const { records, sync } = session.getState();
    try {
      await session.storage.cache.save(records.confirmed, sync.metadata);
      await session.storage.queue.flush();
      await session.storage.queue.remove({ changes: storedRetiredChanges });
      storedRetiredChanges = [];
      session.dispatch(syncStatusChanged({ isStorageFailing: false }));
    } catch {
      session.dispatch(syncStatusChanged({ isStorageFailing: true }));
    }
  };

  /** Evicts once a day, on an empty page, when the cache is current and no record is about to be replaced. */
  const takeEvictableIds = (confirmed, pageRecords) => {
    if (
      countPagedRecords(pageRecords) > 0 ||
      Date.now() < lastEvictionTime + DAY_MS
    ) {
      return null;
    }
    lastEvictionTime = Date.now();
    return findEvictableIds(confirmed, lastEvictionTime);
  };

  const applyPage = (page, appliedChanges) => {
    const state = session.getState();
    const { confirmed } = state.records;
    const { lastSyncedAt = null, services } = state.sync.metadata ?? {};
    const records = getPageRecords(page);
    const isLastPage = !page.hasMore;
    if (fullSync) {
      advanceFullSync(fullSync, page, records);
    }
    const endsFullSync = isLastPage && fullSync !== null;
    const obsoleteIds = endsFullSync
      ? findUnlistedIds(confirmed, fullSync.listedIds)
      : isLastPage && takeEvictableIds(confirmed, records);
    if (endsFullSync) {
      fullSync = null;
    }

    const update = {
      records: omitUnchangedRecords(records, confirmed),
      removedIds: mergeIds(getTombstoneIds(page), obsoleteIds),
      retiredChanges: isLastPage ? appliedChanges : [],
      endsFullSync,
      progress: fullSync?.progress ?? null,
      metadata: {
        cursor: fullSync ? null : page.cursor,
        lastSyncedAt: isLastPage ? new Date().toISOString() : lastSyncedAt,
        services: isSameValue(services, page.services)
          ? services
          : page.services,
      },
    };
    session.dispatch(pageReceived(update));
    storedRetiredChanges = [...storedRetiredChanges, ...update.retiredChanges];
    return update;
  };

  return async () => {
    // Only a sync that starts after a change's acknowledgement is certain to contain its effect.
    const appliedChanges = session
      .getState()
      .queue.changes.filter(change => change.status === 'applied');
    let mayHaveOrphanedPhotos = appliedChanges.some(
      change => change.table === 'photos',
    );

    for (let hasMore = true; hasMore;) {
      const storedCursor = session.getState().sync.metadata?.cursor;
      if (!storedCursor) {
        fullSync ??= createFullSync();
      }
      const cursor = fullSync ? fullSync.cursor : storedCursor;
      const page = await fetchSyncPage(session.api, cursor);
      if (page.requiresFullSync) {
        fullSync = createFullSync();
        continue;
      }
      const { removedIds, endsFullSync } = applyPage(page, appliedChanges);
      mayHaveOrphanedPhotos ||= endsFullSync || removedIds.jobs.length > 0;
      await persist();
      hasMore = page.hasMore;
    }

    if (mayHaveOrphanedPhotos) {
      // A file that cannot be deleted now is deleted by a later sweep.
      await Promise.allSettled([sweepPhotos(session)]);
    }
  };
};
