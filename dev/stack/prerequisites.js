import fs from 'node:fs';
import path from 'node:path';

/** An error whose message is a complete instruction; scripts print it without a stack trace. */
export class PrerequisiteError extends Error {}

/** Returns the path of the first of `names` that is on PATH, or undefined. */
export const findExecutable = (...names) =>
  names
    .flatMap(name =>
      process.env.PATH.split(path.delimiter).map(directory =>
        path.join(directory, name),
      ),
    )
    .find(candidate => fs.existsSync(candidate));

/** Runs a script's main function and exits with status 1 when it fails. */
export const runScript = main =>
  main().catch(error => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
