import type { SQLiteDatabase } from 'expo-sqlite';
import Database from 'libsql';
import type { Sqlite } from '@/lib/database/sqlite';

export interface FakeSqlite extends Sqlite {
  /** Every statement executed since the list was last emptied. */
  executedSql: string[];
}

/** Returns real in-memory SQLite behind the part of expo-sqlite's API that Drizzle calls. */
export function createFakeSqlite(isDiskFull: () => boolean): FakeSqlite {
  const connections = new Map<string, Database.Database>();
  const executedSql: string[] = [];

  function prepareStatement(connection: Database.Database, sql: string): object {
    const statement = connection.prepare(sql);

    function executeStatement(parameters: unknown[], isRaw: boolean): object {
      if (isDiskFull() && /^\s*(insert|update)/i.test(sql))
        throw new Error('database or disk is full');
      executedSql.push(sql);
      if (statement.columns().length === 0) return statement.run(parameters);
      const rows = statement.raw(isRaw).all(parameters);
      return { getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    }

    return {
      executeSync: (parameters: unknown[]) => executeStatement(parameters, false),
      executeForRawResultSync: (parameters: unknown[]) => executeStatement(parameters, true),
    };
  }

  return {
    executedSql,
    openDatabase(name) {
      const connection = connections.get(name) ?? new Database(':memory:');
      connections.set(name, connection);
      return {
        execSync: (sql: string): void => void connection.exec(sql),
        prepareSync: (sql: string) => prepareStatement(connection, sql),
      } as SQLiteDatabase;
    },
    deleteDatabase(name) {
      connections.get(name)?.close();
      connections.delete(name);
    },
  };
}
