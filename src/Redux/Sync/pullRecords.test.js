import {
  buildClient,
  buildInvoice,
  buildJob,
  buildPayment,
} from '../../../test/factories';
import {
  failRequest,
  getDatabase,
  restartOffline,
  startSyncedDevice,
} from '../../../test/scriptedServer';
import { buildInsert, buildUpdate } from '../../Core/changes';
import { fetchRecord } from '../Records/historyThunks';
import {
  selectClients,
  selectInvoiceById,
  selectJobById,
  selectJobs,
  selectOrganisation,
} from '../Records/recordSelectors';
import {
  selectIsLoading,
  selectSyncProgress,
  selectUnsentCount,
} from './syncSelectors';

const selectJobIds = state =>
  selectJobs(state)
    .values()
    .map(job => job.id);

describe('Sync gap: a payment is acknowledged, then the signal drops before the next sync', () => {
  const payAndRestart = async () => {
    const invoice = buildInvoice();
    const payment = buildPayment({ invoiceId: invoice.id });
    const { device, server } = await startSyncedDevice({ invoices: [invoice] });
    server.routes['GET /sync'] = failRequest;
    await device.queue(buildInsert('payments', payment));
    await device.sync();
    await restartOffline(device);
    return { device, server, invoice, payment };
  };

  test('the invoice shows it after a restart', async () => {
    const { device, invoice } = await payAndRestart();

    expect(device.select(selectInvoiceById, invoice.id).paidCents).toBe(5000);
    expect(device.select(selectUnsentCount)).toBe(0);
  });

  test('the invoice shows it once after the sync, and it is not resent', async () => {
    const { device, server, invoice, payment } = await payAndRestart();
    server.restoreRoutes();
    server.pages.push({
      invoices: [buildInvoice({ id: invoice.id, payments: [payment] })],
    });

    device.setIsOnline(true);
    await device.sync();

    expect(device.select(selectInvoiceById, invoice.id).paidCents).toBe(5000);
    expect(server.listSentChanges()).toHaveLength(1);
    expect(getDatabase(device, 'queue').size).toBe(0);
  });
});

test('a sync that started before an acknowledgement does not retire the change', async () => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  server.routes['GET /sync'] = async () => {
    server.routes['GET /sync'] = failRequest;
    await device.queue(buildUpdate('jobs', job, { title: 'Boiler leak' }));
    await device.waitForState(state => selectUnsentCount(state) === 0);
    return server.buildPage();
  };

  await device.sync();

  expect(device.select(selectJobById, job.id).title).toBe('Boiler leak');
});

test('a tombstone removes its record from storage', async () => {
  const [job, otherJob] = [buildJob(), buildJob()];
  const { device, server } = await startSyncedDevice({ jobs: [job, otherJob] });
  server.pages.push({ tombstones: [{ table: 'jobs', id: job.id }] });

  await device.sync();
  await restartOffline(device);

  expect(device.select(selectJobIds)).toEqual([otherJob.id]);
});

test('an empty sync keeps the identity of every record', async () => {
  const { device } = await startSyncedDevice({ jobs: [buildJob()] });
  const jobs = device.select(selectJobs);
  const organisation = device.select(selectOrganisation);

  await device.sync();

  expect(device.select(selectJobs)).toBe(jobs);
  expect(device.select(selectOrganisation)).toBe(organisation);
});

test('requiresFullSync replaces the cache and keeps the queue', async () => {
  const [lostJob, keptJob] = [buildJob(), buildJob()];
  const { device, server } = await startSyncedDevice({
    jobs: [lostJob, keptJob],
  });
  server.routes['POST /changes'] = failRequest;
  await device.queue(buildUpdate('jobs', keptJob, { title: 'Boiler leak' }));
  server.records = { jobs: [keptJob] };
  server.pages.push({ requiresFullSync: true });

  await device.sync();
  await restartOffline(device);

  expect(device.select(selectJobs).values()).toMatchObject([
    { id: keptJob.id, title: 'Boiler leak' },
  ]);
});

describe('a full sync that stops after its first page', () => {
  const interruptFullSync = async () => {
    const [lostJob, firstJob, secondJob] = [buildJob(), buildJob(), buildJob()];
    const { device, server } = await startSyncedDevice({ jobs: [lostJob] });
    const pages = {
      cursor: { requiresFullSync: true },
      first: { jobs: [firstJob], cursor: 'next', hasMore: true, totalCount: 2 },
    };
    server.routes['GET /sync'] = ({ query: { since = 'first' } }) =>
      server.buildPage(pages[since] ?? failRequest());
    await device.sync();
    pages.next = { jobs: [secondJob], cursor: 'end' };
    pages.end = { cursor: 'end' };
    return { device, expectedIds: [firstJob.id, secondJob.id].sort() };
  };

  test('reports its progress and keeps the old records on screen', async () => {
    const { device } = await interruptFullSync();

    expect(device.select(selectSyncProgress)).toEqual({
      receivedCount: 1,
      totalCount: 2,
    });
    expect(device.select(selectJobs).size).toBe(2);
    expect(device.select(selectIsLoading)).toBe(false);
  });

  test('continues at the next sync', async () => {
    const { device, expectedIds } = await interruptFullSync();

    await device.sync();

    expect(device.select(selectJobIds).sort()).toEqual(expectedIds);
  });

  test('starts again after a restart', async () => {
    const { device, expectedIds } = await interruptFullSync();

    await device.launch();
    await device.sync();

    expect(device.select(selectJobIds).sort()).toEqual(expectedIds);
  });
});

test('a closed job older than the window leaves the cache', async () => {
  const endAt = '2020-01-06T17:00:00Z';
  const openJob = buildJob({ endAt });
  const { device } = await startSyncedDevice({
    jobs: [openJob, buildJob({ endAt, status: 'cancelled' })],
  });

  await device.sync();
  await restartOffline(device);

  expect(device.select(selectJobIds)).toEqual([openJob.id]);
});

test('a record fetched on demand is selectable until its tombstone arrives', async () => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice();
  server.routes[`GET /jobs/${job.id}`] = job;
  await device.dispatch(fetchRecord('jobs', job.id));
  const fetchedIds = device.select(selectJobIds);

  server.pages.push({ tombstones: [{ table: 'jobs', id: job.id }] });
  await device.sync();

  expect(fetchedIds).toEqual([job.id]);
  expect(device.select(selectJobIds)).toEqual([]);
});

test('returning to the foreground syncs', async () => {
  const { device, server } = await startSyncedDevice();
  device.setIsForeground(false);
  await device.sync();
  server.pages.push({ clients: [buildClient()] });

  device.setIsForeground(true);
  await device.waitForState(state => selectClients(state).size > 0);

  expect(server.pages).toEqual([]);
});

test('a burst of socket events causes at most two syncs', async () => {
  let signalChange;
  const { server } = await startSyncedDevice(
    {},
    {
      openSocket: (api, onSignal) => {
        signalChange = onSignal;
        return { setIsEnabled: () => {} };
      },
    },
  );
  const requestCount = server.listRequests('/sync').length;

  await Promise.all(Array.from({ length: 50 }, () => signalChange()));

  expect(server.listRequests('/sync')).toHaveLength(requestCount + 2);
});
