import { useMapState } from '@/lib/map/hooks';
import type { MapMode } from '@/lib/map/mapMode';
import { useAccount } from '@/lib/services/hooks';

/**
 * Returns a press handler that opens `mode`. It is undefined while a tool takes the map's taps, so
 * that a tap which lands on a notice cannot discard the tool's input.
 */
export function useModeOpener(mode: MapMode): (() => void) | undefined {
  const { map } = useAccount();
  const isToolActive = useMapState(({ pressHandler }) => pressHandler !== null);
  return isToolActive ? undefined : () => map.setMode(mode);
}
