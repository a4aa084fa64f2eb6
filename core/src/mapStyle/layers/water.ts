import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  interpolateByZoom,
  matchProperty,
  selectBaselines,
  selectVectorLayer,
} from './expressions';

/** A solid stream runs all year, a dash-dot one in season, and a dotted one only after rain. */
export function buildWaterLayers({ palette }: StyleContext): LayerSpecification[] {
  return [
    {
      id: 'stream-ephemeral',
      type: 'line',
      ...selectVectorLayer('stream'),
      minzoom: 13,
      filter: matchProperty('class', 'ephemeral'),
      paint: {
        'line-color': palette.waterLine,
        'line-opacity': 0.6,
        'line-width': interpolateByZoom([13, 0.7], [16, 1.3]),
        'line-dasharray': [2, 3],
      },
    },
    {
      id: 'stream-intermittent',
      type: 'line',
      ...selectVectorLayer('stream'),
      minzoom: 11,
      filter: matchProperty('class', 'intermittent'),
      paint: {
        'line-color': palette.waterLine,
        'line-width': interpolateByZoom([11, 0.6], [16, 1.7]),
        'line-dasharray': [7, 1.5, 1, 1.5, 1, 1.5],
      },
    },
    {
      id: 'stream-perennial',
      type: 'line',
      ...selectVectorLayer('stream'),
      filter: matchProperty('class', 'perennial'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.waterLine,
        'line-width': interpolateByZoom([8, 0.5], [12, 1.2], [16, 2.8]),
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectVectorLayer('water'),
      paint: { 'fill-color': palette.waterFill },
    },
    {
      id: 'shoreline',
      type: 'line',
      ...selectVectorLayer('water'),
      paint: {
        'line-color': palette.waterLine,
        'line-width': interpolateByZoom([8, 0.3], [16, 1.3]),
      },
    },
  ];
}

export function buildStreamLabelLayer({ palette }: StyleContext): LayerSpecification {
  return {
    id: 'stream-label',
    type: 'symbol',
    ...selectBaselines('stream'),
    layout: {
      ...buildLineTextLayout(['get', 'name']),
      'text-letter-spacing': 0.04,
      'text-offset': [0, 0.7],
    },
    paint: buildTextPaint(palette.waterText, palette),
  };
}
