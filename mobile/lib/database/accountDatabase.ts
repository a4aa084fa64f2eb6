import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import migrations from './migrations/migrations';
import type { Sqlite } from './sqlite';

/** The driver is synchronous: an `async` transaction callback commits early and cannot roll back. */
export type AccountDatabase = ExpoSQLiteDatabase;

export async function openAccountDatabase(sqlite: Sqlite, name: string): Promise<AccountDatabase> {
  const connection = sqlite.openDatabase(name);
  // synchronous = FULL flushes each commit, so a power failure loses nothing that was saved.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const database = drizzle(connection, { casing: 'snake_case' });
  await migrate(database, migrations);
  return database;
}
