import { type BoundingBox, type Position, toLonLat, wrapLongitude } from '@sidehill/core/geodesy';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

/** The width of the map that an open panel covers, from the left edge. */
const PANEL_INSET_PX = 348;
const BOUNDS_PADDING_PX = 56;
/** The extent of the buttons along the right and bottom edges. */
const CONTROLS_INSET_PX = 56;
const DETAIL_ZOOM = 14;
const MIN_DETAIL_ZOOM = 12;

export const FLIGHT_DURATION_MS = 700;
export const FIT_OPTIONS = { padding: BOUNDS_PADDING_PX, maxZoom: DETAIL_ZOOM };

export function fromLngLat({ lng, lat }: LngLat): Position {
  return { lat, lon: wrapLongitude(lng) };
}

export function getViewBounds(map: MapLibreMap): BoundingBox {
  const bounds = map.getBounds();
  return [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()];
}

/** Returns the centre of the part of the map that a panel leaves visible. */
export function getUncoveredCenter(map: MapLibreMap): Position {
  const { x, y } = map.project(map.getCenter());
  return fromLngLat(map.unproject([x + getPanelInsetPx(map) / 2, y]));
}

/** Centres `position` beside the panel. Keeps the zoom unless it is too low to show detail. */
export function showPosition(map: MapLibreMap, position: Position): void {
  map.flyTo({
    center: toLonLat(position),
    zoom: map.getZoom() < MIN_DETAIL_ZOOM ? DETAIL_ZOOM : map.getZoom(),
    offset: [getPanelInsetPx(map) / 2, 0],
    duration: FLIGHT_DURATION_MS,
  });
}

/** Fits `bounds` beside the panel. */
export function showBounds(map: MapLibreMap, bounds: BoundingBox): void {
  map.fitBounds(bounds, {
    padding: {
      top: BOUNDS_PADDING_PX,
      right: BOUNDS_PADDING_PX + CONTROLS_INSET_PX,
      bottom: BOUNDS_PADDING_PX + CONTROLS_INSET_PX,
      left: BOUNDS_PADDING_PX + getPanelInsetPx(map),
    },
    maxZoom: Math.max(DETAIL_ZOOM, map.getZoom()),
    bearing: map.getBearing(),
    duration: FLIGHT_DURATION_MS,
  });
}

function getPanelInsetPx(map: MapLibreMap): number {
  return Math.min(PANEL_INSET_PX, map.getContainer().clientWidth / 2);
}
