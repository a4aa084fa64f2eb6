import { type BoundingBox, type Position, toLonLat, wrapLongitude } from '@sidehill/core/geodesy';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

/** The width of the map that an open panel covers, from the left edge. */
const PANEL_INSET_PX = 348;
/** Below this width, Tailwind's `@2xl`, the panel covers the lower part of the map instead. */
const MIN_WIDTH_FOR_SIDE_PANEL_PX = 672;
const SHEET_HEIGHT_FRACTION = 0.5;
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
  const [offsetX, offsetY] = getUncoveredCenterOffsetPx(map);
  return fromLngLat(map.unproject([x + offsetX, y + offsetY]));
}

/** Centres `position` beside the panel. Keeps the zoom unless it is too low to show detail. */
export function showPosition(map: MapLibreMap, position: Position): void {
  map.flyTo({
    center: toLonLat(position),
    zoom: map.getZoom() < MIN_DETAIL_ZOOM ? DETAIL_ZOOM : map.getZoom(),
    offset: getUncoveredCenterOffsetPx(map),
    duration: FLIGHT_DURATION_MS,
  });
}

/** Fits `bounds` beside the panel. */
export function showBounds(map: MapLibreMap, bounds: BoundingBox): void {
  const { left, bottom } = getPanelInsetsPx(map);
  map.fitBounds(bounds, {
    padding: {
      top: BOUNDS_PADDING_PX,
      right: BOUNDS_PADDING_PX + CONTROLS_INSET_PX,
      bottom: BOUNDS_PADDING_PX + Math.max(CONTROLS_INSET_PX, bottom),
      left: BOUNDS_PADDING_PX + left,
    },
    maxZoom: Math.max(DETAIL_ZOOM, map.getZoom()),
    bearing: map.getBearing(),
    duration: FLIGHT_DURATION_MS,
  });
}

function getUncoveredCenterOffsetPx(map: MapLibreMap): [x: number, y: number] {
  const { left, bottom } = getPanelInsetsPx(map);
  return [left / 2, -bottom / 2];
}

function getPanelInsetsPx(map: MapLibreMap): { left: number; bottom: number } {
  const { clientWidth, clientHeight } = map.getContainer();
  return clientWidth >= MIN_WIDTH_FOR_SIDE_PANEL_PX
    ? { left: PANEL_INSET_PX, bottom: 0 }
    : { left: 0, bottom: clientHeight * SHEET_HEIGHT_FRACTION };
}
