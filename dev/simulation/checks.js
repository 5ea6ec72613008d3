import { isSameValue } from '../../src/Core/changes';
import { deriveInvoice } from '../../src/Core/invoiceRules';
import { findHeldChanges } from '../../src/Core/queueRules';
import { selectCollection } from '../../src/Redux/Records/recordSelectors';
import { getAppliedResult } from './ledger';

// Each check returns one sentence per violation. `ownerSnapshot` is the owner's full sync.

const EMBEDDED_FIELDS = [
  'additionalAddresses',
  'lineItems',
  'notes',
  'photos',
  'payments',
];

// Only one operation writes each of these, always with a unique value.
const TRACED_FIELDS = { jobs: 'description', clients: 'address' };

const formatEntry = ({ id, change }) =>
  `${change.table} ${change.op} ${id} of record ${change.payload.id}`;

const countStoredIds = ownerSnapshot => {
  const counts = new Map();
  Object.values(ownerSnapshot)
    .flatMap(records => [...records.values()])
    .flatMap(record => [
      record,
      ...EMBEDDED_FIELDS.flatMap(field =>
        Array.isArray(record[field]) ? record[field] : [],
      ),
    ])
    .forEach(({ id }) => counts.set(id, (counts.get(id) ?? 0) + 1));
  return counts;
};

/** Returns the ids of the rows that an applied change may have removed. */
const findRemovableIds = appliedEntries => {
  const removableIds = new Set(
    appliedEntries
      .map(({ change }) => change)
      .filter(
        ({ op, payload }) =>
          op === 'delete' ||
          ['dismissed', 'refunded'].includes(payload.changedFields?.status),
      )
      .map(({ payload }) => payload.id),
  );
  appliedEntries
    .filter(({ change }) => change.table === 'client_addresses')
    .filter(({ change }) => removableIds.has(change.payload.clientId))
    .forEach(({ change }) => removableIds.add(change.payload.id));
  return removableIds;
};

/** A written value must be current, or a later editor saw it, or a conflict reported it. */
const findOverwrittenValues = (appliedEntries, ownerSnapshot, removableIds) =>
  Object.entries(TRACED_FIELDS).flatMap(([table, field]) => {
    const updates = appliedEntries.filter(
      ({ change }) =>
        change.table === table &&
        change.payload.changedFields?.[field] &&
        !removableIds.has(change.payload.id),
    );
    const accountedValues = new Set([
      ...[...ownerSnapshot[table].values()].map(record => record[field]),
      ...updates.flatMap(entry => [
        entry.change.payload.previousValues[field],
        ...(getAppliedResult(entry).conflicts ?? []).map(
          conflict => conflict.lostValues[field],
        ),
      ]),
    ]);
    return updates
      .filter(
        ({ change }) =>
          !accountedValues.has(change.payload.changedFields[field]),
      )
      .map(entry => `${formatEntry(entry)} was overwritten without a notice`);
  });

export const findLostChanges = (entries, ownerSnapshot, queues) => {
  const reviewIds = new Set(
    queues.flatMap(changes => [
      ...changes
        .filter(({ status }) => status === 'rejected')
        .map(({ id }) => id),
      ...findHeldChanges(changes).keys(),
    ]),
  );
  const storedCounts = countStoredIds(ownerSnapshot);
  const appliedEntries = entries.filter(getAppliedResult);
  const removableIds = findRemovableIds(appliedEntries);
  // A photo has its own route, so the stored photo is its only answer.
  const isApplied = entry =>
    getAppliedResult(entry) ||
    (entry.change.table === 'photos' &&
      storedCounts.has(entry.change.payload.id));

  return [
    ...entries
      .filter(entry => entry.deviceName && !entry.isWithdrawn)
      .filter(entry => !isApplied(entry) && !reviewIds.has(entry.id))
      .map(entry => `${formatEntry(entry)} is neither applied nor in review`),
    ...appliedEntries
      .filter(
        ({ change: { op, payload } }) =>
          op === 'insert' &&
          !storedCounts.has(payload.id) &&
          !removableIds.has(payload.id),
      )
      .map(entry => `${formatEntry(entry)} was applied but is not stored`),
    ...findOverwrittenValues(appliedEntries, ownerSnapshot, removableIds),
  ];
};

/** A change that the server evaluates a second time meets a different state, so its answer differs. */
export const findDuplicatedChanges = (entries, ownerSnapshot) => [
  ...entries.filter(getAppliedResult).flatMap(entry => {
    const appliedResult = getAppliedResult(entry);
    return entry.results
      .slice(entry.results.indexOf(appliedResult))
      .filter(result => !isSameValue(result, appliedResult))
      .slice(0, 1)
      .map(
        result =>
          `${formatEntry(entry)} was applied, then answered ${JSON.stringify(result)}`,
      );
  }),
  ...[...countStoredIds(ownerSnapshot)]
    .filter(([, count]) => count > 1)
    .map(([id, count]) => `record ${id} is stored ${count} times`),
];

export const findDifferences = ({ name, device }, snapshot) =>
  Object.entries(snapshot).flatMap(([collection, records]) => {
    const heldRecords = device.select(selectCollection, collection);
    const ids = [
      ...records.keys(),
      ...heldRecords.values().map(({ id }) => id),
    ];
    return [...new Set(ids)]
      .filter(id => !isSameValue(heldRecords.get(id), records.get(id)))
      .map(
        id =>
          `${name} holds ${collection} ${JSON.stringify(heldRecords.get(id))}, and a full sync has ${JSON.stringify(records.get(id))}`,
      );
  });

/** Derives what a technician may see from the owner's records, not from the server's access rules. */
export const findForbiddenRecords = (
  { name, member, role, device },
  ownerSnapshot,
) => {
  if (role !== 'technician') {
    return [];
  }
  const jobs = [...ownerSnapshot.jobs.values()].filter(
    job => job.assigneeId === member.id,
  );
  const jobIds = new Set(jobs.map(job => job.id));
  const accessRules = {
    jobs: id => jobIds.has(id),
    clients: id => jobs.some(job => job.clientId === id),
    invoices: id => jobIds.has(ownerSnapshot.invoices.get(id)?.jobId),
    estimates: id => jobIds.has(ownerSnapshot.estimates.get(id)?.jobId),
    unappliedPayments: () => false,
  };
  return Object.entries(accessRules).flatMap(([collection, isVisible]) =>
    device
      .select(selectCollection, collection)
      .values()
      .filter(({ id }) => !isVisible(id))
      .map(({ id }) => `${name} holds ${collection} ${id}`),
  );
};

export const findInconsistentInvoices = ownerSnapshot => {
  const invoices = [...ownerSnapshot.invoices.values()];
  const numbers = invoices
    .map(invoice => Number(invoice.number.slice('INV-'.length)))
    .sort((a, b) => a - b);
  const isConsistent = invoice =>
    invoice.paidCents <= invoice.totalCents &&
    isSameValue(
      invoice,
      deriveInvoice(
        invoice,
        invoices.filter(({ jobId }) => jobId === invoice.jobId),
      ),
    );
  return [
    ...numbers
      .filter((number, index) => number !== index + 1)
      .slice(0, 1)
      .map(number => `invoice number ${number} is repeated or follows a gap`),
    ...invoices
      .filter(invoice => !isConsistent(invoice))
      .map(invoice => `the totals of ${JSON.stringify(invoice)} are wrong`),
  ];
};
