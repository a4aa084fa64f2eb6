import {
  type Billing,
  createBackendBilling,
  type PlanStatus,
  userSchema,
} from '@sidehill/core/account';
import type { ApiClient } from '@sidehill/core/api';
import type { Clock } from '@sidehill/core/clock';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Read on every call, so a change applies at once. */
export interface FakeBillingSettings {
  /** The subscription that `restore` finds. Without it, `restore` reads the backend. */
  storePlan?: PlanStatus;
  shouldFail?: boolean;
  delayMs?: number;
}

/** Returns a billing that charges nothing and sets the plan through the dev server's own route. */
export function createFakeBilling(
  api: ApiClient,
  clock: Clock,
  settings: FakeBillingSettings = {},
): Billing {
  const { getPlan } = createBackendBilling(api);

  async function simulateStoreRequest(): Promise<void> {
    const { delayMs } = settings;
    if (delayMs) await new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
    if (settings.shouldFail) throw new Error('The fake store failed because shouldFail is true');
  }

  function setPlan(body: PlanStatus): Promise<unknown> {
    return api.sendRequest({ method: 'PUT', path: '/dev/plan', body, responseSchema: userSchema });
  }

  return {
    getPlan,
    async purchaseYearly() {
      await simulateStoreRequest();
      await setPlan({
        plan: 'pro',
        proExpiresAt: new Date(clock.getNowMs() + YEAR_MS).toISOString(),
      });
      return 'purchased';
    },
    async restore() {
      await simulateStoreRequest();
      if (settings.storePlan) await setPlan(settings.storePlan);
      return getPlan();
    },
  };
}
