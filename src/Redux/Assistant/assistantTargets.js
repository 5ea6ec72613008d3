import { buildInsert, buildUpdate } from '../../Core/changes';
import { formatDocumentNumber } from '../../Core/documents';
import {
  LINE_ITEM_LIMIT_MESSAGE,
  MAX_LINE_ITEM_COUNT,
  MAX_TEXT_LENGTH,
  validateLength,
} from '../../Core/limits';
import { getNextLineSort } from '../../Core/lineItemRules';
import { addJobNote } from '../Jobs/jobThunks';
import { queueChanges } from '../Queue/queueThunks';
import {
  selectClientById,
  selectInvoiceById,
  selectJobById,
  selectRecord,
} from '../Records/recordSelectors';

/** Returns the cached { client, job, invoice } that attachment refers to. Compare it with shallowEqual. */
export const selectAttachedRecords = (state, attachment) => {
  const record =
    attachment &&
    selectRecord(state, `${attachment.contextType}s`, attachment.contextId);
  if (!record) {
    return {};
  }
  const client = selectClientById(state, record.clientId ?? record.id);
  switch (attachment.contextType) {
    case 'job':
      return {
        client,
        job: record,
        invoice: record.invoiceId && selectInvoiceById(state, record.invoiceId),
      };
    case 'invoice':
      return {
        client,
        job: record.jobId && selectJobById(state, record.jobId),
        invoice: record,
      };
    default:
      return { client };
  }
};

/** Returns "Job: No heat upstairs", or only the kind of record when it is not cached. */
export const selectAttachmentLabel = (state, attachment) => {
  const { client, job, invoice } = selectAttachedRecords(state, attachment);
  const labelParts = {
    job: ['Job', job?.title],
    client: ['Client', client?.name],
    invoice: ['Invoice', invoice && formatDocumentNumber(invoice)],
  };
  return labelParts[attachment.contextType].filter(Boolean).join(': ');
};

const buildFieldTarget = (name, table, record, field) => ({
  name,
  containsText: text => record[field].includes(text),
  insertText: text => async dispatch => {
    const value = [record[field], text].filter(Boolean).join('\n\n');
    if (validateLength(value, MAX_TEXT_LENGTH)) {
      throw new Error(
        `That doesn't fit in ${name}. Copy the part you need instead.`,
      );
    }
    await dispatch(
      queueChanges([buildUpdate(table, record, { [field]: value })]),
    );
  },
});

/** Returns the places where a reply can be inserted, the default first: [{ name, containsText, insertText }]. */
export const listTextTargets = ({ client, job, invoice }, isManager) =>
  [
    job && {
      name: "the job's notes",
      containsText: text => job.notes.some(note => note.body === text),
      insertText: text => addJobNote(job.id, text),
    },
    job &&
      buildFieldTarget("the job's description", 'jobs', job, 'description'),
    invoice?.status === 'draft' &&
      buildFieldTarget("the invoice's message", 'invoices', invoice, 'message'),
    client &&
      isManager &&
      buildFieldTarget("the client's notes", 'clients', client, 'notes'),
  ].filter(Boolean);

/** Returns { parentType, parent } for the record whose lines can still be edited, or null. */
export const getLineItemTarget = ({ job, invoice }) => {
  if (invoice) {
    return invoice.status === 'draft'
      ? { parentType: 'invoice', parent: invoice }
      : null;
  }
  return job && !job.invoiceId ? { parentType: 'job', parent: job } : null;
};

export const addLineItems =
  ({ parentType, parent }, lineItems) =>
  async dispatch => {
    if (parent.lineItems.length + lineItems.length > MAX_LINE_ITEM_COUNT) {
      throw new Error(LINE_ITEM_LIMIT_MESSAGE);
    }
    const firstSort = getNextLineSort(parent.lineItems);
    const changes = lineItems.map((lineItem, index) =>
      buildInsert('line_items', {
        ...lineItem,
        parentType,
        parentId: parent.id,
        sort: firstSort + index,
      }),
    );
    await dispatch(queueChanges(changes));
  };
