import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createCardBusiness } from '../../dev/stack/cardBusiness';
import { buildInsertChange } from '../../dev/stack/changes';
import { waitUntil } from '../../dev/stack/network';
import { startStack } from '../../dev/stack/startStack';
import { TEST_CARDS } from '../../dev/testCards';
import { isCardStateFinal } from '../../src/Core/cardRules';
import { sumCents } from '../../src/Core/money';

const SESSIONS_PATH = '/payments/card-sessions';

let stack;
let gateway;
let business;

beforeAll(async () => {
  stack = await startStack({ CARD_GATEWAY_TIMEOUT: '4s' });
  gateway = stack.services.cardGateway;
}, 300_000);

beforeEach(async () => {
  gateway.clearFaults();
  business = await createCardBusiness(stack);
});

afterAll(() => stack.stop());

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

const waitForPaymentStatus = status =>
  waitUntil(
    async () => (await business.getInvoice()).payments[0].status === status,
  );

const getLedgerTypes = async () =>
  (await business.getLedger()).map(entry => entry.type);

const requestRefund = session =>
  business.owner.api.post(`/payments/${session.id}/refund`, {
    reason: 'Wrong invoice',
  });

/** The ledger and the succeeded card payments must both total expectedCents. */
const expectLedgerToMatchPayments = async expectedCents => {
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

test('an approved card pays the invoice, and its data is never logged', async () => {
  await buildSession().collect(TEST_CARDS.approve);

  expect((await business.getInvoice()).status).toBe('paid');
  expect(fs.readFileSync(stack.logFile, 'utf8')).not.toContain('test-card');
  await expectLedgerToMatchPayments(6000);
});

test('a session needs only invoiceId and amountCents', async () => {
  const session = await business.technician.api.post(SESSIONS_PATH, {
    invoiceId: business.invoice.id,
    amountCents: 2500,
  });

  expect(session).toMatchObject({ state: 'preparing', amountCents: 2500 });
});

test('a declined card leaves a failed payment, and another card then pays', async () => {
  await buildSession().collect(TEST_CARDS.decline);
  await buildSession().collect(TEST_CARDS.approve);

  const { payments } = await business.getInvoice();
  expect(payments.map(({ status }) => status)).toEqual(['failed', 'succeeded']);
  await expectLedgerToMatchPayments(6000);
});

test('card minor units: JPY 8,000 at 10% asks the gateway for 8800', async () => {
  business = await createCardBusiness(stack, {
    currency: 'JPY',
    unitPriceCents: 8000,
    taxRate: 10,
  });

  await buildSession().collect(TEST_CARDS.approve);

  expect(await business.getLedger()).toMatchObject([
    { amountCents: 8800, currency: 'JPY' },
  ]);
  await expectLedgerToMatchPayments(8800);
});

test('late approval: the session is declined and the charge is reversed', async () => {
  const session = buildSession();
  await session.collect(TEST_CARDS.late);

  await session.waitForOutcome();
  await waitForProcessorStatus(session, 'reversed');

  expect((await session.waitForOutcome()).declineReason).toBe('timeout');
  expect(await getLedgerTypes()).toEqual(['charge', 'reversal']);
  await expectLedgerToMatchPayments(0);
});

test('a card that times out is declined and can never be charged', async () => {
  const session = buildSession();
  await session.collect(TEST_CARDS.timeout);

  expect((await session.waitForOutcome()).declineReason).toBe('timeout');
  await waitForProcessorStatus(session, 'reversed');
  await expectLedgerToMatchPayments(0);
});

test('a double tap of the card charges it once', async () => {
  const session = buildSession();
  await session.start();

  await Promise.all([1, 2].map(() => session.submitRead(TEST_CARDS.approve)));

  await expectLedgerToMatchPayments(6000);
});

test.each([
  ['a double tap of the button', 'technician'],
  ['two members collecting at once', 'owner'],
])('%s starts one session', async (title, secondMember) => {
  const sessions = [business.technician, business[secondMember]].map(member =>
    buildSession({ member, amountCents: 2000 }),
  );

  const responses = await Promise.all(sessions.map(each => each.create()));
  await Promise.allSettled(
    sessions.map(session => session.submitRead(TEST_CARDS.approve)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  await expectLedgerToMatchPayments(2000);
});

test('cash recorded during a live session is kept unapplied', async () => {
  const session = buildSession();
  const cash = {
    id: randomUUID(),
    invoiceId: business.invoice.id,
    amountCents: 6000,
    method: 'cash',
  };
  await session.start();

  const { results } = await business.owner.api.post('/changes', {
    sentAt: new Date().toISOString(),
    changes: [buildInsertChange('payments', cash)],
  });
  await session.submitRead(TEST_CARDS.approve);

  expect(results).toMatchObject([{ status: 'applied', unapplied: true }]);
  expect((await business.getInvoice()).paidCents).toBe(6000);
  await expectLedgerToMatchPayments(6000);
});

test('cash for the rest of the balance applies during a live session', async () => {
  const session = buildSession({ amountCents: 4000 });
  await session.start();

  await business.owner.api.post(`/invoices/${business.invoice.id}/payments`, {
    amountCents: 2000,
    method: 'cash',
  });
  await session.submitRead(TEST_CARDS.approve);

  expect((await business.getInvoice()).status).toBe('paid');
  await expectLedgerToMatchPayments(4000);
});

test('an invoice cannot be voided during a live session', async () => {
  await buildSession().start();

  const { status } = await business.owner.api.request(
    'PATCH',
    `/invoices/${business.invoice.id}`,
    { status: 'void' },
  );

  expect(status).toBe(409);
});

test.each(['create', 'reportReady', 'submitRead'])(
  'a phone that loses the %s response and repeats it charges once',
  async lostStep => {
    const session = buildSession({ amountCents: 2000 });

    for (const step of ['create', 'reportReady', 'submitRead']) {
      await session[step](TEST_CARDS.approve);
      if (step === lostStep) {
        await session[step](TEST_CARDS.approve);
      }
    }

    await expectLedgerToMatchPayments(2000);
  },
);

test('a phone that loses the cancel response and repeats it charges nothing', async () => {
  const session = buildSession();
  await session.start();

  await session.cancel('cancelled');
  await session.cancel('cancelled');

  expect((await business.getInvoice()).payments).toEqual([]);
  await expectLedgerToMatchPayments(0);
});

test("losing the gateway's prepare response declines without a charge", async () => {
  gateway.setFault('prepare', 'lost');

  const { declineReason } = await buildSession().collect(TEST_CARDS.approve);

  expect(declineReason).toBe('gateway_unavailable');
  await expectLedgerToMatchPayments(0);
});

test("losing the gateway's authorise response still approves", async () => {
  gateway.setFault('authorise', 'lost');

  await buildSession().collect(TEST_CARDS.approve);

  await expectLedgerToMatchPayments(6000);
});

test('losing every gateway response declines and reverses the charge', async () => {
  const session = buildSession();
  ['authorise', 'getStatus', 'reverse'].forEach(operation =>
    gateway.setFault(operation, 'lost'),
  );

  await session.collect(TEST_CARDS.approve);
  const { state } = await session.waitForOutcome();
  await waitForProcessorStatus(session, 'reversed');

  expect(state).toBe('declined');
  await expectLedgerToMatchPayments(0);
});

test('a server that is killed after the charge records it with no phone asking', async () => {
  const session = buildSession();
  gateway.setFault('authorise', 'delayed');
  gateway.setFault('getStatus', 'delayed');

  const collection = Promise.allSettled([session.collect(TEST_CARDS.approve)]);
  await waitForProcessorStatus(session, 'approved');
  await stack.stopServer('SIGKILL');
  await collection;
  gateway.clearFaults();
  await stack.startServer();
  await waitForPaymentStatus('succeeded');

  await expectLedgerToMatchPayments(6000);
});

test('a reversal survives a gateway outage and a server restart', async () => {
  const session = buildSession();
  gateway.setFault('authorise', 'lost');
  gateway.setFault('getStatus', 'unavailable');
  gateway.setFault('reverse', 'unavailable');
  await session.collect(TEST_CARDS.approve);
  await session.waitForOutcome();

  await stack.stopServer();
  gateway.clearFaults();
  await stack.startServer();
  await waitForProcessorStatus(session, 'reversed');

  await expectLedgerToMatchPayments(0);
});

test("a hand-off takes its outcome from the gateway, not from the phone's return", async () => {
  const session = buildSession({ readerType: 'provider_app' });
  await session.start();
  const { state } = await session.submitRead();

  gateway.processor.authorise(session.id, {
    paymentCardData: TEST_CARDS.approve,
  });
  await session.waitForOutcome();

  expect(state).toBe('processing');
  await expectLedgerToMatchPayments(6000);
});

test('a repeated refund returns the money once', async () => {
  const session = buildSession();
  await session.collect(TEST_CARDS.approve);

  await Promise.all([requestRefund(session), requestRefund(session)]);

  expect(await getLedgerTypes()).toEqual(['charge', 'refund']);
  await expectLedgerToMatchPayments(0);
});

test("a refund completes after the gateway's response is lost", async () => {
  const session = buildSession();
  await session.collect(TEST_CARDS.approve);
  gateway.setFault('refund', 'lost');

  const { status } = await requestRefund(session);
  gateway.clearFaults();
  await waitForPaymentStatus('refunded');

  expect(status).toBe('pending');
  await expectLedgerToMatchPayments(0);
});
