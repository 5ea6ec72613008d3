import { buildMatcher, createSearchIndex } from './search';

// A client's addresses and tags would match every one of their jobs and invoices.
const getClientIdentity = createSearchIndex(client => ({
  texts: [client.name],
  phone: client.phone,
}));

const getJobDocument = createSearchIndex(job => ({
  texts: [job.title, job.serviceType, job.address],
}));

const getBillingDocument = createSearchIndex(document => ({
  texts: [document.number, document.title],
}));

const createRecordSearch = getDocument => (records, clients, query) => {
  const isMatch = buildMatcher(query);
  return records.filter(record => {
    const client = clients.get(record.clientId);
    return isMatch(getDocument(record), client && getClientIdentity(client));
  });
};

/** (jobs, clientsById, query) => the jobs that match by title, type, address, or client name or phone, in order. */
export const searchJobs = createRecordSearch(getJobDocument);

/** (invoices or estimates, clientsById, query) => those that match by number, title, or client name or phone, in order. */
export const searchDocuments = createRecordSearch(getBillingDocument);
