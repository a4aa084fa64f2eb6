import type { Database } from '@sidehill/db/connection';
import { sql } from 'drizzle-orm';

/** Returns every row of every table as text. */
export async function dumpDatabase(database: Database): Promise<string> {
  const { rows } = await database.execute(
    sql`select schema_to_xml('public', false, false, '') as xml`,
  );
  return String(rows[0]?.xml);
}
