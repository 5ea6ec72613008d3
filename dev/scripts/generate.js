/** Generates the Go server interface, the app's API types and the sqlc queries. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import YAML from 'yaml';
import { runGoTool } from './goTools';

const ROOT = path.resolve(__dirname, '../..');
const SERVER = path.join(ROOT, 'server');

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
  YAML.parse(fs.readFileSync(path.join(SERVER, 'api', file), 'utf8'));

const contract = { ...readPart('base.yaml'), paths: {} };
for (const file of fs.readdirSync(path.join(SERVER, 'api')).sort()) {
  if (file !== 'base.yaml') {
    mergePart(contract, readPart(file), 0, file);
  }
}
fs.writeFileSync(
  path.join(SERVER, 'openapi.yaml'),
  YAML.stringify(contract, { aliasDuplicateObjects: false, lineWidth: 120 }),
);

runGoTool('oapi-codegen', '-config', 'oapi-codegen.yaml', 'openapi.yaml');
if (fs.existsSync(path.join(SERVER, 'internal/queries'))) {
  runGoTool('sqlc', 'generate');
}
execFileSync(
  'npx',
  ['openapi-typescript', 'server/openapi.yaml', '-o', 'src/API/schema.d.ts'],
  { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
);
