import type { BoundingBox } from '@sidehill/core/geodesy';

/** Returns the smallest box that contains all of `boxes`, of which there must be at least one. */
export function mergeBounds(boxes: BoundingBox[]): BoundingBox {
  return boxes.reduce((merged, [west, south, east, north]) => [
    Math.min(merged[0], west),
    Math.min(merged[1], south),
    Math.max(merged[2], east),
    Math.max(merged[3], north),
  ]);
}

export function intersectsBounds(
  first: BoundingBox,
  [west, south, east, north]: BoundingBox,
): boolean {
  return first[0] < east && first[1] < north && first[2] > west && first[3] > south;
}
