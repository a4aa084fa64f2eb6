import { createApiClient } from '@sidehill/core/api';
import type { CancelTimer } from '@sidehill/core/clock';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '@/lib/services/adapters';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';

const PROBE_INTERVAL_MS = 20_000;
const PROBE_TIMEOUT_MS = 10_000;

export interface ConnectivityService {
  /** `isOnline` means that the API answered the latest request. */
  store: ReadonlyStore<{ isOnline: boolean }>;
  reportReachability(isReachable: boolean): void;
  /** Calls `listener` when the API becomes reachable or the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
}

export function createConnectivityService(
  apiUrl: string,
  { appActivity, clock, network }: Pick<Adapters, 'appActivity' | 'clock' | 'network'>,
): ConnectivityService {
  const store = createStore(() => ({ isOnline: true }));
  const api = createApiClient({ baseUrl: apiUrl, httpAdapter: network.httpAdapter });
  let cancelProbe: CancelTimer | undefined;

  function reportReachability(isReachable: boolean): void {
    cancelProbe?.();
    if (!isReachable) cancelProbe = clock.startTimer(probeInForeground, PROBE_INTERVAL_MS);
    if (isReachable !== store.getState().isOnline) store.setState({ isOnline: isReachable });
  }

  function probeInForeground(): void {
    if (appActivity.isInForeground()) probeApi();
  }

  function probeApi(): void {
    api
      .sendRequest({
        method: 'GET',
        path: '/health',
        responseSchema: z.object({}),
        timeoutMs: PROBE_TIMEOUT_MS,
      })
      .then(
        () => reportReachability(true),
        () => reportReachability(false),
      );
  }

  function subscribeToResume(listener: () => void): Unsubscribe {
    const subscriptions = [
      store.subscribe(({ isOnline }) => isOnline && listener()),
      appActivity.subscribe((isInForeground) => isInForeground && listener()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  network.watchLink((hasLink) => (hasLink ? probeApi() : reportReachability(false)));
  appActivity.subscribe(probeInForeground);
  probeInForeground();

  return { store, reportReachability, subscribeToResume };
}
