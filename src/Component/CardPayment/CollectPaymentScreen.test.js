import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildClient,
  buildInvoice,
  buildPayment,
} from '../../../test/factories';
import { buildCardReader } from '../../../test/fakes/cardReader';
import { buildCardServer } from '../../../test/fakes/cardServer';
import { buildLocation } from '../../../test/fakes/location';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const START_LABEL = 'Tap to Pay on iPhone';
const DECLINE = { state: 'declined', declineReason: 'card_declined' };

const client = buildClient();
const invoice = buildInvoice({ clientId: client.id });
const ATTEMPT = { id: 'session', invoiceId: invoice.id, amountCents: 6000 };

const renderCollectPayment = async ({
  route = ROUTES.COLLECT_PAYMENT,
  serverOptions,
  ...options
} = {}) => {
  const server = buildCardServer(serverOptions);
  const result = await renderScreen(route, {
    params: { invoiceId: invoice.id },
    clients: [client],
    invoices: [invoice],
    fetch: server.fetch,
    ...options,
  });
  return { ...result, server };
};

const findHeading = name => screen.findByRole('heading', { name });
const getAmountField = () => screen.getByLabelText(/^Amount to charge/);

const enterAmount = async (user, text) => {
  await user.clear(getAmountField());
  await user.type(getAmountField(), text);
};

const collectCard = async ({ cardReader }) => {
  await pressButton(START_LABEL);
  await findHeading('Tap card');
  await act(async () => cardReader.tapCard());
};

test('the amount defaults to the balance', async () => {
  await renderCollectPayment();

  expect(getAmountField()).toHaveDisplayValue('110.00');
});

test('a lower amount is what the reader asks for', async () => {
  const { platform, user } = await renderCollectPayment();

  await enterAmount(user, '25.50');
  await collectCard(platform);

  expect(platform.cardReader.reads).toEqual([
    { amountCents: 2550, currency: 'USD', currencyDigits: 2 },
  ]);
});

test('an amount above the balance is refused', async () => {
  const { server, user } = await renderCollectPayment();

  await enterAmount(user, '110.01');
  await pressButton(START_LABEL);

  expect(await screen.findByText(/more than the \$110.00/)).toBeOnTheScreen();
  expect(server.steps).toEqual([]);
});

test('each state is announced', async () => {
  const announce = AccessibilityInfo.announceForAccessibility.mockClear();
  const { platform, server } = await renderCollectPayment({
    serverOptions: { readResult: { state: 'processing' } },
    platform: {
      cardReader: {
        ...buildCardReader(),
        prepare: () => new Promise(resolve => setTimeout(resolve)),
      },
    },
  });

  await collectCard(platform);
  server.updateSession({ state: 'approved' });
  await screen.findByRole('heading', { name: 'Approved' }, { timeout: 20_000 });

  expect(announce.mock.calls.map(([text]) => text.split('.')[0])).toEqual([
    'Preparing',
    'Tap card',
    'Processing',
    'Approved',
  ]);
});

test('an approved payment has a receipt to share', async () => {
  const payment = buildPayment({
    id: ATTEMPT.id,
    method: 'card_present',
    amountCents: 6000,
  });
  const { platform } = await renderCollectPayment({
    invoices: [
      buildInvoice({
        id: invoice.id,
        clientId: client.id,
        payments: [payment],
      }),
    ],
    memberValues: { cardAttempt: { ...ATTEMPT, state: 'approved' } },
  });

  await pressButton('Share receipt');

  expect(platform.fileSharer.sharedTexts[0].message).toMatch(
    /Received: \$60.00.*Balance due: \$50.00/s,
  );
});

test('no receipt is shared before the invoice has the payment', async () => {
  const { platform } = await renderCollectPayment();

  await collectCard(platform);
  await pressButton('Share receipt');

  expect(await screen.findByText(/receipt isn't ready/)).toBeOnTheScreen();
  expect(platform.fileSharer.sharedTexts).toEqual([]);
});

test('Done returns to the invoice', async () => {
  const { platform, navigation } = await renderCollectPayment();

  await collectCard(platform);
  await pressButton('Done');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.INVOICE_DETAIL);
});

test('Try again after a decline keeps the amount', async () => {
  const { platform, user } = await renderCollectPayment({
    serverOptions: { readResult: DECLINE },
  });
  await enterAmount(user, '25.50');

  await collectCard(platform);
  await pressButton('Try again');

  expect(getAmountField()).toHaveDisplayValue('25.50');
});

test('Other method after a decline opens Record payment', async () => {
  const { platform } = await renderCollectPayment({
    serverOptions: { readResult: DECLINE },
  });

  await collectCard(platform);
  await pressButton('Other method');

  expect(await findHeading('Record payment')).toBeOnTheScreen();
});

test('going back before a read cancels the session', async () => {
  const { server } = await renderCollectPayment();
  await pressButton(START_LABEL);
  await findHeading('Tap card');

  await pressButton('Back');

  await waitFor(() =>
    expect(server.getSession().declineReason).toBe('cancelled'),
  );
});

test("the server's refusal is shown with the amount", async () => {
  await renderCollectPayment({
    serverOptions: { refusalMessage: 'A card payment is in progress.' },
  });

  await pressButton(START_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A card payment is in progress.',
  );
});

test('refusing location blocks the payment and links to the settings', async () => {
  const location = buildLocation({
    permission: 'undetermined',
    requestResult: 'denied',
  });
  const { server } = await renderCollectPayment({ platform: { location } });

  await pressButton(START_LABEL);
  await pressButton('Open phone settings');

  expect(location.openSettingsCount).toBe(1);
  expect(server.steps).toEqual([]);
});

test('offline, the button is disabled and the screen says why', async () => {
  await renderCollectPayment({ isOnline: false });

  expect(screen.getByRole('button', { name: START_LABEL })).toBeDisabled();
  expect(
    screen.getByText('Card payments need a connection.'),
  ).toBeOnTheScreen();
});

test('an app that was killed while processing reopens on the outcome', async () => {
  await renderCollectPayment({
    route: ROUTES.MORE,
    serverOptions: { session: { state: 'approved' } },
    memberValues: { cardAttempt: { ...ATTEMPT, state: 'processing' } },
  });

  expect(await findHeading('Approved')).toBeOnTheScreen();
});
