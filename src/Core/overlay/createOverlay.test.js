import fc from 'fast-check';
import {
  buildClient,
  buildJob,
  buildLineItem,
  buildOrganisation,
  ORGANISATION_ID,
} from '../../../test/factories';
import { buildDelete, buildInsert, buildUpdate } from '../changes';
import { EMPTY_COLLECTIONS, updateCollections } from '../collections';
import { applyChanges } from './applyChanges';
import { createOverlay } from './createOverlay';

const AUTHOR = { memberId: 'member', orgId: ORGANISATION_ID };

const client = buildClient();
const job = buildJob({ clientId: client.id });
const collections = updateCollections(EMPTY_COLLECTIONS, {
  records: {
    organisations: [buildOrganisation()],
    clients: [client],
    jobs: [job],
  },
});

const renameClient = buildUpdate('clients', client, { name: 'Dana Ortiz' });
const renameJob = buildUpdate('jobs', job, { title: 'Leak' });

const buildVisitChanges = () => {
  const invoice = buildInsert('invoices', {
    clientId: client.id,
    jobId: job.id,
  });
  const invoiceId = invoice.payload.id;
  const line = buildLineItem({ parentType: 'invoice', parentId: invoiceId });
  return [
    renameClient,
    renameJob,
    buildInsert('notes', { jobId: job.id, body: 'Done' }),
    invoice,
    buildInsert('line_items', line),
    buildInsert('payments', {
      invoiceId,
      amountCents: 5000,
      method: 'cash',
      receivedAt: '2027-03-10T03:00:00Z',
    }),
    buildDelete('line_items', line),
    buildUpdate('invoices', invoice.payload, { status: 'void' }),
    buildDelete('clients', client),
  ];
};

const listRecords = ({ clients, jobs, invoices }) =>
  [clients, jobs, invoices].map(recordMap => recordMap.values());

test('any series of queues gives the same records as applying each from its start', () => {
  const queueArbitrary = fc.shuffledSubarray(buildVisitChanges());
  const lengthsArbitrary = fc.array(fc.nat(9));

  fc.assert(
    fc.property(
      fc.array(fc.tuple(queueArbitrary, lengthsArbitrary)),
      series => {
        const applyQueue = createOverlay();
        const queues = series.flatMap(([changes, lengths]) =>
          lengths.map(length => changes.slice(0, length)),
        );

        queues.forEach(changes =>
          expect(listRecords(applyQueue(collections, changes, AUTHOR))).toEqual(
            listRecords(applyChanges(collections, changes, AUTHOR)),
          ),
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test('an unchanged queue is applied again over new records', () => {
  const applyQueue = createOverlay();
  applyQueue(collections, [renameJob], AUTHOR);
  const syncedCollections = updateCollections(collections, {
    records: { jobs: [{ ...job, description: 'Upstairs' }] },
  });

  const { jobs } = applyQueue(syncedCollections, [renameJob], AUTHOR);

  expect(jobs.get(job.id)).toMatchObject({
    title: 'Leak',
    description: 'Upstairs',
  });
});

test('removing a change keeps the identity of the other collections', () => {
  const applyQueue = createOverlay();
  const { jobs } = applyQueue(collections, [renameClient, renameJob], AUTHOR);

  expect(applyQueue(collections, [renameJob], AUTHOR).jobs).toBe(jobs);
});
