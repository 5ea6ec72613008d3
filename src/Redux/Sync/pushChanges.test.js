import { buildClient, buildInvoice, buildJob } from '../../../test/factories';
import {
  buildRefusal,
  failRequest,
  restartOffline,
  startSyncedDevice,
} from '../../../test/scriptedServer';
import { buildInsert, buildUpdate } from '../../Core/changes';
import { selectFlaggedChanges, selectNotices } from '../Queue/queueSelectors';
import { selectInvoiceById, selectJobById } from '../Records/recordSelectors';
import { selectUnsentChanges, selectUnsentCount } from './syncSelectors';

const REJECTION = {
  status: 'rejected',
  error: { code: 'validation', message: 'Enter a name.' },
};

const buildClientInsert = name => buildInsert('clients', { name });

const queueOffline = async (device, changes) => {
  device.setIsOnline(false);
  await device.queue(...changes);
  device.setIsOnline(true);
  await device.sync();
};

const selectAttempts = state => selectUnsentChanges(state)[0].attempts;

test('changes made offline survive a restart and are sent in order', async () => {
  const { device, server } = await startSyncedDevice();
  const changes = Array.from({ length: 12 }, (_, index) =>
    buildClientInsert(`Client ${index}`),
  );
  device.setIsOnline(false);
  await Promise.all(changes.map(change => device.queue(change)));
  await restartOffline(device);

  device.setIsOnline(true);
  await device.sync();

  expect(server.listSentChanges().map(({ id }) => id)).toEqual(
    changes.map(({ id }) => id),
  );
  expect(device.select(selectUnsentCount)).toBe(0);
});

test('a long queue is split into batches of 200', async () => {
  const { device, server } = await startSyncedDevice();

  await queueOffline(
    device,
    Array.from({ length: 450 }, () => buildClientInsert('Dana')),
  );

  expect(
    server.listRequests('/changes').map(({ body }) => body.changes.length),
  ).toEqual([200, 200, 50]);
});

test('a batch of long notes stays under the body limit', async () => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  const body = '王'.repeat(10_000);

  await queueOffline(
    device,
    Array.from({ length: 80 }, () =>
      buildInsert('notes', { jobId: job.id, body }),
    ),
  );

  const byteCounts = server
    .listRequests('/changes')
    .map(request => Buffer.byteLength(JSON.stringify(request.body)));
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  expect(server.listSentChanges()).toHaveLength(80);
});

test('losing the signal during a request uses no attempt', async () => {
  const { device, server } = await startSyncedDevice();
  server.routes['POST /changes'] = () => {
    device.setIsOnline(false);
    failRequest();
  };

  await device.queue(buildClientInsert('Dana'));
  await device.sync();

  expect(device.select(selectAttempts)).toBe(0);
});

describe('while the server fails', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
  afterEach(() => jest.useRealTimers());

  const failFiveTimes = async () => {
    const { device, server } = await startSyncedDevice();
    server.routes['POST /changes'] = buildRefusal(503, 'internal');
    await device.queue(buildClientInsert('Dana'));
    const flaggedCounts = [];
    for (let attempts = 1; attempts <= 5; attempts++) {
      while (device.select(selectAttempts) < attempts) {
        await jest.advanceTimersByTimeAsync(100);
      }
      flaggedCounts.push(device.select(selectFlaggedChanges).length);
    }
    return { device, server, flaggedCounts };
  };

  test('the fifth attempt flags the change', async () => {
    const { flaggedCounts } = await failFiveTimes();

    expect(flaggedCounts).toEqual([0, 0, 0, 0, 1]);
  });

  test('a flagged change is still resent when the server answers again', async () => {
    const { device, server } = await failFiveTimes();

    server.restoreRoutes();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.select(selectUnsentCount)).toBe(0);
  });
});

test('a change that spoils its whole request is rejected alone', async () => {
  const { device, server } = await startSyncedDevice();
  const changes = ['First', 'Bad', 'Third'].map(buildClientInsert);
  const answerBatch = server.routes['POST /changes'];
  server.routes['POST /changes'] = request =>
    request.body.changes.some(({ id }) => id === changes[1].id)
      ? buildRefusal(400, 'validation')
      : answerBatch(request);

  await queueOffline(device, changes);

  expect(device.select(selectUnsentChanges)).toMatchObject([
    { id: changes[1].id, status: 'rejected' },
  ]);
});

test('a rejected insert holds back the changes that refer to it, and no others', async () => {
  const { device, server } = await startSyncedDevice();
  const client = buildClientInsert('');
  const job = buildInsert('jobs', buildJob({ clientId: client.payload.id }));
  server.answerChange = ({ payload }) =>
    payload.name === 'Other' ? { status: 'applied' } : REJECTION;
  await queueOffline(device, [client, job]);
  const note = buildInsert('notes', { jobId: job.payload.id, body: 'Hello' });

  await queueOffline(device, [note, buildClientInsert('Other')]);

  expect(device.select(selectUnsentChanges)).toMatchObject([
    { id: client.id, status: 'rejected' },
    { id: job.id, status: 'pending' },
    { id: note.id, status: 'pending' },
  ]);
  expect(server.listSentChanges()).toHaveLength(3);
});

test('a payment is sent although its invoice was rejected', async () => {
  const { device, server } = await startSyncedDevice();
  const invoice = buildInsert('invoices', { clientId: buildClient().id });
  server.answerChange = ({ table }) =>
    table === 'payments' ? { status: 'applied', unapplied: true } : REJECTION;
  await queueOffline(device, [invoice]);

  await queueOffline(device, [
    buildInsert('payments', {
      invoiceId: invoice.payload.id,
      amountCents: 5000,
      method: 'cash',
    }),
  ]);

  expect(device.select(selectNotices)).toMatchObject([
    { type: 'unappliedPayment' },
  ]);
});

test('an unapplied payment leaves its invoice before the next sync', async () => {
  const invoice = buildInvoice();
  const { device, server } = await startSyncedDevice({ invoices: [invoice] });
  server.answerChange = () => ({ status: 'applied', unapplied: true });
  server.routes['GET /sync'] = failRequest;

  await queueOffline(device, [
    buildInsert('payments', {
      invoiceId: invoice.id,
      amountCents: 5000,
      method: 'cash',
    }),
  ]);

  expect(device.select(selectInvoiceById, invoice.id).paidCents).toBe(0);
});

test('a value that lost a conflict leaves the record and stays in a notice across a restart', async () => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  const conflicts = [{ winner: 'server', lostValues: { title: 'Mine' } }];
  server.answerChange = () => ({
    status: 'applied',
    conflict: true,
    conflicts,
  });
  server.routes['GET /sync'] = failRequest;
  await queueOffline(device, [
    buildUpdate('jobs', job, { title: 'Mine', description: 'Kept' }),
  ]);

  await restartOffline(device);

  expect(device.select(selectJobById, job.id)).toMatchObject({
    title: job.title,
    description: 'Kept',
  });
  expect(device.select(selectNotices)).toMatchObject([{ conflicts }]);
});
