import { createBusiness } from '../../../dev/stack/accounts';
import { expectVisible, stack } from '.';

/** 100.00 before tax. */
export const LINE_ITEMS = [
  { description: 'Labor', quantity: 2, unitPriceCents: 4500 },
  { description: 'Flame sensor', quantity: 1, unitPriceCents: 1000 },
];

/** Returns a business with a default tax rate of 10%, its owner's `api`, and the client Dana Reyes. */
export const createBillingBusiness = async options => {
  const business = await createBusiness(stack, options);
  const { api } = business.owner;
  await api.patch('/organisation', { defaultTaxRate: 10 });
  const client = await api.post('/clients', {
    name: 'Dana Reyes',
    email: 'dana@client.example',
  });
  return { ...business, api, client };
};

/** Fills and saves the line item sheet of the open editor. */
export const addLineItem = async (
  { page, tap },
  description,
  quantity,
  price,
) => {
  await tap('Add line item');
  const sheet = page.getByRole('dialog', { name: 'New line item' });
  await sheet.getByLabel('Description').fill(description);
  await sheet.getByLabel('Quantity').fill(quantity);
  await sheet.getByLabel('Unit price').fill(price);
  await sheet.getByRole('button', { name: 'Add line', exact: true }).click();
};

/** Waits for each label and amount, as a screen reader reads them: "Total $110.00". */
export const expectFigures = async (page, ...names) => {
  for (const name of names) {
    await expectVisible(page.getByRole('group', { name }));
  }
};

export const openDashboard = async ({ openTab, tap }) => {
  await openTab('More');
  await tap(/^Dashboard/);
};
