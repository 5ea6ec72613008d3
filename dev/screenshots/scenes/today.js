import { TOWN_CENTRE } from '../../seed/catalogue';

export default [
  { name: 'owner', member: 'owner' },
  {
    name: 'needs-attention',
    member: 'owner',
    location: TOWN_CENTRE,
    arrange: ({ device }) => device.tap('Needs attention'),
  },
  { name: 'technician', member: 'technician', location: TOWN_CENTRE },
  {
    name: 'offline',
    member: 'technician',
    location: TOWN_CENTRE,
    arrange: async ({ device, page }) => {
      const completeButton = page.getByRole('button', {
        name: 'Complete',
        exact: true,
      });
      await completeButton.waitFor();
      await device.setOffline(true);
      await completeButton.click();
      await device.tap('Back');
    },
  },
  {
    name: 'location-refused',
    member: 'technician',
    arrange: ({ device }) => device.tap('Show distances'),
  },
  { name: 'empty', member: 'emptyOwner' },
];
