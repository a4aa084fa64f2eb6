import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** The operating system's default would block a query to an unreachable host for two hours. */
const KEEP_ALIVE_DELAY_MS = 30_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A `Database` or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/**
 * Returns a pooled database that survives a PostgreSQL restart: queries in flight reject, and the
 * next query opens a new connection.
 * @param onConnectionError Called when an open connection is lost.
 */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError?: (error: Error) => void,
): Database {
  assertValidUrl(databaseUrl);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An 'error' event with no listener ends the process. The pool listens only to idle clients.
  const handleError = (error: Error): void => onConnectionError?.(error);
  pool.on('error', handleError);
  pool.on('acquire', (client) => client.on('error', handleError));
  pool.on('release', (_error, client) => client.off('error', handleError));

  const database = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle never releases a client whose BEGIN failed, so each restart would shrink the pool.
  database.transaction = async (task, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(task, config);
    } finally {
      client.release();
    }
  };
  return database;
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** The pool would parse `databaseUrl` only at its first query, and report just "Invalid URL". */
function assertValidUrl(databaseUrl: string): void {
  try {
    new pg.Client(databaseUrl);
  } catch (cause) {
    const advice = 'Percent-encode any punctuation in its password.';
    throw new Error(`DATABASE_URL is invalid (${String(cause)}). ${advice}`, { cause });
  }
}
