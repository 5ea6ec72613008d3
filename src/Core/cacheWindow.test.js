import { buildInvoice, buildJob } from '../../test/factories';
import { findEvictableIds } from './cacheWindow';
import { EMPTY_COLLECTIONS, updateCollections } from './collections';

const NOW_MS = Date.parse('2027-09-01T12:00:00Z');
const RECENT_TIME = '2027-06-04T12:00:00Z';

const LATEST_JOB = buildJob({ updatedAt: '2027-09-01T11:00:00Z' });

const findIds = ({ jobs, invoices = [] }, nowMs = NOW_MS) =>
  findEvictableIds(
    updateCollections(EMPTY_COLLECTIONS, {
      records: { jobs: [LATEST_JOB, ...jobs], invoices },
    }),
    nowMs,
  );

test('a phone clock that is years ahead evicts nothing recent', () => {
  const jobs = [buildJob({ status: 'cancelled', endAt: RECENT_TIME })];
  const invoices = [buildInvoice({ status: 'paid', issueDate: '2027-08-20' })];

  const ids = findIds({ jobs, invoices }, Date.parse('2031-01-01T00:00:00Z'));

  expect(ids).toEqual({ jobs: [], invoices: [] });
});

test.each([
  ['cancelled', { status: 'cancelled' }, true],
  ['invoiced', { status: 'completed', invoiceId: 'invoice' }, true],
  ['not to be invoiced', { status: 'completed', invoiceWaived: true }, true],
  ['not invoiced', { status: 'completed' }, false],
  ['still scheduled', { status: 'scheduled' }, false],
  ['within 90 days', { status: 'cancelled', endAt: RECENT_TIME }, false],
])('a past job that is %s: %j is evicted: %s', (_, fields, isEvicted) => {
  expect(findIds({ jobs: [buildJob(fields)] }).jobs).toHaveLength(
    Number(isEvicted),
  );
});

test.each([
  ['paid', 1],
  ['void', 1],
  ['sent', 0],
  ['draft', 0],
])('an old %s invoice and its job are evicted together', (status, count) => {
  const job = buildJob({ status: 'completed', invoiceId: 'invoice' });
  const invoice = buildInvoice({ status, jobId: job.id });

  const ids = findIds({ jobs: [job], invoices: [invoice] });

  expect([ids.jobs.length, ids.invoices.length]).toEqual([count, count]);
});

test.each([
  ['sent', 0],
  ['paid', 2],
])(
  'with a %s final invoice, an old paid deposit and it make %i evictions',
  (status, count) => {
    const job = buildJob({ status: 'completed', invoiceId: 'final' });
    const invoices = [
      buildInvoice({ id: 'final', status, jobId: job.id }),
      buildInvoice({ invoiceType: 'deposit', status: 'paid', jobId: job.id }),
    ];

    expect(findIds({ jobs: [job], invoices }).invoices).toHaveLength(count);
  },
);
