import { randomUUID } from 'node:crypto';
import { faker } from '@faker-js/faker/locale/en';
import { HOUR_MS } from '../../../src/Core/dates';
import { buildJobTimes } from '../../../src/Core/jobTimes';
import { JOB_TEMPLATES } from '../../seed/catalogue';
import { generateClients } from '../../seed/generateClients';
import { createBusiness } from '../../stack/accounts';
import { buildInsertChange, sendChanges } from '../../stack/changes';
import { buildStepScene, fillSearch, openFromMore, openTab } from '../steps';

const ROW_COUNT = 1000;

const buildInsert = (table, fields) =>
  buildInsertChange(table, { id: randomUUID(), ...fields });

const buildClientChanges = (client, index) => {
  const { title, lineItems } = faker.helpers.objectValue(JOB_TEMPLATES);
  const work = { clientId: client.id, lineItems };
  const times = buildJobTimes(Date.now() + index * HOUR_MS);
  return [
    buildInsertChange('clients', client),
    buildInsert('jobs', { ...work, ...times, title }),
    buildInsert('invoices', work),
    buildInsert('estimates', { ...work, title }),
    buildInsert('price_book_items', {
      description: `Replacement part ${index + 1}`,
      unitPriceCents: 500 + index * 25,
    }),
  ];
};

const createOwner = async ({ stack, seed: { timezone } }) => {
  const { owner } = await createBusiness(stack, { timezone });
  const clients = generateClients(faker, ROW_COUNT);
  await sendChanges(owner.api, clients.flatMap(buildClientChanges));
  return owner;
};

let ownerPromise;
const prepare = async context => ({
  member: await (ownerPromise ??= createOwner(context)),
});

const waitForFirstSync = async ({ page }) => {
  await page.getByText('jobs done').waitFor();
  await page
    .getByRole('button', { name: /^Loading your records/ })
    .waitFor({ state: 'hidden' });
};

const scrollDown = async ({ page }) => {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 20_000);
};

const buildScene = (name, ...steps) =>
  buildStepScene(name, { prepare }, waitForFirstSync, ...steps);

export default [
  buildScene('clients', openTab('Clients'), scrollDown),
  buildScene('jobs', openFromMore('Jobs')),
  buildScene('invoices', openTab('Invoices')),
  buildScene('estimates', openFromMore('Estimates')),
  buildScene('price-book', openFromMore('Price book')),
  buildScene('search', 'Search', fillSearch('springfield')),
];
