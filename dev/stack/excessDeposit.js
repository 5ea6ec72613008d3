import { getNextQuarterHour, buildJobTimes } from '../../src/Core/jobTimes';

/** Issues INV-0001 for 110.00 of work, on a job whose deposit of 150.00 has paidCents paid in cash. */
export const createExcessDeposit = async (api, client, paidCents) => {
  const job = await api.post('/jobs', {
    clientId: client.id,
    title: 'No heat upstairs',
    ...buildJobTimes(getNextQuarterHour(Date.now())),
  });
  const createInvoice = (invoiceType, description, unitPriceCents) =>
    api.post('/invoices', {
      clientId: client.id,
      jobId: job.id,
      invoiceType,
      taxRate: 0,
      lineItems: [{ description, quantity: 1, unitPriceCents }],
    });
  const invoice = await createInvoice('standard', 'Flame sensor', 11000);
  const deposit = await createInvoice('deposit', 'Deposit', 15000);
  await api.post(`/invoices/${deposit.id}/payments`, {
    amountCents: paidCents,
    method: 'cash',
  });
  await api.patch(`/invoices/${invoice.id}`, { status: 'sent' });
};
