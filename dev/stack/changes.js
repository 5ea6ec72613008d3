import { randomUUID } from 'node:crypto';

const MAX_BATCH_SIZE = 200;

const buildChange = (table, op, payload) => ({
  id: randomUUID(),
  table,
  op,
  payload,
  createdAt: new Date().toISOString(),
});

export const buildInsertChange = (table, payload) =>
  buildChange(table, 'insert', payload);

export const buildUpdateChange = (
  table,
  id,
  changedFields,
  previousValues,
  updatedAt = new Date(),
) =>
  buildChange(table, 'update', {
    id,
    updatedAt: updatedAt.toISOString(),
    changedFields,
    previousValues,
  });

/** Reads the sync page after `cursor`, or without one the first page of a full sync. */
export const fetchSyncPage = (api, cursor) =>
  api.get(cursor ? `/sync?since=${encodeURIComponent(cursor)}` : '/sync');

/** Sends one batch and returns its results. */
export const postChangeBatch = async (api, changes) => {
  const sentAt = new Date().toISOString();
  return (await api.post('/changes', { sentAt, changes })).results;
};

/** Sends `changes` through POST /changes and throws when the server rejects one. */
export const sendChanges = async (api, changes) => {
  for (let offset = 0; offset < changes.length; offset += MAX_BATCH_SIZE) {
    const batch = changes.slice(offset, offset + MAX_BATCH_SIZE);
    const results = await postChangeBatch(api, batch);
    const index = results.findIndex(result => result.status !== 'applied');
    if (index >= 0) {
      throw new Error(
        `change ${JSON.stringify(batch[index])} was rejected: ${JSON.stringify(results[index].error)}`,
      );
    }
  }
};
