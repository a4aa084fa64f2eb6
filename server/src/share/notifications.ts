/**
 * Tells every server instance, through PostgreSQL, whose peer list may have changed. A notification
 * holds one user id and never a position, so it grants no access.
 */
import type { CancelTimer } from '@sidehill/core/clock';
import type { Queryable } from '@sidehill/db/connection';
import { shareContacts } from '@sidehill/db/schema/share';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import pg from 'pg';
import type { AppDependencies } from '../dependencies';

const CHANNEL = 'share_peers';
const RECONNECT_DELAY_MS = 1000;

export async function notifyUser(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`select pg_notify(${CHANNEL}, ${userId})`);
}

/** Notifies each user who has accepted an invitation from `ownerId`. */
export async function notifyContacts(database: Queryable, ownerId: string): Promise<void> {
  await database
    .select({ result: sql`pg_notify(${CHANNEL}, ${shareContacts.acceptedByUserId}::text)` })
    .from(shareContacts)
    .where(and(eq(shareContacts.ownerId, ownerId), isNotNull(shareContacts.acceptedByUserId)));
}

interface NotificationListeners {
  onNotification: (userId: string) => void;
  /** Called after each connection. Notifications sent before it were lost. */
  onListening: () => void;
}

/** Listens on a dedicated connection, reopening it when it is lost, until the result is called. */
export function listenForNotifications(
  { database, clock, logger }: AppDependencies,
  { onNotification, onListening }: NotificationListeners,
): () => Promise<void> {
  let cancelReconnect: CancelTimer | undefined;
  let client = connectClient();

  function connectClient(): pg.Client {
    const newClient = new pg.Client(database.$client.options);
    const handleError = (error: unknown): void => {
      logger.warn({ err: error }, 'The LISTEN connection failed');
      void newClient.end();
    };
    newClient.on('notification', ({ payload }) => payload && onNotification(payload));
    newClient.on('error', handleError);
    newClient.once('end', scheduleReconnect);
    newClient
      .connect()
      .then(() => newClient.query(`listen ${CHANNEL}`))
      .then(onListening, handleError);
    return newClient;
  }

  function scheduleReconnect(): void {
    cancelReconnect = clock.startTimer(() => (client = connectClient()), RECONNECT_DELAY_MS);
  }

  return async () => {
    cancelReconnect?.();
    client.off('end', scheduleReconnect);
    await client.end();
  };
}
