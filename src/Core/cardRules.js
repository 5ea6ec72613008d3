export const CARD_OFFLINE_MESSAGE = 'Card payments need a connection.';

/** Returns true when the server, the organisation and the member allow cards. The device has its own check. */
export const isCardCollectionAllowed = ({ services, organisation, member }) =>
  Boolean(
    services.cardGateway &&
    organisation.cardAcceptanceEnabled &&
    organisation.paymentAccountId &&
    member.tapToPayEligible,
  );

export const isCardStateFinal = state =>
  state === 'approved' || state === 'declined';

/** Once a card is read, only the server can end the payment. */
export const isCardStateCancellable = state =>
  state === 'preparing' || state === 'tap';
