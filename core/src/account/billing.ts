import type { ApiClient } from '../api';
import { fetchAccount } from './api';
import type { PlanStatus } from './schemas';

export type PurchaseResult = 'purchased' | 'cancelled' | 'unavailable';

/** The subscription provider. The backend holds the resulting `plan` and `proExpiresAt`. */
export interface Billing {
  getPlan(): Promise<PlanStatus>;
  purchaseYearly(): Promise<PurchaseResult>;
  restore(): Promise<PlanStatus>;
}

/** Returns the billing that has no store connection: an operator sets plans on the backend. */
export function createBackendBilling(api: ApiClient): Billing {
  async function getPlan(): Promise<PlanStatus> {
    const { plan, proExpiresAt } = await fetchAccount(api);
    return { plan, proExpiresAt };
  }

  return { getPlan, restore: getPlan, purchaseYearly: () => Promise.resolve('unavailable') };
}
