/** Sends the queue and fetches the server's changes. Resolves when both have finished or failed. */
export const syncNow =
  () =>
  (dispatch, getState, { syncEngine }) =>
    syncEngine.syncNow();
