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

// Keyed by the records array, so a keystroke reads two flat arrays and looks nothing up.
const indexesByRecords = new WeakMap();

/** Returns the index of records, after adding up to maxCount of the records that it lacks. */
const extendIndex = (getDocument, records, clients, maxCount = Infinity) => {
  let index = indexesByRecords.get(records);
  if (index?.clients !== clients) {
    index = { clients, documents: [], clientDocuments: [] };
    indexesByRecords.set(records, index);
  }
  const { documents, clientDocuments } = index;
  const endIndex = Math.min(records.length, documents.length + maxCount);
  while (documents.length < endIndex) {
    const record = records[documents.length];
    const client = clients.get(record.clientId);
    documents.push(getDocument(record));
    clientDocuments.push(client && getClientIdentity(client));
  }
  return index;
};

const createRecordSearch = getDocument => (records, clients, query) => {
  const isMatch = buildMatcher(query);
  const { documents, clientDocuments } = extendIndex(
    getDocument,
    records,
    clients,
  );
  return records.filter((_, index) =>
    isMatch(documents[index], clientDocuments[index]),
  );
};

const createIndexer = getDocument => (records, clients, maxCount) =>
  extendIndex(getDocument, records, clients, maxCount).documents.length ===
  records.length;

/**
 * (jobs, clientsById, query) => the jobs that match by title, type, address, or client name or phone, in order.
 * Pass the same immutable jobs array for each query, so that its index is reused.
 */
export const searchJobs = createRecordSearch(getJobDocument);

/** (invoices or estimates, clientsById, query) => those that match by number, title, or client name or phone, in order. */
export const searchDocuments = createRecordSearch(getBillingDocument);

/** (jobs, clientsById, maxCount) => indexes up to maxCount more jobs for searchJobs; true when none is left. */
export const indexJobs = createIndexer(getJobDocument);

/** The counterpart of indexJobs for searchDocuments. */
export const indexDocuments = createIndexer(getBillingDocument);
