import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { isDiskFullError } from '@/lib/storage/saveFailure';
import { createDrizzleClient } from './drizzleClient';

/** Returns a database whose statements return one row, or fail with their entry in `errorsBySql`. */
function createDatabase(errorsBySql = {}) {
  const openStatements = new Set();
  let isInTransaction = false;

  function prepareSync(source) {
    const statement = {
      executeSync() {
        if (['begin', 'commit', 'rollback'].includes(source)) isInTransaction = source === 'begin';
        if (errorsBySql[source]) throw new Error(errorsBySql[source]);
        return { getAllSync: () => (openStatements.has(statement) ? [{ value: 1 }] : []) };
      },
      finalizeSync: () => openStatements.delete(statement),
    };
    openStatements.add(statement);
    return statement;
  }

  const connection = { prepareSync, isInTransactionSync: () => isInTransaction };
  return { database: drizzle(createDrizzleClient(connection)), connection, openStatements };
}

const runTransaction = async (database) => database.transaction(() => database.run(sql`insert`));

describe('createDrizzleClient', () => {
  it('reads the rows before it finalizes the statement', () => {
    expect(createDatabase().database.all(sql`select`)).toEqual([{ value: 1 }]);
  });

  it('finalizes every statement of a transaction', async () => {
    const { database, openStatements } = createDatabase();

    await runTransaction(database);

    expect(openStatements.size).toBe(0);
  });

  it('rolls back a transaction whose statement fails', async () => {
    const { database, connection } = createDatabase({ insert: 'constraint failed' });

    await expect(runTransaction(database)).rejects.toThrow();

    expect(connection.isInTransactionSync()).toBe(false);
  });

  it('reports the full disk after SQLite has rolled back by itself', async () => {
    const { database } = createDatabase({
      commit: 'database or disk is full',
      rollback: 'cannot rollback - no transaction is active',
    });

    expect(await runTransaction(database).catch(isDiskFullError)).toBe(true);
  });
});
