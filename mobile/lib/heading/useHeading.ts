import { normalizeBearingDeg } from '@sidehill/core/geodesy';
import { useFocusEffect } from 'expo-router';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/lib/services/hooks';
import type { HeadingState } from './headingService';

/**
 * Runs the compass while the caller's screen is focused. Headings are whole degrees, so a phone
 * that lies still causes no renders.
 */
export function useHeading(): HeadingState {
  const { heading } = useServices();
  useFocusEffect(heading.acquireSensors);
  return useStore(heading.store, useShallow(roundHeadings));
}

function roundHeadings(state: HeadingState): HeadingState {
  return {
    ...state,
    magneticDeg: roundHeadingDeg(state.magneticDeg),
    trueDeg: roundHeadingDeg(state.trueDeg),
  };
}

function roundHeadingDeg(headingDeg: number | null): number | null {
  return headingDeg === null ? null : normalizeBearingDeg(Math.round(headingDeg));
}
