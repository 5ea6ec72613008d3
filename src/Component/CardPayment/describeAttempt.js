const DECLINE_MESSAGES = {
  card_declined: 'The bank declined this card.',
  timeout: 'The payment timed out.',
  gateway_unavailable: "The card processor couldn't be reached.",
  interrupted: 'The app closed before a card was read.',
  reader_error: "The card couldn't be read.",
  account_not_linked:
    'An owner needs to take the first card payment, to accept the Tap to Pay terms.',
};

const TAP_MESSAGES = {
  proximity_reader: 'Hold the card or phone near the top of this phone.',
  provider_app: 'Take the card in the payment app, then come back here.',
};

const RECONNECTING_MESSAGE = 'Waiting for a connection…';

/** Returns the {title, message, icon, tone} that show and announce an attempt's state. */
export const describeAttempt = (attempt, readerType) => {
  const { state, declineReason, isCancelling, isReconnecting } = attempt;
  const progress = { icon: 'contactless-payment', tone: 'info' };
  if (isCancelling) {
    return {
      ...progress,
      title: 'Cancelling',
      message: isReconnecting ? RECONNECTING_MESSAGE : 'This takes a moment.',
    };
  }
  return {
    preparing: {
      ...progress,
      title: 'Preparing',
      message: isReconnecting
        ? RECONNECTING_MESSAGE
        : 'Getting ready to read a card.',
    },
    tap: { ...progress, title: 'Tap card', message: TAP_MESSAGES[readerType] },
    processing: {
      ...progress,
      title: 'Processing',
      message: isReconnecting
        ? `${RECONNECTING_MESSAGE} The card may have been charged, so don't take another payment yet.`
        : 'The card can be put away. Waiting for the bank.',
    },
    approved: {
      icon: 'check-bold',
      tone: 'success',
      title: 'Approved',
      message: 'The payment is recorded on the invoice.',
    },
    declined: {
      icon: 'close-thick',
      tone: 'danger',
      title: 'Declined',
      message: `${DECLINE_MESSAGES[declineReason]} The client won't be charged.`,
    },
  }[state];
};
