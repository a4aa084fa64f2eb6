import { useStore } from 'zustand';
import { useIsPro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import type { OfflineArea } from './tables';

/** Returns the offline areas, or none while the plan has lapsed. They stay on disk. */
export function useOfflineAreas(): OfflineArea[] {
  const areas = useStore(useAccount().offlineAreas.store, (state) => state.areas);
  return useIsPro() ? areas : [];
}
