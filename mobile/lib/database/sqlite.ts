import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { createDrizzleClient } from './drizzleClient';

export interface Sqlite {
  /**
   * Returns the process's one connection to the database `name`, which is created if absent. It has
   * only `execSync` and the methods that Drizzle calls.
   */
  openDatabase(name: string): SQLiteDatabase;
  deleteDatabase(name: string): void;
}

export function createNativeSqlite(): Sqlite {
  const connections = new Map<string, SQLiteDatabase>();
  return {
    openDatabase(name) {
      const connection = connections.get(name) ?? openDatabaseSync(name);
      connections.set(name, connection);
      return createDrizzleClient(connection);
    },
    deleteDatabase(name) {
      connections.get(name)?.closeSync();
      connections.delete(name);
      deleteDatabaseSync(name);
    },
  };
}
