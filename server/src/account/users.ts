import type { AccountSettings, PlanStatus, User } from '@sidehill/core/account';
import type { Queryable } from '@sidehill/db/connection';
import { type UserRow, users } from '@sidehill/db/schema/accounts';
import { eq } from 'drizzle-orm';
import { deleteSignInCodes } from '../auth/signInCodes';
import { notifyContacts } from '../share/notifications';

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    plan: row.plan,
    proExpiresAt: row.proExpiresAt?.toISOString() ?? null,
    units: row.units,
    coordFormat: row.coordFormat,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function updateSettings(
  database: Queryable,
  userId: string,
  settings: Partial<AccountSettings>,
): Promise<void> {
  if (Object.keys(settings).length === 0) return;
  await database.update(users).set(settings).where(eq(users.id, userId));
}

/**
 * Sets the plan of the account with `email`. No production route calls this.
 * @throws Error if there is no such account.
 */
export async function setPlan(
  database: Queryable,
  email: string,
  { plan, proExpiresAt }: PlanStatus,
): Promise<User> {
  const [row] = await database
    .update(users)
    .set({ plan, proExpiresAt: proExpiresAt === null ? null : new Date(proExpiresAt) })
    .where(eq(users.email, email))
    .returning();
  if (!row) throw new Error(`No account has the address ${email}`);
  return toUser(row);
}

/** Deletes the account. Foreign keys cascade to its sessions, records and attachments. */
export function deleteUser(database: Queryable, { id, email }: User): Promise<void> {
  return database.transaction(async (transaction) => {
    await deleteSignInCodes(transaction, email);
    // The contacts are read before they cascade, and notified at the commit.
    await notifyContacts(transaction, id);
    await transaction.delete(users).where(eq(users.id, id));
  });
}
