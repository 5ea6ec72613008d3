import Clipboard from '@react-native-clipboard/clipboard/jest/clipboard-mock';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildClient,
  buildInvoice,
  buildJob,
  buildMember,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { buildClientValues } from '../../Core/clientForm';
import { createClient } from '../../Redux/Clients/clientThunks';
import { ROUTES } from '../../routeNames';

const client = buildClient({ phone: '(937) 555-0142' });
const job = buildJob({ clientId: client.id });
const EMPTY_PAGE = { items: [], nextCursor: null };

const renderDetail = ({ routes, ...options } = {}) =>
  renderScreen(ROUTES.CLIENT_DETAIL, {
    params: { clientId: client.id },
    clients: [client],
    routes: { 'GET /jobs': EMPTY_PAGE, 'GET /invoices': EMPTY_PAGE, ...routes },
    ...options,
  });

test('a long press copies the email address without its line break characters', async () => {
  await renderDetail({ clients: [{ ...client, email: 'dana@mail.example' }] });

  await fireEvent(
    screen.getByText('dana\u200B@mail\u200B.example'),
    'longPress',
  );

  expect(Clipboard.setString).toHaveBeenCalledWith('dana@mail.example');
});

test('Call dials the client', async () => {
  await renderDetail();

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:9375550142');
});

test("a technician's balance is labelled as covering their jobs", async () => {
  await renderDetail({
    member: buildMember({ role: 'technician' }),
    invoices: [buildInvoice({ clientId: client.id, dueDate: '2999-01-01' })],
  });

  expect(
    screen.getByLabelText('Unpaid balance on your jobs, $110.00'),
  ).toBeOnTheScreen();
});

test('older jobs are fetched on demand', async () => {
  const oldJob = buildJob({
    clientId: client.id,
    title: 'Original install',
    startAt: '2020-03-09T16:00:00Z',
    endAt: '2020-03-09T17:00:00Z',
  });
  const getJobs = ({ query }) =>
    query.cursor
      ? { items: [oldJob], nextCursor: null }
      : { items: [job], nextCursor: 'older' };
  await renderDetail({ jobs: [job], routes: { 'GET /jobs': getJobs } });

  await pressButton('Show older jobs');

  expect(await screen.findByText('Original install')).toBeOnTheScreen();
});

test('offline, the history says that older jobs need a connection', async () => {
  await renderDetail({ isOnline: false });

  expect(screen.getByText('Connect to see older jobs.')).toBeOnTheScreen();
});

test('a client without history is deleted after a confirmation', async () => {
  const { store } = await renderDetail();

  await pressButton('More actions');
  await pressButton('Delete client');
  await pressButton('Delete');

  await screen.findByText('Client deleted.');
  expect(getQueuedChanges(store)).toEqual([
    { table: 'clients', op: 'delete', payload: { id: client.id } },
  ]);
});

test('a client whose only job is outside the cache can be archived but not deleted', async () => {
  await renderDetail({
    routes: { 'GET /jobs': { items: [job], nextCursor: null } },
  });
  await screen.findByText(job.title);

  await pressButton('More actions');

  expect(
    screen.getByRole('button', { name: 'Archive client' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete client' })).toBeNull();
});

// A request that never ends would keep its timeout, and so Jest, running.
let failOpenRequest;
const holdRequestOpen = () =>
  new Promise((_resolve, reject) => {
    failOpenRequest = reject;
  });
afterAll(() => failOpenRequest?.(new TypeError('Network request failed')));

test.each([
  ['offline', { isOnline: false }],
  ['loading', { routes: { 'GET /jobs': holdRequestOpen } }],
])(
  'a client whose history is unknown (%s) can only be archived',
  async (_state, options) => {
    await renderDetail(options);

    await pressButton('More actions');

    expect(
      screen.getByRole('button', { name: 'Archive client' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete client' })).toBeNull();
  },
);

test('a client that was added offline can be deleted offline', async () => {
  const { store, navigation } = await renderScreen(ROUTES.MORE, {
    isOnline: false,
  });
  const { id } = await act(() =>
    store.dispatch(createClient({ ...buildClientValues(), name: 'Typo' })),
  );
  act(() => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId: id }));

  await pressButton('More actions');

  expect(
    screen.getByRole('button', { name: 'Delete client' }),
  ).toBeOnTheScreen();
});

test('an archived client is restored', async () => {
  const { store } = await renderDetail({
    clients: [{ ...client, archived: true }],
  });

  await pressButton('Restore client');

  expect(getQueuedChanges(store)[0].payload.changedFields).toEqual({
    archived: false,
  });
});

test('a removed client is explained', async () => {
  await renderDetail({ clients: [] });

  expect(
    screen.getByText('This client is no longer available.'),
  ).toBeOnTheScreen();
});
