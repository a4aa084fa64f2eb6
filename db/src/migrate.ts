import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './connection';

// This relative URL is the same from db/src and from the bundle in server/dist.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../db/migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('sidehill migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
