import {
  COLLECTION_BY_TABLE,
  EMPTY_COLLECTIONS,
} from '../../src/Core/collections';
import { getVisibleCollections } from './visibility';

const SYNCED_TABLES = [
  'clients',
  'jobs',
  'invoices',
  'estimates',
  'price_book_items',
  'unapplied_payments',
];

/** Returns `{table, records, removedIds}` for each synced table, between two snapshots as `member` sees them. */
export const compareSnapshots = (previousSnapshot, nextSnapshot, member) => {
  const previous = getVisibleCollections(previousSnapshot, member);
  const next = getVisibleCollections(nextSnapshot, member);
  return SYNCED_TABLES.map(table => {
    const before = previous[COLLECTION_BY_TABLE[table]];
    const after = next[COLLECTION_BY_TABLE[table]];
    return {
      table,
      records: after
        .values()
        .filter(record => record !== before.get(record.id)),
      removedIds: before
        .values()
        .map(({ id }) => id)
        .filter(id => !after.has(id)),
    };
  });
};

/** Answers GET /sync in one page. A cursor is the tenant's epoch and the index of a snapshot. */
export const readSyncPage = (tenant, member, cursor) => {
  const [epoch, snapshotIndex] = cursor?.split(':') ?? [tenant.epoch];
  const requiresFullSync = epoch !== tenant.epoch;
  const current = tenant.snapshots.at(-1);
  const previous = requiresFullSync
    ? current
    : (tenant.snapshots[snapshotIndex] ?? EMPTY_COLLECTIONS);
  const differences = compareSnapshots(previous, current, member);
  return {
    cursor: `${tenant.epoch}:${tenant.snapshots.length - 1}`,
    hasMore: false,
    requiresFullSync,
    organisation: current.organisations.get(member.orgId),
    members: current.members.values(),
    services: { mail: false, cardGateway: false, assistant: false },
    ...Object.fromEntries(
      differences.map(({ table, records }) => [
        COLLECTION_BY_TABLE[table],
        records,
      ]),
    ),
    tombstones: differences.flatMap(({ table, removedIds }) =>
      removedIds.map(id => ({ table, id })),
    ),
  };
};
