import { buildJob, buildMember } from '../../../test/factories';
import {
  buildRefusal,
  failRequest,
  getDatabase,
  restartOffline,
  signInAndSync,
  startSyncedDevice,
} from '../../../test/scriptedServer';
import { buildInsert } from '../../Core/changes';
import { saveServerUrl } from '../Preferences/preferences';
import { selectJobs } from '../Records/recordSelectors';
import {
  selectSessionStatus,
  selectSignOutMessage,
  selectUnsentReport,
} from './sessionSelectors';
import { dismissUnsentReport, signOut } from './sessionThunks';

const startWithUnsentNote = async () => {
  const job = buildJob();
  const { device, server } = await startSyncedDevice({ jobs: [job] });
  device.setIsOnline(false);
  await device.queue(buildInsert('notes', { jobId: job.id, body: 'Gate 44' }));
  return { device, server };
};

const refuseSession = async (device, server, status, code) => {
  ['GET /sync', 'POST /changes', 'POST /auth/refresh'].forEach(route => {
    server.routes[route] = buildRefusal(status, code);
  });
  device.setIsOnline(true);
  await device.sync();
  await new Promise(setImmediate);
  server.restoreRoutes();
  server.fetch.requests.length = 0;
};

test('a login without an organisation is refused with the specified message', async () => {
  const { device, server } = await startSyncedDevice();
  await device.dispatch(signOut());
  server.routes['POST /auth/login'] = buildRefusal(403, 'no_organisation');

  await expect(signInAndSync(device)).rejects.toThrow(
    'No business account found — ask your administrator to invite you.',
  );
  expect(device.select(selectSessionStatus)).toBe('signedOut');
});

test('a stored session opens offline', async () => {
  const { device } = await startSyncedDevice({ jobs: [buildJob()] });

  await restartOffline(device);

  expect(device.select(selectSessionStatus)).toBe('ready');
  expect(device.select(selectJobs).size).toBe(1);
});

test('a refresh that gets no answer does not sign the member out', async () => {
  const { device, server } = await startSyncedDevice();
  server.routes['GET /sync'] = buildRefusal(401, 'unauthorized');
  server.routes['POST /auth/refresh'] = failRequest;

  await device.sync();

  expect(device.select(selectSessionStatus)).toBe('ready');
});

test('an expired session returns to Sign In, and its queue is sent after the next sign-in', async () => {
  const { device, server } = await startWithUnsentNote();
  await refuseSession(device, server, 401, 'unauthorized');
  const message = device.select(selectSignOutMessage);

  await signInAndSync(device);

  expect(message).toMatch('Your session has expired');
  expect(server.listSentChanges()).toHaveLength(1);
});

test('a revoked session erases the cache and keeps the queue', async () => {
  const { device, server } = await startWithUnsentNote();

  await refuseSession(device, server, 401, 'session_revoked');
  await device.launch();

  expect(device.select(selectSessionStatus)).toBe('signedOut');
  expect(getDatabase(device, 'cache').size).toBe(0);
  expect(getDatabase(device, 'queue').size).toBe(1);
});

test("an inactive member's cache is erased, and their unsent changes are listed across a restart", async () => {
  const { device, server } = await startWithUnsentNote();

  await refuseSession(device, server, 403, 'inactive');
  await device.launch();

  expect(getDatabase(device, 'cache').size).toBe(0);
  expect(device.select(selectSessionStatus)).toBe('inactive');
  expect(device.select(selectUnsentReport)).toMatchObject([
    { subject: 'No heat upstairs', details: ['Note: Gate 44'] },
  ]);
});

test('dismissing the list of unsent changes leads to Sign In and keeps the queue', async () => {
  const { device, server } = await startWithUnsentNote();
  await refuseSession(device, server, 403, 'inactive');

  await device.dispatch(dismissUnsentReport());

  expect(device.select(selectSessionStatus)).toBe('signedOut');
  expect(getDatabase(device, 'queue').size).toBe(1);
});

test("one member's queue is never sent as another's", async () => {
  const { device, server } = await startWithUnsentNote();
  await device.dispatch(signOut());
  server.member = buildMember();
  device.setIsOnline(true);

  await signInAndSync(device);

  expect(server.listSentChanges()).toEqual([]);
});

test("one server's queue is never sent to another", async () => {
  const { device, server } = await startWithUnsentNote();
  await device.dispatch(signOut());
  await device.dispatch(saveServerUrl('other.test'));
  device.setIsOnline(true);

  await signInAndSync(device);

  expect(server.listSentChanges()).toEqual([]);
});

test('a page that arrives after sign-out is not stored', async () => {
  const { device, server } = await startSyncedDevice();
  server.routes['GET /sync'] = async () => {
    await device.dispatch(signOut());
    return server.buildPage({ jobs: [buildJob()] });
  };

  await device.sync();

  expect(getDatabase(device, 'cache').size).toBe(0);
  expect(device.select(selectJobs).size).toBe(0);
});

test('signing out deletes the last shared PDF', async () => {
  const { device } = await startSyncedDevice();
  const { fileStore } = device.platform;
  await fileStore.saveFile('INV-0001.pdf', 'file:///download');

  await device.dispatch(signOut());

  expect(await fileStore.listFiles()).toEqual([]);
});
