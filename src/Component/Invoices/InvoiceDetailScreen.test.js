import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import { buildInvoice, buildPayment } from '../../../test/factories';
import { buildResponse } from '../../../test/fakes/fetch';
import { buildFileStore } from '../../../test/fakes/fileStore';
import {
  chooseMenuItem,
  DRAFT,
  expectSummary,
  renderInvoice,
} from '../../../test/invoiceDetail';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { getToday } from '../../Core/dates';
import { saveCardAttempt } from '../../Redux/CardPayments/cardAttempt';
import { ROUTES } from '../../routeNames';

describe('Record payment', () => {
  test('a backdated check issues a draft today and keeps its number and day', async () => {
    const { store, user } = await renderInvoice(DRAFT);

    await pressButton('Take payment');
    await pressButton('Check', 'radio');
    await user.paste(screen.getByLabelText('Check number'), '1042');
    await pressButton(/^Date/);
    fireEvent(
      screen.getByTestId('DateTimePicker'),
      'confirm',
      new Date('2020-03-02T20:00:00Z'),
    );
    await pressButton('Save payment');

    await expectSummary(/^Paid, Balance due \$0\.00/);
    expect(getQueuedChanges(store)).toMatchObject([
      {
        payload: { changedFields: { issueDate: getToday('America/Chicago') } },
      },
      {
        table: 'payments',
        payload: {
          amountCents: 11000,
          method: 'check',
          reference: '1042',
          receivedAt: '2020-03-02T18:00:00.000Z',
        },
      },
    ]);
  });

  test('warns while a card that this phone has read is still processing', async () => {
    const cardAttempt = {
      id: 'session-1',
      invoiceId: 'invoice-1',
      amountCents: 11000,
      state: 'processing',
    };
    const { store } = await renderInvoice({ id: 'invoice-1' });
    await act(() => store.dispatch(saveCardAttempt(cardAttempt)));

    await pressButton('Record payment');

    expect(
      await screen.findByText(/^A card payment is in progress/),
    ).toBeOnTheScreen();
  });

  test('a full disk keeps the sheet open with the typed amount', async () => {
    const { store, user } = await renderInvoice();
    store.storage.setIsFull(true);

    await pressButton('Record payment');
    await user.paste(await screen.findByLabelText('Amount'), '50');
    await pressButton('Save payment');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
  });
});

describe('sharing', () => {
  test('Send offline issues the draft and shares a text summary', async () => {
    const { platform } = await renderInvoice(
      { ...DRAFT, discountCents: 2000 },
      { isOnline: false },
    );

    await pressButton('Send');

    await expectSummary(/^Sent, Balance due \$88\.00/);
    await waitFor(() =>
      expect(platform.fileSharer.sharedTexts).toHaveLength(1),
    );
    expect(platform.fileSharer.sharedTexts[0].message).toContain(
      'Subtotal: $100.00\nDiscount: -$20.00\nTax (10%): $8.00\nTotal: $88.00',
    );
  });

  test('a download that gets no answer falls back to text', async () => {
    const download = () => Promise.reject(new Error('connection reset'));
    const { platform } = await renderInvoice(
      {},
      { platform: { fileStore: buildFileStore({ download }) } },
    );

    await pressButton('Share');

    await waitFor(() =>
      expect(platform.fileSharer.sharedTexts).toHaveLength(1),
    );
  });

  test('a slow download can be given up for text', async () => {
    const download = () => new Promise(() => {});
    const { platform } = await renderInvoice(
      {},
      { platform: { fileStore: buildFileStore({ download }) } },
    );

    await pressButton('Share');
    await pressButton('Share text instead');

    await waitFor(() =>
      expect(platform.fileSharer.sharedTexts).toHaveLength(1),
    );
  });

  test('a receipt names the payment and the remaining balance', async () => {
    const { platform } = await renderInvoice({ payments: [buildPayment()] });

    await pressButton(/^Cash/);
    await pressButton('Share receipt');

    await waitFor(() =>
      expect(platform.fileSharer.sharedTexts[0]?.message).toMatch(
        /Received: \$50\.00[^]*Balance due: \$60\.00/,
      ),
    );
  });
});

describe('email', () => {
  test('Email to client shows as queued at once', async () => {
    await renderInvoice();

    await chooseMenuItem(/^Email to client/);
    await pressButton('Send email');

    await expectSummary(/^dana@client.example.*Queued$/);
  });

  test('a failed email offers another try', async () => {
    const email = {
      id: 'email',
      kind: 'invoice',
      recipient: 'dana@client.example',
      status: 'failed',
      createdAt: '2027-03-09T15:00:00Z',
    };
    await renderInvoice({ emails: [email] });

    await pressButton('Try again');

    expect(await screen.findByText('Email this invoice?')).toBeOnTheScreen();
  });

  test('a server without mail says so', async () => {
    await renderInvoice({}, { services: { mail: false } });

    await pressButton('More actions');

    expect(await screen.findByText(/Email isn't set up/)).toBeOnTheScreen();
  });
});

test('the menu opens the Assistant with the invoice attached', async () => {
  const { navigation } = await renderInvoice({ id: 'invoice-1' });

  await chooseMenuItem('Ask the assistant');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: ROUTES.ASSISTANT,
      params: { contextType: 'invoice', contextId: 'invoice-1' },
    }),
  );
});

test('a draft deposit takes no payment once its job is invoiced', async () => {
  await renderInvoice(
    { ...DRAFT, jobId: 'job-1', invoiceType: 'deposit' },
    { invoices: [buildInvoice({ jobId: 'job-1' })] },
  );

  expect(screen.getByText(/no longer needed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take payment' })).toBeNull();
});

test.each([
  ['is fetched', buildInvoice({ id: 'old' }), 'INV-0001'],
  [
    'is reported as removed after a 404',
    buildResponse(404, { code: 'not_found', message: 'Not found.' }),
    'This invoice is no longer available.',
  ],
  ['offers Retry without a connection', undefined, 'Retry'],
])('an uncached invoice %s', async (_title, response, expectedText) => {
  await renderScreen(ROUTES.INVOICE_DETAIL, {
    params: { invoiceId: 'old' },
    routes: { 'GET /invoices/old': response },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
