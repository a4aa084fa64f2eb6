import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ThemeName } from '../../theme';
import { LAND_CLASSES, type LandClass } from '../../tiles';
import { getLandColor } from '../landLegend';
import { type MapPalette, TOPO_PALETTES } from '../palettes';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildLookup,
  buildTextPaint,
  interpolateByZoom,
  matchProperty,
  selectBaselines,
  selectVectorLayer,
} from './expressions';

export const LAND_AREA_LAYER_ID = 'land-area';

const SHORT_CLASS_LABELS: Record<LandClass, string> = {
  blm: 'BLM',
  usfs: 'USFS',
  nps: 'NPS',
  fws: 'USFWS',
  otherFederal: 'Federal',
  state: 'State',
  local: 'County or city',
  tribal: 'Tribal',
  private: 'Private',
};

const IS_CLOSED = matchProperty('access', 'closed');
const HAS_LIMITED_ACCESS = matchProperty('access', 'restricted', 'closed');

/** With the overlay off the layer is transparent, so that a tap still finds the owner. */
export function buildLandAreaLayer({
  palette,
  themeName,
  overlays,
}: StyleContext): LayerSpecification {
  // Opacity decreases with zoom, so that land cover stays visible.
  const tintOpacity = interpolateByZoom(
    [10, 1.3 * palette.landOpacity],
    [13, ['case', IS_CLOSED, palette.landOpacity, 0.55 * palette.landOpacity]],
  );
  return {
    id: LAND_AREA_LAYER_ID,
    type: 'fill',
    ...selectVectorLayer('land'),
    paint: {
      // Closed land loses its agency's colour, since its boundary may be off the screen.
      'fill-color': ['case', IS_CLOSED, TOPO_PALETTES[themeName].closed, buildLandColor(themeName)],
      'fill-opacity': overlays.land ? tintOpacity : 0,
      'fill-antialias': false,
    },
  };
}

/** A positive `line-offset` moves a band inside its polygon, so each side shows its own owner. */
export function buildLandBoundaryLayers({
  palette,
  themeName,
}: StyleContext): LayerSpecification[] {
  const boundary = { type: 'line', ...selectVectorLayer('land'), minzoom: 9 } as const;
  const innerBand = {
    'line-width': interpolateByZoom([9, 1], [12, 5], [16, 10]),
    'line-offset': interpolateByZoom([9, 0.5], [12, 2.5], [16, 5]),
  };
  return [
    {
      id: 'land-band',
      ...boundary,
      paint: {
        ...innerBand,
        'line-color': ['case', HAS_LIMITED_ACCESS, palette.halo, buildLandColor(themeName)],
        'line-opacity': palette.landBandOpacity,
      },
    },
    {
      id: 'land-boundary',
      ...boundary,
      paint: {
        'line-color': palette.landBoundary,
        'line-opacity': interpolateByZoom([9, 0.2], [13, 0.7]),
        'line-width': interpolateByZoom([9, 0.4], [16, 1.6]),
      },
    },
    {
      id: 'land-access-hatch',
      ...boundary,
      filter: HAS_LIMITED_ACCESS,
      paint: {
        ...innerBand,
        'line-color': buildAccessColor(palette, 'transparent'),
        'line-dasharray': [0.25, 0.6],
      },
    },
  ];
}

/** Writes the name, or else the owner, and any access limit along the inside of the boundary. */
export function buildLandLabelLayer({ palette }: StyleContext): LayerSpecification {
  const text: ExpressionSpecification = [
    'concat',
    ['match', ['get', 'access'], 'closed', 'CLOSED  ', 'restricted', 'RESTRICTED  ', ''],
    [
      'coalesce',
      ['get', 'name'],
      buildLookup('class', LAND_CLASSES, (name) => SHORT_CLASS_LABELS[name], ''),
    ],
  ];
  return {
    id: 'land-label',
    type: 'symbol',
    ...selectBaselines('land'),
    layout: { ...buildLineTextLayout(text), 'symbol-spacing': 420, 'text-offset': [0, 0.3] },
    paint: buildTextPaint(buildAccessColor(palette, palette.landformText), palette),
  };
}

function buildLandColor(themeName: ThemeName): ExpressionSpecification {
  return buildLookup('class', LAND_CLASSES, (name) => getLandColor(name, themeName), 'transparent');
}

function buildAccessColor(
  { closed, restricted }: MapPalette,
  fallback: string,
): ExpressionSpecification {
  return ['match', ['get', 'access'], 'closed', closed, 'restricted', restricted, fallback];
}
