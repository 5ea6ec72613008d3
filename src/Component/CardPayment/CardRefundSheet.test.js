import { screen } from '@testing-library/react-native';
import { buildPayment } from '../../../test/factories';
import { buildResponse } from '../../../test/fakes/fetch';
import { pressButton, renderElement } from '../../../test/renderScreen';
import CardRefundSheet from './CardRefundSheet';

const payment = buildPayment({ method: 'card_present', amountCents: 6000 });

const submitRefund = async (reason, response) => {
  const { store, user } = await renderElement(
    <CardRefundSheet payment={payment} onClose={() => {}} />,
    { routes: { [`POST /payments/${payment.id}/refund`]: response } },
  );
  await user.type(await screen.findByLabelText('Reason'), reason);
  await pressButton('Refund $60.00');
  return store.fetch.requests;
};

test('a confirmed refund sends its reason and says so', async () => {
  const requests = await submitRefund('Wrong invoice', { status: 'refunded' });

  expect(await screen.findByText(/refunded to the card/)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ reason: 'Wrong invoice' });
});

test('an unconfirmed refund is not called refunded', async () => {
  await submitRefund('Wrong invoice', { status: 'pending' });

  expect(await screen.findByText(/^Refund requested/)).toBeOnTheScreen();
});

test('a refund needs a reason', async () => {
  const requests = await submitRefund(' ', { status: 'refunded' });

  expect(await screen.findByText('Choose or type a reason.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a refusal is shown and the reason is kept', async () => {
  await submitRefund(
    'Wrong invoice',
    buildResponse(409, { code: 'conflict', message: 'Refund refused.' }),
  );

  expect(await screen.findByText('Refund refused.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong invoice');
});
