import { randomUUID } from 'node:crypto';
import { createBusiness } from './accounts';
import { createCurrentJob } from './currentJob';

/**
 * Creates a business that accepts cards, with an eligible owner and technician, and a sent invoice
 * for Dana Reyes on the technician's job. Its total is unitPriceCents plus taxRate.
 */
export const createCardBusiness = async (
  stack,
  { currency, unitPriceCents = 6000, taxRate = 0 } = {},
) => {
  const { owner, addMember } = await createBusiness(stack, { currency });
  const technician = await addMember({ name: 'Sam Okafor' });
  const accountId = randomUUID();
  await owner.api.patch('/organisation', {
    cardAcceptanceEnabled: true,
    paymentAccountId: accountId,
  });
  for (const { id } of [owner, technician]) {
    await owner.api.patch(`/members/${id}`, { tapToPayEligible: true });
  }

  const client = await owner.api.post('/clients', { name: 'Dana Reyes' });
  const job = await createCurrentJob(owner.api, client, technician);
  const draft = await owner.api.post('/invoices', {
    clientId: client.id,
    jobId: job.id,
    taxRate,
    lineItems: [{ description: 'Labor', quantity: 1, unitPriceCents }],
  });
  const invoice = await owner.api.patch(`/invoices/${draft.id}`, {
    status: 'sent',
  });

  const getLedger = async () => {
    const response = await fetch(
      `${stack.environment.CARD_GATEWAY_URL}/ledger`,
    );
    return (await response.json()).filter(each => each.accountId === accountId);
  };

  return {
    owner,
    technician,
    invoice,
    getLedger,
    getInvoice: () => owner.api.get(`/invoices/${invoice.id}`),
  };
};
