/** The queries of each delivery. Building one takes longer than running it, so they are prepared. */
import type { User } from '@sidehill/core/account';
import { type Peer, SHARE_DURATION_MS } from '@sidehill/core/share';
import type { Database } from '@sidehill/db/connection';
import { sessions, users } from '@sidehill/db/schema/accounts';
import { livePositions, shareContacts, shareSessions } from '@sidehill/db/schema/share';
import { and, eq, gt, sql } from 'drizzle-orm';
import { toUser } from '../account/users';
import { isSessionActive } from './shareSessions';

/**
 * Returns, for each of `userIds`, the positions of the active sessions for which that user was
 * chosen and whose invitation they accepted. No other query reads a position. The caller checks
 * each user's own sign-in and plan.
 */
type ListPeersByUserId = (userIds: string[], nowMs: number) => Promise<Map<string, Peer[]>>;

/** Omits each of `tokenHashes` that is signed out or expired. */
type FindUsersByTokenHash = (tokenHashes: string[], nowMs: number) => Promise<Map<string, User>>;

export function preparePeerQuery(database: Database): ListPeersByUserId {
  const hasAccepted = sql`${shareContacts.acceptedByUserId} = any(${sql.placeholder('userIds')})`;
  const isChosen = sql`${shareContacts.id} = any(${shareSessions.viewerIds})`;
  const query = database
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
    .where(and(hasAccepted, isChosen, isSessionActive(database, sql.placeholder('now'))))
    .orderBy(users.email)
    .prepare('list_peers');

  return async function listPeersByUserId(userIds, nowMs) {
    const rows = await query.execute({ userIds, now: new Date(nowMs) });
    const peersByUserId = new Map<string, Peer[]>(userIds.map((userId) => [userId, []]));
    for (const { userId, owner, position, startedAt } of rows) {
      const { lat, lon, t, headingDeg } = position;
      const expiresAt = new Date(startedAt.getTime() + SHARE_DURATION_MS).toISOString();
      const peer = { ...owner, lat, lon, t: t.toISOString(), headingDeg, expiresAt };
      peersByUserId.get(userId!)!.push(peer);
    }
    return peersByUserId;
  };
}

export function prepareViewerQuery(database: Database): FindUsersByTokenHash {
  const hasToken = sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`;
  const query = database
    .select({ tokenHash: sessions.tokenHash, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(hasToken, gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('find_viewers');

  return async function findUsersByTokenHash(tokenHashes, nowMs) {
    const rows = await query.execute({ tokenHashes, now: new Date(nowMs) });
    return new Map(rows.map(({ tokenHash, user }) => [tokenHash, toUser(user)]));
  };
}
