import {
  calculateDestination,
  type LonLat,
  type Position,
  toLonLat,
  toRadians,
  unwrapPath,
} from '../geodesy';
import { calculateHorizontalDistanceM, calculateTargetPosition, type Sighting } from './sighting';

/** The assumed error of a handheld compass, to either side of the bearing. */
const COMPASS_ERROR_DEG = 5;
const RANGE_ERROR_M = 1;
const ARC_SEGMENT_COUNT = 12;

/** The GPS fix from which a sighting was taken. */
export interface SightingSource extends Position {
  accuracyM: number;
}

export interface SightingError {
  /** To either side of the line of sight. */
  lateralM: number;
  /** Short of the target or beyond it. */
  radialM: number;
}

export function calculateSightingError(source: SightingSource, sighting: Sighting): SightingError {
  const distanceM = calculateHorizontalDistanceM(sighting.rangeM, sighting.inclinationDeg);
  const radialM = source.accuracyM + RANGE_ERROR_M;
  return { lateralM: distanceM * Math.sin(toRadians(COMPASS_ERROR_DEG)) + radialM, radialM };
}

/**
 * Returns the closed ring in which the target is likely to be: the arc that the compass error
 * sweeps at the target's distance, widened on every side by the GPS and range errors.
 */
export function createErrorRing(source: SightingSource, sighting: Sighting): LonLat[] {
  const distanceM = calculateHorizontalDistanceM(sighting.rangeM, sighting.inclinationDeg);
  const { radialM } = calculateSightingError(source, sighting);
  const leftDeg = sighting.bearingDeg - COMPASS_ERROR_DEG;
  const rightDeg = sighting.bearingDeg + COMPASS_ERROR_DEG;
  const reverseDeg = sighting.bearingDeg + 180;
  const leftEnd = calculateDestination(source, distanceM, leftDeg);
  const rightEnd = calculateDestination(source, distanceM, rightDeg);

  const vertices = [
    ...createArc(source, distanceM + radialM, leftDeg, rightDeg),
    ...createArc(rightEnd, radialM, rightDeg, reverseDeg),
    ...createArc(leftEnd, radialM, reverseDeg, leftDeg + 360),
  ];
  // Unwrapping from `source` keeps the ring on the sight line's side of the antimeridian.
  return unwrapPath([source, ...vertices, vertices[0]!].map(toLonLat)).slice(1);
}

export function createSightLine(source: Position, sighting: Sighting): LonLat[] {
  const target = calculateTargetPosition(source, sighting);
  return unwrapPath([source, target].map(toLonLat));
}

function createArc(center: Position, radiusM: number, fromDeg: number, toDeg: number): Position[] {
  const stepDeg = (toDeg - fromDeg) / ARC_SEGMENT_COUNT;
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    calculateDestination(center, radiusM, fromDeg + index * stepDeg),
  );
}
