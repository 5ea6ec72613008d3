import { RecordMap } from './RecordMap';

/** Maps a change table to the collection of its records, which is also their key in a sync page. */
export const COLLECTION_BY_TABLE = {
  organisations: 'organisations',
  members: 'members',
  clients: 'clients',
  jobs: 'jobs',
  invoices: 'invoices',
  estimates: 'estimates',
  price_book_items: 'priceBookItems',
  unapplied_payments: 'unappliedPayments',
};

export const COLLECTIONS = Object.values(COLLECTION_BY_TABLE);

/** Returns {[collection]: getValue(collection)} for every collection. */
export const mapCollections = getValue =>
  Object.fromEntries(
    COLLECTIONS.map(collection => [collection, getValue(collection)]),
  );

export const EMPTY_COLLECTIONS = mapCollections(() => new RecordMap());

/**
 * Applies {records, removedIds}, each an object of arrays by collection. Untouched collections keep their identity,
 * and so does the result when nothing changes.
 */
export const updateCollections = (collections, { records, removedIds }) => {
  const updatedCollections = mapCollections(collection =>
    collections[collection].update(
      records?.[collection] ?? [],
      removedIds?.[collection],
    ),
  );
  return COLLECTIONS.every(
    collection => updatedCollections[collection] === collections[collection],
  )
    ? collections
    : updatedCollections;
};
