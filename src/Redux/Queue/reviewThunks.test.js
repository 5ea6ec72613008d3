import { buildJob } from '../../../test/factories';
import {
  failRequest,
  getDatabase,
  restartOffline,
  startSyncedDevice,
} from '../../../test/scriptedServer';
import { buildInsert, buildUpdate } from '../../Core/changes';
import { MAX_TEXT_LENGTH } from '../../Core/limits';
import { selectJobById } from '../Records/recordSelectors';
import {
  selectRecordSyncState,
  selectUnsentChanges,
  selectUnsentCount,
} from '../Sync/syncSelectors';
import {
  convertChangeToNote,
  discardChange,
  editChange,
  retryChange,
} from './reviewThunks';

const job = buildJob();

/** Has the server reject `changes`, and accept whatever follows. */
const startWithRejections = async (...changes) => {
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  server.answerChange = () => ({
    status: 'rejected',
    error: { code: 'validation', message: 'No.' },
  });
  await device.queue(...changes);
  await device.sync();
  server.answerChange = () => ({ status: 'applied' });
  server.fetch.requests.length = 0;
  return { device, server };
};

const buildClientWithJob = () => {
  const client = buildInsert('clients', { name: 'Bad' });
  return [
    client,
    buildInsert('jobs', buildJob({ clientId: client.payload.id })),
  ];
};

test('a rejected change is marked for review, leaves its record and is not resent', async () => {
  const { device, server } = await startWithRejections(
    buildUpdate('jobs', job, { title: 'Mine' }),
  );

  await device.launch();
  await device.sync();

  expect(device.select(selectRecordSyncState, job.id)).toBe('review');
  expect(device.select(selectJobById, job.id).title).toBe(job.title);
  expect(server.listSentChanges()).toEqual([]);
});

test('Retry resends a change under its id, followed by those it held', async () => {
  const changes = buildClientWithJob();
  const { device, server } = await startWithRejections(...changes);

  await device.dispatch(retryChange(changes[0].id));

  expect(server.listSentChanges().map(({ id }) => id)).toEqual(
    changes.map(({ id }) => id),
  );
});

test('Edit replaces a change under a new id, at its position', async () => {
  const [client, heldJob] = buildClientWithJob();
  const { device } = await startWithRejections(client, heldJob);
  device.setIsOnline(false);

  await device.dispatch(editChange(client.id, { name: 'Good' }));
  await restartOffline(device);

  const changes = device.select(selectUnsentChanges);
  expect(changes).toMatchObject([
    { status: 'pending', payload: { id: client.payload.id, name: 'Good' } },
    { id: heldJob.id },
  ]);
  expect(changes[0].id).not.toBe(client.id);
});

test.each([
  ['drops the coordinates of a retyped address', '9 Oak Road', null],
  ['keeps the coordinates of an unchanged address', '12 Elm Street', 39.9],
])('Edit %s', async (_title, address, expectedLat) => {
  const change = buildUpdate('jobs', job, {
    address: '12 Elm Street',
    lat: 39.9,
    lng: -83.8,
  });
  const { device } = await startWithRejections(change);
  device.setIsOnline(false);

  await device.dispatch(editChange(change.id, { address }));

  expect(device.select(selectJobById, job.id)).toMatchObject({
    address,
    lat: expectedLat,
  });
});

test('Discard removes a change and those it held', async () => {
  const changes = buildClientWithJob();
  const { device } = await startWithRejections(...changes);

  await device.dispatch(discardChange(changes[0].id));

  expect(device.select(selectUnsentCount)).toBe(0);
  expect(getDatabase(device, 'queue').size).toBe(0);
});

test('a change that only got no answer cannot be discarded', async () => {
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  const change = buildUpdate('jobs', job, { title: 'Mine' });
  server.routes['POST /changes'] = failRequest;
  await device.queue(change);
  await device.sync();

  await expect(device.dispatch(discardChange(change.id))).rejects.toThrow();
  expect(device.select(selectUnsentCount)).toBe(1);
});

test('a rejected change becomes a note on its job', async () => {
  const change = buildUpdate('jobs', job, { status: 'in_progress' });
  const { device, server } = await startWithRejections(change);

  await device.dispatch(convertChangeToNote(change.id));
  await device.sync();

  expect(server.listSentChanges()).toMatchObject([
    {
      table: 'notes',
      payload: {
        jobId: job.id,
        body: expect.stringContaining('Status: In progress'),
      },
    },
  ]);
  expect(device.select(selectUnsentCount)).toBe(0);
});

test('a change too long for one note becomes several', async () => {
  const description = 'x'.repeat(MAX_TEXT_LENGTH);
  const change = buildUpdate('jobs', job, { description });
  const { device, server } = await startWithRejections(change);

  await device.dispatch(convertChangeToNote(change.id));
  await device.sync();

  const bodies = server.listSentChanges().map(({ payload }) => payload.body);
  expect(bodies[0]).toHaveLength(MAX_TEXT_LENGTH);
  expect(bodies.join('')).toContain(description);
});
