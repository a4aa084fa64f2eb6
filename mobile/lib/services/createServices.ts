import { createStore } from 'zustand/vanilla';
import { createBackgroundLocationService } from '@/lib/backgroundLocation/backgroundLocationService';
import { createHeadingService } from '@/lib/heading/headingService';
import { createLocationService } from '@/lib/location/locationService';
import { createConnectivityService } from '@/lib/network/connectivityService';
import { createPreferencesService } from '@/lib/preferences/preferencesService';
import { createSessionService } from '@/lib/session/sessionService';
import { deleteAccountStorage } from '@/lib/storage/accountStorage';
import { type AccountServices, openAccountServices } from './accountServices';
import type { Adapters } from './adapters';
import type { AppContext } from './context';
import type { ReadonlyStore } from './store';

export interface AppState {
  /** `failed` means that the stored data could not be opened, as on a full disk. */
  status: 'starting' | 'ready' | 'failed';
  account: AccountServices | null;
}

export interface Services extends AppContext {
  store: ReadonlyStore<AppState>;
  /** Loads the stored session and opens its account. Call it at launch, and to retry a failure. */
  startApp(): Promise<void>;
  /** Signs out and erases everything that the account stored on this phone. */
  signOutAndEraseData(): Promise<void>;
}

/** Builds every service outside React, so that a background task needs no mounted screen. */
export function createServices(apiUrl: string, adapters: Adapters): Services {
  let lastTransition = Promise.resolve();
  const location = createLocationService(adapters);
  const connectivity = createConnectivityService(apiUrl, adapters);
  const session = createSessionService(apiUrl, adapters, connectivity);
  const context: AppContext = {
    apiUrl,
    adapters,
    publicApi: session.publicApi,
    connectivity,
    session,
    location,
    backgroundLocation: createBackgroundLocationService(adapters, () => lastTransition),
    heading: createHeadingService(adapters, () => location.store.getState().lastFix),
    preferences: createPreferencesService(adapters.keyValueStorage),
  };
  const store = createStore<AppState>(() => ({ status: 'starting', account: null }));

  /** Runs transitions one at a time, so that two accounts are never open together. */
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition).catch((error: unknown) => {
      console.error('Failed to open the stored data', error);
      store.setState({ status: 'failed' });
    });
    return lastTransition;
  }

  async function openSignedInAccount(): Promise<void> {
    const { profile } = session.store.getState();
    const { account } = store.getState();
    if (account?.userId === profile?.user.id) return;
    store.setState({ account: null });
    await account?.closeAccount();
    if (profile) store.setState({ account: await openAccountServices(context, profile) });
  }

  session.store.subscribe(() => void enqueueTransition(openSignedInAccount));

  return {
    ...context,
    store,
    startApp: () =>
      enqueueTransition(async () => {
        await Promise.all([context.preferences.loadPreferences(), session.restoreSession()]);
        await openSignedInAccount();
        store.setState({ status: 'ready' });
      }),
    async signOutAndEraseData() {
      const { account } = store.getState();
      await session.signOut();
      if (account) await enqueueTransition(() => deleteAccountStorage(adapters, account.userId));
    },
  };
}
