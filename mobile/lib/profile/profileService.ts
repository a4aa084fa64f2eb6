import {
  type AccountSettings,
  fetchAccount,
  hasActivePro,
  type PlanStatus,
  type PurchaseResult,
  updateAccount,
  type User,
} from '@sidehill/core/account';
import { startInterval } from '@sidehill/core/clock';
import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore } from '@/lib/services/store';
import type { Profile } from '@/lib/session/sessionStorage';

export interface ProfileState {
  user: User;
  isPro: boolean;
}

export interface ProfileService {
  store: ReadonlyStore<ProfileState>;
  /** Applies `settings` at once, and sends them to the server when there is a signal. */
  updateSettings(settings: Partial<AccountSettings>): void;
  /** Exchanges settings and plan with the server. A failure leaves the cached profile in use. */
  refreshProfile(): void;
  purchasePro(): Promise<PurchaseResult>;
  /** Resolves with whether the restored plan is an active Pro plan. */
  restorePurchase(): Promise<boolean>;
}

export function createProfileService(
  {
    adapters,
    api,
    connectivity,
    session,
    addCleanup,
  }: Pick<AccountContext, 'adapters' | 'api' | 'connectivity' | 'session' | 'addCleanup'>,
  initialProfile: Profile,
): ProfileService {
  const billing = adapters.createBilling(api);
  let profile = initialProfile;
  const store = createStore(getCurrentState);

  function getCurrentState(): ProfileState {
    return { user: profile.user, isPro: hasActivePro(profile.user, adapters.clock.getNowMs()) };
  }

  function setProfile(user: User, pendingSettings: Profile['pendingSettings']): void {
    profile = { user: { ...user, ...pendingSettings }, pendingSettings };
    session.setProfile(profile);
    store.setState(getCurrentState());
  }

  function setPlan(status: PlanStatus): void {
    setProfile({ ...profile.user, ...status }, profile.pendingSettings);
  }

  function checkPlanExpiry(): void {
    const state = getCurrentState();
    if (state.isPro !== store.getState().isPro) store.setState(state);
  }

  async function exchangeProfile(): Promise<void> {
    if (!session.store.getState().token) return;
    const sentSettings = profile.pendingSettings;
    const user = await (sentSettings ? updateAccount(api, sentSettings) : fetchAccount(api));
    setProfile(user, profile.pendingSettings === sentSettings ? null : profile.pendingSettings);
  }

  // Exchanges run one at a time, so that an earlier response never replaces a later one.
  let lastExchange: Promise<unknown> = Promise.resolve();

  function refreshProfile(): void {
    checkPlanExpiry();
    lastExchange = Promise.allSettled([lastExchange.then(exchangeProfile)]);
  }

  addCleanup(connectivity.subscribeToResume(refreshProfile));
  addCleanup(
    session.store.subscribe(
      (state, previous) => state.token !== previous.token && refreshProfile(),
    ),
  );
  addCleanup(startInterval(adapters.clock, checkPlanExpiry, millisecondsInMinute));
  refreshProfile();

  return {
    store,
    refreshProfile,
    updateSettings(settings) {
      setProfile(profile.user, { ...profile.pendingSettings, ...settings });
      refreshProfile();
    },
    async purchasePro() {
      const result = await billing.purchaseYearly();
      if (result === 'purchased') setPlan(await billing.getPlan());
      return result;
    },
    async restorePurchase() {
      setPlan(await billing.restore());
      return store.getState().isPro;
    },
  };
}
