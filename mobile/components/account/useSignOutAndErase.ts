import { useAccount, useServices } from '@/lib/services/hooks';

/** Returns a function that signs out and leaves none of the account's data on the phone. */
export function useSignOutAndErase(): () => Promise<void> {
  const { adapters, signOutAndEraseData } = useServices();
  const { offlineAreas } = useAccount();
  return async () => {
    // MapLibre keeps its packs outside the account's storage.
    for (const { id } of offlineAreas.store.getState().areas) await offlineAreas.deleteArea(id);
    await signOutAndEraseData();
    // The cached tiles would show the next user where this one has looked.
    await adapters.offlinePacks.clearCache();
  };
}
