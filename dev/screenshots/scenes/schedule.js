import { getDayBounds, getToday, HOUR_MS } from '../../../src/Core/dates';
import { buildJobTimes } from '../../../src/Core/jobTimes';
import { chooseOption } from '../../browser/jobActions';
import { createBusiness } from '../../stack/accounts';

const buildScene = (name, member, arrange) => ({
  name,
  member,
  arrange: async ({ device }) => {
    await device.openTab('Schedule');
    await arrange?.(device);
  },
});

const LONG_NAME = 'Wolfeschlegelsteinhausen-Bergerdorff Property Management';

/** Six overlapping jobs with long names, and an overnight one. */
const prepareBusyDay = async ({ stack, seed: { timezone } }) => {
  const { owner, addMember } = await createBusiness(stack, { timezone });
  const assignees = [owner, await addMember({ name: 'Sam Okafor' }), null];
  const client = await owner.api.post('/clients', {
    name: LONG_NAME,
    address: '14500 North Lakeshore Boulevard, Building C, Springfield',
  });
  const today = getToday(timezone);
  for (const [index, startHour] of [-1.5, 9, 9, 9.5, 10, 10, 10.25].entries()) {
    const startMs = getDayBounds(today, timezone).startMs + startHour * HOUR_MS;
    await owner.api.post('/jobs', {
      clientId: client.id,
      assigneeId: assignees[index % assignees.length]?.id,
      title: 'Replace the rooftop condenser and recharge the system',
      ...buildJobTimes(startMs, 2 * HOUR_MS),
    });
  }
  return { member: owner };
};

export default [
  { ...buildScene('busy-day'), prepare: prepareBusyDay },
  {
    ...buildScene('busy-week', undefined, device =>
      device.tap('Week', 'radio'),
    ),
    prepare: prepareBusyDay,
  },
  buildScene('day', 'owner'),
  buildScene('technician', 'technician'),
  buildScene('week', 'owner', device => device.tap('Week', 'radio')),
  buildScene('empty-day', 'emptyOwner'),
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
