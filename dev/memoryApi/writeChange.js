import { getChangeTarget } from '../../src/Core/changes';
import {
  COLLECTION_BY_TABLE,
  updateCollections,
} from '../../src/Core/collections';
import { computeEdits } from '../../src/Core/overlay/applyChanges';
import { buildInvalid, buildNotFound } from './errors';
import { RULES } from './rules';
import { assertMatchesSchema } from './schemas';
import { getVisibleCollections } from './visibility';

/** `schema` is the prefix of the table's Input and Update schemas; `field` embeds its rows in their parent. */
const TABLES = {
  organisations: { schema: 'Organisation' },
  members: { schema: 'Member' },
  clients: { schema: 'Client' },
  client_addresses: { schema: 'ClientAddress', field: 'additionalAddresses' },
  jobs: { schema: 'Job' },
  notes: { schema: 'JobNote', field: 'notes' },
  invoices: { schema: 'Invoice' },
  payments: { schema: 'Payment', field: 'payments' },
  line_items: { schema: 'LineItem', field: 'lineItems' },
  estimates: { schema: 'Estimate' },
  price_book_items: { schema: 'PriceBookItem' },
  unapplied_payments: { schema: 'UnappliedPayment' },
};

const NUMBER_PREFIXES = { invoices: 'INV', estimates: 'EST' };

export const validatePayload = ({ table, op, payload }) => {
  if (!TABLES[table]) {
    throw buildInvalid(
      'table',
      "The in-memory API doesn't support this change.",
    );
  }
  if (op === 'insert') {
    assertMatchesSchema(`${TABLES[table].schema}Input`, payload);
  } else if (op === 'update') {
    assertMatchesSchema('UpdatePayload', payload);
    assertMatchesSchema(`${TABLES[table].schema}Update`, payload.changedFields);
  }
};

/** Returns `{target, row}`: the record that the change edits or that embeds its row, and the stored row. */
export const locateRow = (collections, { table, op, payload }) => {
  const { field } = TABLES[table];
  if (!field || op === 'insert') {
    const target = getChangeTarget(table, payload);
    const record = collections[target.collection].get(target.id);
    return {
      target,
      row: field ? record?.[field].find(({ id }) => id === payload.id) : record,
    };
  }
  for (const collection of Object.values(COLLECTION_BY_TABLE)) {
    for (const record of collections[collection].values()) {
      const row =
        Array.isArray(record[field]) &&
        record[field].find(({ id }) => id === payload.id);
      if (row) {
        return { target: { collection, id: record.id }, row };
      }
    }
  }
  throw buildNotFound();
};

/** Sets the fields that only the server knows. Documents are never deleted, so their count is the last number. */
const addServerFields = (record, collection, stored) => ({
  ...record,
  ...(collection === 'invoices' && { depositExcessCents: 0 }),
  ...(record.number === null && {
    number: `${NUMBER_PREFIXES[collection]}-${String(stored.size + 1).padStart(4, '0')}`,
  }),
  ...('updatedAt' in record && { updatedAt: new Date().toISOString() }),
});

/** Checks a validated change against the rules and returns the organisation's collections with it applied. */
export const writeChange = (collections, member, change) => {
  const { table, op, payload } = change;
  const visible = getVisibleCollections(collections, member);
  const { target, row } = locateRow(visible, change);
  if (op === 'insert' && row) {
    return collections;
  }
  const record = visible[target.collection].get(target.id);
  if (!record && (op !== 'insert' || TABLES[table].field)) {
    throw buildNotFound();
  }
  const values = payload.changedFields ?? payload;
  RULES[table]?.[op]?.forEach(rule =>
    rule({ values, record, visible, member }),
  );

  const edits = computeEdits(collections, [{ ...change, target }], {
    memberId: member.id,
    orgId: member.orgId,
  });
  for (const [collection, records] of Object.entries(edits.records)) {
    edits.records[collection] = records.map(each =>
      addServerFields(each, collection, collections[collection]),
    );
  }
  return updateCollections(collections, edits);
};
