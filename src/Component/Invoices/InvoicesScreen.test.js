import { screen } from '@testing-library/react-native';

import {
  buildClient,
  buildInvoice,
  buildMember,
  buildPayment,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { addDays, getToday } from '../../Core/dates';
import { ROUTES } from '../../routeNames';

const today = getToday('America/Chicago');
const dana = buildClient();
const tom = buildClient({ name: 'Tom Whitaker' });
const current = {
  clientId: dana.id,
  issueDate: today,
  dueDate: addDays(today, 9),
};
const invoices = [
  buildInvoice({ clientId: tom.id, dueDate: '2020-01-01' }),
  buildInvoice({ ...current, number: 'INV-0002', status: 'draft' }),
  buildInvoice({ ...current, number: 'INV-0003' }),
  buildInvoice({
    ...current,
    number: 'INV-0004',
    payments: [buildPayment({ amountCents: 5000 })],
  }),
  buildInvoice({
    ...current,
    number: 'INV-0005',
    payments: [buildPayment({ amountCents: 11000 })],
  }),
  buildInvoice({ ...current, number: 'INV-0006', status: 'void' }),
];

const renderInvoices = options =>
  renderScreen(ROUTES.INVOICES, { clients: [dana, tom], invoices, ...options });

const getRows = () => screen.getAllByRole('button', { name: /INV-.*\$/ });

test('the header shows no total until every record has loaded', async () => {
  await renderInvoices({ isLoading: true });

  expect(screen.getByLabelText('… outstanding')).toBeOnTheScreen();
});

test('the header totals leave out drafts, voids and what is paid', async () => {
  await renderInvoices();

  expect(screen.getByLabelText('$280.00 outstanding')).toBeOnTheScreen();
  expect(screen.getByLabelText('$110.00 overdue')).toBeOnTheScreen();
});

test.each([
  ['Overdue 1', 'INV-0001', 'Total overdue $110.00'],
  ['Draft 1', 'INV-0002', 'Total not yet sent $110.00'],
  ['Sent 1', 'INV-0003', 'Total due $110.00'],
  ['Partially paid 1', 'INV-0004', 'Total still due $60.00'],
  ['Paid 1', 'INV-0005', 'Paid, last 90 days $110.00'],
  ['Void 1', 'INV-0006', 'Voided, last 90 days $110.00'],
])('the filter "%s" lists %s with its total', async (label, number, total) => {
  await renderInvoices();

  await pressButton(label, 'radio');

  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveAccessibleName(new RegExp(number));
  expect(screen.getByLabelText(total)).toBeOnTheScreen();
});

test("search finds an invoice by its client's name", async () => {
  const { user } = await renderInvoices();

  await pressButton('Search invoices');
  await user.paste(screen.getByRole('searchbox'), 'whit');

  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveAccessibleName(/^Tom Whitaker/);
});

test('Load older invoices skips the pages that are already cached', async () => {
  const older = buildInvoice({ clientId: tom.id, number: 'INV-0000' });
  await renderInvoices({
    invoices: [invoices[0]],
    routes: {
      'GET /invoices': ({ query }) =>
        query.cursor
          ? { items: [older], nextCursor: null }
          : { items: [invoices[0]], nextCursor: 'second' },
    },
  });

  await pressButton('Load older invoices');

  expect(
    await screen.findByText('There are no older invoices.'),
  ).toBeOnTheScreen();
  expect(getRows()).toHaveLength(2);
});

test('a technician cannot create an invoice without a job', async () => {
  await renderInvoices({
    invoices: [],
    member: buildMember({ role: 'technician' }),
  });

  expect(screen.getByText('No invoices yet.')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /(New|Create an) invoice/ }),
  ).toBeNull();
});
