import type { Queryable } from '@sidehill/db/connection';
import { users } from '@sidehill/db/schema/accounts';
import { eq } from 'drizzle-orm';

/** Makes other transactions that lock this account wait until `transaction` ends. */
export async function lockAccount(transaction: Queryable, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}
