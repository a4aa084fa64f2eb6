import type { Billing } from '@sidehill/core/account';
import { type ApiClient, createApiClient } from '@sidehill/core/api';
import type { Clock } from '@sidehill/core/clock';
import { fetchBundleFile, getBundleFilePath } from '@sidehill/core/offline';
import { createElevationSource, type ElevationSource } from '@sidehill/core/terrain';
import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { type AccountServices, createAccountServices } from './accountServices';
import { createPreferencesStore, type Preferences } from './preferences';
import { createSessionService, type SessionService } from './session';

/** The dependencies that an entry point supplies. */
export interface AppAdapters {
  clock: Clock;
  createBilling: (api: ApiClient) => Billing;
}

export interface AppServices {
  clock: Clock;
  anonymousApi: ApiClient;
  elevation: ElevationSource;
  queryClient: QueryClient;
  preferences: StoreApi<Preferences>;
  session: SessionService;
  /**
   * Holds the services of the current account, or null while signed out. They outlive an expired
   * session, so that an open editor keeps its input until the user has signed in again.
   */
  accountStore: StoreApi<{ account: AccountServices | null }>;
}

export function createAppServices({ clock, createBilling }: AppAdapters): AppServices {
  const anonymousApi = createApiClient({ baseUrl: location.origin });
  const session = createSessionService();
  const accountStore = createStore<{ account: AccountServices | null }>(() => ({ account: null }));
  // By default TanStack Query pauses while the browser is offline, which would block local saves.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  function switchAccount(): void {
    const { session: currentSession, expiredEmail } = session.store.getState();
    const { account } = accountStore.getState();
    if (expiredEmail !== null) return;
    if (account && account.userId === currentSession?.user.id) {
      account.setToken(currentSession.token);
      return;
    }
    void account?.close();
    queryClient.clear();
    accountStore.setState({
      account:
        currentSession && createAccountServices({ clock, session, createBilling }, currentSession),
    });
  }

  session.store.subscribe(switchAccount);
  switchAccount();

  return {
    clock,
    anonymousApi,
    // Tile requests carry no token, so that no log ties an account to a location.
    elevation: createElevationSource((layer, tile) =>
      fetchBundleFile(anonymousApi, getBundleFilePath(layer, tile)),
    ),
    queryClient,
    preferences: createPreferencesStore(),
    session,
    accountStore,
  };
}
