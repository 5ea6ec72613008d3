import uuid from 'react-native-uuid';
import { COLLECTION_BY_TABLE } from './collections';
import { LOCATION_FIELDS } from './coordinates';

/**
 * @typedef {object} Change
 * @property {string} id
 * @property {string} table
 * @property {'insert'|'update'|'delete'} op
 * @property {object} payload
 * @property {string} createdAt
 * @property {{collection: string, id: string}} target The record that the change edits, or that embeds its row.
 */

// The server resolves a conflict on each group as one field, so a change carries the whole group.
const TIME_FIELDS = ['startAt', 'endAt'];
const FIELD_GROUPS = {
  clients: [LOCATION_FIELDS],
  client_addresses: [LOCATION_FIELDS],
  jobs: [LOCATION_FIELDS, TIME_FIELDS, ['status', 'startedAt', 'completedAt']],
  job_series: [LOCATION_FIELDS, TIME_FIELDS],
};

const PARENT_GETTERS = {
  client_addresses: row => ['clients', row.clientId],
  line_items: row => [`${row.parentType}s`, row.parentId],
  notes: row => ['jobs', row.jobId],
  photos: row => ['jobs', row.jobId],
  job_series: row => ['jobs', row.id],
  payments: row => ['invoices', row.invoiceId],
  invoice_emails: row => ['invoices', row.invoiceId],
};

export const createId = () => uuid.v4();

/** Compares JSON values whose keys are in the same order. Null and undefined are equal. */
export const isSameValue = (first, second) =>
  first === second ||
  JSON.stringify(first ?? null) === JSON.stringify(second ?? null);

// The server formats a timestamp without the trailing zeros that Date prints.
const isSameFieldValue = (field, first, second) =>
  field.endsWith('At') && first && second
    ? Date.parse(first) === Date.parse(second)
    : isSameValue(first, second);

const pickFields = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field] ?? null]));

export const getChangeTarget = (table, row) => {
  const [collection, id] = PARENT_GETTERS[table]?.(row) ?? [
    COLLECTION_BY_TABLE[table],
    row.id,
  ];
  if (!collection || !id) {
    throw new Error(`Row ${row.id} of table ${table} has no target record`);
  }
  return { collection, id };
};

const buildChange = (table, op, row, payload) => ({
  id: createId(),
  table,
  op,
  payload,
  createdAt: new Date().toISOString(),
  target: getChangeTarget(table, row),
});

/** @returns {Change} An insert whose payload.id, and each embedded row's id, is generated unless `fields` has it. */
export const buildInsert = (table, fields) => {
  const addId = row => ({ ...row, id: row.id ?? createId() });
  const payload = addId(fields);
  ['lineItems', 'additionalAddresses']
    .filter(field => payload[field])
    .forEach(field => {
      payload[field] = payload[field].map(addId);
    });
  return buildChange(table, 'insert', payload, payload);
};

/** @returns {Change|null} An update of the `fields` that differ from `record`, or null when none does. */
export const buildUpdate = (table, record, fields) => {
  const editedFields = Object.keys(fields).filter(
    field =>
      fields[field] !== undefined &&
      !isSameFieldValue(field, fields[field], record[field]),
  );
  if (editedFields.length === 0) {
    return null;
  }
  const sentFields = editedFields.flatMap(
    field =>
      FIELD_GROUPS[table]?.find(group => group.includes(field)) ?? [field],
  );
  const previousValues = pickFields(record, sentFields);
  // Coordinates belong to one address, so a new address without its own has none.
  const isLocationReset =
    editedFields.includes('address') && sentFields.includes('lat');
  return buildChange(table, 'update', record, {
    id: record.id,
    updatedAt: new Date().toISOString(),
    changedFields: {
      ...previousValues,
      ...(isLocationReset && pickFields(fields, LOCATION_FIELDS)),
      ...pickFields(fields, editedFields),
    },
    previousValues,
  });
};

/** @returns {Change} */
export const buildDelete = (table, record) =>
  buildChange(table, 'delete', record, { id: record.id });

/** @returns {Change|null} An update of `job` and the later visits of its series. */
export const buildSeriesUpdate = (job, fields) => {
  const change = buildUpdate('job_series', job, fields);
  return (
    change && {
      ...change,
      payload: { ...change.payload, id: job.seriesId, fromJobId: job.id },
    }
  );
};

/** @returns {Change[]} The changes that turn previousRows into nextRows, in the parent that parentFields names. */
export const buildListChanges = (
  table,
  previousRows,
  nextRows,
  parentFields,
) => {
  const addParent = row => ({ ...row, ...parentFields });
  const previousRowsById = new Map(previousRows.map(row => [row.id, row]));
  const nextIds = new Set(nextRows.map(row => row.id));
  const deletes = previousRows
    .filter(row => !nextIds.has(row.id))
    .map(row => buildDelete(table, addParent(row)));
  const writes = nextRows.map(addParent).map(row => {
    const previousRow = previousRowsById.get(row.id);
    return previousRow
      ? buildUpdate(table, addParent(previousRow), row)
      : buildInsert(table, row);
  });
  return [...deletes, ...writes.filter(Boolean)];
};
