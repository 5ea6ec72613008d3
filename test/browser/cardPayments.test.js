import {
  CARD_LOCATION,
  getHeading,
  openCollectPayment,
  openOnlyInvoice,
  startCardRead,
} from '../../dev/browser/cardSteps';
import { createCardBusiness } from '../../dev/stack/cardBusiness';
import { waitUntil } from '../../dev/stack/network';
import { expectVisible, openDevice, stack } from './support';

const openCardDevice = (member, card) =>
  openDevice({ member, location: CARD_LOCATION, query: card && { card } });

const getLedgerAmounts = async business =>
  (await business.getLedger()).map(entry => entry.amountCents);

test('acceptance check 8: Declined card', async () => {
  const business = await createCardBusiness(stack, {
    unitPriceCents: 10_000,
    taxRate: 10,
  });
  await business.owner.api.post(`/invoices/${business.invoice.id}/payments`, {
    amountCents: 5000,
    method: 'cash',
  });
  const device = await openCardDevice(business.technician, 'decline');

  await openCollectPayment(device);
  await startCardRead(device);
  await expectVisible(getHeading(device, 'Declined'));
  await device.tap('Back');

  await expectVisible(getHeading(device, 'Payments'));
  await expectVisible(device.page.getByText('Declined', { exact: true }));
  await expectVisible(device.page.getByText(/Balance due.*\$60\.00/));
  expect(await business.getInvoice()).toMatchObject({
    paidCents: 5000,
    payments: [{ method: 'cash' }, { status: 'failed', amountCents: 6000 }],
  });
  expect(await getLedgerAmounts(business)).toEqual([]);
});

test('an owner takes part of the balance, shares the receipt and refunds it', async () => {
  const business = await createCardBusiness(stack);
  const device = await openCardDevice(business.owner);
  const { page, tap } = device;

  await openCollectPayment(device);
  await page.getByLabel('Amount to charge').fill('25');
  await startCardRead(device);
  await tap(/^Card that approves$/);
  await tap('Share receipt');
  await expectVisible(page.getByText(/Received: \$25\.00.*due: \$35\.00/s));
  await tap('Close');
  await tap('Done');
  await tap(/^Card, Today/);
  await page.getByText('Refund card payment').click();
  await page.getByLabel('Reason').fill('Wrong invoice');
  await tap('Refund $25.00');

  await expectVisible(page.getByText('Refunded', { exact: true }));
  expect(await getLedgerAmounts(business)).toEqual([2500, -2500]);
});

test('an app that is killed after the charge shows Approved when it reopens', async () => {
  const business = await createCardBusiness(stack);
  const device = await openCardDevice(business.technician, 'approve');
  // The request reaches the server, and its response never reaches the app.
  await device.page.route('**/read', route => route.fetch());

  await openCollectPayment(device);
  await startCardRead(device);
  await waitUntil(async () => (await business.getInvoice()).status === 'paid');
  await device.restart();

  await expectVisible(getHeading(device, 'Approved'));
  expect(await getLedgerAmounts(business)).toEqual([6000]);
});

test('a phone that loses its signal at the read waits, then charges once', async () => {
  const business = await createCardBusiness(stack);
  const device = await openCardDevice(business.technician);
  await openCollectPayment(device);
  await startCardRead(device);
  await expectVisible(device.page.getByRole('dialog'));

  await device.setOffline(true);
  await device.tap(/^Card that approves$/);
  await expectVisible(device.page.getByText(/^Waiting for a connection/));
  await device.setOffline(false);

  await expectVisible(getHeading(device, 'Approved'));
  expect(await getLedgerAmounts(business)).toEqual([6000]);
});

test('cash taken offline reaches the server before the card takes the rest', async () => {
  const business = await createCardBusiness(stack);
  const device = await openCardDevice(business.technician, 'approve');
  await openOnlyInvoice(device);

  await device.setOffline(true);
  await expectVisible(
    device.page.getByText('Card payments need a connection.'),
  );
  await device.tap('Record payment');
  await device.page.getByLabel('Amount', { exact: true }).fill('20');
  await device.tap('Save payment');
  await device.setOffline(false);
  await device.tap('Collect card');
  await startCardRead(device);

  await expectVisible(getHeading(device, 'Approved'));
  expect((await business.getInvoice()).status).toBe('paid');
  expect(await getLedgerAmounts(business)).toEqual([4000]);
});
