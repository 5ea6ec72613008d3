import { addLineItem } from '../../dev/browser/jobActions';
import { waitUntil } from '../../dev/stack/network';
import { expectHidden, expectVisible, openDevice } from './support';
import {
  createBillingBusiness,
  expectFigures,
  LINE_ITEMS,
  openDashboard,
} from './support/billing';

const createInvoice = async ({ api, client }, status = 'sent') => {
  const draft = await api.post('/invoices', {
    clientId: client.id,
    lineItems: LINE_ITEMS,
  });
  return status === 'draft'
    ? draft
    : api.patch(`/invoices/${draft.id}`, { status });
};

const payCash = ({ api }, invoice, amountCents) =>
  api.post(`/invoices/${invoice.id}/payments`, { amountCents, method: 'cash' });

const openInvoice = async ({ owner }) => {
  const device = await openDevice({ member: owner });
  await device.openTab('Invoices');
  await device.tap(/^Dana Reyes, INV-0001/);
  return device;
};

const recordCash = async ({ page, tap }, amount) => {
  await tap('Record payment');
  await page.getByLabel('Amount').fill(amount);
  await tap('Save payment');
};

const waitForInvoices = ({ api }, isExpected) =>
  waitUntil(async () => {
    const { items } = await api.get('/invoices');
    return isExpected(items) && items;
  });

const createInvoiceOnPhone = async (device, lines, taxRate) => {
  await device.openTab('Invoices');
  await device.tap('New invoice');
  await device.tap(/^Client/);
  await device.tap(/^Dana Reyes/);
  for (const [description, quantity, unitPrice] of lines) {
    await addLineItem(device, { description, quantity, unitPrice });
  }
  await device.page.getByLabel('Tax rate (%)').fill(taxRate);
  await device.tap('Save invoice');
  await expectVisible(device.page.getByRole('heading', { name: 'INV-0001' }));
};

test('acceptance check 5: Invoice totals', async () => {
  const business = await createBillingBusiness();
  await business.api.patch('/organisation', { defaultTaxRate: 0 });
  const device = await openDevice({ member: business.owner });

  await createInvoiceOnPhone(
    device,
    [
      ['Labor', '2', '45.00'],
      ['Flame sensor', '1', '10.00'],
    ],
    '10',
  );

  await expectFigures(
    device.page,
    'Subtotal $100.00',
    'Tax (10%) $10.00',
    'Total $110.00',
  );
  expect((await business.api.get('/invoices')).items).toMatchObject([
    { subtotalCents: 10000, taxCents: 1000, totalCents: 11000 },
  ]);
});

test('acceptance check 6: Partial cash payment', async () => {
  const business = await createBillingBusiness();
  await createInvoice(business);
  const device = await openInvoice(business);

  await recordCash(device, '50.00');

  await expectFigures(device.page, 'Partially paid, Balance due $60.00');
  expect(
    await waitForInvoices(business, ([invoice]) => invoice.paidCents > 0),
  ).toMatchObject([{ status: 'partially_paid', paidCents: 5000 }]);
});

test('acceptance check 7: Overpayment refused', async () => {
  const business = await createBillingBusiness();
  const invoice = await createInvoice(business);
  await payCash(business, invoice, 5000);
  const device = await openInvoice(business);

  await recordCash(device, '70.00');

  await expectVisible(
    device.page.getByText("That's more than the $60.00 balance."),
  );
  expect(await business.api.get(`/invoices/${invoice.id}`)).toMatchObject({
    paidCents: 5000,
  });
});

test('a technician goes from an open job to paid in cash in 5 taps, offline', async () => {
  const business = await createBillingBusiness();
  const technician = await business.addMember({ name: 'Sam Okafor' });
  await business.api.post('/jobs', {
    clientId: business.client.id,
    assigneeId: technician.id,
    title: 'No heat upstairs',
    startAt: new Date(Date.now() - 3_600_000).toISOString(),
    endAt: new Date(Date.now() + 3_600_000).toISOString(),
    lineItems: LINE_ITEMS,
  });
  const { page, tap, setOffline } = await openDevice({ member: technician });
  await page.getByRole('button', { name: 'No heat upstairs' }).click();
  await setOffline(true);

  await tap('Start job');
  await tap('Complete job');
  await tap('Create invoice');
  await tap('Take payment');
  await tap('Save payment');

  await expectFigures(page, 'Paid, Balance due $0.00');
  await expectVisible(page.getByRole('heading', { name: 'Number pending' }));
  await setOffline(false);
  await expectVisible(page.getByRole('heading', { name: 'INV-0001' }));
  expect(
    await waitForInvoices(business, ([invoice]) => invoice.paidCents > 0),
  ).toMatchObject([{ status: 'paid', totalCents: 11000, paidCents: 11000 }]);
});

test('Send issues a draft and shares its PDF', async () => {
  const business = await createBillingBusiness();
  await createInvoice(business, 'draft');
  const { page, tap } = await openInvoice(business);

  await tap('Send');

  const link = page.getByRole('link', { name: 'INV-0001.pdf' });
  const content = await link.evaluate(async ({ href }) =>
    (await fetch(href)).text(),
  );
  expect(content).toMatch(/^%PDF-/);
  expect((await business.api.get('/invoices')).items[0].status).toBe('sent');
});

test('Missing glyph: Send says that the PDF cannot show a name', async () => {
  const business = await createBillingBusiness();
  const { api, client } = business;
  await createInvoice(business, 'draft');
  const { page, tap } = await openInvoice(business);
  await api.patch(`/clients/${client.id}`, { name: '王秀英' });

  await tap('Send');
  await tap('Close');

  await expectVisible(page.getByText(/show as boxes in the PDF/));
});

test('Email to client shows Sent once the mail is delivered', async () => {
  const business = await createBillingBusiness();
  await createInvoice(business, 'draft');
  const { page, tap } = await openInvoice(business);

  await tap('More actions');
  await tap(/^Email to client/);
  await tap('Send email');

  await expectVisible(
    page.getByRole('group', { name: /^dana@client.example.*Sent$/ }),
  );
});

test('Void and copy replaces a sent invoice with an equal draft', async () => {
  const business = await createBillingBusiness();
  await createInvoice(business);
  const { page, tap } = await openInvoice(business);

  await tap('More actions');
  await tap(/^Void and copy, /);
  await tap(/^Void and copy$/);

  await expectVisible(page.getByRole('heading', { name: 'INV-0002' }));
  expect((await business.api.get('/invoices')).items).toMatchObject([
    { status: 'draft', totalCents: 11000 },
    { status: 'void', totalCents: 11000 },
  ]);
});

test('Reversal: the invoice and the Dashboard lose the reversed 80.00', async () => {
  const business = await createBillingBusiness();
  const invoice = await business.api.post('/invoices', {
    clientId: business.client.id,
    taxRate: 0,
    lineItems: [{ description: 'Labor', quantity: 1, unitPriceCents: 20000 }],
  });
  await payCash(business, invoice, 12000);
  await payCash(business, invoice, 8000);
  const device = await openInvoice(business);

  await device.tap(/^Cash.*\$80\.00/);
  await device.tap('Reverse payment');
  await device.tap('Entered by mistake', 'checkbox');
  await device.tap('Reverse payment');

  await expectFigures(device.page, 'Partially paid, Balance due $80.00');
  await device.tap('Back');
  await openDashboard(device);
  await expectFigures(device.page, 'Revenue collected $120.00');
});

test('Decimal separator: a German phone types 89,50', async () => {
  const business = await createBillingBusiness({ currency: 'EUR' });
  const device = await openDevice({ member: business.owner, locale: 'de-DE' });

  await createInvoiceOnPhone(device, [['Wartung', '1,5', '89,50']], '7,5');

  await expectFigures(device.page, 'Total 144,32 €');
  expect((await business.api.get('/invoices')).items[0].totalCents).toBe(14432);
});

test('the owner applies an unapplied payment to another invoice', async () => {
  const business = await createBillingBusiness();
  const paidInvoice = await createInvoice(business);
  await createInvoice(business);
  const device = await openInvoice(business);
  await device.setOffline(true);
  await recordCash(device, '50.00');
  await payCash(business, paidInvoice, 11000);
  await device.tap('Back');
  await device.openTab('Today');
  await device.setOffline(false);

  await device.tap(/^Needs attention/);
  await device.tap(/^1 unapplied payment/);
  await device.tap(/^Apply \$50\.00/);
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Dana Reyes, INV-0002/ })
    .click();
  await device.tap('Apply payment');

  await expectHidden(device.page.getByRole('button', { name: /^Apply \$/ }));
  expect(
    await waitForInvoices(business, ([invoice]) => invoice.paidCents > 0),
  ).toMatchObject([{ paidCents: 5000 }, { paidCents: 11000 }]);
});
