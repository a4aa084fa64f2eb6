import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * Returns the part of `connection` that Drizzle's Expo driver calls. That driver never finalizes a
 * statement and neither does garbage collection, so each GPS fix would leak native memory. Here a
 * statement lasts for one execution.
 */
export function createDrizzleClient(connection: SQLiteDatabase): SQLiteDatabase {
  function runQuery(
    sql: string,
    executeStatement: (statement: SQLiteStatement) => QueryResult,
  ): QueryResult {
    // On a full disk SQLite rolls back by itself. The error of a second rollback would hide that.
    if (sql.toLowerCase() === 'rollback' && !connection.isInTransactionSync()) {
      return createResult({ changes: 0, lastInsertRowId: 0 }, []);
    }
    const statement = connection.prepareSync(sql);
    try {
      const result = executeStatement(statement);
      return createResult(result, result.getAllSync());
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    execSync: (sql: string) => connection.execSync(sql),
    prepareSync: (sql: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runQuery(sql, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runQuery(sql, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  } as SQLiteDatabase;
}

function createResult(
  { changes, lastInsertRowId }: Pick<QueryResult, 'changes' | 'lastInsertRowId'>,
  rows: unknown[],
): QueryResult {
  return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
}
