import { createBusiness } from '../../stack/accounts';
import { BUSINESS_DETAILS } from '../../seed/catalogue';

const LINE_ITEMS = [
  {
    description: 'Replace flame sensor and igniter',
    quantity: 1,
    unitPriceCents: 18900,
  },
  { description: 'Labor', quantity: 2.5, unitPriceCents: 9500, taxable: false },
  { description: 'Pleated filter, 16 × 25', quantity: 2, unitPriceCents: 1450 },
];

/** Creates a document at `resourcePath`, sends it, then lets `advance(api, path)` change it. */
const openDocument = (resourcePath, advance, submit) => ({
  isWebsite: true,
  prepare: async ({ stack }) => {
    const { api } = (await createBusiness(stack)).owner;
    await api.patch('/organisation', BUSINESS_DETAILS);
    const client = await api.post('/clients', {
      name: 'Dana Reyes',
      address: '418 Maple Avenue, Oak Park',
    });
    const { id } = await api.post(resourcePath, {
      clientId: client.id,
      lineItems: LINE_ITEMS,
      discountCents: 2500,
      message: 'Parts and labor are guaranteed for one year.',
    });
    const path = `${resourcePath}/${id}`;
    const { publicToken } = await api.patch(path, { status: 'sent' });
    await advance?.(api, path);
    return { url: `${stack.url}/documents/${publicToken}` };
  },
  arrange: async ({ page, fixture }) => {
    await page.goto(fixture.url);
    await submit?.(page);
  },
});

const scenes = {
  invoice: openDocument('/invoices', (api, path) =>
    api.post(`${path}/payments`, {
      amountCents: 20000,
      method: 'check',
      reference: '1042',
    }),
  ),
  void: openDocument('/invoices', (api, path) =>
    api.patch(path, { status: 'void' }),
  ),
  estimate: openDocument('/estimates'),
  'estimate-error': openDocument('/estimates', undefined, async page => {
    await page.getByLabel('Your full name').fill(' ');
    await page.getByRole('button', { name: 'Approve' }).click();
    await page.getByText("I don't want to go ahead").click();
  }),
  approved: openDocument('/estimates', (api, path) =>
    api.patch(path, {
      status: 'approved',
      signerName: 'Dana Reyes',
      signaturePath:
        'M60 190L90 50L150 70L165 130L70 185M200 170L230 120L245 175L290 120L305 172L360 110L380 170L540 130',
    }),
  ),
};

export default Object.entries(scenes).map(([name, scene]) => ({
  name,
  ...scene,
}));
