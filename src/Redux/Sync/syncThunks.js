import { isServerReachable } from '../../API/sync';
import { listSendableChanges } from '../../Core/queueRules';
import { selectIsOnline } from './syncSelectors';

/** Sends the queue and fetches the server's changes. Resolves when both have finished or failed. */
export const syncNow =
  () =>
  (dispatch, getState, { syncEngine }) =>
    syncEngine.syncNow();

/**
 * Runs sendRequest(api) for an edit that only the server can work out. The queue goes first, so that the server acts
 * on what the user saw, and a sync then fetches the result. Rejects with a message for the user.
 */
export const editOnServer =
  sendRequest =>
  async (dispatch, getState, { api }) => {
    if (!selectIsOnline(getState())) {
      throw new Error("This needs a connection. Try again when you're online.");
    }
    await dispatch(syncNow());
    if (
      listSendableChanges(getState().queue.changes).some(
        change => change.table !== 'photos',
      )
    ) {
      throw new Error(
        "Your earlier changes haven't synced yet. Check your connection and try again.",
      );
    }
    await sendRequest(api);
    await dispatch(syncNow());
  };

/**
 * Asks the server whether the phone is still offline. iOS can drop the network event of an app in the background, and
 * NetInfo then repeats its stale state, which would hold back the queue.
 */
export const recheckConnection =
  () =>
  async (dispatch, getState, { api, syncEngine }) => {
    const { account } = getState().session;
    if (
      account &&
      !selectIsOnline(getState()) &&
      (await isServerReachable(api, account.serverUrl))
    ) {
      syncEngine.setIsOnline(true);
    }
  };
