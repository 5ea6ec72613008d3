import { addLineItem, addNote, takePhoto } from '../../dev/browser/jobActions';
import { expectHidden, expectVisible, openDevice } from './support';
import { createCrew } from './support/jobFixtures';

const VAN_POSITION = { lat: 39.78, lng: -89.65 };

const tapExactly = ({ page }, name) =>
  page.getByRole('button', { name, exact: true }).click();

test('a technician works a whole day, with a photo taken offline', async () => {
  const { owner, technician, client, bookJob } = await createCrew();
  await bookJob('Furnace tune-up', '09:00', '10:00', {
    address: '77 Alder Court',
    lat: 39.825,
    lng: -89.65,
    lineItems: [{ description: 'Tune-up', quantity: 1, unitPriceCents: 14900 }],
  });
  const repair = await bookJob('No heat upstairs', '13:00', '14:30');
  const device = await openDevice({
    member: technician,
    location: VAN_POSITION,
  });
  const { page, tap } = device;

  // The first job runs from its card on Today, and is paid in cash.
  await expectVisible(page.getByText('3.1 mi'));
  await tapExactly(device, 'Start');
  await tapExactly(device, 'Complete');
  await tap('Create invoice');
  await tap('Take payment');
  await tap('Save payment');
  await expectVisible(page.getByRole('heading', { name: 'INV-0001' }));
  await tap('Back');
  await tap('Back');

  // The second job is in a basement with no signal, and the app restarts there.
  await device.setOffline(true);
  await tap('No heat upstairs');
  await tap('Start job');
  await tap('Save this location');
  await addLineItem(device, {
    description: 'Flame sensor',
    quantity: '1',
    unitPrice: '42',
  });
  await addNote(device, 'Sensor was coated in soot.');
  await takePhoto(device);
  await expectVisible(
    page.getByRole('button', { name: 'Photo 1 of 1, Waiting' }),
  );
  await tap('Complete job');
  await expectVisible(page.getByRole('button', { name: 'Create invoice' }));
  await device.restart();
  await expectVisible(page.getByText('2 of 2'));
  await expectVisible(page.getByText('$149', { exact: true }));
  await device.setOffline(false);

  const ownerDevice = await openDevice({ member: owner });
  await ownerDevice.tap('Completed, No heat upstairs');
  await expectVisible(ownerDevice.page.getByText('Sensor was coated in soot.'));
  await ownerDevice.tap('Photo 1 of 1');
  await expectVisible(
    ownerDevice.page.getByRole('img', { name: 'Photo 1 of 1' }),
  );
  await expectHidden(page.getByText(/Not s\w+ yet/));
  expect(await owner.api.get(`/jobs/${repair.id}`)).toMatchObject({
    ...VAN_POSITION,
    lineItems: [{ description: 'Flame sensor' }],
    photos: [{ uploadedBy: technician.id }],
  });
  expect(await owner.api.get(`/clients/${client.id}`)).toMatchObject(
    VAN_POSITION,
  );
}, 120_000);
