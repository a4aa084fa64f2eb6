/** Great-circle calculations. Turf's sphere has the radius EARTH_RADIUS_M. */
import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { normalizeBearingDeg, wrapLongitude } from './angles';
import { type LonLat, type Position, toLonLat, toPosition } from './types';

export const EARTH_RADIUS_M = 6_371_008.8;
const CIRCLE_SEGMENT_COUNT = 64;

/** Returns the haversine distance. */
export function calculateDistanceM(from: Position, to: Position): number {
  return distance(toLonLat(from), toLonLat(to), { units: 'meters' });
}

/** Returns the initial true bearing in [0, 360). */
export function calculateBearingDeg(from: Position, to: Position): number {
  return normalizeBearingDeg(bearing(toLonLat(from), toLonLat(to)));
}

/** Returns the position `distanceM` from `origin` along the true bearing `bearingDeg`. */
export function calculateDestination(
  origin: Position,
  distanceM: number,
  bearingDeg: number,
): Position {
  const { lat, lon } = toPosition(calculateUnwrappedDestination(origin, distanceM, bearingDeg));
  return { lat, lon: wrapLongitude(lon) };
}

/** Returns a closed ring for drawing. Longitudes pass ±180° where it crosses the antimeridian. */
export function createCircleRing(center: Position, radiusM: number): LonLat[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
    calculateUnwrappedDestination(center, radiusM, ((360 * index) / CIRCLE_SEGMENT_COUNT) % 360),
  );
}

function calculateUnwrappedDestination(
  origin: Position,
  distanceM: number,
  bearingDeg: number,
): LonLat {
  const { geometry } = destination(toLonLat(origin), distanceM, bearingDeg, { units: 'meters' });
  return geometry.coordinates as LonLat;
}
