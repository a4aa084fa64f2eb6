import type { Recording } from '@sidehill/core/track';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/services/hooks';

/** Returns the unsaved recording. The caller re-renders on every fix, so keep it small. */
export function useRecording(): Recording | null {
  return useStore(useAccount().recorder.store, (state) => state.recording);
}
