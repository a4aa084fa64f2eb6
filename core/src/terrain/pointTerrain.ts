import { normalizeBearingDeg, type Position, toDegrees } from '../geodesy';
import { formatCardinalPoint, formatElevation, type UnitSystem } from '../units';
import type { ElevationSource } from './elevationSource';

/** Below this slope the ground counts as level and has no aspect. */
const MIN_ASPECT_SLOPE_DEG = 2;

export interface PointTerrain {
  elevationM: number;
  slopeDeg: number;
  /** The true bearing that points downhill, or null on level ground. */
  aspectDeg: number | null;
}

/**
 * Resolves with null where there is no elevation data.
 * @param cellSizeM the slope is measured across two cells of this size, by Horn's method.
 */
export async function loadPointTerrain(
  source: ElevationSource,
  center: Position,
  cellSizeM = 10,
): Promise<PointTerrain | null> {
  const { elevationsM } = await source.loadGrid('fineElevation', {
    center,
    cellSizeM,
    radiusCellCount: 1,
  });
  if (elevationsM.some(Number.isNaN)) return null;

  const calculateGradient = (weights: number[]): number =>
    weights.reduce((sum, weight, index) => sum + weight * elevationsM[index]!, 0) / (8 * cellSizeM);
  const eastGradient = calculateGradient([-1, 0, 1, -2, 0, 2, -1, 0, 1]);
  const northGradient = calculateGradient([1, 2, 1, 0, 0, 0, -1, -2, -1]);
  const slopeDeg = toDegrees(Math.atan(Math.hypot(eastGradient, northGradient)));
  const aspectDeg = normalizeBearingDeg(toDegrees(Math.atan2(-eastGradient, -northGradient)));
  return {
    elevationM: elevationsM[4]!,
    slopeDeg,
    aspectDeg: slopeDeg < MIN_ASPECT_SLOPE_DEG ? null : aspectDeg,
  };
}

/** Returns the figures to show for a point, by label. */
export function formatTerrainFigures(
  terrain: PointTerrain | null,
  units: UnitSystem,
): Record<string, string> {
  if (!terrain) return { Elevation: 'Unknown' };
  return {
    Elevation: formatElevation(terrain.elevationM, units),
    Slope: `${Math.round(terrain.slopeDeg)}°`,
    Faces: terrain.aspectDeg === null ? 'Flat' : formatCardinalPoint(terrain.aspectDeg),
  };
}
