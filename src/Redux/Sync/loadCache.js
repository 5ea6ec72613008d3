import { EMPTY_COLLECTIONS } from '../../Core/collections';
import { cacheLoaded } from './syncSlice';

/** Reads the records that start-up skipped. A cache without metadata, or an unreadable one, is cleared instead. */
export const loadCache = async session => {
  const { cache } = session.storage;
  const { metadata } = session.getState().sync;
  const collections =
    metadata && (await cache.loadRemainingRecords().catch(() => null));
  if (collections) {
    session.dispatch(cacheLoaded({ collections, metadata }));
    return;
  }

  // Today's records stay on screen until the full sync replaces them. Its writes report a storage that still fails.
  const { confirmed } = session.getState().records;
  await Promise.allSettled([cache.clear()]);
  session.dispatch(
    cacheLoaded({
      collections: metadata ? confirmed : EMPTY_COLLECTIONS,
      metadata: null,
    }),
  );
};
