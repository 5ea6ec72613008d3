import { createId } from '../src/Core/changes';
import { deriveEstimate } from '../src/Core/estimateRules';
import { deriveInvoice } from '../src/Core/invoiceRules';

export const ORGANISATION_ID = '00000000-0000-4000-8000-000000000001';

const TIMESTAMP = '2027-03-09T15:00:00Z';

// Above the sequences that a test store allocates.
let lastSequence = 1000;

const buildCommonFields = () => ({
  id: createId(),
  orgId: ORGANISATION_ID,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const buildOrganisation = overrides => ({
  id: ORGANISATION_ID,
  name: 'Northside Heating',
  currency: 'USD',
  currencyDigits: 2,
  country: 'US',
  defaultTaxRate: 10,
  timezone: 'America/Chicago',
  cardAcceptanceEnabled: false,
  paymentAccountId: null,
  address: null,
  phone: null,
  email: null,
  licenceNumber: null,
  paymentTermsDays: 14,
  paymentInstructions: '',
  serviceTypes: ['Repair', 'Maintenance', 'Installation'],
  overdueRemindersEnabled: false,
  visitRemindersEnabled: false,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildMember = overrides => ({
  id: createId(),
  orgId: ORGANISATION_ID,
  authUserId: createId(),
  name: 'Morgan Ellis',
  email: 'morgan@northside.example',
  phone: null,
  role: 'owner',
  tapToPayEligible: false,
  active: true,
  ...overrides,
});

export const buildClient = overrides => ({
  ...buildCommonFields(),
  name: 'Dana Reyes',
  phone: null,
  email: null,
  address: null,
  lat: null,
  lng: null,
  accessNotes: '',
  tags: [],
  notes: '',
  taxExempt: false,
  archived: false,
  additionalAddresses: [],
  ...overrides,
});

export const buildClientAddress = overrides => ({
  id: createId(),
  label: 'Rental',
  address: '77 Alder Court',
  accessNotes: '',
  lat: null,
  lng: null,
  ...overrides,
});

export const buildLineItem = overrides => ({
  id: createId(),
  description: 'Labor',
  quantity: 1,
  unitPriceCents: 10000,
  taxable: true,
  sort: 0,
  ...overrides,
});

const addParentToLines = (parentType, record) => ({
  ...record,
  lineItems: record.lineItems.map(lineItem => ({
    ...lineItem,
    parentType,
    parentId: record.id,
  })),
});

export const buildJob = overrides =>
  addParentToLines('job', {
    ...buildCommonFields(),
    clientId: createId(),
    assigneeId: null,
    title: 'No heat upstairs',
    description: '',
    serviceType: 'Repair',
    address: '418 Juniper Lane',
    accessNotes: '',
    lat: null,
    lng: null,
    startAt: '2027-03-09T16:00:00Z',
    endAt: '2027-03-09T17:00:00Z',
    status: 'scheduled',
    startedAt: null,
    completedAt: null,
    statusChangedAt: null,
    statusChangedBy: null,
    invoiceId: null,
    invoiceWaived: false,
    seriesId: null,
    recurrence: null,
    occurrenceDate: null,
    individuallyMoved: false,
    estimateId: null,
    lineItems: [],
    notes: [],
    photos: [],
    ...overrides,
  });

export const buildPhoto = overrides => ({
  id: createId(),
  jobId: createId(),
  uploadedBy: createId(),
  contentType: 'image/jpeg',
  width: 1600,
  height: 1200,
  createdAt: TIMESTAMP,
  ...overrides,
});

export const buildPayment = overrides => ({
  id: createId(),
  invoiceId: createId(),
  amountCents: 5000,
  method: 'cash',
  reference: null,
  processorRef: null,
  status: 'succeeded',
  receivedAt: TIMESTAMP,
  recordedBy: createId(),
  recordedAt: TIMESTAMP,
  reversalReason: null,
  reversedAt: null,
  reversedBy: null,
  ...overrides,
});

const buildDocumentFields = () => ({
  ...buildCommonFields(),
  clientId: createId(),
  jobId: null,
  status: 'sent',
  issueDate: '2027-03-09',
  taxRate: 10,
  discountCents: 0,
  message: '',
  publicToken: null,
  lineItems: [buildLineItem()],
});

/** Returns a sent invoice of 110.00. Totals and status follow the lines and payments unless they are overridden. */
export const buildInvoice = (overrides = {}) => {
  const invoice = {
    ...deriveInvoice({
      ...buildDocumentFields(),
      number: 'INV-0001',
      invoiceType: 'standard',
      dueDate: '2027-03-23',
      depositCreditCents: 0,
      payments: [],
      emails: [],
      ...overrides,
    }),
    ...overrides,
  };
  return addParentToLines('invoice', {
    ...invoice,
    payments: invoice.payments.map(payment => ({
      ...payment,
      invoiceId: invoice.id,
    })),
  });
};

/** Returns a sent estimate of 110.00. */
export const buildEstimate = overrides =>
  addParentToLines(
    'estimate',
    deriveEstimate({
      ...buildDocumentFields(),
      number: 'EST-0001',
      title: 'Replace furnace',
      expiryDate: null,
      signerName: null,
      signaturePath: null,
      decidedAt: null,
      addedToJobAt: null,
      ...overrides,
    }),
  );

export const buildUnappliedPayment = overrides => ({
  id: createId(),
  invoiceId: null,
  clientId: null,
  amountCents: 5000,
  method: 'cash',
  reference: null,
  receivedAt: TIMESTAMP,
  recordedBy: createId(),
  reason: "That's more than the balance due.",
  ...overrides,
});

export const buildPriceBookItem = overrides => ({
  id: createId(),
  description: 'Flame sensor',
  unitPriceCents: 1000,
  taxable: true,
  updatedAt: TIMESTAMP,
  ...overrides,
});

/** Returns `change`, from src/Core/changes, as the queue holds it. */
export const buildPendingChange = (change, overrides) => ({
  ...change,
  sequence: ++lastSequence,
  label: 'No heat upstairs · Dana Reyes',
  status: 'pending',
  attempts: 0,
  ...overrides,
});
