import { createSelector } from '@reduxjs/toolkit';

import { sortDocuments } from '../../Core/documents';
import { groupInvoicesByFilter } from '../../Core/invoiceList';
import {
  getBalanceCents,
  getDefaultTaxRate,
  isInvoiceOverdue,
  isInvoiceUnpaid,
} from '../../Core/invoiceRules';
import { copyLineItems } from '../../Core/lineItemRules';
import { sumCents } from '../../Core/money';
import { calculateSubtotalCents, calculateTotals } from '../../Core/totals';
import { selectJobEstimate } from '../Estimates/estimateSelectors';
import { createIndexSelector } from '../Records/createIndexSelector';
import { createLatestSelector } from '../Records/createLatestSelector';
import {
  selectClientById,
  selectInvoices,
  selectJobById,
  selectOrganisation,
} from '../Records/recordSelectors';

const selectUnsortedClientInvoices = createIndexSelector(
  selectInvoices,
  invoice => invoice.clientId,
);

/** (state, clientId) => the client's cached invoices, newest first. */
export const selectInvoicesByClient = createSelector(
  [selectUnsortedClientInvoices],
  sortDocuments,
);

/** (state, jobId) => the job's standard, deposit and void invoices, newest first. */
export const selectInvoicesByJob = createSelector(
  [createIndexSelector(selectInvoices, invoice => invoice.jobId)],
  sortDocuments,
);

const selectUnpaidClientInvoices = createIndexSelector(
  selectInvoices,
  invoice => (isInvoiceUnpaid(invoice) ? invoice.clientId : null),
);

export const selectClientBalanceCents = (state, clientId) =>
  sumCents(selectUnpaidClientInvoices(state, clientId), getBalanceCents);

export const selectClientOverdueCents = (state, clientId, today) =>
  sumCents(
    selectUnpaidClientInvoices(state, clientId).filter(invoice =>
      isInvoiceOverdue(invoice, today),
    ),
    getBalanceCents,
  );

/** Every cached invoice, newest first. */
export const selectSortedInvoices = createLatestSelector(
  [selectInvoices],
  invoices => sortDocuments(invoices.values()),
);

/** (state, today) => {all, draft, sent, partially_paid, overdue, paid, void}, each newest first. */
export const selectInvoiceGroups = createLatestSelector(
  [selectSortedInvoices, (_state, today) => today],
  groupInvoicesByFilter,
);

/** Returns {taxRate, discountCents} for a job's invoice. What the client approved in an estimate carries over. */
const getJobInvoiceTerms = (state, job) => {
  const estimate = selectJobEstimate(state, job);
  const client = selectClientById(state, job.clientId);
  return {
    taxRate:
      estimate?.taxRate ?? getDefaultTaxRate(selectOrganisation(state), client),
    discountCents: Math.min(
      estimate?.discountCents ?? 0,
      calculateSubtotalCents(job.lineItems),
    ),
  };
};

/** The total that the job's invoice will have, before deposits. */
export const selectJobTotalCents = (state, job) =>
  calculateTotals({
    lineItems: job.lineItems,
    ...getJobInvoiceTerms(state, job),
  }).totalCents;

/** Returns the initial fields of an invoice or estimate for jobId, for clientId or for neither. */
export const buildDraftFields = (state, { jobId, clientId }) => {
  const job = selectJobById(state, jobId);
  if (job) {
    return {
      clientId: job.clientId,
      jobId,
      lineItems: copyLineItems(job.lineItems),
      ...getJobInvoiceTerms(state, job),
    };
  }
  const client = selectClientById(state, clientId);
  return {
    clientId,
    jobId: null,
    lineItems: [],
    taxRate: getDefaultTaxRate(selectOrganisation(state), client),
  };
};
