import { closeDatabase, connectDatabase, type Database } from './connection';
import { isDatabaseUnavailable, unwrapQueryError } from './errors';
import { migrateDatabase } from './migrate';

/** Runs a command-line `task` on the migrated database at DATABASE_URL, then closes it. */
export async function withDatabase<Result>(
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is not set. See .env.example.');
  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    return await task(database);
  } catch (error) {
    const cause = unwrapQueryError(error);
    throw isDatabaseUnavailable(error)
      ? new Error(`PostgreSQL at DATABASE_URL is unavailable (${String(cause)})`, { cause })
      : cause;
  } finally {
    await closeDatabase(database);
  }
}
