import { mapCollections } from '../collections';
import { createRecordIndex } from '../recordIndex';

const findRecordsByField = {
  jobId: createRecordIndex(invoice => invoice.jobId),
  seriesId: createRecordIndex(job => job.seriesId),
};

/** Returns a writable view of `collections`, which stay unchanged. getEdits() is an updateCollections argument. */
export const createWorkspace = collections => {
  const edits = mapCollections(() => new Map());

  const get = (collection, id) =>
    edits[collection].has(id)
      ? edits[collection].get(id)
      : collections[collection].get(id);

  const put = (collection, record) => edits[collection].set(record.id, record);

  const listEditedRecords = collection =>
    [...edits[collection].values()].filter(Boolean);

  const findByField = (collection, field, value) =>
    value
      ? [
          ...findRecordsByField[field](collections[collection], value).filter(
            record => !edits[collection].has(record.id),
          ),
          ...listEditedRecords(collection).filter(
            record => record[field] === value,
          ),
        ]
      : [];

  return {
    get,
    put,
    remove: (collection, id) => edits[collection].set(id, undefined),

    /** Merges getFields(record) into the record. Does nothing when the record is absent or getFields is falsy. */
    patch: (collection, id, getFields) => {
      const record = get(collection, id);
      const fields = record && getFields(record);
      if (fields) {
        put(collection, { ...record, ...fields });
      }
    },

    listJobInvoices: jobId => findByField('invoices', 'jobId', jobId),
    listSeriesJobs: seriesId => findByField('jobs', 'seriesId', seriesId),

    getEdits: () => ({
      records: mapCollections(listEditedRecords),
      removedIds: mapCollections(collection =>
        [...edits[collection].keys()].filter(id => !get(collection, id)),
      ),
    }),
  };
};
