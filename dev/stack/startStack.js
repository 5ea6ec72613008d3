import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from './database';
import { buildServer, runServerCommand, startServer } from './goServer';
import { findFreePort, LOOPBACK_ADDRESS } from './network';
import { startStandInServices } from './standInServices';

/**
 * Starts the real server on a temporary database, with the stand-in services, on free ports.
 * `overrides` replaces environment variables, and `templateName` names a database to copy.
 * `stop` removes everything it created.
 */
export const startStack = async (overrides = {}, { templateName } = {}) => {
  await buildServer();
  const database = await createTemporaryDatabase(templateName);
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tallyvan-'));
  const logFile = path.join(directory, 'server.log');
  const standIns = await startStandInServices();
  const listenAddress = `${LOOPBACK_ADDRESS}:${await findFreePort()}`;
  const environment = {
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    LISTEN_ADDRESS: listenAddress,
    PUBLIC_URL: `http://${listenAddress}`,
    UPLOAD_DIRECTORY: path.join(directory, 'uploads'),
    ...standIns.environment,
    ...overrides,
  };
  await runServerCommand(environment, ['migrate']);
  let server = await startServer(environment, logFile);

  return {
    url: server.url,
    environment,
    logFile,
    services: standIns.services,
    getServerPid: () => server.pid,
    stopServer: signal => server.stop(signal),
    startServer: async () => {
      server = await startServer(environment, logFile);
    },
    stop: async () => {
      await server.stop();
      await standIns.stop();
      await database.drop();
      fs.rmSync(directory, { recursive: true });
    },
  };
};
