import { createExcessDeposit } from '../../dev/stack/excessDeposit';
import { expectHidden, expectVisible, openDevice } from './support';
import { createBillingBusiness } from './support/billing';

test("the owner records the refund of a deposit's excess", async () => {
  const { api, client, owner } = await createBillingBusiness();
  await createExcessDeposit(api, client, 15000);
  const device = await openDevice({ member: owner });
  await device.openTab('Invoices');
  await device.tap(/^Dana Reyes, INV-0001/);

  await device.tap('Record refund');
  await device.tap('Yes, record it');

  await expectVisible(device.page.getByText('$40.00 refund recorded.'));
  await expectHidden(device.page.getByText(/too much/));
  expect(await api.get('/dashboard')).toMatchObject({
    revenueCents: 11000,
    invoicedCents: 11000,
  });
});
