/** Geometry in tile coordinates, which run eastward and southward from a tile's corner. */
import { TILE_SIZE_PX } from '@sidehill/core/tiles';
import simplify from 'simplify-js';

/** A tile's side in tile coordinates: under half a metre a unit at zoom 14 in the United States. */
export const TILE_EXTENT = 4096;
export const UNITS_PER_PIXEL = TILE_EXTENT / TILE_SIZE_PX;

export type TilePoint = [x: number, y: number];

/** Returns the members of `line` that Douglas-Peucker simplification keeps at `tolerance`. */
export function simplifyLine(line: TilePoint[], tolerance: number): TilePoint[] {
  const vertices = line.map((point) => ({ x: point[0], y: point[1], point }));
  return (simplify(vertices, tolerance, true) as typeof vertices).map(({ point }) => point);
}
