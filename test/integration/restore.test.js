import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { connectDevice } from '../../dev/simulation/connectDevice';
import { PICKED_PHOTO } from '../../dev/simulation/network';
import { createBusiness } from '../../dev/stack/accounts';
import {
  createTemporaryDatabase,
  withConnection,
} from '../../dev/stack/database';
import { SERVER_BINARY, startServer } from '../../dev/stack/goServer';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { startStack } from '../../dev/stack/startStack';
import { HOUR_MS } from '../../src/Core/dates';
import { addJobNote } from '../../src/Redux/Jobs/jobThunks';
import { queuePhotos } from '../../src/Redux/Photos/photoThunks';
import { selectClients } from '../../src/Redux/Records/recordSelectors';
import { selectSessionStatus } from '../../src/Redux/Session/sessionSelectors';
import { signIn } from '../../src/Redux/Session/sessionThunks';
import { selectUnsentCount } from '../../src/Redux/Sync/syncSelectors';

const LINE_ITEMS = [{ description: 'Labor', quantity: 1, unitPriceCents: 900 }];

const cleanups = [];
let directory, owner, job, source, backupContents, restoredContents;
let validDevice, expiredDevice;

/** Runs the first shell block under `heading` in docs/operations.md. */
const runDocumentedCommands = (heading, environment) => {
  const manual = fs.readFileSync(
    path.join(ROOT_DIRECTORY, 'docs/operations.md'),
    'utf8',
  );
  const [, commands] = /```sh\n(.*?)```/s.exec(
    manual.split(`### ${heading}\n`)[1],
  );
  return promisify(execFile)('sh', ['-euc', commands], {
    env: {
      ...process.env,
      ...environment,
      BACKUP_DIRECTORY: path.join(directory, 'backup'),
      PATH: path.dirname(SERVER_BINARY) + path.delimiter + process.env.PATH,
    },
  });
};

const isSuperuser = async client =>
  (await client.query('SHOW is_superuser')).rows[0].is_superuser === 'on';

/** Returns the URL of an empty database whose owner, as in production, is subject to row-level security. */
const createTargetDatabase = async () => {
  const database = await createTemporaryDatabase();
  const ownerUrl = new URL(database.url);
  await withConnection(database.url, async client => {
    if (await isSuperuser(client)) {
      const role = `tallyvan_restore_${randomBytes(6).toString('hex')}`;
      Object.assign(ownerUrl, {
        username: role,
        password: randomBytes(16).toString('hex'),
      });
      await client.query(`
        CREATE ROLE ${role} LOGIN PASSWORD '${ownerUrl.password}' IN ROLE app_member, app_system;
        ALTER DATABASE ${ownerUrl.pathname.slice(1)} OWNER TO ${role}`);
      cleanups.push(() =>
        withConnection(source.environment.DATABASE_URL, other =>
          other.query(`DROP ROLE ${role}`),
        ),
      );
    }
  });
  cleanups.push(database.drop);
  return ownerUrl.toString();
};

const readTables = databaseUrl =>
  withConnection(databaseUrl, async client => {
    if (!(await isSuperuser(client))) {
      await client.query('SET ROLE app_system');
    }
    const { rows } = await client.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const rowsByTable = {};
    for (const { tablename } of rows) {
      const result = await client.query(
        `SELECT record::text FROM ${tablename} record ORDER BY 1`,
      );
      rowsByTable[tablename] = result.rows;
    }
    return rowsByTable;
  });

const readFiles = root =>
  Object.fromEntries(
    fs
      .readdirSync(root, { recursive: true })
      .filter(name => fs.statSync(path.join(root, name)).isFile())
      .map(name => [name, fs.readFileSync(path.join(root, name), 'base64')]),
  );

const readContents = async environment => ({
  tables: await readTables(environment.DATABASE_URL),
  files: readFiles(environment.UPLOAD_DIRECTORY),
});

const createDocument = (resourcePath, clientId) =>
  owner.api.post(resourcePath, { clientId, lineItems: LINE_ITEMS });

const waitForEmptyQueue = device =>
  device.waitForState(state => selectUnsentCount(state) === 0);

const connectOwnerDevice = async () => {
  const device = await connectDevice(source, owner);
  cleanups.push(device.kill);
  return device;
};

/** The server answers an invalid access token as it does an expired one: 401 unauthorized. */
const invalidateAccessToken =
  () =>
  (dispatch, getState, { api }) =>
    api.setCredentials({ ...api.getCredentials(), accessToken: 'expired' });

const recordWorkBeforeBackup = async () => {
  ({ owner } = await createBusiness(source));
  const client = await owner.api.post('/clients', { name: 'Ana Núñez' });
  job = await owner.api.post('/jobs', {
    clientId: client.id,
    title: 'No heat',
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  const invoice = await createDocument('/invoices', client.id);
  await owner.api.post(`/invoices/${invoice.id}/payments`, {
    amountCents: 500,
    method: 'cash',
  });
  validDevice = await connectOwnerDevice();
  expiredDevice = await connectOwnerDevice();
  await validDevice.dispatch(queuePhotos(job.id, [PICKED_PHOTO]));
  await waitForEmptyQueue(validDevice);
};

const recordWorkAfterBackup = async () => {
  const client = await owner.api.post('/clients', { name: 'Lost client' });
  await createDocument('/invoices', client.id);
  await createDocument('/estimates', client.id);
  for (const device of [validDevice, expiredDevice]) {
    await device.sync();
    device.setIsOnline(false);
  }
  await validDevice.dispatch(addJobNote(job.id, 'Sent without signing in'));
  await expiredDevice.dispatch(addJobNote(job.id, 'Sent after signing in'));
};

const listNoteBodies = async () =>
  (await owner.api.get(`/jobs/${job.id}`)).notes.map(note => note.body);

const listCachedClientNames = device =>
  [...device.select(selectClients).values()].map(client => client.name).sort();

beforeAll(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tallyvan-restore-'));
  cleanups.push(() => fs.rmSync(directory, { recursive: true }));
  source = await startStack();
  cleanups.push(source.stop);
  await recordWorkBeforeBackup();

  // The server is stopped only so that no background task changes a row between the dump and the comparison.
  await source.stopServer();
  await runDocumentedCommands('Back up', source.environment);
  backupContents = await readContents(source.environment);
  await source.startServer();
  await recordWorkAfterBackup();
  await source.stopServer();

  const environment = {
    ...source.environment,
    DATABASE_URL: await createTargetDatabase(),
    UPLOAD_DIRECTORY: path.join(directory, 'uploads'),
  };
  await runDocumentedCommands('Restore', environment);
  restoredContents = await readContents(environment);
  await runDocumentedCommands('Finish the restore', environment);
  const server = await startServer(
    environment,
    path.join(directory, 'server.log'),
  );
  cleanups.push(server.stop);
}, 300_000);

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) {
    await cleanup();
  }
});

test('every row and file is intact', () => {
  expect(backupContents.tables.payments).toHaveLength(1);
  expect(Object.keys(backupContents.files)).not.toHaveLength(0);
  expect(restoredContents).toEqual(backupContents);
});

test('no invoice or estimate number is reissued', async () => {
  const invoice = await createDocument('/invoices', job.clientId);
  const estimate = await createDocument('/estimates', job.clientId);

  expect([invoice.number, estimate.number]).toEqual(['INV-1002', 'EST-1001']);
});

test('a phone reloads from the restored server and still sends its queue', async () => {
  expect(listCachedClientNames(validDevice)).toContain('Lost client');

  validDevice.setIsOnline(true);
  await validDevice.sync();
  await waitForEmptyQueue(validDevice);

  expect(listCachedClientNames(validDevice)).toEqual(['Ana Núñez']);
  expect(await listNoteBodies()).toContain('Sent without signing in');
});

test('a phone whose access token has expired signs in again, reloads and sends its queue', async () => {
  expect(listCachedClientNames(expiredDevice)).toContain('Lost client');
  expiredDevice.dispatch(invalidateAccessToken());
  expiredDevice.setIsOnline(true);
  await expiredDevice.waitForState(
    state => selectSessionStatus(state) === 'signedOut',
  );
  expect(await listNoteBodies()).not.toContain('Sent after signing in');

  await expiredDevice.dispatch(signIn(owner));
  await expiredDevice.sync();
  await waitForEmptyQueue(expiredDevice);

  expect(listCachedClientNames(expiredDevice)).toEqual(['Ana Núñez']);
  expect(await listNoteBodies()).toContain('Sent after signing in');
});

test('a refresh token from before the restore is refused', async () => {
  const { refreshToken } = owner.api.tokens;

  const response = await owner.api.request('POST', '/auth/refresh', {
    refreshToken,
  });

  expect(response.status).toBe(401);
});
