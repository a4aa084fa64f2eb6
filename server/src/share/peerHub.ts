import { hasActivePro } from '@sidehill/core/account';
import { type Peer, SOCKET_CLOSE_CODES } from '@sidehill/core/share';
import type { AppDependencies } from '../dependencies';
import { listenForNotifications } from './notifications';
import { preparePeerQuery, prepareViewerQuery } from './peers';

const MAX_BATCH_SIZE = 500;

/** One open socket. */
export interface Subscriber {
  userId: string;
  tokenHash: string;
  sendPeers(peers: Peer[]): void;
  close(code: number): void;
}

export interface PeerHub {
  addSubscriber(subscriber: Subscriber): void;
  removeSubscriber(subscriber: Subscriber): void;
  scheduleDelivery(subscriber: Subscriber): void;
}

/**
 * Delivers peer lists to this instance's sockets. It caches no permission: each delivery reads them
 * all again. Batches run one at a time, so an older list never follows a newer one.
 */
export function createPeerHub(dependencies: AppDependencies): PeerHub {
  const { database, clock, logger, shutdownHooks } = dependencies;
  const listPeersByUserId = preparePeerQuery(database);
  const findUsersByTokenHash = prepareViewerQuery(database);
  const subscribersByUserId = new Map<string, Set<Subscriber>>();
  const dueSubscribers = new Set<Subscriber>();
  let isDelivering = false;

  async function deliverBatch(batch: Subscriber[]): Promise<void> {
    const nowMs = clock.getNowMs();
    const userIds = batch.map(({ userId }) => userId);
    const tokenHashes = batch.map(({ tokenHash }) => tokenHash);
    const peersByUserId = await listPeersByUserId(userIds, nowMs);
    // Read second, so that no position stored after a sign-out can pass the check.
    const usersByTokenHash = await findUsersByTokenHash(tokenHashes, nowMs);

    for (const subscriber of batch) {
      const user = usersByTokenHash.get(subscriber.tokenHash);
      if (!user) subscriber.close(SOCKET_CLOSE_CODES.signedOut);
      else if (!hasActivePro(user, nowMs)) subscriber.close(SOCKET_CLOSE_CODES.proRequired);
      else subscriber.sendPeers(peersByUserId.get(user.id)!);
    }
  }

  async function deliverDueBatches(): Promise<void> {
    while (dueSubscribers.size > 0) {
      const batch = [...dueSubscribers].slice(0, MAX_BATCH_SIZE);
      for (const subscriber of batch) dueSubscribers.delete(subscriber);
      try {
        await deliverBatch(batch);
      } catch (error) {
        logger.warn({ err: error }, 'Peer delivery failed; the next heartbeat retries it');
      }
    }
    isDelivering = false;
  }

  function scheduleDelivery(subscriber: Subscriber): void {
    dueSubscribers.add(subscriber);
    if (isDelivering) return;
    isDelivering = true;
    // Deferred, so that the notifications of one position update form one batch.
    setImmediate(() => void deliverDueBatches());
  }

  function scheduleUserDeliveries(userId: string): void {
    subscribersByUserId.get(userId)?.forEach(scheduleDelivery);
  }

  const stopListening = listenForNotifications(dependencies, {
    onNotification: scheduleUserDeliveries,
    onListening: () => [...subscribersByUserId.keys()].forEach(scheduleUserDeliveries),
  });
  shutdownHooks.addHook(stopListening);

  return {
    scheduleDelivery,
    addSubscriber(subscriber) {
      const subscribers = subscribersByUserId.get(subscriber.userId) ?? new Set();
      subscribersByUserId.set(subscriber.userId, subscribers.add(subscriber));
      scheduleDelivery(subscriber);
    },
    removeSubscriber(subscriber) {
      const subscribers = subscribersByUserId.get(subscriber.userId);
      subscribers?.delete(subscriber);
      if (subscribers?.size === 0) subscribersByUserId.delete(subscriber.userId);
    },
  };
}
