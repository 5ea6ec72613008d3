import { spawnSync } from 'node:child_process';
import { SERVER_DIRECTORY } from '../stack/paths';

/** Runs `go ...args` in server/ and exits with its status when it fails. */
export const runGo = (...args) => {
  const { status, error } = spawnSync('go', args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, CGO_ENABLED: '0' },
    stdio: 'inherit',
  });
  if (status !== 0) {
    console.error(
      `go ${args.join(' ')} failed: ${error?.message ?? `status ${status}`}`,
    );
    process.exit(1);
  }
};

/** Runs a tool at the version pinned in server/tools/<name>.mod. */
export const runGoTool = (name, ...args) =>
  runGo('tool', `-modfile=tools/${name}.mod`, name, ...args);
