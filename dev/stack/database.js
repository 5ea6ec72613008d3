import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { PrerequisiteError } from './prerequisites';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/tallyvan_dev';

export const getDatabaseUrl = () =>
  process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

const getDatabaseName = databaseUrl =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl, name) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
};

/** Calls `callback` with a pg.Client connected to `databaseUrl`, then disconnects. */
export const withConnection = async (databaseUrl, callback) => {
  const client = new pg.Client({ connectionString: databaseUrl });
  try {
    await client.connect();
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    throw new PrerequisiteError(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
};

/** Like `withConnection`, as the role that row-level security admits to every organisation. */
export const withSystemRole = (databaseUrl, callback) =>
  withConnection(databaseUrl, async client => {
    await client.query('SET ROLE app_system');
    return callback(client);
  });

export const withMaintenanceConnection = (databaseUrl, callback) =>
  withConnection(replaceDatabaseName(databaseUrl, 'postgres'), callback);

export const createDatabaseIfMissing = databaseUrl =>
  withMaintenanceConnection(databaseUrl, async client => {
    const name = getDatabaseName(databaseUrl);
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  });

/** Creates a database in the cluster of DATABASE_URL as a copy of `templateName`. Returns `{name, url, drop}`. */
export const createTemporaryDatabase = async (templateName = 'template0') => {
  const name = `tallyvan_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  const runStatement = statement =>
    withMaintenanceConnection(url, client => client.query(statement));
  await runStatement(
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
  return {
    name,
    url,
    drop: () => runStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
