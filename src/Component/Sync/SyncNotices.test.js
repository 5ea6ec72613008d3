import { act, screen } from '@testing-library/react-native';
import { buildInvoice, buildPendingChange } from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { buildInsert } from '../../Core/changes';
import { queueItemsSaved } from '../../Redux/Queue/queueSlice';
import { ROUTES } from '../../routeNames';

const invoice = buildInvoice();

const receiveItems = async items => {
  const view = await renderScreen(ROUTES.MORE, { invoices: [invoice] });
  await act(async () =>
    view.store.dispatch(queueItemsSaved({ changes: [], ...items })),
  );
  return view;
};

test('an unapplied payment is announced with its amount', async () => {
  const change = buildPendingChange(
    buildInsert('payments', { invoiceId: invoice.id, amountCents: 5000 }),
  );

  await receiveItems({
    notices: [{ id: change.id, type: 'unappliedPayment', change }],
  });

  expect(await screen.findByText(/The \$50.00 payment couldn't/)).toBeTruthy();
});

test('the notice of a second invoice for a job opens the existing one', async () => {
  const change = buildPendingChange(
    buildInsert('invoices', { clientId: invoice.clientId }),
    { status: 'rejected', error: { existingInvoiceId: invoice.id } },
  );
  const { navigation } = await receiveItems({ changes: [change] });

  await pressButton('Open invoice');

  expect(navigation.getCurrentRoute().params).toEqual({
    invoiceId: invoice.id,
  });
});
