import { screen } from '@testing-library/react-native';

import { ROUTES } from '../src/routeNames';
import { buildClient, buildInvoice } from './factories';
import { pressButton, renderScreen } from './renderScreen';

const client = buildClient({ email: 'dana@client.example' });
export const DRAFT = { status: 'draft', issueDate: null, dueDate: null };

export const renderInvoice = (fields, { invoices = [], ...options } = {}) => {
  const invoice = buildInvoice({ clientId: client.id, ...fields });
  return renderScreen(ROUTES.INVOICE_DETAIL, {
    params: { invoiceId: invoice.id },
    clients: [client],
    invoices: [invoice, ...invoices],
    ...options,
  });
};

export const chooseMenuItem = async name => {
  await pressButton('More actions');
  await pressButton(name);
};

export const expectSummary = async pattern =>
  expect(await screen.findByLabelText(pattern)).toBeOnTheScreen();
