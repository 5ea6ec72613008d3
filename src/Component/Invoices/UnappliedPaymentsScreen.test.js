import { fireEvent, screen } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildClient,
  buildInvoice,
  buildPayment,
  buildUnappliedPayment,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const client = buildClient();
const invoice = buildInvoice({ clientId: client.id });
const nearlyPaidInvoice = buildInvoice({
  clientId: client.id,
  number: 'INV-0002',
  payments: [buildPayment({ amountCents: 6001 })],
});

const renderPayments = () =>
  renderScreen(ROUTES.UNAPPLIED_PAYMENTS, {
    clients: [client],
    invoices: [invoice, nearlyPaidInvoice],
    unappliedPayments: [
      buildUnappliedPayment({ clientId: client.id, invoiceId: invoice.id }),
    ],
  });

const expectResolution = async (store, changedFields) => {
  await screen.findByText('Every payment is on an invoice.');
  expect(getQueuedChanges(store)).toMatchObject([
    { table: 'unapplied_payments', payload: { changedFields } },
  ]);
};

test('a search without a match does not suggest dismissing the payment', async () => {
  await renderPayments();
  await pressButton(/^Apply \$50\.00/);

  fireEvent.changeText(
    await screen.findByLabelText('Search invoices'),
    'Zimmer',
  );

  expect(
    await screen.findByText('No invoices match "Zimmer".'),
  ).toBeOnTheScreen();
});

test('an invoice whose balance is below the payment is not offered', async () => {
  await renderPayments();

  await pressButton(/^Apply \$50\.00/);

  await screen.findByRole('button', { name: /^Dana Reyes, INV-0001/ });
  expect(screen.queryByRole('button', { name: /INV-0002/ })).toBeNull();
});

test('a payment can be applied to the invoice that it was taken for', async () => {
  const { store } = await renderPayments();

  await pressButton(/^Apply \$50\.00/);
  await pressButton(/^Dana Reyes, INV-0001/);
  await pressButton('Apply payment');

  await expectResolution(store, { status: 'applied', invoiceId: invoice.id });
});

test('a payment is dismissed with its reason', async () => {
  const { store } = await renderPayments();

  await pressButton(/^Dismiss \$50\.00/);
  await pressButton('Recorded twice', 'checkbox');
  await pressButton('Dismiss payment');

  await expectResolution(store, {
    status: 'dismissed',
    dismissalReason: 'Recorded twice',
  });
});
