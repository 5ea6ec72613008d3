import { createBusiness } from '../../stack/accounts';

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

/** A scene of the owner that runs each step in turn; a string or a pattern taps that button. */
const buildScene = (name, ...steps) => ({
  name,
  member: 'owner',
  arrange: async context => {
    for (const step of steps) {
      await (typeof step === 'function'
        ? step(context)
        : context.device.tap(step));
    }
  },
});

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

/** Runs in the page. Overwrites every cached client with invalid JSON. */
const corruptCachedClients = async () => {
  const getResult = request =>
    new Promise(resolve => {
      request.onsuccess = () => resolve(request.result);
    });
  for (const { name } of await window.indexedDB.databases()) {
    const database = await getResult(window.indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    const store = database
      .transaction(storeName, 'readwrite')
      .objectStore(storeName);
    for (const key of await getResult(store.getAllKeys())) {
      if (key.startsWith('clients/')) {
        await getResult(store.put('{', key));
      }
    }
  }
};

/** An unreadable cache and an unanswered sync keep the list in its first load. */
const stallFirstLoad = async ({ device, page }) => {
  await page.route(/\/sync(\?|$)/, () => {});
  await page.evaluate(corruptCachedClients);
  await device.restart();
  await device.openTab('Clients');
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
};

export default [
  {
    ...buildScene(
      'loading',
      context => searchClients(context, 'Dana'),
      stallFirstLoad,
    ),
    prepare: prepareDeletableClient,
  },
  {
    ...buildScene('empty', ({ device }) => device.openTab('Clients')),
    member: 'emptyOwner',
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
  buildScene('picker-new', openPicker, 'New client'),
  buildScene('search', 'Search', ({ page }) =>
    page.getByRole('searchbox').fill('dana'),
  ),
];
