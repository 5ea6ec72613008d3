import { fetchSyncPage } from '../stack/changes';

const RECORD_KEYS = [
  'clients',
  'jobs',
  'invoices',
  'estimates',
  'priceBookItems',
  'unappliedPayments',
];

/** Reads a full sync without the app's engine. Returns a Map of records by id for each collection. */
export const readFullSync = async api => {
  const snapshot = Object.fromEntries(RECORD_KEYS.map(key => [key, new Map()]));
  let page = { hasMore: true };
  while (page.hasMore) {
    page = await fetchSyncPage(api, page.cursor);
    for (const key of RECORD_KEYS) {
      for (const record of page[key]) {
        snapshot[key].set(record.id, record);
      }
    }
  }
  return snapshot;
};
