import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { waitUntil } from './network';
import { BUILD_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { findExecutable, PrerequisiteError } from './prerequisites';

const execFileAsync = promisify(execFile);

export const SERVER_BINARY = path.join(BUILD_DIRECTORY, 'tallyvan');

export const buildServer = async () => {
  if (!findExecutable('go', 'go.exe')) {
    throw new PrerequisiteError('Go is not on PATH: install Go 1.26 or newer.');
  }
  await execFileAsync('go', ['build', '-o', SERVER_BINARY, './cmd/tallyvan'], {
    cwd: SERVER_DIRECTORY,
  });
};

/** Runs `tallyvan ...args` with `input` on stdin and returns its trimmed stdout. */
export const runServerCommand = async (environment, args, input = '') => {
  const result = execFileAsync(SERVER_BINARY, args, {
    env: { ...process.env, ...environment },
  });
  result.child.stdin.end(input);
  return (await result).stdout.trim();
};

/**
 * Runs `tallyvan serve`, appending its output to `logFile`, and waits for /healthz.
 * Returns `{url, pid, stop(signal)}`.
 */
export const startServer = async (environment, logFile) => {
  const url = `http://${environment.LISTEN_ADDRESS}`;
  const logDescriptor = fs.openSync(logFile, 'a');
  const child = spawn(SERVER_BINARY, ['serve'], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  fs.closeSync(logDescriptor);
  const exited = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  const isHealthy = () => {
    if (child.exitCode !== null) {
      throw new Error(
        `tallyvan serve exited with status ${child.exitCode}:\n${fs.readFileSync(logFile, 'utf8').slice(-2000)}`,
      );
    }
    return fetch(`${url}/healthz`).then(
      response => response.ok,
      () => false,
    );
  };
  await waitUntil(isHealthy, { description: `${url}/healthz` });

  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    await exited;
    process.off('exit', killChild);
  };
  return { url, pid: child.pid, stop };
};
