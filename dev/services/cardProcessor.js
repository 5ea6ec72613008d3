import { TEST_CARDS } from '../testCards';

export const NO_RESPONSE = Symbol('NO_RESPONSE');

/** The payments and the ledger behind the gateway simulator. Every operation is idempotent by payment id. */
export const createCardProcessor = () => {
  const payments = new Map();
  /** Entries are {paymentId, accountId, type, amountCents, currency}; a credit is negative. */
  const ledger = [];

  const getPayment = id => {
    if (!payments.has(id)) {
      payments.set(id, { id, status: 'pending' });
    }
    return payments.get(id);
  };

  const getStatus = id => {
    const { status, processorRef } = getPayment(id);
    return { status, processorRef };
  };

  const recordEntry = ({ id, accountId, amountCents, currency }, type) =>
    ledger.push({
      paymentId: id,
      accountId,
      type,
      amountCents: type === 'charge' ? amountCents : -amountCents,
      currency,
    });

  const chargeCard = payment => {
    payment.status = 'approved';
    payment.processorRef = `sim-${payment.id.slice(0, 8)}`;
    recordEntry(payment, 'charge');
  };

  return {
    ledger,
    getStatus,

    prepare(id, { accountId, amountCents, currency, readerType }) {
      Object.assign(getPayment(id), { accountId, amountCents, currency });
      return {
        readerData:
          readerType === 'provider_app'
            ? `cardsimulator://pay/${id}`
            : `reader-token-${id}`,
      };
    },

    authorise(id, { paymentCardData }) {
      const payment = getPayment(id);
      if (payment.status !== 'pending') {
        return getStatus(id);
      }
      payment.card ??= paymentCardData;
      if ([TEST_CARDS.timeout, TEST_CARDS.late].includes(payment.card)) {
        return NO_RESPONSE;
      }
      if (payment.card === TEST_CARDS.approve) {
        chargeCard(payment);
      } else {
        payment.status = 'declined';
      }
      return getStatus(id);
    },

    reverse(id) {
      const payment = getPayment(id);
      // The late card's approval crosses the first reversal, which therefore is not confirmed.
      if (payment.status === 'pending' && payment.card === TEST_CARDS.late) {
        chargeCard(payment);
        return { status: 'pending' };
      }
      if (payment.status === 'approved') {
        recordEntry(payment, 'reversal');
      }
      payment.status = 'reversed';
      return getStatus(id);
    },

    refund(id) {
      const payment = getPayment(id);
      if (payment.status === 'approved') {
        recordEntry(payment, 'refund');
        payment.status = 'refunded';
      }
      return payment.status === 'refunded'
        ? getStatus(id)
        : { error: `payment ${id} has status ${payment.status}` };
    },
  };
};
