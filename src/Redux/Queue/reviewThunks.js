import {
  describeChange,
  formatDescriptions,
} from '../../Core/changeDescription';
import { buildInsert, createId } from '../../Core/changes';
import { hasCoordinates } from '../../Core/distance';
import { MAX_TEXT_LENGTH } from '../../Core/limits';
import {
  selectChangesHeldBy,
  selectDescriptionContext,
} from './queueSelectors';
import { queueChanges, removeQueueItems, saveQueueItems } from './queueThunks';

const NOTE_PREFIX = "Couldn't be saved from my phone:\n";

// A change that only timed out may have been applied, so it can be neither replaced nor dropped.
const requireRejected = (state, changeId) => {
  const change = state.queue.changes.find(({ id }) => id === changeId);
  if (change?.status !== 'rejected') {
    throw new Error('This change is no longer in review.');
  }
  return change;
};

const resetChange = change => ({
  ...change,
  status: 'pending',
  attempts: 0,
  error: undefined,
});

const splitText = (text, maxLength) => {
  const characters = Array.from(text);
  return Array.from(
    { length: Math.ceil(characters.length / maxLength) },
    (_, index) =>
      characters.slice(index * maxLength, (index + 1) * maxLength).join(''),
  );
};

/** Sends a flagged change again under its id. Resolves when the server has answered or the attempt has failed. */
export const retryChange =
  changeId =>
  async (dispatch, getState, { syncEngine }) => {
    const change = getState().queue.changes.find(({ id }) => id === changeId);
    if (change?.status === 'rejected') {
      await dispatch(saveQueueItems({ changes: [resetChange(change)] }));
    }
    await syncEngine.sendQueue();
  };

/** Coordinates belong to one address, so a retyped address has none. */
const mergeEditedValues = (previousValues, values) => ({
  ...previousValues,
  ...values,
  ...(hasCoordinates(previousValues) &&
    values.address !== undefined &&
    values.address !== previousValues.address && { lat: null, lng: null }),
});

/** Replaces a rejected change, at its position in the queue, with one that has a new id and the given values. */
export const editChange = (changeId, values) => async (dispatch, getState) => {
  const change = requireRejected(getState(), changeId);
  const payload =
    change.op === 'update'
      ? {
          ...change.payload,
          updatedAt: new Date().toISOString(),
          changedFields: mergeEditedValues(
            change.payload.changedFields,
            values,
          ),
        }
      : mergeEditedValues(change.payload, values);
  await dispatch(
    saveQueueItems({
      changes: [{ ...resetChange(change), id: createId(), payload }],
    }),
  );
};

/** Removes a rejected change and the changes that it holds. */
export const discardChange = changeId => async (dispatch, getState) => {
  const change = requireRejected(getState(), changeId);
  const heldChanges = selectChangesHeldBy(getState(), change);
  await dispatch(removeQueueItems({ changes: [change, ...heldChanges] }));
};

/** Returns true for a rejected change about a job that the server has, and that a note can carry. */
export const canConvertToNote = ({ status, jobId, table, op }) =>
  status === 'rejected' &&
  Boolean(jobId) &&
  !['notes', 'photos'].includes(table) &&
  !(table === 'jobs' && op === 'insert');

/** Writes a rejected change, and those that it holds, as a note on its job, then discards them. */
export const convertChangeToNote = changeId => async (dispatch, getState) => {
  const state = getState();
  const change = requireRejected(state, changeId);
  const text = formatDescriptions(
    [change, ...selectChangesHeldBy(state, change)].map(item =>
      describeChange(item, selectDescriptionContext(state)),
    ),
  );
  const notes = splitText(NOTE_PREFIX + text, MAX_TEXT_LENGTH).map(body => ({
    ...buildInsert('notes', {
      jobId: change.jobId,
      body,
      createdAt: change.createdAt,
    }),
    label: change.label,
  }));
  await dispatch(queueChanges(notes));
  await dispatch(discardChange(changeId));
};

export const dismissNotice = notice => removeQueueItems({ notices: [notice] });
