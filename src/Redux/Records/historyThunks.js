import { historyReceived } from './recordsSlice';

/** Fetches a page of 'jobs' or 'invoices', newest first, and resolves with {items, nextCursor}. */
export const fetchHistoryPage =
  (collection, { clientId, cursor, limit } = {}) =>
  async (dispatch, getState, { api }) => {
    const page = await api.GET(`/${collection}`, {
      params: { query: { clientId, cursor, limit } },
    });
    dispatch(historyReceived({ collection, records: page.items }));
    return page;
  };

/** Fetches one record of 'clients', 'jobs', 'invoices' or 'estimates' that the cache lacks. */
export const fetchRecord =
  (collection, id) =>
  async (dispatch, getState, { api }) => {
    const record = await api.GET(`/${collection}/{id}`, {
      params: { path: { id } },
    });
    dispatch(historyReceived({ collection, records: [record] }));
    return record;
  };
