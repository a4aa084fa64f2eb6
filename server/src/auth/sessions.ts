import { randomBytes } from 'node:crypto';
import type { Session, User } from '@sidehill/core/account';
import type { Queryable } from '@sidehill/db/connection';
import { sessions, type UserRow, users } from '@sidehill/db/schema/accounts';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, eq, lte, sql } from 'drizzle-orm';
import { toUser } from '../account/users';
import { hashSecret } from './secrets';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 180 * millisecondsInDay;
/** A session is extended at most this often, so that most requests write nothing. */
const EXTENSION_INTERVAL_MS = millisecondsInHour;

/** Creates a session for `user` and deletes their expired ones. */
export async function createSession(
  database: Queryable,
  user: UserRow,
  nowMs: number,
): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), lte(sessions.expiresAt, new Date(nowMs))));
  await database.insert(sessions).values({
    tokenHash: hashSecret(token),
    userId: user.id,
    expiresAt: new Date(nowMs + SESSION_LIFETIME_MS),
  });
  return { token, user: toUser(user) };
}

export interface Authenticator {
  /** Returns the user of `token` and extends the session, or null if it is unknown or expired. */
  authenticateToken(token: string, nowMs: number): Promise<User | null>;
}

export function createAuthenticator(database: Queryable): Authenticator {
  // Prepared, because nearly every request runs it.
  const sessionQuery = database
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session');

  return {
    async authenticateToken(token, nowMs) {
      const tokenHash = hashSecret(token);
      const [session] = await sessionQuery.execute({ tokenHash });
      if (!session || session.expiresAt.getTime() <= nowMs) return null;

      const expiresAt = new Date(nowMs + SESSION_LIFETIME_MS);
      if (expiresAt.getTime() - session.expiresAt.getTime() > EXTENSION_INTERVAL_MS) {
        await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
      }
      return toUser(session.user);
    },
  };
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}
