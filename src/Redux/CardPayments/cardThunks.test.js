import { createTestStore } from '../../../test/createTestStore';
import { buildInvoice, buildMember } from '../../../test/factories';
import { buildCardReader } from '../../../test/fakes/cardReader';
import { buildCardServer } from '../../../test/fakes/cardServer';
import { buildPlatform } from '../../../test/fakes/platform';
import { buildUpdate } from '../../Core/changes';
import { queueChanges } from '../Queue/queueThunks';
import { selectCardAttempt } from './cardAttempt';
import {
  closeCardPayment,
  resumeCardPayment,
  startCardPayment,
} from './cardThunks';

const invoice = buildInvoice({ status: 'sent' });

const setUpPayment = ({
  serverOptions,
  readerOptions,
  ...storeOptions
} = {}) => {
  const server = buildCardServer(serverOptions);
  const cardReader = buildCardReader(readerOptions);
  const store = createTestStore({
    invoices: [invoice],
    fetch: server.fetch,
    platform: buildPlatform({ cardReader }),
    ...storeOptions,
  });
  const dispatchAndWait = async action => {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  };
  return {
    server,
    store,
    cardReader,
    dispatchAndWait,
    getAttempt: () => selectCardAttempt(store.getState()),
    startPayment: () => dispatchAndWait(startCardPayment(invoice.id, 6000)),
    tapCard: async () => {
      cardReader.tapCard();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
};

const setUpRestart = (phoneState, serverSession) => {
  const attempt = { id: 'session', invoiceId: invoice.id, amountCents: 6000 };
  return setUpPayment({
    memberValues: { cardAttempt: { ...attempt, state: phoneState } },
    serverOptions: { session: serverSession },
  });
};

const advanceOneMinute = () => jest.advanceTimersByTimeAsync(60_000);

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterEach(() => jest.useRealTimers());

test('an approved card passes through every state in order', async () => {
  const { store, getAttempt, startPayment, tapCard } = setUpPayment();
  const states = new Set();
  store.subscribe(() => states.add(getAttempt().state));

  await startPayment();
  await tapCard();

  expect([...states]).toEqual(['preparing', 'tap', 'processing', 'approved']);
});

test('a double tap starts one session', async () => {
  const { server, startPayment } = setUpPayment();

  await Promise.all([startPayment(), startPayment()]);

  expect(server.steps).toEqual(['create', 'ready']);
});

test('a decline keeps its reason', async () => {
  const { getAttempt, startPayment, tapCard } = setUpPayment({
    serverOptions: {
      readResult: { state: 'declined', declineReason: 'card_declined' },
    },
  });

  await startPayment();
  await tapCard();

  expect(getAttempt()).toMatchObject({
    state: 'declined',
    declineReason: 'card_declined',
  });
});

test.each(['create', 'ready', 'read'])(
  'a lost %s response is repeated for the same session',
  async step => {
    const { server, getAttempt, startPayment, tapCard } = setUpPayment();
    server.loseNextResponse(step);

    await startPayment();
    await advanceOneMinute();
    await tapCard();
    await advanceOneMinute();

    expect(getAttempt().state).toBe('approved');
    expect(server.sessionIds.size).toBe(1);
  },
);

test('a phone that is offline after the read stays on processing', async () => {
  const { server, getAttempt, startPayment, tapCard } = setUpPayment();
  await startPayment();
  server.setIsReachable(false);

  await tapCard();
  await advanceOneMinute();

  expect(getAttempt()).toMatchObject({
    state: 'processing',
    isReconnecting: true,
  });
});

test('a session that is processing is polled until it ends', async () => {
  const { server, getAttempt, startPayment, tapCard } = setUpPayment({
    serverOptions: { readResult: { state: 'processing' } },
  });
  await startPayment();
  await tapCard();

  server.updateSession({ state: 'declined', declineReason: 'timeout' });
  await advanceOneMinute();

  expect(getAttempt().declineReason).toBe('timeout');
});

test('a refused poll does not forget a payment that may be charged', async () => {
  const { server, getAttempt, startPayment, tapCard } = setUpPayment({
    serverOptions: { readResult: { state: 'processing' } },
  });
  await startPayment();
  await tapCard();

  server.setRefusalMessage('Refused.');
  await advanceOneMinute();

  expect(getAttempt().state).toBe('processing');
});

test('card data never reaches the store', async () => {
  const { server, store, startPayment, tapCard } = setUpPayment();
  await startPayment();
  server.setIsReachable(false);

  await tapCard();

  expect(JSON.stringify(store.getState())).not.toContain('encrypted-card');
});

test('closing before a read cancels the session and forgets it', async () => {
  const { server, getAttempt, startPayment, dispatchAndWait } = setUpPayment();
  await startPayment();

  await dispatchAndWait(closeCardPayment());

  expect(server.getSession().declineReason).toBe('cancelled');
  expect(getAttempt()).toBeNull();
});

test('a read that arrives after Cancel is never sent', async () => {
  const { server, cardReader, startPayment, tapCard, dispatchAndWait } =
    setUpPayment();
  cardReader.cancelRead = async () => {};
  await startPayment();

  await dispatchAndWait(closeCardPayment());
  await tapCard();

  expect(server.steps).toEqual(['create', 'ready', 'cancel']);
});

test('closing while processing leaves the payment running', async () => {
  const { getAttempt, startPayment, tapCard, dispatchAndWait } = setUpPayment({
    serverOptions: { readResult: { state: 'processing' } },
  });
  await startPayment();
  await tapCard();

  await dispatchAndWait(closeCardPayment());

  expect(getAttempt().state).toBe('processing');
});

test.each([
  ['account_not_linked', 'account_not_linked'],
  ['EUNSPECIFIED', 'reader_error'],
])('the reader error %s declines as %s', async (code, expectedReason) => {
  const { getAttempt, startPayment } = setUpPayment({
    readerOptions: { prepareErrorCode: code },
  });

  await startPayment();

  expect(getAttempt().declineReason).toBe(expectedReason);
});

test.each([
  ['owner', true],
  ['admin', false],
])('for the role %s, canLinkAccount is %s', async (role, canLinkAccount) => {
  const { cardReader, startPayment } = setUpPayment({
    member: buildMember({ role }),
  });
  jest.spyOn(cardReader, 'prepare');

  await startPayment();

  expect(cardReader.prepare).toHaveBeenCalledWith({
    readerData: 'reader-token',
    canLinkAccount,
  });
});

test("a refused session rejects with the server's message", async () => {
  const { store, getAttempt } = setUpPayment({
    serverOptions: { refusalMessage: 'A card payment is in progress.' },
  });

  await expect(
    store.dispatch(startCardPayment(invoice.id, 6000)),
  ).rejects.toThrow('A card payment is in progress.');
  expect(getAttempt()).toBeNull();
});

test('an invoice with an unsent change starts no session', async () => {
  const { server, store } = setUpPayment();
  await store.dispatch(
    queueChanges([buildUpdate('invoices', invoice, { dueDate: '2031-01-01' })]),
  );

  await expect(
    store.dispatch(startCardPayment(invoice.id, 6000)),
  ).rejects.toThrow("aren't synced yet");
  expect(server.steps).toEqual([]);
});

test('a restart learns that the payment was approved', async () => {
  const { getAttempt, dispatchAndWait } = setUpRestart('processing', {
    state: 'approved',
  });

  await dispatchAndWait(resumeCardPayment());

  expect(getAttempt().state).toBe('approved');
});

test('a restart ends a session that has no read', async () => {
  const { getAttempt, dispatchAndWait } = setUpRestart('tap', { state: 'tap' });

  await dispatchAndWait(resumeCardPayment());

  expect(getAttempt().declineReason).toBe('interrupted');
});

test('a restart forgets a session that never reached the server', async () => {
  const { store, getAttempt } = setUpRestart('preparing', null);

  await store.dispatch(resumeCardPayment());

  expect(getAttempt()).toBeNull();
});
