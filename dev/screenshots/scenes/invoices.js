import { prepareBillingMember } from '../billingBusiness';

const prepareOwner = prepareBillingMember('owner');
const prepareTechnician = prepareBillingMember('technician');

const searchInvoices = async (device, query) => {
  await device.openTab('Invoices');
  await device.tap('Search invoices');
  await device.page.getByRole('searchbox').fill(query);
};

const openInvoice = async (device, clientName) => {
  await searchInvoices(device, clientName);
  await device.tap(new RegExp(`^${clientName}, INV`));
};

const buildDetailScene = (name, prepare, clientName, arrangeDetail) => ({
  name,
  prepare,
  arrange: async ({ device, page }) => {
    await openInvoice(device, clientName);
    await arrangeDetail?.(device, page);
  },
});

const openUnappliedPayments = async ({ device }) => {
  await device.tap(/^Needs attention/);
  await device.tap(/^1 unapplied payment/);
};

export default [
  {
    name: 'list',
    prepare: prepareOwner,
    arrange: ({ device }) => device.openTab('Invoices'),
  },
  {
    name: 'list-overdue-technician',
    member: 'technician',
    arrange: async ({ device }) => {
      await device.openTab('Invoices');
      await device.tap(/^Overdue/, 'radio');
    },
  },
  {
    name: 'list-empty',
    member: 'emptyOwner',
    arrange: ({ device }) => device.openTab('Invoices'),
  },
  {
    name: 'list-no-results',
    prepare: prepareOwner,
    arrange: ({ device }) => searchInvoices(device, 'Zimmer'),
  },
  buildDetailScene('partially-paid', prepareTechnician, 'Dana Reyes'),
  buildDetailScene('draft-technician', prepareTechnician, 'Elena Brandt'),
  buildDetailScene('overdue', prepareOwner, 'Tom Whitaker'),
  buildDetailScene('paid', prepareOwner, 'Priya Natarajan'),
  buildDetailScene('void', prepareOwner, 'Hassan Karimi'),
  buildDetailScene('menu', prepareOwner, 'Tom Whitaker', device =>
    device.tap('More actions'),
  ),
  buildDetailScene(
    'payment-refused',
    prepareOwner,
    'Dana Reyes',
    async (device, page) => {
      await device.tap('Record payment');
      await device.tap('Check', 'radio');
      await page.getByLabel('Amount').fill('700');
      await device.tap('Save payment');
    },
  ),
  buildDetailScene(
    'payment-offline',
    prepareTechnician,
    'Dana Reyes',
    async (device, page) => {
      await device.setOffline(true);
      await device.tap('Record payment');
      await page.getByLabel('Amount').fill('20');
      await device.tap('Save payment');
    },
  ),
  buildDetailScene('reversal', prepareOwner, 'Dana Reyes', async device => {
    await device.tap(/^Cash/);
    await device.tap('Reverse payment');
    await device.tap('Entered by mistake', 'checkbox');
  }),
  buildDetailScene('editor', prepareOwner, 'Elena Brandt', device =>
    device.tap('Edit invoice'),
  ),
  buildDetailScene(
    'editor-restored',
    prepareOwner,
    'Lena Fischer',
    async (device, page) => {
      await device.tap('Edit invoice');
      await page.getByRole('textbox', { name: 'Discount' }).fill('20');
      await page.getByLabel('Message to client').fill('Thank you!');
      await device.tap('Use the usual terms');
      await device.restart();
      await openInvoice(device, 'Lena Fischer');
      await device.tap('Edit invoice');
    },
  ),
  buildDetailScene(
    'editor-due-date',
    prepareOwner,
    'Lena Fischer',
    async (device, page) => {
      await device.tap('Edit invoice');
      await page.getByLabel('Message to client').scrollIntoViewIfNeeded();
    },
  ),
  buildDetailScene('approved-discount', prepareOwner, 'Lena Fischer'),
  buildDetailScene('due-date', prepareOwner, 'Tom Whitaker', async device => {
    await device.tap('More actions');
    await device.tap('Change due date');
  }),
  buildDetailScene(
    'void-confirmation',
    prepareOwner,
    'Tom Whitaker',
    async device => {
      await device.tap('More actions');
      await device.tap(/^Void and copy/);
    },
  ),
  buildDetailScene('new-line', prepareOwner, 'Elena Brandt', async device => {
    await device.tap('Edit invoice');
    await device.tap('Add line item');
  }),
  {
    name: 'editor-errors',
    member: 'emptyOwner',
    arrange: async ({ device }) => {
      await device.openTab('Invoices');
      await device.tap('New invoice');
      await device.tap('Save invoice');
    },
  },
  { name: 'unapplied', prepare: prepareOwner, arrange: openUnappliedPayments },
  {
    name: 'unapplied-empty',
    prepare: prepareOwner,
    arrange: async ({ device }) => {
      await openUnappliedPayments({ device });
      await device.setOffline(true);
      await device.tap(/^Dismiss/);
      await device.tap('Recorded twice', 'checkbox');
      await device.tap(/^Dismiss payment$/);
    },
  },
  {
    name: 'unapplied-apply',
    prepare: prepareOwner,
    arrange: async ({ device }) => {
      await openUnappliedPayments({ device });
      await device.tap(/^Apply/);
    },
  },
];
