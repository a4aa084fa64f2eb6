import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { RecordLayer } from '../recordLayers';
import type { ThemeColors } from '../theme';
import type { OverlayRole } from './overlayFeatures';

export const WIND_OVERLAY_SOURCE_ID = 'wind-overlay';
const CASING_WIDTH = 2.5;

/** Returns the layers, bottom first, that draw the result of `createWindOverlay`. */
export function createWindOverlayLayers(colors: ThemeColors): RecordLayer[] {
  const scentColor: ExpressionSpecification = [
    'case',
    ['get', 'isUnfavorable'],
    colors.mapControl,
    colors.accent,
  ];
  return [
    {
      id: 'wind-overlay-scent-fill',
      type: 'fill',
      filter: matchRole('scent'),
      paint: { 'fill-color': scentColor, 'fill-opacity': 0.5 },
    },
    createLineLayer('scent', 'outline', colors.onMapControl, 1.5),
    createLineLayer('windArrow', 'casing', colors.mapControl, 2 + CASING_WIDTH),
    createLineLayer('windArrow', 'line', colors.onMapControl, 2),
    createLineLayer('approachArrow', 'casing', colors.positionOutline, 4 + CASING_WIDTH),
    createLineLayer('approachArrow', 'line', colors.accent, 4),
  ];
}

function createLineLayer(
  role: OverlayRole,
  part: string,
  color: string,
  width: number,
): RecordLayer {
  return {
    id: `wind-overlay-${role}-${part}`,
    type: 'line',
    filter: matchRole(role),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function matchRole(role: OverlayRole): ExpressionSpecification {
  return ['==', ['get', 'role'], role];
}
