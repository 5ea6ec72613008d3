import { addLineItem } from '../../dev/browser/jobActions';
import { drawSignature } from '../../dev/browser/signature';
import { expectVisible, openDevice } from './support';
import {
  createBillingBusiness,
  expectFigures,
  LINE_ITEMS,
  openDashboard,
} from './support/billing';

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

  await tap('New estimate');
  await tap(/^Client/);
  await tap(/^Dana Reyes/);
  await page.getByLabel('Title').fill('Replace furnace');
  await addLineItem(device, {
    description: 'Furnace',
    quantity: '1',
    unitPrice: '1,000.00',
  });
  await tap('Save estimate');
  await tap('Get signature');
  await drawSignature(page);
  await tap('Approve $1,100.00');
  await tap('Create job');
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

test('an estimate that a technician adds to the job keeps its discount after a line is edited', async () => {
  const { api, client, addMember } = await createBillingBusiness();
  const technician = await addMember({ name: 'Sam Okafor' });
  const job = await api.post('/jobs', {
    clientId: client.id,
    assigneeId: technician.id,
    title: 'No heat upstairs',
    startAt: new Date(Date.now() - 3_600_000).toISOString(),
    endAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  const estimate = await api.post('/estimates', {
    clientId: client.id,
    jobId: job.id,
    lineItems: LINE_ITEMS,
    discountCents: 2000,
  });
  await api.patch(`/estimates/${estimate.id}`, {
    status: 'approved',
    signerName: 'Dana Reyes',
  });
  const { page, tap } = await openDevice({ member: technician });
  await page.getByRole('button', { name: 'No heat upstairs' }).click();
  await tap(/^EST-0001/);

  await tap('Add to this job');
  await tap(/^Labor/);
  await page.getByLabel('Quantity').fill('3');
  await tap('Save line');
  await tap('Start job');
  await tap('Complete job');
  await tap('Create invoice');

  await expectVisible(page.getByRole('heading', { name: 'INV-0001' }));
  await expectFigures(page, 'Balance due $137.50');
  expect((await api.get(`/estimates/${estimate.id}`)).addedToJobAt).toEqual(
    expect.any(String),
  );
});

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
