import { SHARE_DURATION_MS, type ShareSession, type ViewersUpdate } from '@sidehill/core/share';
import type { Queryable } from '@sidehill/db/connection';
import { users } from '@sidehill/db/schema/accounts';
import { shareSessions } from '@sidehill/db/schema/share';
import { and, eq, exists, gt, lt, not, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { lockAccount } from '../account/accountLock';

/** The condition that a session is under 12 hours old and that its owner has an active Pro plan. */
export function isSessionActive(database: Queryable, now: Date | Placeholder): SQL {
  const endsAt = sql`${shareSessions.startedAt} + ${SHARE_DURATION_MS} * interval '1 ms'`;
  const isActive = and(
    eq(users.id, shareSessions.ownerId),
    eq(users.plan, 'pro'),
    gt(users.proExpiresAt, now),
    gt(endsAt, now),
  );
  return exists(database.select({ id: users.id }).from(users).where(isActive));
}

/** Replaces the owner's previous session, whose position is deleted with it. */
export function createShareSession(
  database: Queryable,
  values: typeof shareSessions.$inferInsert,
): Promise<ShareSession> {
  return database.transaction(async (transaction) => {
    // The lock serializes two phones that start at the same time.
    await lockAccount(transaction, values.ownerId);
    await transaction.delete(shareSessions).where(eq(shareSessions.ownerId, values.ownerId));
    const [session] = await transaction.insert(shareSessions).values(values).returning();
    const { id, ownerId, viewerIds, startedAt } = session!;
    return { id, ownerId, viewerIds, startedAt: startedAt.toISOString() };
  });
}

export async function saveViewers(
  database: Queryable,
  ownerId: string,
  sessionId: string,
  { viewerIds, revision }: ViewersUpdate,
): Promise<void> {
  await database
    .update(shareSessions)
    .set({ viewerIds, viewersRevision: revision })
    .where(and(isOwnSession(ownerId, sessionId), lt(shareSessions.viewersRevision, revision)));
}

export async function deleteShareSession(
  database: Queryable,
  ownerId: string,
  sessionId: string,
): Promise<void> {
  await database.delete(shareSessions).where(isOwnSession(ownerId, sessionId));
}

export async function deleteInactiveSessions(database: Queryable, nowMs: number): Promise<void> {
  await database.delete(shareSessions).where(not(isSessionActive(database, new Date(nowMs))));
}

export async function deleteAllShareSessions(database: Queryable): Promise<void> {
  await database.delete(shareSessions);
}

function isOwnSession(ownerId: string, sessionId: string): SQL | undefined {
  return and(eq(shareSessions.id, sessionId), eq(shareSessions.ownerId, ownerId));
}
