import {
  createAssignedJob,
  openAssignedJob,
  saveJobText,
} from '../../browser/syncFixtures';
import { createBusiness } from '../../stack/accounts';

const buildScene = (name, member, ...buttonNames) => ({
  name,
  member,
  arrange: async ({ device }) => {
    await device.openTab('More');
    for (const buttonName of ['Settings', ...buttonNames]) {
      await device.tap(buttonName);
    }
  },
});

export default [
  buildScene('owner', 'owner'),
  buildScene('technician', 'technician'),
  buildScene('sync-status', 'owner', 'Everything is synced'),
  {
    ...buildScene('service-types-empty', undefined, 'Service types'),
    prepare: async ({ stack }) => {
      const { owner } = await createBusiness(stack);
      await owner.api.patch('/organisation', { serviceTypes: [] });
      return { member: owner };
    },
  },
  buildScene('tax-rate', 'owner', 'Default tax rate'),
  buildScene('service-types', 'owner', 'Service types'),
  {
    name: 'sign-out',
    prepare: ({ stack }) => createAssignedJob(stack),
    arrange: async ({ device }) => {
      await openAssignedJob(device);
      await device.setOffline(true);
      await saveJobText(device, 'Note', 'Left the system off at the breaker.');
      await device.tap(/^Back$/);
      await device.openTab('More');
      await device.tap('Settings');
      await device.tap('Sign out');
    },
  },
];
