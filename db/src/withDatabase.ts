import { closeDatabase, connectDatabase, type Database } from './connection';
import { toOperatorError } from './errors';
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
    throw toOperatorError(error);
  } finally {
    await closeDatabase(database);
  }
}
