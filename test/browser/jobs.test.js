import {
  addLineItem,
  addNewClient,
  chooseClient,
  chooseDateOrTime,
  chooseOption,
  fillField,
} from '../../dev/browser/jobActions';
import { formatDayAs } from '../../src/Core/dateFormat';
import { addMonths } from '../../src/Core/dates';
import { expectHidden, expectVisible, openDevice } from './support';
import { createCrew, createNoonBusiness } from './support/jobFixtures';

const findButton = ({ page }, name) => page.getByRole('button', { name });
const findText = ({ page }, text) => page.getByText(text, { exact: true });

test('acceptance check 2: Creating a job', async () => {
  const { owner } = await createNoonBusiness();
  const device = await openDevice({ member: owner });

  await device.tap('New job');
  await addNewClient(device, 'Dana Reyes');
  await chooseDateOrTime(device, 'Start time', '10:00');
  await chooseDateOrTime(device, 'End time', '11:00');
  await device.tap('Save job');
  await expectVisible(findButton(device, 'Start job'));
  await device.tap('Back');

  await expectVisible(
    findButton(device, /^10:00 – 11:00 AM, Scheduled, .*Dana Reyes/),
  );
});

test('acceptance check 3: End time before start', async () => {
  const { owner } = await createCrew();
  const device = await openDevice({ member: owner });
  await device.tap('New job');
  await chooseClient(device, 'Dana Reyes');

  await chooseDateOrTime(device, 'End time', '09:00');
  await chooseDateOrTime(device, 'Start time', '10:00');
  await device.tap('Save job');

  await expectVisible(findText(device, 'End must be after start.'));
  await expectVisible(findButton(device, 'Save job'));
  expect((await owner.api.get('/jobs')).items).toEqual([]);
});

test('acceptance check 4: Technician visibility', async () => {
  const { owner, technician, bookJob } = await createCrew();
  await bookJob('Furnace tune-up', '12:00', '13:00');
  await bookJob('Duct cleaning', '12:00', '13:00', { assigneeId: owner.id });
  await bookJob('Boiler inspection', '12:00', '13:00', { assigneeId: null });
  const device = await openDevice({ member: technician });

  await device.openTab('Schedule');

  await expectVisible(findText(device, '1 job · 1 hr'));
  await expectVisible(findButton(device, /^Furnace tune-up/));
  await expectHidden(findButton(device, /Duct cleaning|Boiler inspection/));
});

test('acceptance check 10: Real-time update', async () => {
  const { owner, technician, bookJob } = await createCrew();
  await bookJob('Furnace tune-up', '12:00', '13:00');
  const ownerDevice = await openDevice({ member: owner });
  const technicianDevice = await openDevice({ member: technician });
  await ownerDevice.tap('Furnace tune-up');
  await technicianDevice.tap('Furnace tune-up');
  await expectVisible(findButton(ownerDevice, 'Start job'));

  await technicianDevice.tap('Start job');

  await expectVisible(findText(ownerDevice, 'In progress'));
  await expectVisible(ownerDevice.page.getByText('Started by Sam Okafor'));
});

test("a job goes from booked to paid in cash while the owner's screen follows", async () => {
  const { owner, technician } = await createCrew();
  const ownerDevice = await openDevice({ member: owner });
  const technicianDevice = await openDevice({ member: technician });
  await ownerDevice.tap('New job');
  await addNewClient(ownerDevice, 'Priya Natarajan');
  await fillField(ownerDevice, 'Title', 'No heat upstairs');
  await chooseOption(ownerDevice, 'Assignee', 'Sam Okafor');
  await addLineItem(ownerDevice, {
    description: 'Labor',
    quantity: '2',
    unitPrice: '45',
  });
  await ownerDevice.tap('Save job');

  await technicianDevice.tap('No heat upstairs');
  await technicianDevice.tap('Start job');
  await expectVisible(findText(ownerDevice, 'In progress'));
  await technicianDevice.tap('Complete job');
  await expectVisible(findText(ownerDevice, 'Completed'));
  await technicianDevice.tap('Create invoice');
  await technicianDevice.tap('Take payment');
  await technicianDevice.tap('Save payment');

  await expectVisible(findButton(ownerDevice, /INV-0001.*Paid/));
  expect((await owner.api.get('/invoices')).items).toMatchObject([
    { status: 'paid', paidCents: 9000, payments: [{ method: 'cash' }] },
  ]);
});

test('a double tap on Start does not complete the job', async () => {
  const { technician, bookJob } = await createCrew();
  await bookJob('Furnace tune-up', '12:00', '13:00');
  const device = await openDevice({ member: technician });
  await device.tap('Furnace tune-up');

  await findButton(device, 'Start job').dblclick();

  await expectVisible(
    device.page.getByRole('button', { name: 'Complete job', disabled: false }),
  );
});

test('a half-filled job survives a restart', async () => {
  const { owner } = await createCrew();
  const device = await openDevice({ member: owner });
  await device.tap('New job');
  await fillField(device, 'Title', 'Replace blower motor');
  await chooseClient(device, 'Dana Reyes');
  await chooseDateOrTime(device, 'Start time', '15:00');

  await device.restart();
  await device.tap('New job');
  await device.tap('Save job');

  await expectVisible(
    device.page.getByRole('heading', { name: 'Replace blower motor' }),
  );
});

test('an owner picks a date next month and books a free slot on it', async () => {
  const { owner, today } = await createCrew();
  const day = addMonths(`${today.slice(0, 7)}-20`, 1);
  const dayLabel = formatDayAs(day, 'ddd D MMMM');
  const device = await openDevice({ member: owner });
  await device.openTab('Schedule');
  await device.tap('choose a date');
  await device.tap('Next month');
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: dayLabel })
    .click();

  await device.tap('New job at 10:00 AM');
  await chooseClient(device, 'Dana Reyes');
  await device.tap('Save job');
  await expectVisible(findButton(device, 'Start job'));
  await device.tap('Back');

  await expectVisible(findButton(device, `${dayLabel}, 1 job, selected`));
  await expectVisible(findButton(device, /Dana Reyes.*10:00 – 11:00 AM/));
});
