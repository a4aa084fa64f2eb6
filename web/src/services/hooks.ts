import type { ProFeature, User } from '@sidehill/core/account';
import type { SyncStatus } from '@sidehill/core/sync';
import type { UnitSystem } from '@sidehill/core/units';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount, useAppServices } from './context';
import type { Preferences } from './preferences';
import type { WorkspaceState } from './workspace';

export function useIsSignedIn(): boolean {
  return useStore(useAppServices().session.store, (state) => state.session !== null);
}

export function useUser(): User {
  return useStore(
    useAccount().profile.store,
    useShallow((state) => state.user),
  );
}

export function useUnits(): UnitSystem {
  return useUser().units;
}

export function useIsPro(): boolean {
  return useStore(useAccount().profile.store, (state) => state.isPro);
}

/** Returns a function that calls `action` for a Pro user and opens the upgrade dialog otherwise. */
export function useRequirePro(): (feature: ProFeature, action: () => void) => void {
  const { workspace } = useAccount();
  const isPro = useIsPro();
  return (feature, action) =>
    isPro ? action() : workspace.openDialog({ kind: 'upgrade', feature });
}

export function useWorkspace<Value>(selector: (state: WorkspaceState) => Value): Value {
  return useStore(useAccount().workspace.store, selector);
}

export function usePreferences(): Preferences {
  return useStore(useAppServices().preferences);
}

export function useIsServerUnreachable(): boolean {
  return useStore(useAccount().sync.status, (state) => state.failure === 'unreachable');
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().sync.status);
}
