import { isSameValue } from '../../src/Core/changes';
import { updateCollections } from '../../src/Core/collections';
import { buildNotFound, Refusal } from './errors';
import { assertMatchesSchema } from './schemas';
import { locateRow, validatePayload, writeChange } from './writeChange';

/** Returns the update without the fields that lose to a later edit, and one conflict for each contested field. */
const resolveConflicts = (tenant, collections, change) => {
  const { id, updatedAt, changedFields, previousValues = {} } = change.payload;
  const { row } = locateRow(collections, change);
  if (!row) {
    throw buildNotFound();
  }
  const winningFields = {};
  const conflicts = [];
  for (const [field, value] of Object.entries(changedFields)) {
    const isContested =
      field in previousValues &&
      !isSameValue(row[field], previousValues[field]) &&
      !isSameValue(row[field], value);
    const editKey = `${id}.${field}`;
    if (isContested && tenant.editTimes.get(editKey) > Date.parse(updatedAt)) {
      conflicts.push({ winner: 'server', lostValues: { [field]: value } });
      continue;
    }
    if (isContested) {
      conflicts.push({ winner: 'device', lostValues: { [field]: row[field] } });
    }
    winningFields[field] = value;
    tenant.editTimes.set(editKey, Date.parse(updatedAt));
  }
  return {
    change: {
      ...change,
      payload: { ...change.payload, changedFields: winningFields },
    },
    conflicts,
  };
};

const keepUnappliedPayment = (
  collections,
  member,
  { payload, createdAt },
  reason,
) =>
  updateCollections(collections, {
    records: {
      unappliedPayments: [
        {
          clientId: null,
          reference: null,
          receivedAt: createdAt,
          ...payload,
          recordedBy: member.id,
          reason,
        },
      ],
    },
  });

const applyChange = (tenant, collections, member, queuedChange) => {
  validatePayload(queuedChange);
  const { change, conflicts } =
    queuedChange.op === 'update'
      ? resolveConflicts(tenant, collections, queuedChange)
      : { change: queuedChange, conflicts: [] };
  try {
    return {
      collections: writeChange(collections, member, change),
      result: conflicts.length > 0 ? { conflict: true, conflicts } : {},
    };
  } catch (error) {
    if (
      error instanceof Refusal &&
      change.table === 'payments' &&
      change.op === 'insert'
    ) {
      return {
        collections: keepUnappliedPayment(
          collections,
          member,
          change,
          error.message,
        ),
        result: { unapplied: true },
      };
    }
    throw error;
  }
};

/** Answers POST /changes. */
export const applyChangeBatch = (tenant, member, batch) => {
  assertMatchesSchema('ChangeBatch', batch);
  let collections = tenant.snapshots.at(-1);
  const results = batch.changes.map(change => {
    const { id } = change;
    try {
      if (!tenant.appliedResults.has(id)) {
        const outcome = applyChange(tenant, collections, member, change);
        collections = outcome.collections;
        tenant.appliedResults.set(id, {
          id,
          status: 'applied',
          conflict: false,
          ...outcome.result,
        });
      }
      return tenant.appliedResults.get(id);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return { id, status: 'rejected', conflict: false, error: error.body };
    }
  });
  tenant.commit(collections);
  return { results };
};
