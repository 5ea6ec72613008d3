import {
  createTestStore,
  getQueuedChanges,
} from '../../../test/createTestStore';
import { buildClient, buildJob } from '../../../test/factories';
import { buildInsert, buildUpdate } from '../../Core/changes';
import {
  selectClientById,
  selectClients,
  selectJobById,
} from '../Records/recordSelectors';
import { selectRecordSyncState } from '../Sync/syncSelectors';
import { queueChanges } from './queueThunks';

const renameJob = (store, job, title) =>
  store.dispatch(queueChanges([buildUpdate('jobs', job, { title })]));

test('a queued change is visible and marked unsent', async () => {
  const job = buildJob();
  const store = createTestStore({ jobs: [job] });

  await renameJob(store, job, 'Boiler leak');

  expect(selectJobById(store.getState(), job.id).title).toBe('Boiler leak');
  expect(selectRecordSyncState(store.getState(), job.id)).toBe('unsent');
});

test('a full disk rejects the changes and queues none', async () => {
  const store = createTestStore();
  store.storage.setIsFull(true);

  const save = store.dispatch(
    queueChanges([buildInsert('clients', { name: 'Dana Reyes' })]),
  );

  await expect(save).rejects.toThrow('Free up some storage space');
  expect(getQueuedChanges(store)).toEqual([]);
});

test('an edit keeps the identity of other records and collections, unsent ones included', async () => {
  const [job, otherJob, client] = [buildJob(), buildJob(), buildClient()];
  const store = createTestStore({ jobs: [job, otherJob], clients: [client] });
  await store.dispatch(
    queueChanges([buildUpdate('clients', client, { name: 'Dana Cole' })]),
  );
  const clients = selectClients(store.getState());

  await renameJob(store, job, 'Boiler leak');

  expect(selectJobById(store.getState(), otherJob.id)).toBe(otherJob);
  expect(selectClients(store.getState())).toBe(clients);
  expect(selectClientById(store.getState(), client.id).name).toBe('Dana Cole');
});
