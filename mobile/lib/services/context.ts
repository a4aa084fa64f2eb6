import type { ApiClient } from '@sidehill/core/api';
import type { BackgroundLocationService } from '@/lib/backgroundLocation/backgroundLocationService';
import type { HeadingService } from '@/lib/heading/headingService';
import type { LocationService } from '@/lib/location/locationService';
import type { ConnectivityService } from '@/lib/network/connectivityService';
import type { PreferencesService } from '@/lib/preferences/preferencesService';
import type { SessionService } from '@/lib/session/sessionService';
import type { AccountStorage } from '@/lib/storage/accountStorage';
import type { Adapters } from './adapters';

/** The services that last as long as the process, whoever is signed in. */
export interface AppContext {
  apiUrl: string;
  adapters: Adapters;
  /** Sends no token. Map resources use it, so that no request ties an account to a location. */
  publicApi: ApiClient;
  backgroundLocation: BackgroundLocationService;
  connectivity: ConnectivityService;
  heading: HeadingService;
  location: LocationService;
  preferences: PreferencesService;
  session: SessionService;
}

/** What the services of one account are built from. */
export interface AccountContext extends AppContext, AccountStorage {
  userId: string;
  /** Sends this account's token and never another's. */
  api: ApiClient;
  /**
   * Registers `cleanup` to run when the user signs out or another account signs in. A 401 does not
   * run it, and neither does the end of the process.
   */
  addCleanup(cleanup: () => unknown): void;
}
