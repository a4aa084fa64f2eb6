import type { ProFeature, User } from '@sidehill/core/account';
import type { UnitSystem } from '@sidehill/core/units';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/services/hooks';

export function useUser(): User {
  return useStore(useAccount().profile.store, (state) => state.user);
}

export function useUnits(): UnitSystem {
  return useStore(useAccount().profile.store, (state) => state.user.units);
}

export function useIsPro(): boolean {
  return useStore(useAccount().profile.store, (state) => state.isPro);
}

export function openUpgradeSheet(feature: ProFeature): void {
  router.navigate({ pathname: '/upgrade', params: { feature } });
}

/** Returns a function that calls `action` for a Pro user and opens the upgrade sheet otherwise. */
export function useRequirePro(): (feature: ProFeature, action: () => void) => void {
  const isPro = useIsPro();
  return (feature, action) => (isPro ? action() : openUpgradeSheet(feature));
}
