/**
 * @typedef {import('./changes').Change & {
 *   sequence: number,
 *   label: string,
 *   jobId?: string,
 *   status: 'pending'|'applied'|'rejected',
 *   attempts: number,
 *   error?: {code: string, message: string, field?: string, existingInvoiceId?: string},
 *   isUnapplied?: boolean,
 * }} PendingChange
 */

const MAX_ATTEMPT_COUNT = 5;

const REFERENCE_FIELDS = ['id', 'clientId', 'jobId', 'estimateId'];

export const isChangeUnsent = change => change.status !== 'applied';

export const isChangeFlagged = change =>
  change.status === 'rejected' ||
  (change.status === 'pending' && change.attempts >= MAX_ATTEMPT_COUNT);

const getReferencedIds = ({ payload, target }) => [
  target.id,
  payload.changedFields?.clientId,
  payload.changedFields?.invoiceId,
  ...REFERENCE_FIELDS.map(field => payload[field]),
];

/**
 * Returns a Map from the id of each held change to the rejected insert that holds it. A change is held when it refers
 * to the record of a rejected or held insert. A payment is never held: the server keeps it as unapplied.
 */
export const findHeldChanges = changes => {
  const blockersByRecordId = new Map();
  const blockersByChangeId = new Map();
  changes.filter(isChangeUnsent).forEach(change => {
    const blocker =
      change.table === 'payments'
        ? undefined
        : getReferencedIds(change)
            .map(id => blockersByRecordId.get(id))
            .find(Boolean);
    if (blocker) {
      blockersByChangeId.set(change.id, blocker);
    }
    if (change.op === 'insert' && (blocker || change.status === 'rejected')) {
      blockersByRecordId.set(change.payload.id, blocker ?? change);
    }
  });
  return blockersByChangeId;
};

/** Returns the changes that screens see: those that the server has applied or is expected to apply. */
export const listEffectiveChanges = changes => {
  const heldChanges = findHeldChanges(changes);
  return changes.filter(
    change =>
      change.status !== 'rejected' &&
      !change.isUnapplied &&
      !heldChanges.has(change.id),
  );
};

/** Returns the changes that wait to be sent, in order. */
export const listSendableChanges = changes =>
  listEffectiveChanges(changes).filter(isChangeUnsent);
