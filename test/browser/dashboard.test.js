import { expectVisible, openDevice } from './support';
import {
  createBillingBusiness,
  expectFigures,
  LINE_ITEMS,
  openDashboard,
} from './support/billing';

test('acceptance check 12: Dashboard with no data', async () => {
  const business = await createBillingBusiness();
  const device = await openDevice({ member: business.owner });

  await openDashboard(device);

  await expectVisible(device.page.getByText('No revenue in this range'));
  await expectFigures(
    device.page,
    'Revenue collected $0.00',
    'Invoiced $0.00',
    'Outstanding $0.00',
    'Jobs completed 0',
    'Average invoice $0.00',
  );
});

test('the Dashboard follows a payment live and keeps it through an offline restart', async () => {
  const { api, client, owner } = await createBillingBusiness();
  const device = await openDevice({ member: owner });
  await openDashboard(device);
  await expectFigures(device.page, 'Revenue collected $0.00');

  const invoice = await api.post('/invoices', {
    clientId: client.id,
    lineItems: LINE_ITEMS,
  });
  await api.post(`/invoices/${invoice.id}/payments`, {
    amountCents: 5000,
    method: 'cash',
  });

  await expectFigures(device.page, 'Revenue collected $50.00');
  await device.setOffline(true);
  await device.restart();
  await openDashboard(device);
  await expectFigures(
    device.page,
    'Revenue collected $50.00',
    'Outstanding $60.00',
  );
  await expectVisible(device.page.getByText(/^Last updated/));
});
