/**
 * Starts the Go server, the stand-in services, Metro and the browser preview. Ctrl-C stops all.
 *
 *   npm run dev -- [--host ADDRESS]
 *
 * Everything listens on loopback. --host moves the server and Metro to this machine's ADDRESS, for a phone on its network.
 */
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { isDatabaseEmpty, seedDatabase } from '../seed/seedDatabase';
import { createDatabaseIfMissing, getDatabaseUrl } from '../stack/database';
import { buildServer, runServerCommand, startServer } from '../stack/goServer';
import { LOOPBACK_ADDRESS } from '../stack/network';
import { ROOT_DIRECTORY } from '../stack/paths';
import { PrerequisiteError, runScript } from '../stack/prerequisites';
import { startStandInServices } from '../stack/standInServices';
import {
  API_PORT,
  assertPortsAreFree,
  printSummary,
  startBundlers,
  stopOnSignal,
} from './devSession';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');
const LOG_FILE = path.join(DATA_DIRECTORY, 'server.log');

/** The secret is stored so that sessions survive a restart of this script. */
const loadTokenSecret = () => {
  const file = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(file)) {
    fs.writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(file, 'utf8');
};

const parseHost = () => {
  const { host } = parseArgs({
    options: { host: { type: 'string', default: LOOPBACK_ADDRESS } },
  }).values;
  const addresses = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  if (!addresses.includes(host)) {
    throw new PrerequisiteError(
      `--host ${host} is not an address of this machine: use one of ${addresses.join(', ')}.`,
    );
  }
  return host;
};

runScript(async () => {
  const host = parseHost();
  await assertPortsAreFree();
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  console.log('Building the server…');
  await buildServer();

  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
  const standIns = await startStandInServices();
  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: loadTokenSecret(),
    LISTEN_ADDRESS: `${host}:${API_PORT}`,
    PUBLIC_URL: `http://${host}:${API_PORT}`,
    UPLOAD_DIRECTORY: path.join(DATA_DIRECTORY, 'uploads'),
    ...standIns.environment,
  };
  await runServerCommand(environment, ['migrate']);
  const server = await startServer(environment, LOG_FILE);
  if (await isDatabaseEmpty(databaseUrl)) {
    console.log('Creating the sample business…');
    await seedDatabase({ url: server.url, environment });
  }

  const bundlers = await startBundlers(server.url, host);
  stopOnSignal([bundlers, server, standIns]);
  printSummary({
    'App preview': bundlers.previewUrl,
    'API and website': server.url,
    'Mail sink': standIns.services.mail.url,
    'Metro, for a phone': bundlers.metroUrl,
    'Server log': path.relative(ROOT_DIRECTORY, LOG_FILE),
  });
});
