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
