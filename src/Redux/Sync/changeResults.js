import { findHeldChanges } from '../../Core/queueRules';
import { queueItemsSaved } from '../Queue/queueSlice';
import { syncStatusChanged } from './syncSlice';

const omitLostFields = (change, conflicts) => {
  const lostFields = conflicts
    .filter(conflict => conflict.winner === 'server')
    .flatMap(conflict => Object.keys(conflict.lostValues));
  if (lostFields.length === 0) {
    return change.payload;
  }
  const changedFields = Object.fromEntries(
    Object.entries(change.payload.changedFields).filter(
      ([field]) => !lostFields.includes(field),
    ),
  );
  return { ...change.payload, changedFields };
};

const applyResult = (change, { status, error, unapplied, conflicts }) =>
  status === 'applied'
    ? {
        ...change,
        status,
        isUnapplied: Boolean(unapplied),
        payload: omitLostFields(change, conflicts ?? []),
      }
    : { ...change, status, error };

const getNoticeType = result => {
  if (result.unapplied) {
    return 'unappliedPayment';
  }
  return result.conflict ? 'conflict' : null;
};

/** Shows the server's verdicts even when storage fails. The next sync stores them; a restart before it resends the changes. */
const saveItems = async (session, items) => {
  session.dispatch(queueItemsSaved(items));
  try {
    await session.storage.queue.saveResults(items);
  } catch {
    session.dispatch(syncStatusChanged({ isStorageFailing: true }));
  }
};

/** Stores the `results` of the sent `changes`, with a notice for each conflict and unapplied payment. */
export const recordResults = (session, changes, results) => {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const settledChanges = new Map();
  const notices = [];
  changes.forEach(change => {
    const result = resultsById.get(change.id);
    if (!result) {
      throw new Error(`The response has no result for change ${change.id}`);
    }
    settledChanges.set(change.id, applyResult(change, result));
    const type = getNoticeType(result);
    if (type) {
      const conflicts = result.conflicts ?? [];
      notices.push({ id: change.id, type, change, conflicts });
    }
  });

  // A change that failed only because an insert in its batch was rejected stays pending, held behind that insert.
  const heldChanges = findHeldChanges(
    session
      .getState()
      .queue.changes.map(change => settledChanges.get(change.id) ?? change),
  );
  return saveItems(session, {
    changes: [...settledChanges.values()].filter(
      change => !heldChanges.has(change.id),
    ),
    notices,
  });
};

/** Counts a failed request against its changes, unless the phone is offline. */
export const recordFailedAttempt = async (session, changes) => {
  if (session.canReachNetwork()) {
    await saveItems(session, {
      changes: changes.map(change => ({
        ...change,
        attempts: change.attempts + 1,
      })),
    });
  }
};

/** Returns the result of a change whose whole request failed with the ApiError. */
export const buildRejection = (change, { code, message, field }) => ({
  id: change.id,
  status: 'rejected',
  error: { code, message, field },
});
