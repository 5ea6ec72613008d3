import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { buildInsertChange } from '../../dev/stack/changes';
import { startStack } from '../../dev/stack/startStack';
import { TEST_CARDS } from '../../dev/testCards';
import {
  createCardFixture,
  expectLedgerToMatchPayments,
  SESSIONS_PATH,
} from './support/cardFixture';

let stack;
let gateway;
let business;

beforeAll(async () => {
  stack = await startStack({ CARD_GATEWAY_TIMEOUT: '4s' });
  gateway = stack.services.cardGateway;
}, 300_000);

beforeEach(async () => {
  business = await createCardFixture(stack);
});

afterAll(() => stack.stop());

test('an approved card pays the invoice, and its data is never logged', async () => {
  await business.buildSession().collect(TEST_CARDS.approve);

  expect((await business.getInvoice()).status).toBe('paid');
  expect(fs.readFileSync(stack.logFile, 'utf8')).not.toContain('test-card');
  await expectLedgerToMatchPayments(business, 6000);
});

test('a session needs only invoiceId and amountCents', async () => {
  const session = await business.technician.api.post(SESSIONS_PATH, {
    invoiceId: business.invoice.id,
    amountCents: 2500,
  });

  expect(session).toMatchObject({ state: 'preparing', amountCents: 2500 });
});

test('a declined card leaves a failed payment, and another card then pays', async () => {
  await business.buildSession().collect(TEST_CARDS.decline);
  await business.buildSession().collect(TEST_CARDS.approve);

  const { payments } = await business.getInvoice();
  expect(payments.map(({ status }) => status)).toEqual(['failed', 'succeeded']);
  await expectLedgerToMatchPayments(business, 6000);
});

test('card minor units: JPY 8,000 at 10% asks the gateway for 8800', async () => {
  business = await createCardFixture(stack, {
    currency: 'JPY',
    unitPriceCents: 8000,
    taxRate: 10,
  });

  await business.buildSession().collect(TEST_CARDS.approve);

  expect(await business.getLedger()).toMatchObject([
    { amountCents: 8800, currency: 'JPY' },
  ]);
  await expectLedgerToMatchPayments(business, 8800);
});

test('late approval: the session is declined and the charge is reversed', async () => {
  const session = business.buildSession();
  await session.collect(TEST_CARDS.late);

  await session.waitForOutcome();
  await business.waitForProcessorStatus(session, 'reversed');

  expect((await session.waitForOutcome()).declineReason).toBe('timeout');
  expect(await business.getLedgerTypes()).toEqual(['charge', 'reversal']);
  await expectLedgerToMatchPayments(business, 0);
});

test('a card that times out is declined and can never be charged', async () => {
  const session = business.buildSession();
  await session.collect(TEST_CARDS.timeout);

  expect((await session.waitForOutcome()).declineReason).toBe('timeout');
  await business.waitForProcessorStatus(session, 'reversed');
  await expectLedgerToMatchPayments(business, 0);
});

test('a double tap of the card charges it once', async () => {
  const session = business.buildSession();
  await session.start();

  await Promise.all([1, 2].map(() => session.submitRead(TEST_CARDS.approve)));

  await expectLedgerToMatchPayments(business, 6000);
});

test.each([
  ['a double tap of the button', 'technician'],
  ['two members collecting at once', 'owner'],
])('%s starts one session', async (title, secondMember) => {
  const sessions = [business.technician, business[secondMember]].map(member =>
    business.buildSession({ member, amountCents: 2000 }),
  );

  const responses = await Promise.all(sessions.map(each => each.create()));
  await Promise.allSettled(
    sessions.map(session => session.submitRead(TEST_CARDS.approve)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  await expectLedgerToMatchPayments(business, 2000);
});

test('cash recorded during a live session is kept unapplied', async () => {
  const session = business.buildSession();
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
  await expectLedgerToMatchPayments(business, 6000);
});

test('cash for the rest of the balance applies during a live session', async () => {
  const session = business.buildSession({ amountCents: 4000 });
  await session.start();

  await business.owner.api.post(`/invoices/${business.invoice.id}/payments`, {
    amountCents: 2000,
    method: 'cash',
  });
  await session.submitRead(TEST_CARDS.approve);

  expect((await business.getInvoice()).status).toBe('paid');
  await expectLedgerToMatchPayments(business, 4000);
});

test('an invoice cannot be voided during a live session', async () => {
  await business.buildSession().start();

  const { status } = await business.owner.api.request(
    'PATCH',
    `/invoices/${business.invoice.id}`,
    { status: 'void' },
  );

  expect(status).toBe(409);
});

test("a hand-off takes its outcome from the gateway, not from the phone's return", async () => {
  const session = business.buildSession({ readerType: 'provider_app' });
  await session.start();
  const { state } = await session.submitRead();

  gateway.processor.authorise(session.id, {
    paymentCardData: TEST_CARDS.approve,
  });
  await session.waitForOutcome();

  expect(state).toBe('processing');
  await expectLedgerToMatchPayments(business, 6000);
});

test('a repeated refund returns the money once', async () => {
  const session = business.buildSession();
  await session.collect(TEST_CARDS.approve);

  await Promise.all([
    business.requestRefund(session),
    business.requestRefund(session),
  ]);

  expect(await business.getLedgerTypes()).toEqual(['charge', 'refund']);
  await expectLedgerToMatchPayments(business, 0);
});
