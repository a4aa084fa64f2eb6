import type { BoundingBox, LonLat, Position } from './types';

/**
 * Returns `path` with each longitude within 180° of the previous one, so that a path across the
 * antimeridian is continuous on a plane.
 */
export function unwrapPath(path: readonly LonLat[]): LonLat[] {
  let previousLon = path[0]?.[0] ?? 0;
  return path.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** Returns the bounds of a non-empty `path`. They pass ±180° where it crosses the antimeridian. */
export function calculatePathBounds(path: readonly LonLat[]): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of unwrapPath(path)) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

/** The edges are inside. */
export function containsPosition(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: Position,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Returns the smallest box that contains all of `boxes`, of which there must be at least one. */
export function mergeBounds(boxes: readonly BoundingBox[]): BoundingBox {
  return boxes.reduce((merged, [west, south, east, north]) => [
    Math.min(merged[0], west),
    Math.min(merged[1], south),
    Math.max(merged[2], east),
    Math.max(merged[3], north),
  ]);
}

/** Boxes that only touch do not overlap. One of the two may be a point. */
export function doBoundsOverlap(
  [west, south, east, north]: BoundingBox,
  [otherWest, otherSouth, otherEast, otherNorth]: BoundingBox,
): boolean {
  return west < otherEast && east > otherWest && south < otherNorth && north > otherSouth;
}
