import { closeDatabase, connectDatabase, type Database } from '@sidehill/db/connection';
import { migrateDatabase } from '@sidehill/db/migrate';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from '../server/postgres';
import { createTemporaryDatabaseName, isAbandonedDatabaseName } from './temporaryDatabaseName';

export interface TemporaryDatabase {
  url: string;
  database: Database;
  /** Closes `database` and drops it. */
  drop(): Promise<void>;
}

/** Creates a migrated database, and drops those that killed test runs left behind. */
export async function createTemporaryDatabase(
  name = createTemporaryDatabaseName(),
): Promise<TemporaryDatabase> {
  for (const abandonedName of (await listDatabaseNames()).filter(isAbandonedDatabaseName)) {
    await dropDatabase(abandonedName);
  }
  await createDatabaseIfMissing(name);
  const url = getDatabaseUrl(name);
  const database = connectDatabase(url);

  async function closeAndDropDatabase(): Promise<void> {
    await closeDatabase(database);
    await dropDatabase(name);
  }

  try {
    await migrateDatabase(database);
  } catch (error) {
    await closeAndDropDatabase();
    throw error;
  }
  return { url, database, drop: closeAndDropDatabase };
}
