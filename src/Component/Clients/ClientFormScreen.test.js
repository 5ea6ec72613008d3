import { act, fireEvent, screen } from '@testing-library/react-native';
import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildClient,
  buildClientAddress,
  buildMember,
} from '../../../test/factories';
import { buildLocation } from '../../../test/fakes/location';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const client = buildClient({
  phone: '(937) 555-0142',
  address: '418 Juniper Lane',
  lat: 39.92512345,
  lng: -83.8,
  tags: ['Smith, Jones & Co'],
  additionalAddresses: [buildClientAddress({ lat: 39.12345678, lng: -83.1 })],
});

const renderNewForm = options => renderScreen(ROUTES.CLIENT_FORM, options);
const renderEditForm = options =>
  renderScreen(ROUTES.CLIENT_FORM, {
    clients: [client],
    params: { clientId: client.id },
    ...options,
  });
const fillField = (label, text) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

const saveAndListChanges = async store => {
  await pressButton('Save client');
  await screen.findByText('Client saved.');
  return getQueuedChanges(store);
};

test('a name is enough, and saving opens the client', async () => {
  const { store, navigation } = await renderNewForm();
  fillField('Name', ' Priya Natarajan ');

  const [{ payload }] = await saveAndListChanges(store);

  expect(payload).toMatchObject({
    name: 'Priya Natarajan',
    phone: null,
    email: null,
  });
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.CLIENT_DETAIL,
    params: { clientId: payload.id },
  });
});

test.each([
  ['Name', ' ', "Enter the client's name."],
  ['Name', 'a'.repeat(201), 'Use 200 characters or fewer.'],
  ['Email', 'dana@', 'Enter an email like name@example.com.'],
  ['Map location', 'the big house', /^Paste a pair/],
])(
  'an invalid %s is refused beside its field',
  async (label, text, message) => {
    const { store } = await renderEditForm();
    fillField(label, text);

    await pressButton('Save client');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(getQueuedChanges(store)).toEqual([]);
  },
);

test('only the edited field is queued', async () => {
  const { store } = await renderEditForm();
  fillField('Email', 'dana@example.com');

  const changes = await saveAndListChanges(store);

  expect(changes.map(change => change.payload.changedFields)).toEqual([
    { email: 'dana@example.com' },
  ]);
});

test('a new address clears the coordinates', async () => {
  const { store } = await renderEditForm();
  fillField('Address', '9 Quarry Road');

  const [{ payload }] = await saveAndListChanges(store);

  expect(payload.changedFields).toEqual({
    address: '9 Quarry Road',
    lat: null,
    lng: null,
  });
});

test('a pasted maps link sets the coordinates', async () => {
  const { store } = await renderEditForm();
  fillField('Map location', 'https://maps.apple.com/?ll=40.1,-82.5');

  const [{ payload }] = await saveAndListChanges(store);

  expect(payload.changedFields).toMatchObject({ lat: 40.1, lng: -82.5 });
});

test('Use my location fills in the position', async () => {
  await renderNewForm({
    platform: {
      location: buildLocation({
        permission: 'granted',
        position: { lat: 40.1, lng: -82.5 },
      }),
    },
  });

  await pressButton('Use my location');

  expect(screen.getByLabelText('Map location')).toHaveDisplayValue(
    '40.1, -82.5',
  );
});

test("a refused location permission links to the phone's settings", async () => {
  await renderNewForm({
    platform: { location: buildLocation({ permission: 'denied' }) },
  });

  await pressButton('Use my location');

  expect(
    screen.getByRole('button', { name: 'Open phone settings' }),
  ).toBeOnTheScreen();
});

test('another address is queued with its access notes', async () => {
  const { store } = await renderEditForm();
  await pressButton('Add another address');
  fillField('Address', '6 School Lane');
  fillField('Access notes', 'Gate 4410');
  await pressButton('Done');

  expect(await saveAndListChanges(store)).toMatchObject([
    {
      table: 'client_addresses',
      op: 'insert',
      payload: {
        clientId: client.id,
        address: '6 School Lane',
        accessNotes: 'Gate 4410',
      },
    },
  ]);
});

test('a known phone number links to its client', async () => {
  const { navigation } = await renderNewForm({ clients: [client] });
  fillField('Phone', '9375550142');

  await pressButton('Open Dana Reyes');

  expect(navigation.getCurrentRoute().params).toEqual({ clientId: client.id });
});

test('a full disk shows an error and keeps the form', async () => {
  const { store } = await renderNewForm();
  fillField('Name', 'Priya');
  store.storage.setIsFull(true);

  await pressButton('Save client');

  expect(await screen.findByText(/storage|space/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya');
});

test('going back with edits asks first', async () => {
  const { navigation } = await renderNewForm();
  fillField('Name', 'Priya');

  await act(async () => navigation.goBack());

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.CLIENT_FORM);
});

test('a technician edits only contact fields', async () => {
  await renderEditForm({ member: buildMember({ role: 'technician' }) });

  expect(screen.getByLabelText('Phone')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tags')).toBeNull();
});
