// A full page is large, and the signal on a job site can be weak.
const SYNC_TIMEOUT_MS = 60_000;

/** Reads the page after `cursor`, or the first page of a full sync when cursor is null. */
export const fetchSyncPage = (api, cursor) =>
  api.GET('/sync', {
    params: { query: { since: cursor ?? undefined } },
    timeoutMs: SYNC_TIMEOUT_MS,
  });

/** Sends the changes in order and resolves with one result for each. */
export const postChanges = async (api, changes) => {
  const { results } = await api.POST('/changes', {
    body: {
      sentAt: new Date().toISOString(),
      changes: changes.map(({ id, table, op, payload, createdAt }) => ({
        id,
        table,
        op,
        payload,
        createdAt,
      })),
    },
  });
  return results;
};

/** Resolves with whether the server gave any answer. */
export const isServerReachable = (api, serverUrl) =>
  api
    .sendPublicRequest('GET', '/healthz', {
      baseUrl: serverUrl,
      parseAs: 'text',
    })
    .then(
      () => true,
      error => error.status !== 0,
    );
