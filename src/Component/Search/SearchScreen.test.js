import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient, buildInvoice, buildJob } from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const client = buildClient();

const renderSearch = async (query, records) => {
  await renderScreen(ROUTES.SEARCH, { clients: [client], ...records });
  fireEvent.changeText(screen.getByRole('searchbox'), query);
};

test('one search finds clients, jobs and invoices', async () => {
  await renderSearch('dana', {
    jobs: [buildJob({ clientId: client.id })],
    invoices: [buildInvoice({ clientId: client.id })],
  });

  for (const name of ['Clients', 'Jobs', 'Invoices']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a long section is shortened until the user expands it', async () => {
  await renderSearch('dana', {
    jobs: Array.from({ length: 6 }, () => buildJob({ clientId: client.id })),
  });

  await pressButton('Show all 6 jobs');

  expect(
    screen.getAllByRole('button', { name: /No heat upstairs/ }),
  ).toHaveLength(6);
});

test('a search without matches says where older work is', async () => {
  await renderSearch('zzz');

  expect(screen.getByText(/on the client's page/)).toBeOnTheScreen();
});
