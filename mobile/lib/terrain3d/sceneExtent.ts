import type { ViewState } from '@maplibre/maplibre-react-native';
import {
  type BoundingBox,
  calculateDestination,
  type Position,
  toPosition,
} from '@sidehill/core/geodesy';
import { measureRectangle } from '@/lib/offline/areaRectangle';

const MIN_RADIUS_M = 1500;
const MAX_RADIUS_M = 10_000;

export interface SceneExtent {
  center: Position;
  /** Half the side of the square. */
  radiusM: number;
}

/** Returns a square that holds `view`, shrunk and shifted to stay within `limit` if there is one. */
export function chooseSceneExtent(view: ViewState, limit?: BoundingBox): SceneExtent {
  const center = toPosition(view.center);
  const viewRadiusM = clampValue(
    measureRectangle(view.bounds).heightM * 0.75,
    MIN_RADIUS_M,
    MAX_RADIUS_M,
  );
  if (!limit) return { center, radiusM: viewRadiusM };

  const [west, south, east, north] = limit;
  const { widthM, heightM } = measureRectangle(limit);
  const insetM = Math.min(viewRadiusM, widthM / 2, heightM / 2);
  const lonInset = calculateDestination(center, insetM, 90).lon - center.lon;
  const latInset = calculateDestination(center, insetM, 0).lat - center.lat;
  return {
    center: {
      lon: clampValue(center.lon, west + lonInset, east - lonInset),
      lat: clampValue(center.lat, south + latInset, north - latInset),
    },
    // The 1% absorbs the change of map scale across the square.
    radiusM: insetM * 0.99,
  };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
