import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../palettes';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  matchProperty,
  selectBaselines,
  selectVectorLayer,
} from './expressions';
import type { LineSymbol } from './lineSymbols';

const HAS_LIMITED_ACCESS: ExpressionSpecification = [
  'any',
  ['has', 'season'],
  ['has', 'restriction'],
];

/** A road's number, above its restriction or open dates. */
const ROAD_SIGN_TEXT: ExpressionSpecification = [
  'concat',
  ['coalesce', ['get', 'number'], ''],
  ['case', ['all', ['has', 'number'], HAS_LIMITED_ACCESS], '\n', ''],
  ['case', ['has', 'season'], ['concat', 'Open ', ['get', 'season']], ''],
  ['match', ['get', 'restriction'], 'private', 'Private road', 'noVehicles', 'No vehicles', ''],
];

/** Returns trails and roads from bottom to top. A season or restriction is a band under its road. */
export function listRoadSymbols(palette: MapPalette): LineSymbol[] {
  const { halo, roadCasing, seasonalRoad } = palette;
  return [
    {
      label: 'Trail',
      layerName: 'trail',
      strokes: [
        { id: 'trail-halo', color: halo, opacity: 0.6, widthsPx: [1.2, 3.2, 5] },
        { id: 'trail', color: palette.trail, widthsPx: [0.7, 1.4, 2.2], dashes: [2.5, 1.5] },
      ],
    },
    {
      label: 'Private or no vehicles',
      layerName: 'road',
      filter: ['has', 'restriction'],
      strokes: [
        { id: 'road-restricted', color: palette.closed, widthsPx: [2, 7, 13], dashes: [0.25, 0.6] },
      ],
    },
    {
      label: 'Seasonal road',
      layerName: 'road',
      filter: ['has', 'season'],
      strokes: [
        { id: 'road-seasonal', color: seasonalRoad, opacity: 0.75, widthsPx: [2.5, 7, 13] },
      ],
    },
    {
      label: '4WD road',
      layerName: 'road',
      filter: matchProperty('class', 'track'),
      strokes: [
        { id: 'road-track-halo', color: halo, opacity: 0.7, widthsPx: [1.2, 3.4, 6] },
        { id: 'road-track', color: palette.track, widthsPx: [0.6, 1.4, 2.6], dashes: [5, 2] },
      ],
    },
    {
      label: 'Road',
      layerName: 'road',
      filter: matchProperty('class', 'minor'),
      strokes: [
        { id: 'road-minor-casing', color: roadCasing, widthsPx: [1.9, 4.1, 7.4] },
        { id: 'road-minor', color: palette.minorRoad, widthsPx: [1, 2.5, 5] },
      ],
    },
    {
      label: 'Highway',
      layerName: 'road',
      filter: matchProperty('class', 'major'),
      strokes: [
        { id: 'road-major-casing', color: roadCasing, widthsPx: [3.1, 5.8, 10] },
        { id: 'road-major', color: palette.majorRoad, widthsPx: [2.1, 4.1, 7.6] },
      ],
    },
  ];
}

export function buildRoadLabelLayers({ palette }: StyleContext): LayerSpecification[] {
  return [
    {
      id: 'trail-label',
      type: 'symbol',
      ...selectBaselines('trail'),
      minzoom: 12,
      layout: { ...buildLineTextLayout(['get', 'name']), 'text-offset': [0, 0.8] },
      paint: buildTextPaint(palette.trail, palette),
    },
    {
      id: 'road-label',
      type: 'symbol',
      ...selectVectorLayer('road'),
      minzoom: 12,
      filter: ['has', 'name'],
      layout: { ...buildLineTextLayout(['get', 'name']), 'text-offset': [0, -1] },
      paint: buildTextPaint(palette.text, palette),
    },
    {
      id: 'road-sign',
      type: 'symbol',
      ...selectVectorLayer('road'),
      minzoom: 11,
      filter: ['any', ['has', 'number'], HAS_LIMITED_ACCESS],
      layout: {
        ...buildLineTextLayout([
          'step',
          ['zoom'],
          ['coalesce', ['get', 'number'], ''],
          12,
          ROAD_SIGN_TEXT,
        ]),
        // Horizontal text also fits a road whose bends leave no room for its name.
        'text-rotation-alignment': 'viewport',
        'text-max-angle': 360,
        'text-padding': 16,
      },
      paint: { ...buildTextPaint(palette.text, palette), 'text-halo-width': 2.5 },
    },
  ];
}
