import { addDays, buildTimestamp, getToday } from '../../src/Core/dates';
import { BUSINESS_DETAILS, JOB_TEMPLATES } from '../seed/catalogue';
import { generatePriceBookChanges } from '../seed/generateQuoting';
import { createBusiness } from '../stack/accounts';
import {
  buildInsertChange,
  buildUpdateChange,
  sendChanges,
} from '../stack/changes';

export const SIGNATURE_PATH =
  'M60 170 L90 50 L150 70 L140 140 L70 175 M190 150 L215 115 L225 160 L255 118 L268 160 L300 120 L312 160 M370 175 L390 55 L440 70 L385 120 L450 170 L490 125 L505 160 L550 130';

const createRecords = async (stack, timezone) => {
  const business = await createBusiness(stack, { timezone });
  const technician = await business.addMember({ name: 'Sam Okafor' });
  const { api } = business.owner;
  const getDay = offset => addDays(getToday(timezone), offset);
  await api.patch('/organisation', BUSINESS_DETAILS);
  await api.patch(`/members/${technician.id}`, { tapToPayEligible: true });
  await sendChanges(api, generatePriceBookChanges());

  let jobCount = 0;
  const createJob = async (name, { title, lineItems }) => {
    const client = await api.post('/clients', {
      name,
      address: '418 Juniper Lane, Springfield',
      email: `${name.split(' ')[0].toLowerCase()}@client.example`,
    });
    jobCount += 1;
    const job = await api.post('/jobs', {
      clientId: client.id,
      assigneeId: technician.id,
      title,
      lineItems,
      startAt: buildTimestamp(getDay(jobCount), 9 * 60, timezone),
      endAt: buildTimestamp(getDay(jobCount), 10 * 60, timezone),
    });
    return { clientId: client.id, jobId: job.id };
  };
  const createInvoice = async (name, template, issueOffset, fields) => {
    const parents = await createJob(name, JOB_TEMPLATES[template]);
    const draft = await api.post('/invoices', { ...parents, ...fields });
    return issueOffset === null
      ? draft
      : api.patch(`/invoices/${draft.id}`, {
          status: 'sent',
          issueDate: getDay(issueOffset),
          dueDate: getDay(issueOffset + 14),
        });
  };
  const addPayment = (invoice, fields) =>
    technician.api.post(`/invoices/${invoice.id}/payments`, {
      method: 'cash',
      ...fields,
    });
  const addEstimate = async ({ clientId, jobId }, template, update) => {
    const { title, lineItems } = JOB_TEMPLATES[template];
    const estimate = await api.post('/estimates', {
      clientId,
      jobId,
      title,
      lineItems,
      discountCents: 5000,
    });
    await api.patch(`/estimates/${estimate.id}`, update);
  };
  const createEstimate = async (name, template, update) =>
    addEstimate(
      await createJob(name, { title: 'Site visit' }),
      template,
      update,
    );

  const voided = await createInvoice('Hassan Karimi', 'tuneUp', -30);
  await api.patch(`/invoices/${voided.id}`, { status: 'void' });
  const overdue = await createInvoice('Tom Whitaker', 'blowerMotor', -26, {
    discountCents: 2500,
    message: 'Thank you for your business. The motor has a two-year warranty.',
  });
  const check = await addPayment(overdue, {
    method: 'check',
    reference: '1042',
    amountCents: 30000,
  });
  await sendChanges(api, [
    buildUpdateChange(
      'payments',
      check.id,
      {
        status: 'refunded',
        reversalReason: 'Check bounced',
      },
      { status: 'succeeded' },
    ),
    buildInsertChange('invoice_emails', {
      id: crypto.randomUUID(),
      invoiceId: overdue.id,
    }),
  ]);
  await createInvoice(
    'Lakeside Dental and Orthodontics of Greater Springfield',
    'waterHeater',
    -5,
  );
  await createInvoice('Elena Brandt', 'ductCleaning', null);
  const paid = await createInvoice('Priya Natarajan', 'tuneUp', 0);
  await addPayment(paid, { amountCents: paid.totalCents });
  const partial = await createInvoice('Dana Reyes', 'noHeat', 0);
  await addPayment(partial, { amountCents: 5000 });
  await sendChanges(technician.api, [
    buildInsertChange('payments', {
      id: crypto.randomUUID(),
      invoiceId: paid.id,
      clientId: paid.clientId,
      amountCents: 6000,
      method: 'cash',
    }),
  ]);
  await createEstimate('Grace Lindqvist', 'waterHeater', {
    status: 'approved',
    signerName: 'Grace Lindqvist',
    signaturePath: SIGNATURE_PATH,
  });
  await createEstimate('Émile Sauvé', 'thermostat', { status: 'declined' });
  await createEstimate('Marcus Oyelaran', 'blowerMotor', { status: 'sent' });

  const undiscounted = await createInvoice('Lena Fischer', 'thermostat', null, {
    dueDate: getDay(30),
  });
  await addEstimate(undiscounted, 'thermostat', {
    status: 'approved',
    signerName: 'Lena Fischer',
  });

  return { owner: business.owner, technician };
};

let membersPromise;

/** Returns a scene's `prepare` that signs in to one shared business with every billing state. */
export const prepareBillingMember =
  memberKey =>
  async ({ stack, seed }) => {
    membersPromise ??= createRecords(stack, seed.timezone);
    return { member: (await membersPromise)[memberKey] };
  };
