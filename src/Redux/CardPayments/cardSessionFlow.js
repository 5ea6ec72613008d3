import { ApiError } from '../../API/ApiError';
import {
  cancelCardSession,
  createCardSession,
  getCardSession,
  reportReaderReady,
  submitCardRead,
} from '../../API/cardPayments';
import { isCardStateFinal } from '../../Core/cardRules';
import {
  selectCurrentMember,
  selectOrganisation,
} from '../Records/recordSelectors';
import { syncNow } from '../Sync/syncThunks';
import {
  clearCardAttempt,
  selectCardAttempt,
  updateCardAttempt,
} from './cardAttempt';

const POLL_INTERVAL_MS = 1000;
const READER_ERROR_CODES = ['cancelled', 'account_not_linked'];

const waitForPollInterval = () =>
  new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));

const isUnanswered = error =>
  error instanceof ApiError && !error.isRefusal && error.code !== 'signed_out';

/** A refused request for the outcome says nothing about the charge, unless the session does not exist. */
const isOutcomeUnknown = error =>
  error instanceof ApiError &&
  !['signed_out', 'not_found'].includes(error.code);

/**
 * The state machine of one attempt: preparing, tap, processing, then approved
 * or declined. Only an answer from the server sets a final state, so a request
 * with no answer is repeated for as long as it takes.
 */
export const createCardSessionFlow = (
  { id, invoiceId, amountCents },
  { dispatch, getState, api, cardReader },
) => {
  const updateAttempt = fields => dispatch(updateCardAttempt(id, fields));
  const isCancelling = () => selectCardAttempt(getState())?.isCancelling;

  const sendUntilAnswered = async (sendRequest, shouldRetry = isUnanswered) => {
    while (true) {
      try {
        const session = await sendRequest();
        updateAttempt({ isReconnecting: false });
        return session;
      } catch (error) {
        if (!shouldRetry(error)) {
          throw error;
        }
        updateAttempt({ isReconnecting: true });
        await waitForPollInterval();
      }
    }
  };

  /** The server ignores this once it has a read, and returns the session as it is. */
  const cancelSession = reason =>
    sendUntilAnswered(
      () =>
        cancelCardSession(api, id, {
          reason: isCancelling() ? 'cancelled' : reason,
        }),
      isOutcomeUnknown,
    );

  const throwIfCancelling = () => {
    if (isCancelling()) {
      throw Object.assign(new Error(`Card session ${id} was cancelled.`), {
        code: 'cancelled',
      });
    }
  };

  const readAndSubmitCard = async readerData => {
    const { currency, currencyDigits } = selectOrganisation(getState());
    const canLinkAccount = selectCurrentMember(getState()).role === 'owner';
    throwIfCancelling();
    await cardReader.prepare({ readerData, canLinkAccount });
    throwIfCancelling();
    const session = await sendUntilAnswered(() => reportReaderReady(api, id));
    if (session.state !== 'tap') {
      return session;
    }
    throwIfCancelling();
    updateAttempt({ state: 'tap' });
    const cardRead = await cardReader.readCard({
      amountCents,
      currency,
      currencyDigits,
    });
    // cancelRead has no effect once a card is detected, but an unsent read charges nothing.
    throwIfCancelling();
    updateAttempt({ state: 'processing' });
    return sendUntilAnswered(() => submitCardRead(api, id, cardRead));
  };

  const runSession = async () => {
    const { readerType } = cardReader;
    const session = await sendUntilAnswered(() =>
      createCardSession(api, { id, invoiceId, amountCents, readerType }),
    );
    if (session.state !== 'preparing') {
      return session;
    }
    return readAndSubmitCard(session.readerData).catch(({ code }) =>
      cancelSession(READER_ERROR_CODES.includes(code) ? code : 'reader_error'),
    );
  };

  const waitForFinalState = async firstSession => {
    let session = firstSession;
    while (!isCardStateFinal(session.state)) {
      updateAttempt({ state: session.state, isCancelling: false });
      await waitForPollInterval();
      session = await sendUntilAnswered(
        () => getCardSession(api, id),
        isOutcomeUnknown,
      );
    }
    return session;
  };

  const finishAttempt = async sessionPromise => {
    try {
      const { state, declineReason } = await waitForFinalState(
        await sessionPromise,
      );
      dispatch(syncNow());
      if (declineReason === 'cancelled') {
        dispatch(clearCardAttempt(id));
      } else {
        updateAttempt({ state, declineReason, isCancelling: false });
      }
    } catch (error) {
      // After a sign-out the stored attempt stays, for the member's next sign-in.
      if (error.code !== 'signed_out') {
        dispatch(clearCardAttempt(id));
        throw error;
      }
    }
  };

  return {
    /** Rejects with an ApiError when the server refuses to start the session. */
    start: () => finishAttempt(runSession()),
    /** Learns the outcome after a restart. The reader's state is lost, so a session without a read ends. */
    resume: () => finishAttempt(cancelSession('interrupted')),
  };
};
