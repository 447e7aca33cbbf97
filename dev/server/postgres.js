// Locates the developer's PostgreSQL server the way psql does, for `npm run dev` and the tests.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const MISSING_DATABASE_CODE = '3D000';

function buildLocalUrl(databaseName) {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username, PGPASSWORD = '' } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';

  const url = new URL(`postgresql://localhost:${PGPORT}/${databaseName}`);
  url.username = encodeURIComponent(PGUSER);
  url.password = encodeURIComponent(PGPASSWORD);
  if (host.startsWith('/')) url.searchParams.set('host', host);
  else url.hostname = host;
  return url.href;
}

/** Returns the URL of `databaseName` on the server of DATABASE_URL, or on the local server. */
export function getDatabaseUrl(databaseName) {
  if (!process.env.DATABASE_URL) return buildLocalUrl(databaseName);
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function executeSql(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName) {
  const name = pg.escapeIdentifier(databaseName);
  await executeSql(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}

export async function dropDatabase(databaseName) {
  const name = pg.escapeIdentifier(databaseName);
  await executeSql(getDatabaseUrl('postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
