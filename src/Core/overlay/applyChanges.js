import { updateCollections } from '../collections';
import { deriveEstimate } from '../estimateRules';
import { deriveInvoice, isDepositInvoice } from '../invoiceRules';
import { CHANGE_HANDLERS } from './changeHandlers';
import { createWorkspace } from './workspace';

const refreshInvoice = (workspace, invoiceId) => {
  const invoice = workspace.get('invoices', invoiceId);
  if (!invoice) {
    return;
  }
  const { jobId } = invoice;
  const rederive = record =>
    workspace.put(
      'invoices',
      deriveInvoice(record, workspace.listJobInvoices(jobId)),
    );
  rederive(invoice);

  if (isDepositInvoice(invoice)) {
    workspace
      .listJobInvoices(jobId)
      .filter(record => !isDepositInvoice(record) && record.status === 'draft')
      .forEach(rederive);
    return;
  }
  workspace.patch('jobs', jobId, job =>
    invoice.status === 'void'
      ? job.invoiceId === invoiceId && { invoiceId: null }
      : !job.invoiceId && { invoiceId },
  );
};

const refreshDerivedFields = (workspace, { table, target, payload }) => {
  if (table === 'line_items') {
    workspace.patch(target.collection, target.id, ({ lineItems }) => ({
      lineItems: [...lineItems].sort((a, b) => a.sort - b.sort),
    }));
  }
  if (target.collection === 'invoices') {
    refreshInvoice(workspace, target.id);
  } else if (target.collection === 'unappliedPayments') {
    refreshInvoice(workspace, payload.changedFields.invoiceId);
  } else if (target.collection === 'estimates') {
    workspace.patch('estimates', target.id, deriveEstimate);
  }
};

/**
 * Returns the {records, removedIds} that `changes` make to `collections` when memberId of orgId sends them. A change
 * whose target is absent has no effect.
 */
export const computeEdits = (collections, changes, { memberId, orgId }) => {
  const workspace = createWorkspace(collections);
  changes.forEach(change => {
    CHANGE_HANDLERS[change.table]?.[change.op]?.(workspace, change, {
      memberId,
      organisation: workspace.get('organisations', orgId),
    });
    refreshDerivedFields(workspace, change);
  });
  return workspace.getEdits();
};

/** Returns `collections` with `changes` applied in order. Untouched records keep their identity. */
export const applyChanges = (collections, changes, author) =>
  updateCollections(collections, computeEdits(collections, changes, author));
