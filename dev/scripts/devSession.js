/** The parts that `npm run dev` and `npm run dev:app` share. */
import { spawn } from 'node:child_process';
import { watchDevelopmentBundle } from '../preview/bundle';
import { startPreviewServer } from '../preview/previewServer';
import { ALL_LOGINS } from '../seed/logins';
import { TEST_PASSWORD } from '../stack/accounts';
import { findFreePort, LOOPBACK_ADDRESS } from '../stack/network';
import { ROOT_DIRECTORY } from '../stack/paths';
import { PrerequisiteError } from '../stack/prerequisites';

// Debug builds for a phone connect to these two ports.
export const API_PORT = 8080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 3000;

export const assertPortsAreFree = async () => {
  for (const port of [API_PORT, METRO_PORT, PREVIEW_PORT]) {
    await findFreePort(port).catch(() => {
      throw new PrerequisiteError(
        `Port ${port} is in use: stop the program that listens on it.`,
      );
    });
  }
};

/** Starts Metro for the phone on `host`, and the browser preview on loopback. Returns `{previewUrl, metroUrl, stop}`. */
export const startBundlers = async (apiUrl, host = LOOPBACK_ADDRESS) => {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      '--host',
      host,
      '--port',
      METRO_PORT,
    ],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.once('exit', () => metro.kill());
  const bundle = await watchDevelopmentBundle();
  const preview = await startPreviewServer({
    apiUrl,
    bundle,
    port: PREVIEW_PORT,
  });
  console.log('Bundling the preview…');
  await fetch(`${preview.url}bundle.js`).then(response => response.text());
  return {
    previewUrl: preview.url,
    metroUrl: `http://${host}:${METRO_PORT}`,
    stop: () => {
      preview.stop();
      return bundle.stop();
    },
  };
};

/** On SIGINT or SIGTERM, calls each `stop` in order and exits. */
export const stopOnSignal = components => {
  const stopAll = async () => {
    for (const component of components) {
      await component.stop();
    }
    process.exit(0);
  };
  process.once('SIGINT', stopAll).once('SIGTERM', stopAll);
};

export const printSummary = addresses => {
  console.log('\nTallyvan is running. Ctrl-C stops it.\n');
  for (const [label, address] of Object.entries(addresses)) {
    console.log(`  ${label.padEnd(20)}${address}`);
  }
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:\n`);
  for (const { email, role } of ALL_LOGINS) {
    console.log(`  ${email.padEnd(34)}${role}`);
  }
};
