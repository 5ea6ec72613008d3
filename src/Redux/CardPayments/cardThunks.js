import { requestCardRefund } from '../../API/cardPayments';
import { isCardStateCancellable, isCardStateFinal } from '../../Core/cardRules';
import { createId } from '../../Core/changes';
import { isPaymentSucceeded } from '../../Core/invoiceRules';
import { shareReceipt } from '../Invoices/paymentThunks';
import { selectInvoiceById } from '../Records/recordSelectors';
import { selectRecordSyncState } from '../Sync/syncSelectors';
import { syncNow } from '../Sync/syncThunks';
import {
  clearCardAttempt,
  saveCardAttempt,
  selectCardAttempt,
  updateCardAttempt,
} from './cardAttempt';
import { createCardSessionFlow } from './cardSessionFlow';

const UNSENT_CHANGES_MESSAGES = {
  unsent:
    "This invoice has changes that aren't synced yet. Check your connection and try again.",
  review:
    'This invoice has a change that needs review. Resolve it before you take a card.',
};

const createFlow =
  attempt =>
  (dispatch, getState, { api, platform }) =>
    createCardSessionFlow(attempt, {
      dispatch,
      getState,
      api,
      cardReader: platform.cardReader,
    });

/** Runs a card payment to its final state. Rejects, with a message fit to show, when it cannot start. */
export const startCardPayment =
  (invoiceId, amountCents) => async (dispatch, getState) => {
    if (selectCardAttempt(getState())) {
      return;
    }
    const id = createId();
    const attempt = { id, invoiceId, amountCents, state: 'preparing' };
    // Stored before the first request, so that a restart can always ask for the outcome.
    await dispatch(saveCardAttempt(attempt));

    // The server checks the amount against its own copy of the invoice.
    if (selectRecordSyncState(getState(), invoiceId)) {
      await dispatch(syncNow());
    }
    const syncState = selectRecordSyncState(getState(), invoiceId);
    if (syncState) {
      dispatch(clearCardAttempt(id));
      throw new Error(UNSENT_CHANGES_MESSAGES[syncState]);
    }
    await dispatch(createFlow(attempt)).start();
  };

/** Learns the outcome of the attempt that was live when the app stopped. Dispatch it once per sign-in. */
export const resumeCardPayment = () => async (dispatch, getState) => {
  const attempt = selectCardAttempt(getState());
  if (!attempt || isCardStateFinal(attempt.state)) {
    return;
  }
  try {
    await dispatch(createFlow(attempt)).resume();
  } catch (error) {
    // The app stopped before the session reached the server, so there is no outcome.
    if (error.code !== 'not_found') {
      throw error;
    }
  }
};

/** Forgets a finished attempt and cancels one that has no read. One that is processing continues. */
export const closeCardPayment =
  () =>
  async (dispatch, getState, { platform }) => {
    const attempt = selectCardAttempt(getState());
    if (isCardStateFinal(attempt?.state)) {
      dispatch(clearCardAttempt(attempt.id));
    } else if (isCardStateCancellable(attempt?.state)) {
      dispatch(updateCardAttempt(attempt.id, { isCancelling: true }));
      // If the reader cannot be stopped, the flow discards its read.
      await Promise.allSettled([platform.cardReader.cancelRead()]);
    }
  };

const findSucceededPayment = (state, { id, invoiceId }) =>
  selectInvoiceById(state, invoiceId)?.payments.find(
    payment => payment.id === id && isPaymentSucceeded(payment),
  );

/** Shares the receipt of an approved attempt. It prints the cached balance, which must include the payment. */
export const shareCardReceipt = attempt => async (dispatch, getState) => {
  if (!findSucceededPayment(getState(), attempt)) {
    await dispatch(syncNow());
  }
  const payment = findSucceededPayment(getState(), attempt);
  if (!payment) {
    throw new Error(
      "The receipt isn't ready yet. Check your connection and try again.",
    );
  }
  await dispatch(shareReceipt(attempt.invoiceId, payment));
};

/** Resolves with 'refunded', or with 'pending' while the server waits for the processor. */
export const refundCardPayment =
  (paymentId, reason) =>
  async (dispatch, getState, { api }) => {
    const { status } = await requestCardRefund(api, paymentId, reason);
    await dispatch(syncNow());
    return status;
  };
