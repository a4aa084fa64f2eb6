import { useStore } from 'zustand';
import { useServices } from '@/lib/services/hooks';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}
