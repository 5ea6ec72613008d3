import { selectRecord } from '../Records/recordSelectors';
import { requireWrite } from '../Storage/StorageError';
import { queueItemsRemoved, queueItemsSaved } from './queueSlice';

const selectRequiredAccount = state => {
  if (!state.session.account) {
    throw new Error('Sign in to continue.');
  }
  return state.session.account;
};

/** Returns a thunk creator that runs a queue storage method, and shows the result only once it is durable. */
const createDurableUpdate =
  (storageMethod, createAction) =>
  items =>
  async (dispatch, getState, { runWhenIdle, storage, syncEngine }) => {
    const account = selectRequiredAccount(getState());
    const { queue } = storage.getMemberStorage(account);
    await requireWrite(queue[storageMethod](items));
    if (getState().session.account === account) {
      dispatch(createAction(items));
      // The request and its answer must not delay the frame that shows the change.
      runWhenIdle(syncEngine.sendQueue);
    }
  };

export const saveQueueItems = createDurableUpdate('save', queueItemsSaved);

export const removeQueueItems = createDurableUpdate(
  'remove',
  queueItemsRemoved,
);

/** Names the target and its job while they are at hand: they may have left the cache when the change is reviewed. */
const selectTargetDetails = (state, { target }, changes) => {
  const record =
    selectRecord(state, target.collection, target.id) ??
    changes.find(({ payload }) => payload.id === target.id)?.payload ??
    {};
  const name =
    record.number ?? record.title ?? record.name ?? record.description;
  const client = selectRecord(state, 'clients', record.clientId);
  return {
    label: [name, client?.name].filter(Boolean).join(' · '),
    jobId: target.collection === 'jobs' ? target.id : record.jobId,
  };
};

/**
 * Queues the changes, skipping nulls, in one atomic write. Resolves once they are durable and visible, and rejects
 * with a StorageError, having queued none, when the write fails.
 * @param {Array<import('../../Core/changes').Change|null>} optionalChanges
 */
export const queueChanges =
  optionalChanges =>
  async (dispatch, getState, { storage }) => {
    const changes = optionalChanges.filter(Boolean);
    if (changes.length === 0) {
      return;
    }
    const state = getState();
    const { queue } = storage.getMemberStorage(selectRequiredAccount(state));
    const pendingChanges = changes.map(change => ({
      ...selectTargetDetails(state, change, changes),
      ...change,
      // The copy is what a restart would read, and the store cannot freeze the caller's objects through it.
      payload: JSON.parse(JSON.stringify(change.payload)),
      sequence: queue.allocateSequence(),
      status: 'pending',
      attempts: 0,
    }));
    await dispatch(saveQueueItems({ changes: pendingChanges }));
  };
