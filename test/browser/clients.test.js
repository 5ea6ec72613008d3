import { createBusiness } from '../../dev/stack/accounts';
import { waitUntil } from '../../dev/stack/network';
import { expectHidden, expectVisible, openDevice, stack } from './support';

const waitForClients = (member, condition) =>
  waitUntil(
    async () => {
      const { items } = await member.api.get('/clients');
      return condition(items) && items;
    },
    { description: 'the clients on the server' },
  );

const openClients = async (member, options) => {
  const device = await openDevice({ member, ...options });
  await device.openTab('Clients');
  return device;
};

const fillFields = async (scope, values) => {
  for (const [name, value] of Object.entries(values)) {
    await scope.getByRole('textbox', { name, exact: true }).fill(value);
  }
};

test('a client added offline, with two addresses and a location, reaches the server', async () => {
  const { owner } = await createBusiness(stack);
  const location = { lat: 39.925, lng: -83.8 };
  const { page, tap, setOffline } = await openClients(owner, { location });
  await expectVisible(page.getByText('Add your first client.'));
  await setOffline(true);

  await tap('New client');
  await fillFields(page, {
    Name: 'Dana Reyes',
    Address: '418 Juniper Lane',
    Tags: 'Landlord, Service plan',
  });
  await tap('Use my location');
  await tap('Add another address');
  await fillFields(page.getByRole('dialog', { name: 'Add address' }), {
    Address: '77 Alder Court',
    'Access notes': 'Gate 4410',
  });
  await tap('Done');
  await tap('Save client');
  await expectVisible(page.getByText('Not synced yet'));
  await setOffline(false);

  expect(
    await waitForClients(owner, clients => clients.length > 0),
  ).toMatchObject([
    {
      name: 'Dana Reyes',
      ...location,
      tags: ['Landlord', 'Service plan'],
      additionalAddresses: [
        { address: '77 Alder Court', accessNotes: 'Gate 4410' },
      ],
    },
  ]);
});

test('a phone number in any form finds its client offline', async () => {
  const { owner } = await createBusiness(stack);
  await owner.api.post('/clients', {
    name: 'Dana Reyes',
    phone: '(937) 555-0142',
  });
  await owner.api.post('/clients', { name: 'Tom Whitaker' });
  const { page, setOffline } = await openClients(owner);
  await expectVisible(page.getByText('Tom Whitaker'));
  await setOffline(true);

  for (const query of ['9375550142', '+1 937 555 0142', '555-0142']) {
    await page.getByRole('searchbox').fill(query);

    await expectHidden(page.getByText('Tom Whitaker'));
    await expectVisible(page.getByText('Dana Reyes'));
  }
});

test('a client is archived, restored and deleted', async () => {
  const { owner } = await createBusiness(stack);
  await owner.api.post('/clients', { name: 'Dana Reyes' });
  const { page, tap } = await openClients(owner);
  await tap('Dana Reyes');

  await tap('More actions');
  await tap('Archive client');
  await tap(/^Archive$/);
  await waitForClients(owner, ([client]) => client.archived);
  await tap('Restore client');
  await waitForClients(owner, ([client]) => !client.archived);
  await tap('More actions');
  await tap('Delete client');
  await tap(/^Delete$/);

  await waitForClients(owner, clients => clients.length === 0);
  await expectVisible(page.getByText('Add your first client.'));
});

test('going back from an edited form asks first, with animations on', async () => {
  const { owner } = await createBusiness(stack);
  const { page, tap } = await openClients(owner, {
    reducedMotion: 'no-preference',
  });
  await tap('New client');
  await fillFields(page, { Name: 'Dana Reyes' });

  await tap('Back');
  await tap('Keep editing');
  await expectHidden(page.getByText('Discard changes?'));
  await tap('Back');
  await tap('Discard');

  await expectHidden(page.getByRole('button', { name: 'Save client' }));
  await expectVisible(page.getByText('Add your first client.'));
});
