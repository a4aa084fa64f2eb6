import * as accountApi from '@sidehill/core/account';
import type {
  MagicLinkRequest,
  Session,
  SignInRequest,
  VerifyCodeRequest,
} from '@sidehill/core/account';
import { type ApiClient, createApiClient } from '@sidehill/core/api';
import { createStore } from 'zustand/vanilla';
import type { ConnectivityService } from '@/lib/network/connectivityService';
import type { Adapters } from '@/lib/services/adapters';
import type { ReadonlyStore } from '@/lib/services/store';
import { createSessionStorage, type Profile } from './sessionStorage';
import { revokeSignedOutTokens } from './tokenRevocation';

export interface SessionState {
  /** The account whose data is open. It outlives an expired token, so a 401 loses nothing. */
  profile: Profile | null;
  token: string | null;
  /** True after a 401, until the user signs in again or chooses to continue offline. */
  isSignInRequired: boolean;
}

export interface SessionService {
  store: ReadonlyStore<SessionState>;
  /** The client that sends no token. */
  publicApi: ApiClient;
  /** Loads the stored session. It makes no request that it waits for. */
  restoreSession(): Promise<void>;
  signIn(request: SignInRequest): Promise<void>;
  /** @param newPassword becomes the account's password when the e-mailed code is verified. */
  requestMagicLink(request: MagicLinkRequest, newPassword?: string): Promise<void>;
  verifyCode(request: Omit<VerifyCodeRequest, 'password'>): Promise<void>;
  continueOffline(): void;
  /** Returns to Sign-in after `continueOffline`. */
  requireSignIn(): void;
  /** Ends the session at once, even with no signal. The account's data stays on the phone. */
  signOut(): Promise<void>;
  /** Replaces the stored profile, unless another account has signed in meanwhile. */
  setProfile(profile: Profile): void;
  /** Returns a client that sends a token only while `userId` is the signed-in account. */
  createAccountClient(userId: string): ApiClient;
}

const SIGNED_OUT: SessionState = { profile: null, token: null, isSignInRequired: false };

export function createSessionService(
  apiUrl: string,
  adapters: Pick<Adapters, 'clock' | 'keyValueStorage' | 'secureStorage' | 'network'>,
  connectivity: ConnectivityService,
): SessionService {
  const store = createStore(() => SIGNED_OUT);
  const storage = createSessionStorage(adapters);
  const publicApi = createClient(() => null);
  let isKeychainLocked = false;

  function createClient(getToken: () => string | null): ApiClient {
    return createApiClient({
      baseUrl: apiUrl,
      httpAdapter: adapters.network.httpAdapter,
      getToken,
      onUnauthorized: expireToken,
      onReachabilityResult: connectivity.reportReachability,
    });
  }

  function expireToken(refusedToken: string): void {
    if (refusedToken === store.getState().token)
      store.setState({ token: null, isSignInRequired: true });
  }

  async function restoreSession(): Promise<void> {
    const profile = store.getState().profile ?? (await storage.readProfile());
    if (!profile) return;
    try {
      const token = await storage.readToken(profile.user.id);
      isKeychainLocked = false;
      store.setState({ profile, token, isSignInRequired: token === null });
    } catch {
      isKeychainLocked = true;
      store.setState({ profile });
    }
  }

  function revokeTokens(): Promise<void> {
    return revokeSignedOutTokens(storage, (token) => createClient(() => token));
  }

  async function startSession(requestSession: () => Promise<Session>): Promise<void> {
    // An earlier sign-out ends live sharing on the server, so it must arrive first.
    await revokeTokens();
    const { token, user } = await requestSession();
    const profile = { user, pendingSettings: null };
    await storage.writeToken(user.id, token);
    await storage.writeProfile(profile);
    await storage.deleteNewPassword();
    store.setState({ profile, token, isSignInRequired: false });
  }

  async function signOut(): Promise<void> {
    const { profile, token } = store.getState();
    if (!profile) return;
    if (token)
      await storage.writeSignedOutTokens([...(await storage.readSignedOutTokens()), token]);
    await storage.deleteToken(profile.user.id);
    await storage.deleteProfile();
    store.setState(SIGNED_OUT);
    retryDeferredWork();
  }

  /** A failure here is retried on the next resume. */
  function retryDeferredWork(): void {
    void Promise.allSettled([revokeTokens(), ...(isKeychainLocked ? [restoreSession()] : [])]);
  }

  connectivity.subscribeToResume(retryDeferredWork);
  retryDeferredWork();

  return {
    store,
    publicApi,
    restoreSession,
    signOut,
    signIn: (request) => startSession(() => accountApi.signIn(publicApi, request)),
    async requestMagicLink(request, newPassword) {
      await accountApi.requestMagicLink(publicApi, request);
      await storage.writeNewPassword(request.email, newPassword);
    },
    verifyCode: (request) =>
      startSession(async () =>
        accountApi.verifyCode(publicApi, {
          ...request,
          password: await storage.readNewPassword(request.email),
        }),
      ),
    continueOffline: () => store.setState({ isSignInRequired: false }),
    requireSignIn: () => store.setState({ isSignInRequired: true }),
    setProfile(profile) {
      if (profile.user.id !== store.getState().profile?.user.id) return;
      store.setState({ profile });
      void storage.writeProfile(profile);
    },
    createAccountClient: (userId) =>
      createClient(() => {
        const { profile, token } = store.getState();
        return profile?.user.id === userId ? token : null;
      }),
  };
}
