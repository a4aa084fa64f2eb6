import { calculateGuidance, type Guidance } from '@sidehill/core/navigation';
import { useStore } from 'zustand';
import { useCurrentFix } from '@/lib/location/hooks';
import { useAccount } from '@/lib/services/hooks';
import type { NavigationState } from './navigationService';

/** `guidance` is null without a target or a current fix. */
export function useGuidance(): NavigationState & { guidance: Guidance | null } {
  const { target, lockedLine } = useStore(useAccount().navigation.store);
  const fix = useCurrentFix();
  return {
    target,
    lockedLine,
    guidance: fix && target && calculateGuidance(fix, target, lockedLine),
  };
}
