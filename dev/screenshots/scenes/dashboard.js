import { buildStepScene, goOffline, openFromMore } from '../steps';

const buildScene = (name, member, arrangeDashboard) => ({
  name,
  member,
  arrange: async ({ device, page }) => {
    await device.openTab('More');
    await device.tap(/^Dashboard/);
    await page.getByText('Revenue collected').waitFor();
    await arrangeDashboard?.(device, page);
  },
});

export default [
  buildScene('30-days', 'owner'),
  buildScene('lists', 'owner', (_device, page) =>
    page.getByText(/^"Prior" is/).scrollIntoViewIfNeeded(),
  ),
  buildScene('by-day', 'owner', device => device.tap('By day')),
  buildScene('offline', 'owner', device => device.setOffline(true)),
  buildStepScene(
    'offline-first-load',
    { member: 'owner' },
    goOffline,
    openFromMore('Dashboard'),
  ),
  buildScene('empty', 'emptyOwner'),
  {
    name: 'error',
    member: 'owner',
    arrange: async ({ device, page }) => {
      await page.route(/\/dashboard\?/, route => route.abort());
      await device.openTab('More');
      await device.tap(/^Dashboard/);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
