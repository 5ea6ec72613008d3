import { expectVisible, openDevice } from './support';
import {
  addLineItem,
  createBillingBusiness,
  expectFigures,
  LINE_ITEMS,
  openDashboard,
} from './support/billing';

const drawSignature = async page => {
  const pad = page.getByRole('img', { name: /^Signature pad/ });
  await pad.hover({ position: { x: 40, y: 80 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 30, { steps: 5 });
  await page.mouse.move(x + 240, y + 90, { steps: 5 });
  await page.mouse.up();
};

const takeFullPayment = async ({ page, tap }, expectedBalance) => {
  await expectFigures(page, expectedBalance);
  await tap('Take payment');
  await tap('Save payment');
  await expectVisible(page.getByRole('button', { name: 'Share receipt' }));
};

test('Deposit: an estimate is signed offline, booked, paid in two parts and counted once', async () => {
  const { api, owner } = await createBillingBusiness();
  const device = await openDevice({ member: owner });
  const { page, tap } = device;
  await device.openTab('More');
  await tap(/^Estimates/);
  await device.setOffline(true);

  await tap('Create an estimate');
  await tap(/^Client/);
  await tap(/^Dana Reyes/);
  await page.getByLabel('Title').fill('Replace furnace');
  await addLineItem(device, 'Furnace', '1', '1,000.00');
  await tap('Save estimate');
  await tap('Get signature');
  await drawSignature(page);
  await tap('Approve $1,100.00');
  await tap('Create job');
  await tap('Save job');
  await expectVisible(page.getByRole('button', { name: 'Start job' }));
  await tap('More actions');
  await tap('Request deposit');
  await page.getByLabel('Amount').fill('400');
  await tap('Create deposit');
  await takeFullPayment(device, 'Deposit due $400.00');
  await tap('Back');
  await tap('Start job');
  await tap('Complete job');
  await tap('Create invoice');
  await takeFullPayment(device, 'Balance due $700.00');
  await device.setOffline(false);
  await expectVisible(page.getByRole('heading', { name: 'INV-0002' }));
  await device.restart();
  await openDashboard(device);

  await expectFigures(
    page,
    'Revenue collected $1,100.00',
    /^Invoiced \$1,100\.00/,
    'Tax invoiced $100.00',
    'Outstanding $0.00',
    'Jobs completed 1',
  );
  expect((await api.get('/estimates')).items).toMatchObject([
    {
      status: 'approved',
      signerName: 'Dana Reyes',
      signaturePath: expect.stringMatching(/^M\d+ \d+( L\d+ \d+){3,}$/),
    },
  ]);
}, 120_000);

test("the shared link opens the client's page, and the owner sees the approval live", async () => {
  const { api, client, owner } = await createBillingBusiness();
  const estimate = await api.post('/estimates', {
    clientId: client.id,
    lineItems: LINE_ITEMS,
  });
  await api.patch(`/estimates/${estimate.id}`, { status: 'sent' });
  const { page, tap, openTab } = await openDevice({ member: owner });
  await openTab('Invoices');
  await tap('Estimates');
  await tap(/^Dana Reyes, EST-0001/);
  await tap('More actions');
  await tap(/^Share link/);
  const sharedText = await page.getByText(/\/documents\//).textContent();
  await tap('Close');

  const clientDevice = await openDevice({
    url: sharedText.match(/http\S+/)[0],
  });
  await clientDevice.page.getByRole('textbox').fill('Dana Reyes');
  await clientDevice.tap(/^Approve/);

  await expectFigures(page, 'Approved, Estimate total $110.00');
});
