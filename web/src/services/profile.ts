import {
  type AccountSettings,
  type Billing,
  fetchAccount,
  hasActivePro,
  type PurchaseResult,
  updateAccount,
  type User,
} from '@sidehill/core/account';
import type { ApiClient } from '@sidehill/core/api';
import type { Clock } from '@sidehill/core/clock';
import { createStore, type StoreApi } from 'zustand';
import type { SessionService } from './session';

export interface ProfileService {
  store: StoreApi<{ user: User; isPro: boolean }>;
  /** Reads the account again. After a failure the cached one stays, and its plan can still expire. */
  refreshProfile(): Promise<void>;
  updateSettings(settings: Partial<AccountSettings>): Promise<void>;
  purchasePro(): Promise<PurchaseResult>;
  /** Resolves with whether the restored plan is an active Pro plan. */
  restorePurchase(): Promise<boolean>;
}

interface ProfileDependencies {
  api: ApiClient;
  billing: Billing;
  clock: Clock;
  session: SessionService;
}

export function createProfileService(
  { api, billing, clock, session }: ProfileDependencies,
  initialUser: User,
): ProfileService {
  const store = createStore(() => ({
    user: initialUser,
    isPro: hasActivePro(initialUser, clock.getNowMs()),
  }));

  function updateUser(changes: Partial<User>): void {
    const user = { ...store.getState().user, ...changes };
    store.setState({ user, isPro: hasActivePro(user, clock.getNowMs()) });
    session.updateUser(user.id, changes);
  }

  return {
    store,
    refreshProfile: () => fetchAccount(api).then(updateUser, () => updateUser({})),
    updateSettings: (settings) => updateAccount(api, settings).then(updateUser),
    async purchasePro() {
      const result = await billing.purchaseYearly();
      if (result === 'purchased') updateUser(await billing.getPlan());
      return result;
    },
    async restorePurchase() {
      updateUser(await billing.restore());
      return store.getState().isPro;
    },
  };
}
