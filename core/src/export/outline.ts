import { type LonLat, wrapLongitude } from '../geodesy';
import { createShapeOutline } from '../measure';
import type { Shape } from '../records';

/** A drawn circle may continue past the antimeridian, which neither format allows. */
export function createExportOutline(shape: Shape): LonLat[] {
  return createShapeOutline(shape).map(([lon, lat]) => [wrapLongitude(lon), lat]);
}
