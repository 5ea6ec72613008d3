import { postDepositReduction } from '../../API/documents';
import { buildInsert, buildUpdate } from '../../Core/changes';
import { getToday } from '../../Core/dates';
import { buildIssueFields } from '../../Core/invoiceRules';
import { copyLineItems } from '../../Core/lineItemRules';
import { createDocument } from '../Documents/documentThunks';
import { queueChanges } from '../Queue/queueThunks';
import { fetchHistoryPage } from '../Records/historyThunks';
import {
  selectInvoices,
  selectJobById,
  selectOrganisation,
} from '../Records/recordSelectors';
import { editOnServer } from '../Sync/syncThunks';
import { buildDraftFields } from './invoiceSelectors';

const HISTORY_PAGE_SIZE = 200;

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

/** Resolves with the id of the job's standard invoice, which is queued as a draft if the job has none. */
export const createJobInvoice = jobId => async (dispatch, getState) => {
  const state = getState();
  return (
    selectJobById(state, jobId).invoiceId ??
    dispatch(createDocument('invoice', buildDraftFields(state, { jobId })))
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

/** Lowers the deposits that invoice credits by their excess, and records any refund. Needs a connection. */
export const reduceDeposits = invoice =>
  editOnServer(api => postDepositReduction(api, invoice.id));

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
    discountCents: Math.min(invoice.discountCents, invoice.subtotalCents),
    message: invoice.message,
    lineItems: copyLineItems(invoice.lineItems),
  });
  await dispatch(queueChanges([buildVoidChange(invoice), insert]));
  return insert.payload.id;
};

/** Fetches pages from cursor until one has an invoice that is not cached. Resolves with the next cursor, or null at the end. */
export const fetchOlderInvoices = cursor => async (dispatch, getState) => {
  const cachedInvoices = selectInvoices(getState());
  const { items, nextCursor } = await dispatch(
    fetchHistoryPage('invoices', { cursor, limit: HISTORY_PAGE_SIZE }),
  );
  return nextCursor && items.every(invoice => cachedInvoices.has(invoice.id))
    ? dispatch(fetchOlderInvoices(nextCursor))
    : nextCursor;
};
