import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildClient,
  buildInvoice,
  buildMember,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const dana = buildClient({
  phone: '(937) 555-0142',
  address: '418 Juniper Lane, Springfield',
});
const tom = buildClient({ name: 'Tom Whitaker', archived: true });

const search = text =>
  fireEvent.changeText(screen.getByLabelText('Search clients'), text);

test('an empty business is invited to add a client', async () => {
  await renderScreen(ROUTES.CLIENTS);

  expect(screen.getByText('Add your first client.')).toBeOnTheScreen();
});

test('the first load shows a skeleton, not the empty state', async () => {
  await renderScreen(ROUTES.CLIENTS, { isLoading: true });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('a row reads as one sentence with what is late', async () => {
  await renderScreen(ROUTES.CLIENTS, {
    clients: [dana],
    invoices: [buildInvoice({ clientId: dana.id, dueDate: '2020-01-01' })],
  });

  expect(
    screen.getByRole('button', {
      name: 'Dana Reyes, 418 Juniper Lane, $110.00 late',
    }),
  ).toBeOnTheScreen();
});

test('a phone number finds its client offline', async () => {
  await renderScreen(ROUTES.CLIENTS, { clients: [dana, tom], isOnline: false });

  search('+1 937 555 0142');

  expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  expect(screen.queryByText('Tom Whitaker')).toBeNull();
});

test('an archived client is searchable and marked', async () => {
  await renderScreen(ROUTES.CLIENTS, { clients: [dana, tom] });

  search('tom');

  expect(
    screen.getByRole('button', { name: 'Tom Whitaker, Archived' }),
  ).toBeOnTheScreen();
});

test('a search without matches starts a client with that name', async () => {
  await renderScreen(ROUTES.CLIENTS, { clients: [dana] });
  search('Priya');

  await pressButton('New client');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya');
});

test('a technician cannot add a client', async () => {
  await renderScreen(ROUTES.CLIENTS, {
    clients: [dana],
    member: buildMember({ role: 'technician' }),
  });

  expect(screen.queryByRole('button', { name: 'New client' })).toBeNull();
});
