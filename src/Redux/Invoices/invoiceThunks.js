import { buildInsert, buildUpdate } from '../../Core/changes';
import { getToday } from '../../Core/dates';
import { buildIssueFields, getDefaultTaxRate } from '../../Core/invoiceRules';
import { copyLineItems } from '../../Core/lineItemRules';
import { calculateSubtotalCents } from '../../Core/totals';
import { createDocument } from '../Documents/documentThunks';
import { selectJobEstimate } from '../Estimates/estimateSelectors';
import { queueChanges } from '../Queue/queueThunks';
import {
  selectClientById,
  selectJobById,
  selectOrganisation,
} from '../Records/recordSelectors';

/** Returns the change that issues a draft today, or null for any other invoice. */
export const buildIssueChange = (state, invoice) => {
  const organisation = selectOrganisation(state);
  const today = getToday(organisation.timezone);
  return invoice.status === 'draft'
    ? buildUpdate(
        'invoices',
        invoice,
        buildIssueFields(invoice, organisation, today),
      )
    : null;
};

/** Returns a job's invoice fields. The tax rate and discount that the client approved in an estimate carry over. */
export const buildJobInvoiceFields = (state, job) => {
  const estimate = selectJobEstimate(state, job);
  const client = selectClientById(state, job.clientId);
  return {
    clientId: job.clientId,
    jobId: job.id,
    taxRate:
      estimate?.taxRate ?? getDefaultTaxRate(selectOrganisation(state), client),
    discountCents: Math.min(
      estimate?.discountCents ?? 0,
      calculateSubtotalCents(job.lineItems),
    ),
    lineItems: copyLineItems(job.lineItems),
  };
};

/** Resolves with the id of the job's standard invoice, which is queued as a draft if the job has none. */
export const createJobInvoice = jobId => async (dispatch, getState) => {
  const job = selectJobById(getState(), jobId);
  return (
    job.invoiceId ??
    dispatch(createDocument('invoice', buildJobInvoiceFields(getState(), job)))
  );
};

/** Queues a draft deposit invoice and resolves with its id. */
export const createDeposit = (job, amountCents) =>
  createDocument('invoice', {
    clientId: job.clientId,
    jobId: job.id,
    invoiceType: 'deposit',
    taxRate: 0,
    lineItems: [
      {
        description: 'Deposit',
        quantity: 1,
        unitPriceCents: amountCents,
        taxable: false,
      },
    ],
  });

export const sendInvoice = invoice => (dispatch, getState) =>
  dispatch(queueChanges([buildIssueChange(getState(), invoice)]));

export const emailInvoice = invoice => (dispatch, getState) =>
  dispatch(
    queueChanges([
      buildIssueChange(getState(), invoice),
      buildInsert('invoice_emails', { invoiceId: invoice.id }),
    ]),
  );

const buildVoidChange = invoice =>
  buildUpdate('invoices', invoice, { status: 'void' });

export const voidInvoice = invoice => queueChanges([buildVoidChange(invoice)]);

/** Voids the invoice, queues a draft with the same content, and resolves with the draft's id. */
export const voidAndCopyInvoice = invoice => async dispatch => {
  const insert = buildInsert('invoices', {
    clientId: invoice.clientId,
    jobId: invoice.jobId,
    invoiceType: invoice.invoiceType,
    taxRate: invoice.taxRate,
    discountCents: invoice.discountCents,
    message: invoice.message,
    lineItems: copyLineItems(invoice.lineItems),
  });
  await dispatch(queueChanges([buildVoidChange(invoice), insert]));
  return insert.payload.id;
};
