import { type AxiosAdapter, getAdapter } from 'axios';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '@/lib/services/store';

export interface WebSocketListeners {
  onMessage: (text: string) => void;
  /** Also called if the connection fails to open. */
  onClose: (code: number) => void;
}

export interface WebSocketConnection {
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  openWebSocket(
    url: string,
    headers: Record<string, string>,
    listeners: WebSocketListeners,
  ): WebSocketConnection;
  /** Reports changes of the phone's link. A link does not imply that the API is reachable. */
  watchLink(listener: (hasLink: boolean) => void): Unsubscribe;
}

/** React Native's WebSocket takes request headers, which the DOM type does not declare. */
type ReactNativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const nativeNetwork: Network = {
  httpAdapter: getAdapter('xhr'),
  openWebSocket(url, headers, { onMessage, onClose }) {
    const socket = new (WebSocket as ReactNativeWebSocket)(url, undefined, { headers });
    socket.onmessage = (event) => onMessage(String(event.data));
    socket.onclose = (event) => onClose(event.code);
    return socket;
  },
  watchLink(listener) {
    let lastState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the same state whenever a capability such as the bandwidth changes.
      if (shallow(state, lastState)) return;
      lastState = state;
      listener(state.isConnected !== false);
    });
    return () => subscription.remove();
  },
};
