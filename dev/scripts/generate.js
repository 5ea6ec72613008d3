/** Assembles server/openapi.yaml, then generates the Go server interface, the sqlc queries and the app's API types. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import YAML from 'yaml';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../stack/paths';
import { runGoTool } from './goTools';

const PART_DIRECTORY = path.join(SERVER_DIRECTORY, 'api');
const CONTRACT_HEADER =
  '# Code generated from the parts in server/api by `npm run generate`. DO NOT EDIT.\n';

/** Merges `paths` and each kind of component. A name that two parts define is an error. */
const mergePart = (target, part, depth, file) => {
  for (const [key, value] of Object.entries(part ?? {})) {
    if (!(key in target)) {
      target[key] = value;
    } else if (depth < 2) {
      mergePart(target[key], value, depth + 1, file);
    } else {
      throw new Error(`${file}: ${key} is already defined in another part`);
    }
  }
};

const readPart = file =>
  YAML.parse(fs.readFileSync(path.join(PART_DIRECTORY, file), 'utf8'));

const contract = { ...readPart('base.yaml'), paths: {} };
for (const file of fs.readdirSync(PART_DIRECTORY).sort()) {
  if (file !== 'base.yaml') {
    mergePart(contract, readPart(file), 0, file);
  }
}
fs.writeFileSync(
  path.join(SERVER_DIRECTORY, 'openapi.yaml'),
  CONTRACT_HEADER +
    YAML.stringify(contract, { aliasDuplicateObjects: false, lineWidth: 120 }),
);

runGoTool('oapi-codegen', '-config', 'oapi-codegen.yaml', 'openapi.yaml');
runGoTool('sqlc', 'generate');
execFileSync(
  'npx',
  ['openapi-typescript', 'server/openapi.yaml', '-o', 'src/API/schema.d.ts'],
  { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
);
