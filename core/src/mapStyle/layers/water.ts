import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONT } from '../resources';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  interpolateByZoom,
  matchProperty,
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

export function buildWaterLabelLayers({ palette }: StyleContext): LayerSpecification[] {
  const paint = buildTextPaint(palette.waterText, palette);
  return [
    {
      id: 'stream-label',
      type: 'symbol',
      ...selectVectorLayer('stream'),
      minzoom: 11,
      filter: ['has', 'name'],
      layout: {
        ...buildLineTextLayout(['get', 'name']),
        'text-letter-spacing': 0.08,
        'text-offset': [0, -0.8],
      },
      paint,
    },
    {
      id: 'water-label',
      type: 'symbol',
      ...selectVectorLayer('water'),
      minzoom: 11,
      filter: ['has', 'name'],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONT],
        'text-size': interpolateByZoom([11, 11], [16, 14]),
        'text-max-width': 6,
      },
      paint,
    },
  ];
}
