/** Resolves with {items, nextCursor} of 'jobs' or 'invoices', newest first. query is {clientId?, cursor?, limit?}. */
export const fetchRecordPage = (api, collection, query) =>
  api.GET(`/${collection}`, { params: { query } });

/** Resolves with one record of 'clients', 'jobs', 'invoices' or 'estimates'. */
export const fetchRecordById = (api, collection, id) =>
  api.GET(`/${collection}/{id}`, { params: { path: { id } } });
