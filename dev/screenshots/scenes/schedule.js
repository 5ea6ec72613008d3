import { chooseOption } from '../../browser/jobActions';

const buildScene = (name, member, arrange) => ({
  name,
  member,
  arrange: async ({ device }) => {
    await device.openTab('Schedule');
    await arrange?.(device);
  },
});

export default [
  buildScene('day', 'owner'),
  buildScene('technician', 'technician'),
  buildScene('week', 'owner', device => device.tap('Week', 'radio')),
  buildScene('empty-week', 'emptyOwner', device => device.tap('Week', 'radio')),
  buildScene('date-picker', 'owner', device => device.tap('choose a date')),
  buildScene('reassign', 'owner', async device => {
    await chooseOption(device, 'Technician', 'Sam Okafor');
    await device.tap('Reassign');
    await device.page
      .getByRole('combobox', { name: 'Move to' })
      .selectOption({ index: 3 });
  }),
];
