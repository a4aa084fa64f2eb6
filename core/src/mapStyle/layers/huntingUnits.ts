import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONT } from '../resources';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  interpolateByZoom,
  selectBaselines,
  selectVectorLayer,
} from './expressions';

export const HUNTING_UNIT_AREA_LAYER_ID = 'hunting-unit-area';

/** Transparent: it exists so that a tap finds the unit. */
export const HUNTING_UNIT_AREA_LAYER: LayerSpecification = {
  id: HUNTING_UNIT_AREA_LAYER_ID,
  type: 'fill',
  ...selectVectorLayer('hunting_unit'),
  paint: { 'fill-opacity': 0 },
};

export function buildHuntingUnitBoundaryLayers({ palette }: StyleContext): LayerSpecification[] {
  const boundary = { type: 'line', ...selectVectorLayer('hunting_unit') } as const;
  return [
    {
      id: 'hunting-unit-band',
      ...boundary,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.huntingUnit,
        'line-opacity': 0.12,
        'line-width': interpolateByZoom([6, 2], [12, 10], [16, 20]),
      },
    },
    {
      id: 'hunting-unit-boundary',
      ...boundary,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.huntingUnit,
        'line-width': interpolateByZoom([6, 0.6], [12, 1.3], [16, 2]),
        // Boundaries often follow a stream, which shows through the gaps.
        'line-dasharray': [3, 4],
      },
    },
  ];
}

/** Labels each unit once per tile, and from zoom 13 along the inside of its boundary. */
export function buildHuntingUnitLabelLayers({ palette }: StyleContext): LayerSpecification[] {
  const name: ExpressionSpecification = ['to-string', ['get', 'name']];
  // Digits sort before letters.
  const startsWithDigit: ExpressionSpecification = ['<', name, 'A'];
  const text: ExpressionSpecification = ['case', startsWithDigit, ['concat', 'Unit ', name], name];
  const label = {
    type: 'symbol',
    paint: buildTextPaint(palette.huntingUnit, palette),
  } as const;
  const lettering = {
    'text-size': interpolateByZoom([7, 11], [12, 14]),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.08,
  } as const;
  return [
    {
      id: 'hunting-unit-label',
      ...label,
      ...selectVectorLayer('hunting_unit'),
      maxzoom: 13,
      layout: { 'text-field': text, 'text-font': [MAP_FONT], ...lettering },
    },
    {
      id: 'hunting-unit-boundary-label',
      ...label,
      ...selectBaselines('hunting_unit'),
      layout: {
        ...buildLineTextLayout(text),
        ...lettering,
        'symbol-spacing': 480,
        'text-offset': [0, 0.3],
      },
    },
  ];
}
