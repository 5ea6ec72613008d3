import { createBusiness } from '../../stack/accounts';
import { buildStepScene, fillSearch, fillText, openTab } from '../steps';

const searchClients = async ({ device, page }, query) => {
  await device.openTab('Clients');
  await page.getByRole('searchbox').fill(query);
};

const openClient = async (context, name = 'Dana Reyes') => {
  await searchClients(context, name);
  await context.device.tap(new RegExp(`^${name}`));
};

const openNewClient = async ({ device }) => {
  await device.openTab('Clients');
  await device.tap('New client');
};

const openPicker = async ({ device }) => {
  await device.tap('New job');
  await device.tap(/^Client, /);
};

const buildScene = (name, ...steps) =>
  buildStepScene(name, { member: 'owner' }, ...steps);

const prepareArchivedClient = async ({ stack }) => {
  const { owner } = await createBusiness(stack);
  const client = await owner.api.post('/clients', {
    name: 'Harborview Condominium Owners Association, Buildings A to F',
    email: 'facilities.management.office@harborviewcondominiums.example',
    address: '2090 Harbor View Drive, Suite 1400, Springfield, IL 62704',
    accessNotes:
      'Sign in at the gatehouse. The boiler room key is with the concierge.',
    tags: ['Commercial', 'Service plan', 'Net 30'],
    taxExempt: true,
    additionalAddresses: [
      { label: 'Pool house', address: '2110 Harbor View Drive' },
    ],
  });
  await owner.api.patch(`/clients/${client.id}`, { archived: true });
  return { member: owner };
};

const prepareDeletableClient = async ({ stack }) => {
  const { owner } = await createBusiness(stack);
  const client = await owner.api.post('/clients', { name: 'Dana Reyes' });
  return { member: owner, client };
};

const deleteOnServer = async ({ page, fixture }) => {
  await fixture.member.api.delete(`/clients/${fixture.client.id}`);
  await page.getByText('This client is no longer available.').waitFor();
};

export default [
  {
    ...buildScene('empty', ({ device }) => device.openTab('Clients')),
    member: 'emptyOwner',
  },
  buildScene('list', openTab('Clients')),
  {
    ...buildScene('list-technician', openTab('Clients')),
    member: 'technician',
  },
  buildScene('no-results', context => searchClients(context, 'zzz')),
  buildScene('detail', openClient),
  buildScene('detail-history', openClient, ({ page }) =>
    page.getByRole('heading', { name: 'Invoices' }).scrollIntoViewIfNeeded(),
  ),
  { ...buildScene('detail-technician', openClient), member: 'technician' },
  {
    ...buildScene('detail-archived', context =>
      openClient(context, 'Harborview'),
    ),
    prepare: prepareArchivedClient,
  },
  {
    ...buildScene('removed', openClient, deleteOnServer),
    prepare: prepareDeletableClient,
  },
  {
    ...buildScene('delete', openClient, 'More actions', 'Delete client'),
    prepare: prepareDeletableClient,
  },
  buildScene('location-refused', openNewClient, 'Use my location', ({ page }) =>
    page
      .getByRole('button', { name: 'Open phone settings' })
      .scrollIntoViewIfNeeded(),
  ),
  buildScene('archive', openClient, 'More actions', 'Archive client'),
  buildScene('menu', openClient, 'More actions'),
  buildScene(
    'form-errors',
    openNewClient,
    ({ page, seed }) =>
      page
        .getByRole('textbox', { name: 'Phone' })
        .fill(seed.clients.find(client => client.phone).phone),
    'Save client',
  ),
  buildScene('form-end', openClient, 'Edit client', ({ page }) =>
    page.getByText('New invoices start at').scrollIntoViewIfNeeded(),
  ),
  buildScene('form-address', openNewClient, 'Add another address'),
  buildScene('picker', openPicker),
  buildScene('picker-no-results', openPicker, fillSearch('Zimmer')),
  buildScene('picker-new', openPicker, 'New client'),
  buildScene('discard', openNewClient, fillText('Name', 'Jo'), 'Back'),
];
