import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Linux packages and macOS builds of PostgreSQL create their socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 30_000;
/** `URL` rejects the socket form `postgresql://user@/name?host=/tmp`, which `pg` accepts. */
const URL_PATTERN = /^(?<authority>\w+:\/\/[^/?]*)\/?(?<name>[^?]*)/;

/** Returns DATABASE_URL, or else the URL that connects as a bare `psql postgres` does. */
function getBaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const port = process.env.PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const host = process.env.PGHOST || socketDirectory || 'localhost';
  const user = process.env.PGUSER || userInfo().username;
  return `postgresql:///postgres?${new URLSearchParams({ host, port, user }).toString()}`;
}

/** Returns the URL of the database `name` on the developer's PostgreSQL server. */
export function getDatabaseUrl(name: string): string {
  return getBaseUrl().replace(URL_PATTERN, `$<authority>/${encodeURIComponent(name)}`);
}

/** Returns the name of the database in DATABASE_URL, or else the default for `npm run dev`. */
export function getDevDatabaseName(): string {
  const name = process.env.DATABASE_URL?.match(URL_PATTERN)?.groups?.name;
  return name ? decodeURIComponent(name) : 'sidehill_dev';
}

export async function listDatabaseNames(): Promise<string[]> {
  const rows = await runStatement<{ datname: string }>('select datname from pg_database');
  return rows.map((row) => row.datname);
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  if ((await listDatabaseNames()).includes(name)) return;
  await runStatement(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runStatement(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

async function runStatement<Row extends pg.QueryResultRow>(statement: string): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${String(error)}). Start it, then either set DATABASE_URL or create ` +
        'a role for your user: sudo -u postgres createuser --createdb "$(whoami)"',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}
