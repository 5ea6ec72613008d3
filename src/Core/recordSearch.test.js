import { buildClient, buildInvoice, buildJob } from '../../test/factories';
import { indexJobs, searchDocuments, searchJobs } from './recordSearch';

const client = buildClient({ phone: '(937) 555-0142', tags: ['Landlord'] });
const clientsById = new Map([[client.id, client]]);
const job = buildJob({ clientId: client.id });
const invoice = buildInvoice({ clientId: client.id, number: 'INV-0214' });

test.each(['no heat', 'juniper', 'dana heat', '555-0142'])(
  '%s finds the job',
  query => {
    expect(searchJobs([job], clientsById, query)).toEqual([job]);
  },
);

test("a client's tag does not match their jobs", () => {
  expect(searchJobs([job], clientsById, 'landlord')).toEqual([]);
});

test('a job whose client is not cached is still found', () => {
  expect(searchJobs([job], new Map(), 'heat')).toEqual([job]);
});

test.each(['inv-0214', '214', 'reyes'])('%s finds the invoice', query => {
  expect(searchDocuments([invoice], clientsById, query)).toEqual([invoice]);
});

test('indexJobs reports whether every job is indexed', () => {
  const jobs = [job, buildJob(), buildJob()];

  expect(indexJobs(jobs, clientsById, 2)).toBe(false);
  expect(indexJobs(jobs, clientsById, 2)).toBe(true);
});

test('a partly indexed list is searched in full', () => {
  const jobs = [job, buildJob({ title: 'Leaking valve' })];
  indexJobs(jobs, clientsById, 1);

  expect(searchJobs(jobs, clientsById, 'valve')).toEqual([jobs[1]]);
});

test('an indexed job is found by the new name of its client', () => {
  const jobs = [job];
  indexJobs(jobs, clientsById, 1);
  const renamedClients = new Map([
    [client.id, { ...client, name: 'Dana Ito' }],
  ]);

  expect(searchJobs(jobs, renamedClients, 'ito')).toEqual([job]);
});
