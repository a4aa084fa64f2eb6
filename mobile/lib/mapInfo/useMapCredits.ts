import { formatMapCredits } from '@sidehill/core/mapStyle';
import { useStore } from 'zustand';
import { usePreference } from '@/lib/preferences/usePreference';
import { useAccount } from '@/lib/services/hooks';

/** Returns the publishers of the base map's data, or '' while they are unknown. */
export function useMapCredits(): string {
  const [styleName] = usePreference('mapStyle');
  return useStore(useAccount().mapInfo.store, (info) => formatMapCredits(info, styleName));
}
