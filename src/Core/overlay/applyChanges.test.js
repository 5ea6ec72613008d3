import {
  buildClient,
  buildClientAddress,
  buildEstimate,
  buildInvoice,
  buildJob,
  buildLineItem,
  buildOrganisation,
  buildPayment,
  buildUnappliedPayment,
  ORGANISATION_ID,
} from '../../../test/factories';
import {
  buildDelete,
  buildInsert,
  buildSeriesUpdate,
  buildUpdate,
} from '../changes';
import { EMPTY_COLLECTIONS, updateCollections } from '../collections';
import { applyChanges } from './applyChanges';

const AUTHOR = { memberId: 'member', orgId: ORGANISATION_ID };

const overlay = (records, changes) =>
  applyChanges(
    updateCollections(EMPTY_COLLECTIONS, {
      records: { organisations: [buildOrganisation()], ...records },
    }),
    changes,
    AUTHOR,
  );

const buildCashInsert = (invoiceId, amountCents) =>
  buildInsert('payments', {
    invoiceId,
    amountCents,
    method: 'cash',
    receivedAt: '2027-03-10T03:00:00Z',
  });

test.each([
  ['clients', { name: 'Dana' }, buildClient()],
  ['jobs', { clientId: 'c', title: 'T', startAt: '', endAt: '' }, buildJob()],
  ['invoices', { clientId: 'c' }, buildInvoice()],
  ['estimates', { clientId: 'c' }, buildEstimate()],
])('a minimal insert into %s has every field', (table, fields, record) => {
  const [inserted] = overlay({}, [buildInsert(table, fields)])[table].values();

  expect(Object.keys(inserted).sort()).toEqual(Object.keys(record).sort());
});

test('applying changes to records that already contain them changes nothing', () => {
  const client = buildInsert('clients', { name: 'Dana' });
  const clientId = client.payload.id;
  const job = buildInsert('jobs', buildJob({ clientId }));
  const invoice = buildInsert('invoices', { clientId, jobId: job.payload.id });
  const parent = { parentType: 'invoice', parentId: invoice.payload.id };
  const removedLine = buildLineItem(parent);
  const changes = [
    client,
    buildInsert('client_addresses', buildClientAddress({ clientId })),
    job,
    buildInsert('notes', { jobId: job.payload.id, body: 'Done' }),
    invoice,
    buildInsert('line_items', buildLineItem(parent)),
    buildInsert('line_items', removedLine),
    buildDelete('line_items', removedLine),
    buildCashInsert(invoice.payload.id, 5000),
  ];
  const once = overlay({}, changes);

  const twice = applyChanges(once, changes, AUTHOR);

  ['clients', 'jobs', 'invoices'].forEach(collection =>
    expect(twice[collection].values()).toEqual(once[collection].values()),
  );
});

test('a change whose record is absent has no effect', () => {
  const change = buildUpdate('jobs', buildJob(), { title: 'Leak' });

  expect(overlay({}, [change]).jobs.size).toBe(0);
});

test('a status change records who made it', () => {
  const job = buildJob();
  const change = buildUpdate('jobs', job, { status: 'cancelled' });

  expect(overlay({ jobs: [job] }, [change]).jobs.get(job.id)).toMatchObject({
    statusChangedBy: 'member',
    statusChangedAt: change.createdAt,
  });
});

test('a new invoice has totals, no number, and is linked from its job', () => {
  const job = buildJob();
  const change = buildInsert('invoices', {
    clientId: job.clientId,
    jobId: job.id,
    lineItems: [buildLineItem()],
  });

  const { jobs, invoices } = overlay({ jobs: [job] }, [change]);

  expect(invoices.values()).toMatchObject([
    { number: null, totalCents: 11000 },
  ]);
  expect(jobs.get(job.id).invoiceId).toBe(change.payload.id);
});

test('voiding an invoice unlinks it from its job', () => {
  const job = buildJob({ invoiceId: 'invoice' });
  const invoice = buildInvoice({ id: 'invoice', jobId: job.id });

  const { jobs } = overlay({ jobs: [job], invoices: [invoice] }, [
    buildUpdate('invoices', invoice, { status: 'void' }),
  ]);

  expect(jobs.get(job.id).invoiceId).toBeNull();
});

test("a payment issues a draft on the organisation's day", () => {
  const invoice = buildInvoice({
    status: 'draft',
    issueDate: null,
    dueDate: null,
  });

  const { invoices } = overlay({ invoices: [invoice] }, [
    buildCashInsert(invoice.id, 5000),
  ]);

  expect(invoices.get(invoice.id)).toMatchObject({
    status: 'partially_paid',
    issueDate: '2027-03-09',
    dueDate: '2027-03-23',
  });
});

test('a reversal reopens a paid invoice', () => {
  const invoice = buildInvoice({
    payments: [buildPayment({ amountCents: 11000 })],
  });

  const { invoices } = overlay({ invoices: [invoice] }, [
    buildUpdate('payments', invoice.payments[0], { status: 'refunded' }),
  ]);

  expect(invoices.values()).toMatchObject([{ status: 'sent', paidCents: 0 }]);
});

test("sending a deposit credits it on the job's draft invoice", () => {
  const draft = buildInvoice({ jobId: 'job', status: 'draft' });
  const deposit = buildInvoice({
    jobId: 'job',
    status: 'draft',
    invoiceType: 'deposit',
    lineItems: [buildLineItem({ unitPriceCents: 4000, taxable: false })],
  });

  const { invoices } = overlay({ invoices: [draft, deposit] }, [
    buildUpdate('invoices', deposit, { status: 'sent' }),
  ]);

  expect(invoices.get(draft.id).totalCents).toBe(7000);
});

test('applying an unapplied payment moves it to the invoice', () => {
  const invoice = buildInvoice();
  const payment = buildUnappliedPayment();

  const { invoices, unappliedPayments } = overlay(
    { invoices: [invoice], unappliedPayments: [payment] },
    [
      buildUpdate('unapplied_payments', payment, {
        status: 'applied',
        invoiceId: invoice.id,
      }),
    ],
  );

  expect(invoices.get(invoice.id).paidCents).toBe(5000);
  expect(unappliedPayments.size).toBe(0);
});

test('a job made from an estimate is linked from it', () => {
  const estimate = buildEstimate();
  const change = buildInsert('jobs', buildJob({ estimateId: estimate.id }));

  const { estimates } = overlay({ estimates: [estimate] }, [change]);

  expect(estimates.get(estimate.id).jobId).toBe(change.payload.id);
});

test('a series update changes only this and later scheduled visits', () => {
  const visits = ['scheduled', 'scheduled', 'cancelled', 'scheduled'].map(
    (status, index) =>
      buildJob({
        status,
        title: 'Old',
        seriesId: 'series',
        startAt: `2027-03-0${index + 1}T16:00:00Z`,
      }),
  );

  const { jobs } = overlay({ jobs: visits }, [
    buildSeriesUpdate(visits[1], { title: 'New' }),
  ]);

  expect(visits.map(({ id }) => jobs.get(id).title)).toEqual([
    'Old',
    'New',
    'Old',
    'New',
  ]);
});
