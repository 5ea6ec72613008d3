import fs from 'node:fs';
import path from 'node:path';
import { withSystemRole } from '../stack/database';
import { SERVER_DIRECTORY } from '../stack/paths';

const STALE_DOCUMENTS_SQL = fs.readFileSync(
  path.join(SERVER_DIRECTORY, 'internal/dbtest/stale_documents.sql'),
  'utf8',
);

/** Returns one sentence for each stored document of the organisation that differs from a newly built one. */
export const findStaleDocuments = (stack, orgId) =>
  withSystemRole(stack.environment.DATABASE_URL, async client => {
    await client.query("SELECT set_config('app.org_id', $1, false)", [orgId]);
    const { rows } = await client.query(STALE_DOCUMENTS_SQL);
    return rows.map(row => row.difference);
  });
