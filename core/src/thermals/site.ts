import { getPosition } from 'suncalc';
import { type Position, toDegrees, toRadians } from '../geodesy';
import {
  CURVATURE_DROP_PER_M2,
  type ElevationGrid,
  type ElevationSource,
  getSideCellCount,
  loadPointTerrain,
} from '../terrain';

/** Coarse, because thermals depend on the overall slope and not on local relief. */
const CELL_SIZE_M = 30;
const HORIZON_RADIUS_M = 7980;
const HORIZON_EYE_HEIGHT_M = 2;

/** The terrain around a stand that decides its thermals. */
export interface ThermalSite {
  position: Position;
  /** The true bearing that points downhill, or null on level ground. */
  aspectDeg: number | null;
  /** The skyline's angle above level, for each whole degree of azimuth. */
  horizonsDeg: number[];
}

/** Resolves with null if there is no elevation data at `position`. */
export async function loadThermalSite(
  source: ElevationSource,
  position: Position,
): Promise<ThermalSite | null> {
  const terrain = await loadPointTerrain(source, position, CELL_SIZE_M);
  if (!terrain) return null;
  const grid = await source.loadGrid('coarseElevation', {
    center: position,
    cellSizeM: CELL_SIZE_M,
    radiusCellCount: HORIZON_RADIUS_M / CELL_SIZE_M,
  });
  const horizonsDeg = Array.from({ length: 360 }, (_, azimuthDeg) =>
    calculateHorizonDeg(grid, azimuthDeg),
  );
  return { position, aspectDeg: terrain.aspectDeg, horizonsDeg };
}

/** Returns at least 0. Cells with no data cast no shadow. */
function calculateHorizonDeg(grid: ElevationGrid, azimuthDeg: number): number {
  const { cellSizeM, elevationsM, radiusCellCount } = grid;
  const sideCount = getSideCellCount(grid);
  const centerIndex = (elevationsM.length - 1) / 2;
  const eyeElevationM = elevationsM[centerIndex]! + HORIZON_EYE_HEIGHT_M;
  const [east, north] = [Math.sin(toRadians(azimuthDeg)), Math.cos(toRadians(azimuthDeg))];

  let maxGradient = 0;
  for (let step = 1; step <= radiusCellCount; step++) {
    const [column, row] = [Math.round(east * step), Math.round(-north * step)];
    const distanceM = Math.hypot(column, row) * cellSizeM;
    const heightM = elevationsM[centerIndex + row * sideCount + column]! - eyeElevationM;
    const gradient = heightM / distanceM - CURVATURE_DROP_PER_M2 * distanceM;
    if (gradient > maxGradient) maxGradient = gradient;
  }
  return toDegrees(Math.atan(maxGradient));
}

export function isSunlit({ position, horizonsDeg }: ThermalSite, timeMs: number): boolean {
  const { altitude, azimuth } = getPosition(new Date(timeMs), position.lat, position.lon);
  return altitude > horizonsDeg[Math.round(azimuth) % 360]!;
}
