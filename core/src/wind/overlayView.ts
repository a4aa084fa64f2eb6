import type { BoundingBox, LonLat } from '../geodesy';
import {
  projectLatitude,
  projectLongitude,
  TILE_SIZE_PX,
  unprojectLatitude,
  unprojectLongitude,
} from '../tiles';

const ARROW_SPACING_PX = 85;
/** The bounds of a tilted map reach to the horizon, where an arrow would be too small to see. */
const MAX_CENTER_DISTANCE_PX = 1800;

export interface WindOverlayView {
  viewport: BoundingBox;
  /** The viewport holds between half and twice this many arrows. */
  targetArrowCount: number;
}

/** Returns where to draw arrows and how many, for the same spacing at any tilt and rotation. */
export function calculateWindOverlayView(
  [west, south, east, north]: BoundingBox,
  [centerLon, centerLat]: LonLat,
  zoom: number,
): WindOverlayView {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const maxOffset = MAX_CENTER_DISTANCE_PX / worldSizePx;
  const centerX = projectLongitude(centerLon);
  const centerY = projectLatitude(centerLat);
  const viewport: BoundingBox = [
    Math.max(west, unprojectLongitude(centerX - maxOffset)),
    Math.max(south, unprojectLatitude(centerY + maxOffset)),
    Math.min(east, unprojectLongitude(centerX + maxOffset)),
    Math.min(north, unprojectLatitude(centerY - maxOffset)),
  ];
  return {
    viewport,
    targetArrowCount: calculateWorldShare(viewport) * (worldSizePx / ARROW_SPACING_PX) ** 2,
  };
}

/** Returns the fraction of the Web Mercator square that the bounds cover. */
export function calculateWorldShare([west, south, east, north]: BoundingBox): number {
  return (
    (projectLongitude(east) - projectLongitude(west)) *
    (projectLatitude(south) - projectLatitude(north))
  );
}
