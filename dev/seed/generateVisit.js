import moment from 'moment-timezone';
import { calculateTotals } from '../../src/Core/totals';
import { buildInsertChange, buildUpdateChange } from '../stack/changes';
import { BUSINESS_DETAILS } from './catalogue';

const DAY_FORMAT = 'YYYY-MM-DD';

const generateLineItems = (faker, template) =>
  template.lineItems.map((line, sort) => ({
    id: faker.string.uuid(),
    taxable: true,
    sort,
    ...line,
  }));

/** Returns the job insert payload for a booking. */
export const generateJob = (
  faker,
  { start, client, template },
  assigneeId,
) => ({
  id: faker.string.uuid(),
  clientId: client.id,
  assigneeId,
  title: template.title,
  description: template.description,
  serviceType: template.serviceType,
  address: client.address,
  accessNotes: client.accessNotes ?? '',
  lat: client.lat,
  lng: client.lng,
  startAt: start.toISOString(),
  endAt: start.clone().add(template.durationMinutes, 'minutes').toISOString(),
  lineItems: generateLineItems(faker, template),
});

const isToday = time => time.isSame(moment(), 'day');

const generatePayments = (faker, invoice, issuedAt) => {
  const isPaidOnSite = isToday(issuedAt) || faker.datatype.boolean(0.7);
  const receivedAt = issuedAt
    .clone()
    .add(isPaidOnSite ? 0 : faker.number.int({ min: 2, max: 20 }), 'days');
  if (receivedAt.isAfter() || faker.datatype.boolean(0.015)) {
    return [];
  }
  const { totalCents } = calculateTotals(invoice);
  const method = isPaidOnSite
    ? faker.helpers.arrayElement(['cash', 'check', 'other'])
    : 'check';
  return [
    buildInsertChange('payments', {
      id: faker.string.uuid(),
      invoiceId: invoice.id,
      amountCents: faker.datatype.boolean(0.015) ? 10000 : totalCents,
      method,
      reference: method === 'check' ? faker.string.numeric(4) : null,
      receivedAt: receivedAt.toISOString(),
    }),
  ];
};

const generateBilling = (faker, { client, template }, job, completedAt) => {
  // Today's visits are always billed and paid on site, so that Today shows money collected.
  const mayBeUnbilled =
    !isToday(completedAt) && moment().diff(completedAt, 'days') < 5;
  if (mayBeUnbilled && faker.datatype.boolean(0.1)) {
    return [];
  }
  const invoice = {
    id: faker.string.uuid(),
    clientId: client.id,
    jobId: job.id,
    taxRate: client.taxExempt ? 0 : BUSINESS_DETAILS.defaultTaxRate,
    discountCents: 0,
    lineItems: generateLineItems(faker, template),
  };
  const insert = buildInsertChange('invoices', invoice);
  if (mayBeUnbilled && faker.datatype.boolean(0.15)) {
    return [insert];
  }
  const issueFields = {
    status: 'sent',
    issueDate: completedAt.format(DAY_FORMAT),
    dueDate: completedAt
      .clone()
      .add(BUSINESS_DETAILS.paymentTermsDays, 'days')
      .format(DAY_FORMAT),
  };
  return [
    insert,
    buildUpdateChange(
      'invoices',
      invoice.id,
      issueFields,
      { status: 'draft', issueDate: null, dueDate: null },
      completedAt,
    ),
    ...generatePayments(faker, invoice, completedAt),
  ];
};

/** Returns the changes that the job's technician has made up to the current time. */
export const generateVisitChanges = (faker, booking, job) => {
  const startedAt = booking.start.clone().add(4, 'minutes');
  const completedAt = booking.start
    .clone()
    .add(booking.template.durationMinutes - 5, 'minutes');
  if (startedAt.isAfter()) {
    return [];
  }
  const scheduled = { status: 'scheduled', startedAt: null, completedAt: null };
  const started = {
    ...scheduled,
    status: 'in_progress',
    startedAt: startedAt.toISOString(),
  };
  const changes = [
    buildUpdateChange('jobs', job.id, started, scheduled, startedAt),
    buildInsertChange('notes', {
      id: faker.string.uuid(),
      jobId: job.id,
      body: booking.template.note,
      createdAt: moment.min(completedAt, moment()).toISOString(),
    }),
  ];
  if (completedAt.isAfter()) {
    return changes;
  }
  const completed = {
    ...started,
    status: 'completed',
    completedAt: completedAt.toISOString(),
  };
  return [
    ...changes,
    buildUpdateChange('jobs', job.id, completed, started, completedAt),
    ...generateBilling(faker, booking, job, completedAt),
  ];
};
