import { geoArea } from 'd3-geo';
import {
  calculateDistanceM,
  EARTH_RADIUS_M,
  type LonLat,
  toPosition,
  wrapLongitude,
} from '../geodesy';

const HEMISPHERE_AREA_SR = 2 * Math.PI;

export function calculatePathLengthM(path: readonly LonLat[]): number {
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += calculateDistanceM(toPosition(path[index - 1]!), toPosition(path[index]!));
  }
  return lengthM;
}

/** Returns `ring` with its first vertex repeated at the end. */
export function closeRing(ring: readonly LonLat[]): LonLat[] {
  return [...ring, ...ring.slice(0, 1)];
}

/** Returns the area by spherical excess of a ring of either winding that does not cross itself. */
export function calculateRingAreaM2(ring: readonly LonLat[]): number {
  // Rotating the ring to longitude 0 keeps its area and avoids rounding errors at ±180°.
  const originLon = ring[0]?.[0] ?? 0;
  const rotatedRing = closeRing(ring.map(([lon, lat]) => [wrapLongitude(lon - originLon), lat]));
  let areaSr = geoArea({ type: 'Polygon', coordinates: [rotatedRing] });
  if (areaSr > HEMISPHERE_AREA_SR) {
    // d3 reads a counterclockwise ring as the rest of the globe.
    areaSr = geoArea({ type: 'Polygon', coordinates: [rotatedRing.reverse()] });
  }
  // Rounding can make a ring without area counterclockwise in both directions.
  return areaSr > HEMISPHERE_AREA_SR ? 0 : areaSr * EARTH_RADIUS_M ** 2;
}
