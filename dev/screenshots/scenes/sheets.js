import { prepareBillingMember } from '../billingBusiness';
import { createSingleJobBusiness } from '../singleJobBusiness';
import {
  buildStepScene,
  fillSearch,
  goOffline,
  openFromMore,
  openTab,
} from '../steps';

const buildScene = (name, ...steps) =>
  buildStepScene(name, { prepare: prepareBillingMember('owner') }, ...steps);

const OPEN_ESTIMATE = [...openFromMore('Estimates'), /^Marcus Oyelaran, EST/];
const OPEN_UNAPPLIED = [/^Needs attention/, /^1 unapplied payment/];
const OPEN_SERVICE_TYPES = [...openFromMore('Settings'), 'Service types'];
const OPEN_INVOICE = [openTab('Invoices'), /^Dana Reyes, INV/];

/** The approved estimate's lines differ from those of its job, which has no invoice. */
const prepareRevisedEstimate = async context => {
  const { owner, client, job, invoice } =
    await createSingleJobBusiness(context);
  await owner.api.patch(`/invoices/${invoice.id}`, { status: 'void' });
  const estimate = await owner.api.post('/estimates', {
    clientId: client.id,
    jobId: job.id,
    lineItems: [
      { description: 'New furnace', quantity: 1, unitPriceCents: 420_000 },
    ],
  });
  await owner.api.patch(`/estimates/${estimate.id}`, {
    status: 'approved',
    signerName: client.name,
  });
  return { member: owner };
};

export default [
  buildStepScene(
    'replace-lines',
    { prepare: prepareRevisedEstimate },
    openFromMore('Estimates'),
    /EST-0002/,
    'Add to this job',
  ),
  buildScene('estimate-menu', OPEN_ESTIMATE, 'More actions'),
  buildScene(
    'estimate-decline',
    OPEN_ESTIMATE,
    'More actions',
    'Mark declined',
  ),
  buildScene('payment', OPEN_INVOICE, 'Record payment'),
  buildScene('payment-menu', OPEN_INVOICE, /^Cash/),
  buildScene('dismiss-payment', OPEN_UNAPPLIED, /^Dismiss/),
  buildScene(
    'apply-no-results',
    OPEN_UNAPPLIED,
    /^Apply/,
    fillSearch('Zimmer'),
  ),
  buildScene(
    'apply-confirmation',
    OPEN_UNAPPLIED,
    /^Apply/,
    /^Dana Reyes, INV/,
  ),
  buildScene('service-type-menu', OPEN_SERVICE_TYPES, /^Maintenance/),
  buildScene('service-type', OPEN_SERVICE_TYPES, 'Add service type', /^Save/),
  buildScene('delete-item', openFromMore('Price book'), /^Labor/, 'Delete'),
  buildScene(
    'line-suggestions',
    [goOffline, 'New job', 'Add line item'],
    ({ page }) => page.getByRole('dialog').getByLabel('Description').fill('f'),
  ),
  buildScene(
    'attach-no-results',
    openFromMore('Assistant'),
    'Attach a job',
    fillSearch('zebra'),
  ),
];
