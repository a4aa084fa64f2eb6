import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../palettes';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  interpolateByZoom,
  matchProperty,
  selectBaselines,
  selectVectorLayer,
} from './expressions';
import { buildLineLayers, type LineSymbol } from './lineSymbols';

const DASH_DOT_DOT = [7, 1.5, 1, 1.5, 1, 1.5];

export function listStreamSymbols({ waterLine: color }: MapPalette): LineSymbol[] {
  return [
    {
      label: 'Stream after rain',
      layerName: 'stream',
      filter: matchProperty('class', 'ephemeral'),
      strokes: [
        { id: 'stream-ephemeral', color, opacity: 0.6, widthsPx: [0.4, 0.7, 1.3], dashes: [2, 3] },
      ],
    },
    {
      label: 'Seasonal stream',
      layerName: 'stream',
      filter: matchProperty('class', 'intermittent'),
      strokes: [
        { id: 'stream-intermittent', color, widthsPx: [0.4, 1, 1.7], dashes: DASH_DOT_DOT },
      ],
    },
    {
      label: 'Year-round stream',
      layerName: 'stream',
      filter: matchProperty('class', 'perennial'),
      strokes: [{ id: 'stream-perennial', color, widthsPx: [0.8, 1.5, 2.8], cap: 'round' }],
    },
  ];
}

export function buildWaterLayers({ palette }: StyleContext): LayerSpecification[] {
  return [
    ...buildLineLayers(listStreamSymbols(palette)),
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
