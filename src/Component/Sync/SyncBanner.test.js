import { act, screen } from '@testing-library/react-native';
import { buildPendingChange } from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { buildInsert } from '../../Core/changes';
import { syncStatusChanged } from '../../Redux/Sync/syncSlice';
import { ROUTES } from '../../routeNames';

const buildChange = overrides =>
  buildPendingChange(buildInsert('clients', { name: 'Dana' }), overrides);

const renderBanner = async (status, changes = []) => {
  const view = await renderScreen(ROUTES.MORE, { queue: { changes } });
  await act(async () => view.store.dispatch(syncStatusChanged(status)));
  return view;
};

test.each([
  ['Offline', { isOnline: false }, []],
  [
    'Offline · 2 changes not synced yet',
    { isOnline: false },
    [buildChange(), buildChange(), buildChange({ status: 'applied' })],
  ],
  [
    "Can't reach the server · 1 change not synced yet",
    { isServerFailing: true },
    [buildChange()],
  ],
  [
    '1 change needs review · Offline',
    { isOnline: false },
    [buildChange({ status: 'rejected' })],
  ],
  ["This phone's storage is full", { isStorageFailing: true }, []],
  [
    'Loading your records · 25%',
    { progress: { receivedCount: 500, totalCount: 2000 } },
    [],
  ],
])('it says "%s"', async (message, status, changes) => {
  await renderBanner(status, changes);

  expect(screen.getByText(message)).toBeTruthy();
});

test('a change on its way over a working connection shows no banner', async () => {
  await renderBanner({}, [buildChange()]);

  expect(screen.queryByRole('button', { name: /sync status/ })).toBeNull();
});

test('it opens the review screen', async () => {
  const { navigation } = await renderBanner({ isOnline: false });

  await pressButton('Offline. Open sync status');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.SYNC_REVIEW);
});
