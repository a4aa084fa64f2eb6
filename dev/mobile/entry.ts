// `expo` installs the globals, such as URL and TextDecoder, that the other imports use.
import 'expo';
import { systemClock } from '@sidehill/core/clock';
import { registerDevMenuItems } from 'expo-dev-client';
import { createNativeAdapters } from '@/lib/services/nativeAdapters';
import { registerApp } from '@/lib/services/registerApp';
import { createFakeBluetooth } from './fakes/bluetooth';
import { createFakeBilling, type FakeBillingSettings } from './fakes/fakeBilling';
import { startSimulatedRangefinder } from './fakes/simulatedRangefinder';

const DAY_MS = 24 * 60 * 60 * 1000;
const billingSettings: FakeBillingSettings = {};

function setRestoredPlan(remainingMs: number): void {
  billingSettings.storePlan = {
    plan: 'pro',
    proExpiresAt: new Date(Date.now() + remainingMs).toISOString(),
  };
}

void registerDevMenuItems([
  {
    name: 'Billing: works',
    callback: () => Object.assign(billingSettings, { shouldFail: false, delayMs: 0 }),
  },
  { name: 'Billing: fails', callback: () => Object.assign(billingSettings, { shouldFail: true }) },
  { name: 'Billing: takes 8 s', callback: () => Object.assign(billingSettings, { delayMs: 8000 }) },
  { name: 'Restore finds Pro with 3 days left', callback: () => setRestoredPlan(3 * DAY_MS) },
  { name: 'Restore finds an expired Pro', callback: () => setRestoredPlan(-DAY_MS) },
]);

registerApp({
  ...createNativeAdapters(),
  bluetooth: createFakeBluetooth([startSimulatedRangefinder(systemClock)]),
  createBilling: (api) => createFakeBilling(api, systemClock, billingSettings),
});
