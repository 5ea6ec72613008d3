import { createSelector } from '@reduxjs/toolkit';

import { sortDocuments } from '../../Core/documents';
import { groupInvoicesByFilter } from '../../Core/invoiceList';
import {
  getBalanceCents,
  isInvoiceOverdue,
  isInvoiceUnpaid,
} from '../../Core/invoiceRules';
import { sumCents } from '../../Core/money';
import { createIndexSelector } from '../Records/createIndexSelector';
import { selectInvoices } from '../Records/recordSelectors';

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
export const selectSortedInvoices = createSelector([selectInvoices], invoices =>
  sortDocuments(invoices.values()),
);

/** (state, today) => {all, draft, sent, partially_paid, overdue, paid, void}, each newest first. */
export const selectInvoiceGroups = createSelector(
  [selectSortedInvoices, (_state, today) => today],
  groupInvoicesByFilter,
);
