import { postChanges } from '../../API/sync';
import { listSendableChanges } from '../../Core/queueRules';
import {
  buildRejection,
  recordFailedAttempt,
  recordResults,
} from './changeResults';

const MAX_BATCH_COUNT = 200;
// Far below the server's 2 MB in any encoding, and small enough for a weak signal.
const MAX_BATCH_CHARACTER_COUNT = 128_000;
const INVALID_BATCH_STATUSES = [400, 413, 422];

const takeBatch = (changes, maxCount) => {
  let characterCount = 0;
  return changes.slice(0, maxCount).filter((change, index) => {
    characterCount += JSON.stringify(change.payload).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTER_COUNT;
  });
};

/** Sends the queue, less its photos, in order and one batch at a time. Calls onBatchSettled after each answer. */
export const pushChanges = async (session, onBatchSettled) => {
  let maxCount = MAX_BATCH_COUNT;
  while (session.canReachNetwork()) {
    const batch = takeBatch(
      listSendableChanges(session.getState().queue.changes).filter(
        change => change.table !== 'photos',
      ),
      maxCount,
    );
    if (batch.length === 0) {
      return;
    }
    try {
      await recordResults(
        session,
        batch,
        await postChanges(session.api, batch),
      );
    } catch (error) {
      if (!INVALID_BATCH_STATUSES.includes(error.status)) {
        await recordFailedAttempt(session, batch);
        throw error;
      }
      // One change spoiled the whole request. Sending them singly finds it, so that it cannot block the queue.
      if (batch.length > 1) {
        maxCount = 1;
        continue;
      }
      await recordResults(session, batch, [buildRejection(batch[0], error)]);
    }
    onBatchSettled();
  }
};
