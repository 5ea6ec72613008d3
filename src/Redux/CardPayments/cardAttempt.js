import {
  saveMemberValue,
  selectMemberValue,
} from '../MemberValues/memberValues';

/**
 * The phone's record of one card session, kept until the user has seen its
 * outcome. It survives a restart and never holds card data.
 * @typedef {object} CardAttempt
 * @property {string} id The id of the session and of its payment.
 * @property {string} invoiceId
 * @property {number} amountCents
 * @property {'preparing'|'tap'|'processing'|'approved'|'declined'} state
 * @property {string|null} [declineReason]
 * @property {boolean} [isCancelling]
 * @property {boolean} [isReconnecting] The last request got no answer.
 */

const STORAGE_KEY = 'cardAttempt';

/** @returns {CardAttempt|null} */
export const selectCardAttempt = state => selectMemberValue(state, STORAGE_KEY);

export const saveCardAttempt = attempt => saveMemberValue(STORAGE_KEY, attempt);

/** Does nothing when the attempt with this id is gone, or already has these values. */
export const updateCardAttempt = (id, fields) => (dispatch, getState) => {
  const attempt = selectCardAttempt(getState());
  const hasChanges =
    attempt?.id === id &&
    Object.entries(fields).some(([key, value]) => attempt[key] !== value);
  if (hasChanges) {
    dispatch(saveCardAttempt({ ...attempt, ...fields }));
  }
};

export const clearCardAttempt = id => (dispatch, getState) => {
  if (selectCardAttempt(getState())?.id === id) {
    dispatch(saveCardAttempt(null));
  }
};
