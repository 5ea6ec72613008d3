import { submitSignIn } from '../../browser/device';
import {
  createAssignedJob,
  openAssignedJob,
  saveJobText,
} from '../../browser/syncFixtures';

const prepare = ({ stack }) => createAssignedJob(stack);

const workOffline = async ({ device }) => {
  await openAssignedJob(device);
  await device.setOffline(true);
  await saveJobText(
    device,
    'Description',
    'Cracked flue. Needs a new section.',
  );
  await saveJobText(device, 'Note', 'Left the system off at the breaker.');
};

const openRejection = async context => {
  const { device, fixture } = context;
  await workOffline(context);
  await fixture.updateJob({ assigneeId: fixture.owner.id });
  await device.setOffline(false);
  await device.tap(/needs review/);
};

/** Signs in with each sync request handled by handleRoute(route). */
const signInWithSyncRoute = async ({ page, seed }, handleRoute) => {
  await page.route(/\/sync(\?|$)/, handleRoute);
  await submitSignIn(page, seed.members.owner);
};

const deactivateWithUnsyncedWork = async context => {
  const { device, page, fixture } = context;
  await workOffline(context);
  await fixture.owner.api.patch(`/members/${fixture.member.id}`, {
    active: false,
  });
  await device.setOffline(false);
  await page.getByText('Signed out').waitFor();
};

export default [
  { name: 'offline', prepare, arrange: workOffline },
  {
    name: 'waiting',
    prepare,
    arrange: async context => {
      await workOffline(context);
      await context.device.tap(/Open sync status/);
    },
  },
  { name: 'review', prepare, arrange: openRejection },
  {
    name: 'edit',
    prepare,
    arrange: async context => {
      await openRejection(context);
      await context.device.tap(/^Edit$/);
    },
  },
  {
    name: 'discard',
    prepare,
    arrange: async context => {
      await openRejection(context);
      await context.page
        .getByRole('button', { name: 'Discard' })
        .first()
        .click();
    },
  },
  {
    name: 'conflict',
    prepare,
    arrange: async context => {
      const { device, fixture } = context;
      await workOffline(context);
      await fixture.updateJob({ description: 'Bring the long ladder.' });
      await device.setOffline(false);
      await device.tap(/sync notice/);
    },
  },
  { name: 'inactive', prepare, arrange: deactivateWithUnsyncedWork },
  {
    name: 'inactive-close',
    prepare,
    arrange: async context => {
      await deactivateWithUnsyncedWork(context);
      await context.device.tap(/^Close/);
    },
  },
  {
    name: 'first-sync',
    arrange: async context => {
      // The first page is answered as one of three, and the second never arrives.
      await signInWithSyncRoute(context, async route => {
        if (!route.request().url().includes('since=')) {
          const page = await (await route.fetch()).json();
          const totalCount = page.totalCount * 3;
          await route.fulfill({ json: { ...page, hasMore: true, totalCount } });
        }
      });
      await context.page.getByText(/Loading your records ·/).waitFor();
    },
  },
  {
    name: 'first-sync-failed',
    arrange: async context => {
      await signInWithSyncRoute(context, route => route.abort());
      await context.page.getByText("Can't reach the server").waitFor();
    },
  },
];
