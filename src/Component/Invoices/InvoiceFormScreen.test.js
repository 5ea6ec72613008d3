import { act, screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildClient,
  buildEstimate,
  buildInvoice,
  buildJob,
  buildLineItem,
  buildOrganisation,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const client = buildClient();

const renderForm = (params, options) =>
  renderScreen(ROUTES.INVOICE_FORM, { params, clients: [client], ...options });

const renderInvoice = (fields, options) => {
  const invoice = buildInvoice({ clientId: client.id, ...fields });
  return renderForm(
    { invoiceId: invoice.id },
    { invoices: [invoice], ...options },
  );
};

test('a new invoice needs a client and a line', async () => {
  await renderForm();

  await pressButton('Save invoice');

  expect(await screen.findByText('Choose a client.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one line item.')).toBeOnTheScreen();
});

test('choosing a tax-exempt client sets the rate to 0', async () => {
  await renderForm({}, { clients: [buildClient({ taxExempt: true })] });

  await pressButton(/^Client/);
  await pressButton(/^Dana Reyes/);

  expect(screen.getByLabelText('Tax rate (%)')).toHaveDisplayValue('0');
});

test('the total follows the discount as it is typed', async () => {
  const { user } = await renderInvoice({ status: 'draft' });

  await user.paste(screen.getByLabelText('Discount'), '25');

  expect(screen.getByLabelText('Total $82.50')).toBeOnTheScreen();
});

test('an edit queues only what changed', async () => {
  const { store, user } = await renderInvoice({ status: 'draft' });

  await user.paste(screen.getByLabelText('Discount'), '25');
  await pressButton('Save invoice');

  await waitFor(() => expect(getQueuedChanges(store)).toHaveLength(1));
  expect(getQueuedChanges(store)[0].payload.changedFields).toEqual({
    discountCents: 2500,
  });
});

test('a discount above the subtotal is refused', async () => {
  const { user } = await renderInvoice({ status: 'draft' });

  await user.paste(screen.getByLabelText('Discount'), '100.01');
  await pressButton('Save invoice');

  expect(
    await screen.findByText("That's more than the $100.00 subtotal."),
  ).toBeOnTheScreen();
});

test('leaving with edits asks first', async () => {
  const { user } = await renderInvoice({ status: 'draft' });

  await user.paste(screen.getByLabelText('Message to client'), 'Thanks');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a chosen due date can be reset to the usual terms', async () => {
  const { store } = await renderInvoice({
    status: 'draft',
    dueDate: '2027-04-01',
  });

  await pressButton('Use the usual terms');
  await pressButton('Save invoice');

  await waitFor(() => expect(getQueuedChanges(store)).toHaveLength(1));
  expect(getQueuedChanges(store)[0].payload.changedFields).toEqual({
    dueDate: null,
  });
});

describe('a half-filled form', () => {
  const invoice = buildInvoice({ clientId: client.id, status: 'draft' });
  const params = { invoiceId: invoice.id };

  const reopenEditedForm = async () => {
    const { store, user } = await renderForm(params, { invoices: [invoice] });
    await user.paste(screen.getByLabelText('Discount'), '25');
    await waitFor(() => expect(store.getState().memberValues).not.toEqual({}));
    screen.unmount();
    return renderForm(params, { store });
  };

  test('is restored, and saves its difference from the original', async () => {
    const { store } = await reopenEditedForm();

    await pressButton('Save invoice');

    await waitFor(() => expect(getQueuedChanges(store)).toHaveLength(1));
    expect(getQueuedChanges(store)[0].payload.changedFields).toEqual({
      discountCents: 2500,
    });
  });

  test('is emptied by Start over', async () => {
    await reopenEditedForm();

    await pressButton('Start over');

    expect(screen.getByLabelText('Discount')).toHaveDisplayValue('');
  });

  test.each([
    ['a save', ['Save invoice']],
    ['Discard', ['Back', 'Discard']],
  ])('is not restored after %s', async (_title, buttonNames) => {
    const { navigation } = await reopenEditedForm();
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }
    await waitFor(() =>
      expect(navigation.getCurrentRoute().name).toBe(ROUTES.MORE),
    );

    act(() => navigation.navigate(ROUTES.INVOICE_FORM, params));

    await screen.findByLabelText('Discount');
    expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
  });
});

test('an issued invoice cannot be saved', async () => {
  await renderInvoice({ status: 'sent' });

  expect(screen.getByRole('button', { name: 'Save invoice' })).toBeDisabled();
});

test("a job's invoice keeps its estimate's tax rate and discount", async () => {
  const estimate = buildEstimate({
    jobId: 'job-1',
    taxRate: 5,
    discountCents: 2000,
  });
  const job = buildJob({
    id: 'job-1',
    clientId: client.id,
    estimateId: estimate.id,
    lineItems: [buildLineItem()],
  });

  await renderForm({ jobId: job.id }, { jobs: [job], estimates: [estimate] });

  expect(screen.getByLabelText('Total $84.00')).toBeOnTheScreen();
});

test('a job that has the lines of its approved estimate, and one more, keeps the discount', async () => {
  const job = buildJob({
    clientId: client.id,
    lineItems: [buildLineItem(), buildLineItem({ description: 'Filter' })],
  });
  const estimate = buildEstimate({
    jobId: job.id,
    status: 'approved',
    discountCents: 2000,
  });

  await renderForm({ jobId: job.id }, { jobs: [job], estimates: [estimate] });

  expect(screen.getByLabelText('Discount -$20.00')).toBeOnTheScreen();
});

test('Minor units: a JPY invoice of 8,000 at 10% shows ¥8,800', async () => {
  await renderInvoice(
    { status: 'draft', lineItems: [buildLineItem({ unitPriceCents: 8000 })] },
    { organisation: buildOrganisation({ currency: 'JPY', currencyDigits: 0 }) },
  );

  expect(screen.getByLabelText('Total ¥8,800')).toBeOnTheScreen();
});
