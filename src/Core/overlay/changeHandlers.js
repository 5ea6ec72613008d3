import { getDay } from '../dates';
import { buildIssueFields } from '../invoiceRules';
import {
  buildAddress,
  buildClient,
  buildEstimate,
  buildInvoice,
  buildJob,
  buildLineItem,
  buildPayment,
  buildPriceBookItem,
} from './recordDefaults';
import { applySeriesUpdate, isRescheduled } from './seriesUpdate';

// A handler is (workspace, change, context). It must be idempotent, because a confirmed record can already contain
// the effect of a change that is still queued.

const insertRecord =
  buildRecord =>
  (workspace, change, { organisation }) => {
    const { collection, id } = change.target;
    if (!workspace.get(collection, id)) {
      const client = workspace.get('clients', change.payload.clientId);
      workspace.put(collection, buildRecord(change, { organisation, client }));
    }
  };

const updateRecord = (workspace, { target, payload }) =>
  workspace.patch(target.collection, target.id, () => payload.changedFields);

const deleteRecord = (workspace, { target }) =>
  workspace.remove(target.collection, target.id);

const editRows = (field, getRows) => (workspace, change, context) =>
  workspace.patch(change.target.collection, change.target.id, parent => ({
    [field]: getRows(parent[field], change, context),
  }));

const appendRow = (rows, row) =>
  rows.some(({ id }) => id === row.id) ? rows : [...rows, row];

const insertRow = (field, buildRow) =>
  editRows(field, (rows, change, context) =>
    appendRow(rows, buildRow(change, context, rows)),
  );

const updateRow = (field, getExtraFields = () => null) =>
  editRows(field, (rows, change, context) =>
    rows.map(row =>
      row.id === change.payload.id
        ? {
            ...row,
            ...change.payload.changedFields,
            ...getExtraFields(change, context),
          }
        : row,
    ),
  );

const deleteRow = field =>
  editRows(field, (rows, { payload }) =>
    rows.filter(row => row.id !== payload.id),
  );

const getJobFields = ({ payload, createdAt }, { memberId }) => ({
  ...payload.changedFields,
  ...(payload.changedFields.status && {
    statusChangedAt: createdAt,
    statusChangedBy: memberId,
  }),
});

const insertJob = (workspace, change, context) => {
  const { id, estimateId } = change.payload;
  insertRecord(buildJob)(workspace, change, context);
  workspace.patch('estimates', estimateId, () => ({ jobId: id }));
};

const updateJob = (workspace, change, context) =>
  workspace.patch('jobs', change.target.id, job => {
    const fields = getJobFields(change, context);
    const isMoved = job.seriesId && isRescheduled(job, fields);
    return { ...fields, ...(isMoved && { individuallyMoved: true }) };
  });

const updateSeries = (workspace, change, context) => {
  const editedVisit = workspace.get('jobs', change.payload.fromJobId);
  if (editedVisit && context.organisation) {
    applySeriesUpdate(
      workspace.listSeriesJobs(change.payload.id),
      editedVisit,
      getJobFields(change, context),
      context.organisation.timezone,
    ).forEach(job => workspace.put('jobs', job));
  }
};

const addPayment = (workspace, payment, { organisation }) =>
  workspace.patch('invoices', payment.invoiceId, invoice => {
    const payments = appendRow(invoice.payments, payment);
    if (invoice.status !== 'draft' || !organisation) {
      return { payments };
    }
    const issueDate =
      invoice.issueDate ?? getDay(payment.receivedAt, organisation.timezone);
    const { dueDate } = buildIssueFields(invoice, organisation, issueDate);
    return { payments, issueDate, dueDate };
  });

const insertPayment = (workspace, change, context) =>
  addPayment(
    workspace,
    buildPayment(change.payload, change, context.memberId),
    context,
  );

const resolveUnappliedPayment = (workspace, change, context) => {
  const { status, invoiceId } = change.payload.changedFields;
  const payment = workspace.get('unappliedPayments', change.target.id);
  deleteRecord(workspace, change);
  if (payment && status === 'applied') {
    addPayment(
      workspace,
      buildPayment({ ...payment, invoiceId }, change, context.memberId),
      context,
    );
  }
};

const insertEmail = (workspace, { target, payload, createdAt }) =>
  workspace.patch('invoices', target.id, invoice => ({
    emails: appendRow(invoice.emails, {
      kind: 'invoice',
      recipient: workspace.get('clients', invoice.clientId)?.email ?? '',
      status: 'queued',
      createdAt,
      sentAt: null,
      ...payload,
    }),
  }));

export const CHANGE_HANDLERS = {
  organisations: { update: updateRecord },
  members: { update: updateRecord },
  clients: {
    insert: insertRecord(buildClient),
    update: updateRecord,
    delete: deleteRecord,
  },
  client_addresses: {
    insert: insertRow('additionalAddresses', ({ payload }) =>
      buildAddress(payload),
    ),
    update: updateRow('additionalAddresses'),
    delete: deleteRow('additionalAddresses'),
  },
  jobs: { insert: insertJob, update: updateJob },
  job_series: { update: updateSeries },
  notes: {
    insert: insertRow('notes', ({ payload, createdAt }, { memberId }) => ({
      authorId: memberId,
      createdAt,
      ...payload,
    })),
  },
  photos: {
    insert: insertRow('photos', ({ payload, createdAt }, { memberId }) => ({
      uploadedBy: memberId,
      createdAt,
      ...payload,
    })),
  },
  line_items: {
    insert: insertRow('lineItems', ({ payload }, context, rows) =>
      buildLineItem(payload, rows.length),
    ),
    update: updateRow('lineItems'),
    delete: deleteRow('lineItems'),
  },
  invoices: { insert: insertRecord(buildInvoice), update: updateRecord },
  invoice_emails: { insert: insertEmail },
  payments: {
    insert: insertPayment,
    update: updateRow('payments', ({ createdAt }, { memberId }) => ({
      reversedAt: createdAt,
      reversedBy: memberId,
    })),
  },
  unapplied_payments: { update: resolveUnappliedPayment },
  estimates: { insert: insertRecord(buildEstimate), update: updateRecord },
  price_book_items: {
    insert: insertRecord(buildPriceBookItem),
    update: updateRecord,
    delete: deleteRecord,
  },
};
