import { fetchRecordById, fetchRecordPage } from '../../API/records';
import { historyReceived } from './recordsSlice';

/** Stores a page of older records, and resolves with {items, nextCursor}. */
export const fetchHistoryPage =
  (collection, query) =>
  async (dispatch, getState, { api }) => {
    const page = await fetchRecordPage(api, collection, query);
    dispatch(historyReceived({ collection, records: page.items }));
    return page;
  };

/** Stores one record that the cache lacks, and resolves with it. */
export const fetchRecord =
  (collection, id) =>
  async (dispatch, getState, { api }) => {
    const record = await fetchRecordById(api, collection, id);
    dispatch(historyReceived({ collection, records: [record] }));
    return record;
  };
