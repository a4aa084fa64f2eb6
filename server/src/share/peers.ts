import type { User } from '@sidehill/core/account';
import { type Peer, SHARE_DURATION_MS } from '@sidehill/core/share';
import type { Queryable } from '@sidehill/db/connection';
import { sessions, users } from '@sidehill/db/schema/accounts';
import { livePositions, shareContacts, shareSessions } from '@sidehill/db/schema/share';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { toUser } from '../account/users';
import { isSessionActive } from './shareSessions';

/**
 * Returns, for each of `userIds`, the positions of the active sessions for which that user was
 * chosen and whose invitation they accepted. No other query reads a position. The caller checks
 * each user's own sign-in and plan.
 */
export async function listPeersByUserId(
  database: Queryable,
  userIds: string[],
  nowMs: number,
): Promise<Map<string, Peer[]>> {
  const isChosen = sql`${shareContacts.id} = any(${shareSessions.viewerIds})`;
  const rows = await database
    .select({
      userId: shareContacts.acceptedByUserId,
      owner: { userId: users.id, email: users.email },
      position: livePositions,
      startedAt: shareSessions.startedAt,
    })
    .from(shareContacts)
    .innerJoin(users, eq(users.id, shareContacts.ownerId))
    .innerJoin(shareSessions, eq(shareSessions.ownerId, shareContacts.ownerId))
    .innerJoin(livePositions, eq(livePositions.sessionId, shareSessions.id))
    .where(
      and(
        inArray(shareContacts.acceptedByUserId, userIds),
        isChosen,
        isSessionActive(database, nowMs),
      ),
    )
    .orderBy(users.email);

  const peersByUserId = new Map<string, Peer[]>(userIds.map((userId) => [userId, []]));
  for (const { userId, owner, position, startedAt } of rows) {
    const { lat, lon, t, headingDeg } = position;
    const expiresAt = new Date(startedAt.getTime() + SHARE_DURATION_MS).toISOString();
    peersByUserId
      .get(userId!)!
      .push({ ...owner, lat, lon, t: t.toISOString(), headingDeg, expiresAt });
  }
  return peersByUserId;
}

/** Omits each of `tokenHashes` that is signed out or expired. */
export async function findUsersByTokenHash(
  database: Queryable,
  tokenHashes: string[],
  nowMs: number,
): Promise<Map<string, User>> {
  const rows = await database
    .select({ tokenHash: sessions.tokenHash, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(inArray(sessions.tokenHash, tokenHashes), gt(sessions.expiresAt, new Date(nowMs))));
  return new Map(rows.map(({ tokenHash, user }) => [tokenHash, toUser(user)]));
}
