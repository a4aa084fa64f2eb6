import { isPositionStale, type Peer } from '@sidehill/core/share';
import { formatAge } from '@sidehill/core/weather';
import { useStore } from 'zustand';
import { useNowMs } from '@/lib/device/useNowMs';
import { useAccount } from '@/lib/services/hooks';
import type { ShareState } from './shareStore';

const AGE_UPDATE_INTERVAL_MS = 10_000;

export interface DisplayedPeer extends Peer {
  /** The address without its domain: an account has no other name. */
  name: string;
  isStale: boolean;
  lastSeenText: string;
}

export function useShareState(): ShareState {
  return useStore(useAccount().share.store);
}

export function usePeers(): DisplayedPeer[] {
  const { peers } = useStore(useAccount().peers.store);
  const nowMs = useNowMs(AGE_UPDATE_INTERVAL_MS);
  return peers.map((peer) => {
    const isStale = isPositionStale(peer, nowMs);
    const lastSeenText = `${isStale ? 'Stale, last' : 'Last'} seen ${formatAge(peer.t, nowMs)}`;
    return { ...peer, name: peer.email.split('@')[0]!, isStale, lastSeenText };
  });
}
