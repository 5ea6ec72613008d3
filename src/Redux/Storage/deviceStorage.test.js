import { buildClient, buildJob } from '../../../test/factories';
import {
  getDatabase,
  restartOffline,
  startSyncedDevice,
} from '../../../test/scriptedServer';
import { buildInsert, buildUpdate } from '../../Core/changes';
import {
  saveMemberValue,
  selectMemberValue,
} from '../MemberValues/memberValues';
import { savePreference, selectAppearance } from '../Preferences/preferences';
import {
  selectFlaggedChanges,
  selectNotices,
  selectUnreadableCount,
} from '../Queue/queueSelectors';
import { removeQueueItems } from '../Queue/queueThunks';
import {
  selectClients,
  selectJobById,
  selectJobs,
} from '../Records/recordSelectors';
import {
  selectIsLoading,
  selectIsStorageFailing,
  selectUnsentCount,
} from '../Sync/syncSelectors';

const buildLargeCache = () => {
  const clients = Array.from({ length: 800 }, () => buildClient());
  const jobs = Array.from({ length: 4000 }, (_, index) =>
    buildJob({
      clientId: clients[index % clients.length].id,
      startAt: new Date(Date.now() + index * 3_600_000).toISOString(),
    }),
  );
  return { clients, jobs };
};

const renameJob = job => buildUpdate('jobs', job, { title: 'Boiler leak' });

describe('Large cache: 800 clients and 4,000 jobs on storage that refuses values over 2 MB', () => {
  test('everything, with 3 queued changes, is present after a restart', async () => {
    const { clients, jobs } = buildLargeCache();
    const { device } = await startSyncedDevice({ clients, jobs });
    device.setIsOnline(false);
    await device.queue(...jobs.slice(-3).map(renameJob));

    await restartOffline(device);

    expect(device.select(selectClients).size).toBe(800);
    expect(device.select(selectJobs).size).toBe(4000);
    expect(device.select(selectUnsentCount)).toBe(3);
    expect(device.select(selectJobById, jobs[3999].id).title).toBe(
      'Boiler leak',
    );
  });

  test("start-up shows today's jobs and their clients before it reads the rest", async () => {
    const { clients, jobs } = buildLargeCache();
    const { device } = await startSyncedDevice({ clients, jobs });
    device.setIsOnline(false);

    await device.launch();

    expect(device.select(selectIsLoading)).toBe(true);
    expect(device.select(selectJobs).has(jobs[0].id)).toBe(true);
    expect(device.select(selectClients).has(jobs[0].clientId)).toBe(true);
    expect(device.select(selectJobs).size).toBeLessThan(50);
  });

  test('one edit, from its tap to its confirmation, writes under 10 KB', async () => {
    const { clients, jobs } = buildLargeCache();
    const { device, server } = await startSyncedDevice({ clients, jobs });
    server.pages.push({ jobs: [{ ...jobs[0], title: 'Boiler leak' }] });
    device.storage.writtenLength = 0;

    await device.queue(renameJob(jobs[0]));
    await device.sync();

    expect(device.storage.writtenLength).toBeLessThan(10_000);
  });
});

test.each([
  ['a damaged record', (cache, job) => cache.set(`jobs/${job.id}`, '{"id')],
  ['damaged metadata', cache => cache.set('metadata', '{"cur')],
  [
    'another format version',
    cache => cache.set('metadata', '{"formatVersion":0,"cursor":"cursor"}'),
  ],
])('a cache with %s is reloaded, and the queue is kept', async (_, damage) => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  device.setIsOnline(false);
  await device.queue(buildInsert('clients', { name: 'Dana' }));
  damage(getDatabase(device, 'cache'), job);

  await restartOffline(device);
  device.setIsOnline(true);
  await device.sync();

  expect(device.select(selectJobById, job.id)).toEqual(job);
  expect(server.listSentChanges()).toHaveLength(1);
});

test('a queued change of another format is counted and never overwritten', async () => {
  const { device } = await startSyncedDevice();
  const queue = getDatabase(device, 'queue');
  queue.set('change:1', '{"formatVersion":2}');
  await device.launch();

  await device.queue(buildInsert('clients', { name: 'Dana' }));
  await device.sync();

  expect(device.select(selectUnreadableCount)).toBe(1);
  expect([...queue]).toEqual([['change:1', '{"formatVersion":2}']]);
});

test('records that arrive while the disk is full are shown, and stored once there is room', async () => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice();
  device.storage.setIsFull(true);
  server.pages.push({ jobs: [job] });
  await device.sync();
  const wasFailureReported = device.select(selectIsStorageFailing);

  device.storage.setIsFull(false);
  await device.sync();
  await restartOffline(device);

  expect(wasFailureReported).toBe(true);
  expect(device.select(selectJobById, job.id)).toEqual(job);
});

test('an applied change stays stored while the record that contains it cannot be', async () => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  server.answerChange = () => {
    device.storage.setIsFull(true);
    server.pages.push({ jobs: [{ ...job, title: 'Boiler leak' }] });
    return { status: 'applied' };
  };
  await device.queue(renameJob(job));
  await device.sync();

  await restartOffline(device);

  expect(device.select(selectJobById, job.id).title).toBe('Boiler leak');
});

describe('an answer that arrives while the disk is full', () => {
  const receiveOnFullDisk = async result => {
    const job = buildJob();
    const { device, server } = await startSyncedDevice({ jobs: [job] });
    server.answerChange = () => {
      device.storage.setIsFull(true);
      return result;
    };
    await device.queue(renameJob(job));
    await device.sync();
    device.storage.setIsFull(false);
    return device;
  };
  const REJECTION = {
    status: 'rejected',
    error: { code: 'not_found', message: 'Not found.' },
  };

  test('keeps its change in review after a restart, once there was room', async () => {
    const device = await receiveOnFullDisk(REJECTION);

    await device.sync();
    await restartOffline(device);

    expect(device.select(selectFlaggedChanges)).toHaveLength(1);
  });

  test('keeps its conflict notice after a restart, once there was room', async () => {
    const device = await receiveOnFullDisk({
      status: 'applied',
      conflict: true,
      conflicts: [],
    });

    await device.sync();
    await restartOffline(device);

    expect(device.select(selectNotices)).toHaveLength(1);
  });

  test('does not bring back a change that was discarded meanwhile', async () => {
    const device = await receiveOnFullDisk(REJECTION);
    const changes = device.select(selectFlaggedChanges);
    await device.dispatch(removeQueueItems({ changes }));

    await device.sync();
    await restartOffline(device);

    expect(device.select(selectUnsentCount)).toBe(0);
  });
});

test('preferences and member values survive a restart', async () => {
  const { device } = await startSyncedDevice();
  await device.dispatch(savePreference('appearance', 'dark'));
  await device.dispatch(saveMemberValue('draft', { title: 'Half' }));

  await restartOffline(device);

  expect(device.select(selectAppearance)).toBe('dark');
  expect(device.select(selectMemberValue, 'draft')).toEqual({ title: 'Half' });
});
