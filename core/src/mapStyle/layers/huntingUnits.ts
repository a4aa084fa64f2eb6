import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  interpolateByZoom,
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
      },
    },
  ];
}

/** Writes each unit's name on its own side of the boundary. */
export function buildHuntingUnitLabelLayer({ palette }: StyleContext): LayerSpecification {
  const name: ExpressionSpecification = ['to-string', ['get', 'name']];
  // Digits sort before letters.
  const startsWithDigit: ExpressionSpecification = ['<', name, 'A'];
  return {
    id: 'hunting-unit-label',
    type: 'symbol',
    ...selectVectorLayer('hunting_unit'),
    minzoom: 8,
    layout: {
      ...buildLineTextLayout(['case', startsWithDigit, ['concat', 'Unit ', name], name]),
      'symbol-spacing': 420,
      'text-size': interpolateByZoom([8, 11], [14, 14]),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-offset': [0, 1.1],
    },
    paint: buildTextPaint(palette.huntingUnit, palette),
  };
}
