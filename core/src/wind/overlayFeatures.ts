/**
 * The overlay is geographic geometry rather than rotated icons, so it turns and tilts with the map
 * and needs no image.
 */
import type { Feature, FeatureCollection, MultiLineString, Polygon } from 'geojson';
import {
  type BoundingBox,
  calculateDestination,
  calculateDistanceM,
  createCircleRing,
  type Position,
  toLonLat,
  unwrapPath,
} from '../geodesy';
import type { Marker } from '../records';
import { getTileBounds, getTileRange, iterateTiles } from '../tiles';
import { canRequestViewportGrid, findStoredForecast, type StoredWeather } from '../weather';
import { MAX_GOOD_WIND_KPH, reverseBearingDeg, type StandHour } from './goodHours';
import { calculateWorldShare, type WindOverlayView } from './overlayView';

/** Arrow length as a share of the arrow spacing: in a calm, and from 25 km/h up. */
const MIN_ARROW_SCALE = 0.2;
const MAX_ARROW_SCALE = 0.55;
const ARROW_HEAD_SCALE = 0.3;
const ARROW_HEAD_ANGLE_DEG = 150;

const SCENT_CONE_LENGTH_M = 400;
const SCENT_CONE_ARC_OFFSETS_DEG = [-25, -20, -15, -10, -5, 0, 5, 10, 15, 20, 25];
const LIGHT_WIND_SCENT_RADIUS_M = 120;
const APPROACH_ARROW_LENGTH_M = 250;
const APPROACH_ARROW_CENTER_DISTANCE_M = 225;

type OverlayProperties =
  { role: 'windArrow' | 'approachArrow' } | { role: 'scent'; isUnfavorable: boolean };
type OverlayFeature = Feature<MultiLineString | Polygon, OverlayProperties>;
export type OverlayRole = OverlayProperties['role'];

export interface WindOverlayInput extends WindOverlayView {
  stored: StoredWeather;
  hourStartMs: number;
  /** The selected stand, and its forecast for `hourStartMs`. */
  stand?: Marker;
  standHour?: StandHour;
}

/** Returns the data that the layers of `createWindOverlayLayers` draw. */
export function createWindOverlay({
  stored,
  viewport,
  targetArrowCount,
  hourStartMs,
  stand,
  standHour,
}: WindOverlayInput): FeatureCollection<MultiLineString | Polygon, OverlayProperties> {
  return {
    type: 'FeatureCollection',
    features: [
      ...createWindArrows(stored, viewport, targetArrowCount, hourStartMs),
      ...(stand && standHour ? createScentAreas(stand, standHour) : []),
      ...(stand ? createApproachArrows(stand) : []),
    ],
  };
}

/** Arrows sit at the centres of map tiles, so that they stay in position while the map pans. */
function createWindArrows(
  stored: StoredWeather,
  viewport: BoundingBox,
  targetCount: number,
  hourStartMs: number,
): OverlayFeature[] {
  if (!canRequestViewportGrid(viewport)) return [];
  const tiles = iterateTiles(getTileRange(viewport, chooseArrowZoom(viewport, targetCount)));
  return [...tiles].map(getTileBounds).flatMap(([west, south, east, north]) => {
    const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
    const wind = findStoredForecast(stored, center, hourStartMs, 1)?.hours[0];
    if (!wind) return [];
    const spacingM = calculateDistanceM({ ...center, lon: west }, { ...center, lon: east });
    const strength = Math.min(1, wind.windKph / MAX_GOOD_WIND_KPH);
    const lengthM = spacingM * (MIN_ARROW_SCALE + (MAX_ARROW_SCALE - MIN_ARROW_SCALE) * strength);
    const geometry = createArrow(center, lengthM, reverseBearingDeg(wind.windDeg));
    return { type: 'Feature', properties: { role: 'windArrow' }, geometry };
  });
}

function chooseArrowZoom(viewport: BoundingBox, targetCount: number): number {
  const worldShare = calculateWorldShare(viewport);
  // A map that has not been laid out yet reports a viewport without area.
  return worldShare > 0 ? Math.round(Math.log2(targetCount / worldShare) / 2) : 0;
}

/** Returns the downwind cone, and in light wind a circle too, since scent may drift any way. */
function createScentAreas(stand: Position, hour: StandHour): OverlayFeature[] {
  const arc = SCENT_CONE_ARC_OFFSETS_DEG.map((offsetDeg) =>
    calculateDestination(stand, SCENT_CONE_LENGTH_M, reverseBearingDeg(hour.windDeg) + offsetDeg),
  );
  const cone = unwrapPath([stand, ...arc, stand].map(toLonLat));
  const rings = hour.isLightWind
    ? [cone, createCircleRing(stand, LIGHT_WIND_SCENT_RADIUS_M)]
    : [cone];
  return rings.map((ring) => ({
    type: 'Feature',
    properties: { role: 'scent', isUnfavorable: hour.rating !== null && hour.rating !== 'good' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  }));
}

function createApproachArrows(stand: Marker): OverlayFeature[] {
  if (stand.approachBearingDeg === null) return [];
  const gameSideDeg = reverseBearingDeg(stand.approachBearingDeg);
  const center = calculateDestination(stand, APPROACH_ARROW_CENTER_DISTANCE_M, gameSideDeg);
  const geometry = createArrow(center, APPROACH_ARROW_LENGTH_M, stand.approachBearingDeg);
  return [{ type: 'Feature', properties: { role: 'approachArrow' }, geometry }];
}

/** Returns the shaft from tail to tip, then the head. */
function createArrow(center: Position, lengthM: number, bearingDeg: number): MultiLineString {
  const tail = calculateDestination(center, lengthM / 2, reverseBearingDeg(bearingDeg));
  const tip = calculateDestination(center, lengthM / 2, bearingDeg);
  const createBarb = (angleDeg: number): Position =>
    calculateDestination(tip, lengthM * ARROW_HEAD_SCALE, bearingDeg + angleDeg);
  const head = [createBarb(-ARROW_HEAD_ANGLE_DEG), tip, createBarb(ARROW_HEAD_ANGLE_DEG)];
  return {
    type: 'MultiLineString',
    coordinates: [[tail, tip], head].map((line) => unwrapPath(line.map(toLonLat))),
  };
}
