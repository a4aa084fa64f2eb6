import { AxiosError, getAdapter } from 'axios';
import { WebSocket } from 'ws';
import type { Network } from '@/lib/network/network';

/**
 * `offline` is airplane mode. With `stalled` and `captivePortal` the phone has a link, but a
 * request never completes, or is answered by a login page.
 */
export type NetworkCondition = 'online' | 'offline' | 'stalled' | 'captivePortal';

export interface FakeNetwork extends Network {
  /** `METHOD /path` of each request that the app attempted. */
  requests: string[];
  getCondition(): NetworkCondition;
  setCondition(condition: NetworkCondition): void;
}

/** Returns a network that makes real connections from Node while it is `online`. */
export function createFakeNetwork(): FakeNetwork {
  const sendOverHttp = getAdapter('http');
  const listeners = new Set<(hasLink: boolean) => void>();
  const sockets = new Set<WebSocket>();
  const requests: string[] = [];
  let condition: NetworkCondition = 'online';

  return {
    requests,
    httpAdapter(config) {
      requests.push(`${config.method?.toUpperCase()} ${config.url}`);
      switch (condition) {
        case 'online':
          return sendOverHttp({
            ...config,
            proxy: false,
            // A timeout runs on real time, so it would expire while Jest is transforming modules.
            timeout: 0,
            headers: config.headers.concat({ Connection: 'close' }),
          });
        case 'offline':
          return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
        case 'stalled':
          return new Promise((_resolve, reject) => {
            config.signal?.addEventListener?.('abort', reject);
          });
        case 'captivePortal':
          return Promise.resolve({
            status: 200,
            statusText: 'OK',
            headers: {},
            config,
            data: '<html>Log in</html>',
          });
      }
    },
    openWebSocket(url, headers, { onMessage, onClose }) {
      const socket = new WebSocket(url, { headers })
        .on('message', (data: Buffer) => onMessage(data.toString()))
        .on('error', () => socket.terminate())
        .on('close', (code) => {
          sockets.delete(socket);
          onClose(code);
        });
      sockets.add(socket);
      if (condition !== 'online') socket.terminate();
      return { close: () => socket.close() };
    },
    watchLink(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getCondition: () => condition,
    setCondition(newCondition) {
      condition = newCondition;
      if (condition !== 'online') sockets.forEach((socket) => socket.terminate());
      for (const listener of listeners) listener(condition !== 'offline');
    },
  };
}
