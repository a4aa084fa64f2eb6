import type { PositionUpdate } from '@sidehill/core/share';
import type { Database } from '@sidehill/db/connection';
import { livePositions, shareSessions } from '@sidehill/db/schema/share';
import { and, eq, lte, sql } from 'drizzle-orm';
import { isSessionActive } from './shareSessions';

/** Stores the position unless a newer one is stored. Returns false if the session has ended. */
type SavePosition = (ownerId: string, update: PositionUpdate, nowMs: number) => Promise<boolean>;

export function preparePositionUpsert(database: Database): SavePosition {
  const position = {
    lat: sql`${sql.placeholder('lat')}`,
    lon: sql`${sql.placeholder('lon')}`,
    t: sql`${sql.placeholder('t')}`,
    headingDeg: sql`${sql.placeholder('headingDeg')}`,
  };
  const session = database.$with('session').as(
    database
      .select({ id: shareSessions.id })
      .from(shareSessions)
      .where(
        and(
          eq(shareSessions.id, sql.placeholder('sessionId')),
          eq(shareSessions.ownerId, sql.placeholder('ownerId')),
          isSessionActive(database, sql.placeholder('now')),
        ),
      )
      // The lock makes a concurrent stop wait, and then delete this position too.
      .for('key share'),
  );
  const upsert = database.$with('upsert').as(
    database
      .insert(livePositions)
      .select(
        sql`select id, ${position.lat}, ${position.lon}, ${position.t}, ${position.headingDeg} from ${session}`,
      )
      .onConflictDoUpdate({
        target: livePositions.sessionId,
        set: position,
        setWhere: lte(livePositions.t, position.t),
      }),
  );
  const query = database.with(session, upsert).select().from(session).prepare('save_position');

  return async function savePosition(ownerId, update, nowMs) {
    // A `t` in the future would hide every later position and never become stale.
    const t = new Date(Math.min(Date.parse(update.t), nowMs));
    const sessions = await query.execute({ ...update, t, ownerId, now: new Date(nowMs) });
    return sessions.length > 0;
  };
}
