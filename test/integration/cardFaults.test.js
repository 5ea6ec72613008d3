import { startStack } from '../../dev/stack/startStack';
import { TEST_CARDS } from '../../dev/testCards';
import {
  createCardFixture,
  expectLedgerToMatchPayments,
} from './support/cardFixture';

let stack;
let gateway;
let business;

beforeAll(async () => {
  stack = await startStack({ CARD_GATEWAY_TIMEOUT: '4s' });
  gateway = stack.services.cardGateway;
}, 300_000);

beforeEach(async () => {
  gateway.clearFaults();
  business = await createCardFixture(stack);
});

afterAll(() => stack.stop());

test.each(['create', 'reportReady', 'submitRead'])(
  'a phone that loses the %s response and repeats it charges once',
  async lostStep => {
    const session = business.buildSession({ amountCents: 2000 });

    for (const step of ['create', 'reportReady', 'submitRead']) {
      await session[step](TEST_CARDS.approve);
      if (step === lostStep) {
        await session[step](TEST_CARDS.approve);
      }
    }

    await expectLedgerToMatchPayments(business, 2000);
  },
);

test('a phone that loses the cancel response and repeats it charges nothing', async () => {
  const session = business.buildSession();
  await session.start();

  await session.cancel('cancelled');
  await session.cancel('cancelled');

  expect((await business.getInvoice()).payments).toEqual([]);
  await expectLedgerToMatchPayments(business, 0);
});

test("losing the gateway's prepare response declines without a charge", async () => {
  gateway.setFault('prepare', 'lost');

  const { declineReason } = await business
    .buildSession()
    .collect(TEST_CARDS.approve);

  expect(declineReason).toBe('gateway_unavailable');
  await expectLedgerToMatchPayments(business, 0);
});

test("losing the gateway's authorise response still approves", async () => {
  gateway.setFault('authorise', 'lost');

  await business.buildSession().collect(TEST_CARDS.approve);

  await expectLedgerToMatchPayments(business, 6000);
});

test('losing every gateway response declines and reverses the charge', async () => {
  const session = business.buildSession();
  ['authorise', 'getStatus', 'reverse'].forEach(operation =>
    gateway.setFault(operation, 'lost'),
  );

  await session.collect(TEST_CARDS.approve);
  const { state } = await session.waitForOutcome();
  await business.waitForProcessorStatus(session, 'reversed');

  expect(state).toBe('declined');
  await expectLedgerToMatchPayments(business, 0);
});

test('a server that is killed after the charge records it with no phone asking', async () => {
  const session = business.buildSession();
  gateway.setFault('authorise', 'delayed');
  gateway.setFault('getStatus', 'delayed');

  const collection = Promise.allSettled([session.collect(TEST_CARDS.approve)]);
  await business.waitForProcessorStatus(session, 'approved');
  await stack.stopServer('SIGKILL');
  await collection;
  gateway.clearFaults();
  await stack.startServer();
  await business.waitForPayment({ status: 'succeeded' });

  await expectLedgerToMatchPayments(business, 6000);
});

test('a reversal survives a gateway outage and a server restart', async () => {
  const session = business.buildSession();
  gateway.setFault('authorise', 'lost');
  gateway.setFault('getStatus', 'unavailable');
  gateway.setFault('reverse', 'unavailable');
  await session.collect(TEST_CARDS.approve);
  await session.waitForOutcome();

  await stack.stopServer();
  gateway.clearFaults();
  await stack.startServer();
  await business.waitForProcessorStatus(session, 'reversed');

  await expectLedgerToMatchPayments(business, 0);
});

test("a refund completes after the gateway's response is lost", async () => {
  const session = business.buildSession();
  await session.collect(TEST_CARDS.approve);
  gateway.setFault('refund', 'lost');

  const { status } = await business.requestRefund(session);
  gateway.clearFaults();
  await business.waitForPayment({ status: 'refunded' });

  expect(status).toBe('pending');
  await expectLedgerToMatchPayments(business, 0);
});

test('a refund that the gateway refuses on a retry is marked on the payment', async () => {
  const session = business.buildSession();
  await session.collect(TEST_CARDS.approve);
  gateway.setFault('refund', 'unavailable');
  await business.requestRefund(session);

  gateway.setFault('refund', 'refused');
  await business.waitForPayment({ refundStatus: 'refused' });

  await expectLedgerToMatchPayments(business, 6000);
});
