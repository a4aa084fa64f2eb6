import { MAX_SHAPE_VERTEX_COUNT, MAX_TRACK_POINT_COUNT, MIN_SHAPE_VERTEX_COUNTS } from '../records';
import type { SourceGeometry, SourcePoint } from './features';
import { LINE_ELEVATION_REASON } from './lineTracks';

function hasValidPosition({ lat, lon }: SourcePoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function listAllPoints({ points, holes = [] }: SourceGeometry): SourcePoint[] {
  return points.concat(holes.flat());
}

/** An altitude of 0 is what apps write for a point on the ground. */
export function hasElevationsOrTimes(points: SourcePoint[]): boolean {
  return points.some(({ altM, t }) => altM || t);
}

/** Returns a sentence for each kind of data in `geometry` that its record will not hold. */
export function listLossReasons(geometry: SourceGeometry): string[] {
  const points = listAllPoints(geometry);
  const invalidCount = points.filter((point) => !hasValidPosition(point)).length;
  const reasons: string[] = [];
  if (invalidCount > 0) {
    reasons.push(`The coordinates of ${invalidCount} of its points aren't valid.`);
  }
  if (geometry.type === 'line' && hasElevationsOrTimes(points)) reasons.push(LINE_ELEVATION_REASON);
  if (geometry.type === 'polygon' && hasElevationsOrTimes(points)) {
    reasons.push("An area has no elevations or times, so its own aren't imported.");
  }
  return reasons;
}

/** Removes invalid positions, the vertex that closes a ring, and holes that enclose nothing. */
export function cleanGeometry({ type, points, holes = [] }: SourceGeometry): SourceGeometry {
  if (type !== 'polygon') return { type, points: points.filter(hasValidPosition) };
  return {
    type,
    points: cleanRing(points),
    holes: holes.map(cleanRing).filter((ring) => ring.length >= MIN_SHAPE_VERTEX_COUNTS.polygon),
  };
}

function cleanRing(points: SourcePoint[]): SourcePoint[] {
  const ring = points.filter(hasValidPosition);
  const isClosed = ring[0]?.lat === ring.at(-1)?.lat && ring[0]?.lon === ring.at(-1)?.lon;
  return isClosed ? ring.slice(0, -1) : ring;
}

/** Returns why a cleaned geometry cannot become a record, or null if it can. */
export function findSkipReason(geometry: SourceGeometry): string | null {
  const { type, points } = geometry;
  if (points.length === 0) return 'It has no valid coordinates.';
  if (type === 'point') return null;
  if (type === 'track') {
    return points.length > MAX_TRACK_POINT_COUNT
      ? 'A track can have at most 500,000 points.'
      : null;
  }
  if (points.length < MIN_SHAPE_VERTEX_COUNTS[type]) {
    return `A ${type} needs at least ${MIN_SHAPE_VERTEX_COUNTS[type]} points.`;
  }
  const isTooLarge = listAllPoints(geometry).length > MAX_SHAPE_VERTEX_COUNT;
  return isTooLarge ? 'A shape can have at most 100,000 points.' : null;
}
