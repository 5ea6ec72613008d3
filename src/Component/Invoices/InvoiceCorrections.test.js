import { screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildEstimate,
  buildLineItem,
  buildMember,
  buildPayment,
} from '../../../test/factories';
import { chooseDate } from '../../../test/formActions';
import {
  chooseMenuItem,
  DRAFT,
  expectSummary,
  renderInvoice,
} from '../../../test/invoiceDetail';
import { pressButton } from '../../../test/renderScreen';

const technician = buildMember({ role: 'technician' });

test('a reversal needs a reason', async () => {
  const { store } = await renderInvoice({ payments: [buildPayment()] });

  await pressButton(/^Cash/);
  await pressButton('Reverse payment');
  await screen.findByLabelText('Reason');
  await pressButton('Reverse payment');

  expect(await screen.findByText('Choose or type a reason.')).toBeOnTheScreen();
  expect(getQueuedChanges(store)).toEqual([]);
});

test('Void asks first, then leaves nothing due', async () => {
  await renderInvoice();

  await chooseMenuItem('Void');
  await pressButton('Void invoice');

  await expectSummary(/^Void, Balance due \$0\.00/);
  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
});

test('an invoice with a payment cannot be voided', async () => {
  await renderInvoice({ payments: [buildPayment()] });

  await chooseMenuItem('Void');

  expect(await screen.findByText(/^Reverse the payments/)).toBeOnTheScreen();
});

test('a technician is not offered Void', async () => {
  await renderInvoice({}, { member: technician });

  await pressButton('More actions');

  await screen.findByRole('button', { name: 'Change due date' });
  expect(screen.queryByRole('button', { name: /^Void/ })).toBeNull();
});

test('a technician reverses a backdated payment that they have just recorded', async () => {
  await renderInvoice({}, { member: technician });
  await pressButton('Record payment');
  await chooseDate('Date', '2020-03-02');
  await pressButton('Save payment');

  await pressButton(/^Cash/);

  expect(
    await screen.findByRole('button', { name: 'Reverse payment' }),
  ).toBeOnTheScreen();
});

test("an owner refunds a card from the payment's row", async () => {
  const payment = buildPayment({ method: 'card_present' });
  await renderInvoice(
    { payments: [payment] },
    {
      routes: {
        [`POST /payments/${payment.id}/refund`]: { status: 'refunded' },
      },
    },
  );

  await pressButton(/^Card/);
  await pressButton('Refund card payment');
  await pressButton('Wrong amount', 'checkbox');
  await pressButton('Refund $50.00');

  expect(
    await screen.findByText('$50.00 refunded to the card.'),
  ).toBeOnTheScreen();
});

test("a refund that the processor refused shows on the payment's row", async () => {
  await renderInvoice({
    payments: [
      buildPayment({ method: 'card_present', refundStatus: 'refused' }),
    ],
  });

  expect(
    screen.getByRole('button', {
      name: /\$50\.00, Refund failed$/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/processor refused the refund/)).toBeOnTheScreen();
});

test('Change due date queues that field alone', async () => {
  const { store } = await renderInvoice();

  await chooseMenuItem('Change due date');
  await chooseDate('Due date', '2099-01-15');
  await pressButton('Save due date');

  await waitFor(() => expect(getQueuedChanges(store)).toHaveLength(1));
  expect(getQueuedChanges(store)[0].payload.changedFields).toEqual({
    dueDate: '2099-01-15',
  });
});

test("editing a draft deposit changes its line's price", async () => {
  const { store, user } = await renderInvoice({
    ...DRAFT,
    invoiceType: 'deposit',
    lineItems: [buildLineItem({ taxable: false })],
  });

  await pressButton('Edit invoice');
  await user.paste(await screen.findByLabelText('Amount'), '60');
  await pressButton('Save deposit');

  await expectSummary(/^Draft, Deposit due \$60\.00/);
  expect(getQueuedChanges(store)).toMatchObject([
    {
      table: 'line_items',
      payload: { changedFields: { unitPriceCents: 6000 } },
    },
  ]);
});

test("an approved discount that the job's draft lacks is one tap away", async () => {
  const estimate = buildEstimate({
    jobId: 'job-1',
    status: 'approved',
    discountCents: 2000,
  });
  await renderInvoice({ ...DRAFT, jobId: 'job-1' }, { estimates: [estimate] });

  await pressButton('Apply the discount');

  await expectSummary(/^Draft, Balance due \$88\.00/);
});
