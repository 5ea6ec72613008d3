import { randomUUID } from 'node:crypto';
import { createCardBusiness } from '../../../dev/stack/cardBusiness';
import { waitUntil } from '../../../dev/stack/network';
import { isCardStateFinal } from '../../../src/Core/cardRules';
import { sumCents } from '../../../src/Core/money';

export const SESSIONS_PATH = '/payments/card-sessions';

/** Extends createCardBusiness with the requests and waits of the card tests. */
export const createCardFixture = async (stack, options) => {
  const business = await createCardBusiness(stack, options);
  const gateway = stack.services.cardGateway;

  /** Returns the requests of one session, as a phone sends them. */
  const buildSession = ({ member = business.technician, ...fields } = {}) => {
    const id = randomUUID();
    const path = `${SESSIONS_PATH}/${id}`;
    const { id: invoiceId, totalCents: amountCents } = business.invoice;
    const body = { id, invoiceId, amountCents, ...fields };
    const session = {
      id,
      create: () => member.api.request('POST', SESSIONS_PATH, body),
      reportReady: () => member.api.post(`${path}/ready`),
      submitRead: paymentCardData =>
        member.api.post(`${path}/read`, { paymentCardData }),
      cancel: reason => member.api.post(`${path}/cancel`, { reason }),
      start: async () => {
        await session.create();
        return session.reportReady();
      },
      collect: async card => {
        await session.start();
        return session.submitRead(card);
      },
      waitForOutcome: () =>
        waitUntil(async () => {
          const current = await member.api.get(path);
          return isCardStateFinal(current.state) && current;
        }),
    };
    return session;
  };

  const waitForProcessorStatus = (session, status) =>
    waitUntil(() => gateway.processor.getStatus(session.id).status === status);

  const waitForPayment = expectedFields =>
    waitUntil(async () => {
      const [payment] = (await business.getInvoice()).payments;
      return Object.entries(expectedFields).every(
        ([key, value]) => payment[key] === value,
      );
    });

  const getLedgerTypes = async () =>
    (await business.getLedger()).map(entry => entry.type);

  const requestRefund = session =>
    business.owner.api.post(`/payments/${session.id}/refund`, {
      reason: 'Wrong invoice',
    });

  return {
    ...business,
    buildSession,
    waitForProcessorStatus,
    waitForPayment,
    getLedgerTypes,
    requestRefund,
  };
};

/** The ledger and the succeeded card payments must both total expectedCents. */
export const expectLedgerToMatchPayments = async (business, expectedCents) => {
  const { payments } = await business.getInvoice();
  const succeededPayments = payments.filter(
    ({ method, status }) => method === 'card_present' && status === 'succeeded',
  );
  const getAmount = each => each.amountCents;
  expect({
    ledgerCents: sumCents(await business.getLedger(), getAmount),
    paymentCents: sumCents(succeededPayments, getAmount),
  }).toEqual({ ledgerCents: expectedCents, paymentCents: expectedCents });
};
