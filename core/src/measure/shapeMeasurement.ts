import {
  type BoundingBox,
  calculatePathBounds,
  createCircleRing,
  type LonLat,
  toPosition,
} from '../geodesy';
import { MIN_SHAPE_VERTEX_COUNTS, type Shape } from '../records';
import { calculatePathLengthM, calculateRingAreaM2, closeRing } from './geometry';
import { hasSelfIntersection } from './selfIntersection';

export type ShapeGeometry = Pick<Shape, 'type' | 'coords' | 'holes' | 'radiusM'>;

export interface ShapeMeasurement {
  /** The length of a line, the perimeter of a polygon or the circumference of a circle. */
  lengthM: number;
  /** Null for a line, an unfinished shape and a polygon that crosses itself. */
  areaM2: number | null;
  isSelfIntersecting: boolean;
}

export function measureShape({ type, coords, holes, radiusM }: ShapeGeometry): ShapeMeasurement {
  if (type === 'circle' && radiusM !== null) {
    const areaM2 = Math.PI * radiusM ** 2;
    return { lengthM: 2 * Math.PI * radiusM, areaM2, isSelfIntersecting: false };
  }
  if (type === 'polygon' && coords.length >= MIN_SHAPE_VERTEX_COUNTS.polygon) {
    return measurePolygon(coords, holes ?? []);
  }
  return { lengthM: calculatePathLengthM(coords), areaM2: null, isSelfIntersecting: false };
}

/** Returns whether `geometry` has the vertices and the radius that its type needs. */
export function isShapeComplete({ type, coords, radiusM }: ShapeGeometry): boolean {
  return coords.length >= MIN_SHAPE_VERTEX_COUNTS[type] && (type !== 'circle' || radiusM !== null);
}

/** Returns the line that draws `geometry`, closed for a complete polygon or circle. */
export function createShapeOutline(geometry: ShapeGeometry): LonLat[] {
  const { type, coords, radiusM } = geometry;
  if (type === 'line' || !isShapeComplete(geometry)) return coords;
  return type === 'circle' ? createCircleRing(toPosition(coords[0]!), radiusM!) : closeRing(coords);
}

export function calculateShapeBounds(geometry: ShapeGeometry): BoundingBox {
  return calculatePathBounds(createShapeOutline(geometry));
}

function measurePolygon(ring: LonLat[], holes: LonLat[][]): ShapeMeasurement {
  const lengthM = calculatePathLengthM(closeRing(ring));
  if ([ring, ...holes].some(hasSelfIntersection)) {
    return { lengthM, areaM2: null, isSelfIntersecting: true };
  }
  const holeAreaM2 = holes.reduce((sum, hole) => sum + calculateRingAreaM2(hole), 0);
  const areaM2 = Math.max(0, calculateRingAreaM2(ring) - holeAreaM2);
  return { lengthM, areaM2, isSelfIntersecting: false };
}
