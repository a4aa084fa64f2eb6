import { type Clock, startInterval } from '@sidehill/core/clock';
import { HEARTBEAT_INTERVAL_MS, type Peer } from '@sidehill/core/share';
import type { WebSocket } from 'ws';
import type { PeerHub, Subscriber } from './peerHub';

const MAX_UNANSWERED_PING_COUNT = 3;

/** Sends the peer list on `socket` after each change and with each heartbeat, until it closes. */
export function servePeerSocket(
  socket: WebSocket,
  identity: Pick<Subscriber, 'userId' | 'tokenHash'>,
  hub: PeerHub,
  clock: Clock,
): void {
  const subscriber: Subscriber = { ...identity, sendPeers, close: (code) => socket.close(code) };
  let unansweredPingCount = 0;
  let previousMessage: string | null = null;

  /** Skips an unchanged list, whose timing would tell an unchosen contact that sharing is on. */
  function sendPeers(peers: Peer[]): void {
    const message = JSON.stringify({ peers });
    if (message !== previousMessage) socket.send(message);
    previousMessage = message;
  }

  function sendHeartbeat(): void {
    if (unansweredPingCount >= MAX_UNANSWERED_PING_COUNT) return socket.terminate();
    unansweredPingCount++;
    socket.ping();
    // React Native does not report pings, so the phone detects a dead socket by missing lists.
    previousMessage = null;
    hub.scheduleDelivery(subscriber);
  }

  const stopHeartbeat = startInterval(clock, sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (unansweredPingCount = 0));
  socket.on('close', () => {
    stopHeartbeat();
    hub.removeSubscriber(subscriber);
  });
  hub.addSubscriber(subscriber);
}
