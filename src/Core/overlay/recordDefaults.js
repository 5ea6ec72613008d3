// Each builder returns the record that the server creates for an insert's payload, less what only the server knows.

const buildCommonFields = ({ createdAt }, { organisation }) => ({
  orgId: organisation?.id,
  createdAt,
  updatedAt: createdAt,
});

export const buildLineItem = (fields, sort) => ({
  taxable: true,
  sort,
  ...fields,
});

const buildLineItems = (parentType, { id, lineItems = [] }) =>
  lineItems.map((lineItem, index) =>
    buildLineItem({ ...lineItem, parentType, parentId: id }, index),
  );

export const buildAddress = fields => ({
  label: '',
  accessNotes: '',
  lat: null,
  lng: null,
  ...fields,
});

export const buildClient = (change, context) => ({
  ...buildCommonFields(change, context),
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
  ...change.payload,
  additionalAddresses: (change.payload.additionalAddresses ?? []).map(
    buildAddress,
  ),
});

export const buildJob = (change, context) => {
  const { payload } = change;
  const addressSource =
    payload.address === undefined ? context.client : undefined;
  return {
    ...buildCommonFields(change, context),
    assigneeId: null,
    description: '',
    serviceType: '',
    address: addressSource?.address ?? '',
    accessNotes: addressSource?.accessNotes ?? '',
    lat: addressSource?.lat ?? null,
    lng: addressSource?.lng ?? null,
    status: 'scheduled',
    startedAt: null,
    completedAt: null,
    statusChangedAt: null,
    statusChangedBy: null,
    invoiceId: null,
    invoiceWaived: false,
    seriesId: payload.recurrence ? payload.id : null,
    recurrence: null,
    occurrenceDate: null,
    individuallyMoved: false,
    estimateId: null,
    notes: [],
    photos: [],
    ...payload,
    lineItems: buildLineItems('job', payload),
  };
};

const buildDocumentFields = (change, context) => ({
  ...buildCommonFields(change, context),
  number: null,
  jobId: null,
  status: 'draft',
  issueDate: null,
  taxRate: context.client?.taxExempt
    ? 0
    : (context.organisation?.defaultTaxRate ?? 0),
  discountCents: 0,
  message: '',
  publicToken: null,
});

export const buildInvoice = (change, context) => ({
  ...buildDocumentFields(change, context),
  invoiceType: 'standard',
  dueDate: null,
  depositCreditCents: 0,
  payments: [],
  emails: [],
  ...change.payload,
  lineItems: buildLineItems('invoice', change.payload),
});

export const buildEstimate = (change, context) => ({
  ...buildDocumentFields(change, context),
  title: '',
  expiryDate: null,
  signerName: null,
  signaturePath: null,
  decidedAt: null,
  addedToJobAt: null,
  ...change.payload,
  lineItems: buildLineItems('estimate', change.payload),
});

export const buildPriceBookItem = ({ payload, createdAt }) => ({
  taxable: true,
  updatedAt: createdAt,
  ...payload,
});

export const buildPayment = (fields, { createdAt }, memberId) => ({
  id: fields.id,
  invoiceId: fields.invoiceId,
  amountCents: fields.amountCents,
  method: fields.method,
  reference: fields.reference ?? null,
  receivedAt: fields.receivedAt ?? createdAt,
  recordedBy: fields.recordedBy ?? memberId,
  recordedAt: createdAt,
  processorRef: null,
  status: 'succeeded',
  reversalReason: null,
  reversedAt: null,
  reversedBy: null,
});
