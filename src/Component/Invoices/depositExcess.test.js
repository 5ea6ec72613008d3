import { screen } from '@testing-library/react-native';

import {
  buildInvoice,
  buildLineItem,
  buildPayment,
} from '../../../test/factories';
import { buildResponse } from '../../../test/fakes/fetch';
import { DRAFT, renderInvoice } from '../../../test/invoiceDetail';
import { pressButton } from '../../../test/renderScreen';

const ROUTE = 'POST /invoices/final/deposit-reduction';

/** Renders an invoice of 110.00 on a job that has a deposit of 150.00. */
const renderExcess = ({
  paidCents,
  method = 'cash',
  fields,
  response = {},
}) => {
  const deposit = buildInvoice({
    jobId: 'job',
    invoiceType: 'deposit',
    lineItems: [buildLineItem({ unitPriceCents: 15000, taxable: false })],
    payments: [buildPayment({ amountCents: paidCents, method })],
  });
  return renderInvoice(
    { id: 'final', jobId: 'job', depositCreditCents: 11000, ...fields },
    { invoices: [deposit], routes: { [ROUTE]: response } },
  );
};

const pressAndConfirm = async label => {
  await pressButton(label);
  await pressButton(/^Yes, /);
};

test.each([
  [15000, 'Record refund', '$40.00 refund recorded.'],
  [12000, 'Record refund', '$10.00 refund recorded.'],
  [5000, 'Reduce deposit', 'Deposit reduced to $110.00.'],
])(
  'with %i cents of the deposit paid, %s settles the excess',
  async (paidCents, label, expectedMessage) => {
    const { store } = await renderExcess({ paidCents });

    await pressAndConfirm(label);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(store.fetch.requests).toHaveLength(1);
  },
);

test('the owner is told how much the deposit exceeds the invoice', async () => {
  await renderExcess({ paidCents: 15000 });

  expect(screen.getByText('Deposit is $40.00 too much')).toBeOnTheScreen();
});

test("the server's refusal is shown", async () => {
  const response = buildResponse(409, {
    code: 'conflict',
    message: 'Refused.',
  });
  await renderExcess({ paidCents: 15000, response });

  await pressAndConfirm('Record refund');

  expect(await screen.findByText('Refused.')).toBeOnTheScreen();
});

test('a draft shows the excess but cannot settle it', async () => {
  await renderExcess({
    paidCents: 15000,
    fields: { ...DRAFT, lineItems: [], totalCents: 0 },
  });

  expect(screen.getByText(/^Deposit is .* too much/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record refund' })).toBeNull();
});

test('a deposit paid by card says to refund the card first', async () => {
  await renderExcess({ paidCents: 15000, method: 'card_present' });

  expect(screen.getByText(/refunded only in full/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record refund' })).toBeNull();
});

test('an invoice that its deposit covers says so', async () => {
  await renderExcess({ paidCents: 15000 });

  expect(screen.getByText('Covered by the deposit')).toBeOnTheScreen();
});
