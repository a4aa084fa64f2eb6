import { ApiError } from '@sidehill/core/api';
import {
  fetchPeers,
  getPeerSocketUrl,
  HEARTBEAT_INTERVAL_MS,
  type Peer,
  peerListSchema,
} from '@sidehill/core/share';
import { calculateRetryDelayMs } from '@sidehill/core/sync';
import type { AccountContext } from '@/lib/services/context';
import type { Unsubscribe } from '@/lib/services/store';

/** A socket that lost its signal often never reports that it closed. */
const HEARTBEAT_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const MAX_RECONNECT_DELAY_MS = 15_000;

type SocketContext = Pick<AccountContext, 'adapters' | 'api'>;

interface PeerListeners {
  onPeers: (peers: Peer[]) => void;
  onPlanLapsed: () => void;
}

/** Keeps a socket open, reconnecting with back-off, until the result is called. */
export function maintainPeerSocket(
  context: SocketContext,
  token: string,
  { onPeers, onPlanLapsed }: PeerListeners,
): Unsubscribe {
  let failureCount = 0;
  let isStopped = false;
  let cancelCurrentStep: Unsubscribe;

  function attemptConnection(): void {
    cancelCurrentStep = openPeerSocket(context, token, handlePeers, () => void handleFailure());
  }

  function handlePeers(peers: Peer[]): void {
    failureCount = 0;
    onPeers(peers);
  }

  /** HTTP reports why a handshake was refused, and works on a network that blocks WebSockets. */
  async function handleFailure(): Promise<void> {
    try {
      const peers = await fetchPeers(context.api);
      if (!isStopped) onPeers(peers);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'pro_required') onPlanLapsed();
    }
    if (isStopped) return;
    failureCount += 1;
    const delayMs = calculateRetryDelayMs(failureCount, MAX_RECONNECT_DELAY_MS);
    cancelCurrentStep = context.adapters.clock.startTimer(attemptConnection, delayMs);
  }

  attemptConnection();
  return () => {
    isStopped = true;
    cancelCurrentStep();
  };
}

/** Opens one socket. Calls `onFailure` once if it ends before the result is called. */
function openPeerSocket(
  { adapters, api }: SocketContext,
  token: string,
  onPeers: (peers: Peer[]) => void,
  onFailure: () => void,
): Unsubscribe {
  let isClosed = false;
  let cancelTimeout = adapters.clock.startTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
  const socket = adapters.network.openWebSocket(
    getPeerSocketUrl(api.baseUrl),
    { Authorization: `Bearer ${token}` },
    { onMessage: handleMessage, onClose: handleFailure },
  );

  function handleMessage(text: string): void {
    if (isClosed) return;
    const peers = parsePeers(text);
    if (!peers) return handleFailure();
    cancelTimeout();
    cancelTimeout = adapters.clock.startTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
    onPeers(peers);
  }

  function handleFailure(): void {
    if (isClosed) return;
    closeSocket();
    onFailure();
  }

  function closeSocket(): void {
    isClosed = true;
    cancelTimeout();
    socket.close();
  }

  return closeSocket;
}

function parsePeers(text: string): Peer[] | null {
  try {
    return peerListSchema.parse(JSON.parse(text)).peers;
  } catch {
    return null;
  }
}
