import {
  CARD_LOCATION,
  getHeading,
  openCollectPayment,
  openOnlyInvoice,
  startCardRead,
} from '../../browser/cardSteps';
import { createCardBusiness } from '../../stack/cardBusiness';

const buildScene = (name, card, arrange) => ({
  name,
  query: { card },
  location: CARD_LOCATION,
  prepare: async ({ stack }) => ({
    member: (await createCardBusiness(stack)).owner,
  }),
  arrange: ({ device, stack }) => arrange(device, stack),
});

const reachState = async (device, title) => {
  await openCollectPayment(device);
  await startCardRead(device);
  await getHeading(device, title).waitFor();
};

const buildStateScene = (name, card, title) =>
  buildScene(name, card, device => reachState(device, title));

const openRefundSheet = async device => {
  await reachState(device, 'Approved');
  await device.tap('Back');
  await device.tap(/^Card, Today/);
  await device.page.getByText('Refund card payment').click();
};

export default [
  buildScene('amount', 'none', openCollectPayment),
  buildScene('amount-refused', 'none', async device => {
    await openCollectPayment(device);
    await device.page.getByLabel('Amount to charge').fill('70');
    await startCardRead(device);
  }),
  buildScene('offline', 'none', async device => {
    await openOnlyInvoice(device);
    await device.setOffline(true);
    await device.page.getByText('Card payments need a connection.').waitFor();
  }),
  {
    ...buildScene('location-refused', 'none', async device => {
      await device.page.context().grantPermissions([]);
      await openCollectPayment(device);
      await getHeading(device, 'Card payments need your location').waitFor();
    }),
    location: undefined,
  },
  buildStateScene('preparing', 'preparing', 'Preparing'),
  buildStateScene('tap', 'none', 'Tap card'),
  buildScene('processing', 'approve', async device => {
    await device.page.route('**/read', () => {});
    await reachState(device, 'Processing');
  }),
  buildScene('reconnecting', 'approve', async device => {
    await device.page.route('**/read', route => route.abort());
    await reachState(device, 'Processing');
  }),
  buildStateScene('approved', 'approve', 'Approved'),
  buildStateScene('declined', 'decline', 'Declined'),
  buildScene('paid', 'approve', async device => {
    await reachState(device, 'Approved');
    await device.tap('Done');
  }),
  buildScene('refund', 'approve', openRefundSheet),
  buildScene('refund-failed', 'approve', async (device, stack) => {
    const { cardGateway } = stack.services;
    await openRefundSheet(device);
    await device.page.getByLabel('Reason').fill('Wrong invoice');
    cardGateway.setFault('refund', 'refused');
    await device.tap('Refund $60.00');
    await device.page.getByText('Refund failed').waitFor();
    cardGateway.clearFaults();
    await device.page.reload();
    await openOnlyInvoice(device);
    await device.page.getByText('Refund failed').scrollIntoViewIfNeeded();
  }),
];
