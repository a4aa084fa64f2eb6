import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import type { Router } from './http/router';

const MAX_WEBSOCKET_MESSAGE_BYTE_COUNT = 4096;
const WEBSOCKET_GOING_AWAY_CODE = 1001;
/** Longer than the 60 s for which common proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface ServerOptions {
  fetch: Router['fetch'];
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface RunningServer {
  port: number;
  /** Refuses new connections, closes WebSockets and gives requests in flight 8 s to finish. */
  stop(): Promise<void>;
}

/** Serves HTTP and WebSocket requests. Rejects if the port is unavailable. */
export async function startServer({ fetch, host, port }: ServerOptions): Promise<RunningServer> {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_WEBSOCKET_MESSAGE_BYTE_COUNT,
  });
  const httpServer = serve({
    fetch,
    hostname: host,
    port,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    websocket: { server: webSocketServer },
  }) as Server;
  await once(httpServer, 'listening').catch((cause: Error) => {
    throw new Error(`Cannot serve the API (${cause.message}). Check HOST and PORT.`, { cause });
  });
  return {
    port: (httpServer.address() as AddressInfo).port,
    stop: () => stopServer(httpServer, webSocketServer),
  };
}

async function stopServer(httpServer: Server, webSocketServer: WebSocketServer): Promise<void> {
  httpServer.close();
  for (const webSocket of webSocketServer.clients) webSocket.close(WEBSOCKET_GOING_AWAY_CODE);
  // `close` does not end a keep-alive connection that becomes idle after the call.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => {
    httpServer.closeAllConnections();
    for (const webSocket of webSocketServer.clients) webSocket.terminate();
  }, SHUTDOWN_TIMEOUT_MS);
  await once(httpServer, 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
