import {
  type BoundingBox,
  EARTH_RADIUS_M,
  type LonLat,
  type Position,
  toDegrees,
  toRadians,
} from '@sidehill/core/geodesy';
import { LANDSCAPE_WIDTH_M, type Point } from '../landscape/grid';

const CENTER: Position = { lat: 45, lon: -110 };
/** The elevation that scaling leaves unchanged. */
const DATUM_ELEVATION_M = 2000;

/** Converts landscape coordinates to geographic ones. */
export interface Georeference {
  bounds: BoundingBox;
  locatePoint(point: Point): LonLat;
  scaleElevationM(elevationM: number): number;
}

/** A `scale` below 1 shrinks the landscape in all three dimensions. */
export function createGeoreference(scale: number): Georeference {
  const latitudeDegPerM = toDegrees(scale / EARTH_RADIUS_M);
  const longitudeDegPerM = latitudeDegPerM / Math.cos(toRadians(CENTER.lat));
  const locatePoint = ([x, y]: Point): LonLat => [
    CENTER.lon + (x - LANDSCAPE_WIDTH_M / 2) * longitudeDegPerM,
    CENTER.lat - (y - LANDSCAPE_WIDTH_M / 2) * latitudeDegPerM,
  ];
  return {
    bounds: [...locatePoint([0, LANDSCAPE_WIDTH_M]), ...locatePoint([LANDSCAPE_WIDTH_M, 0])],
    locatePoint,
    scaleElevationM: (elevationM) => DATUM_ELEVATION_M + (elevationM - DATUM_ELEVATION_M) * scale,
  };
}
