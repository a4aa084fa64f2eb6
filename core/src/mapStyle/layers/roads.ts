import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  interpolateByZoom,
  matchProperty,
  selectBaselines,
  selectVectorLayer,
} from './expressions';

const IS_MAJOR = matchProperty('class', 'major');
const IS_MAINTAINED = matchProperty('class', 'major', 'minor');
const IS_TRACK = matchProperty('class', 'track');

/** Trails are short red dashes, four-wheel-drive tracks long dark ones, and roads are cased. */
export function buildRoadLayers({ palette }: StyleContext): LayerSpecification[] {
  return [
    buildRoadLayer('road-seasonal', ['has', 'season'], {
      'line-color': palette.seasonalRoad,
      'line-opacity': 0.75,
      'line-width': interpolateByZoom([10, 2.5], [13, 7], [16, 13]),
    }),
    buildRoadLayer('road-track-halo', IS_TRACK, {
      'line-color': palette.halo,
      'line-opacity': 0.7,
      'line-width': interpolateByZoom([10, 1.2], [13, 3.4], [16, 6]),
    }),
    buildRoadLayer('road-track', IS_TRACK, {
      'line-color': palette.track,
      'line-width': interpolateByZoom([10, 0.6], [13, 1.4], [16, 2.6]),
      'line-dasharray': [5, 2],
    }),
    buildRoadLayer('road-casing', IS_MAINTAINED, {
      'line-color': palette.roadCasing,
      'line-width': interpolateByZoom(
        [8, ['case', IS_MAJOR, 1.8, 0.8]],
        [12, ['case', IS_MAJOR, 4.4, 3]],
        [16, ['case', IS_MAJOR, 10, 7.4]],
      ),
    }),
    buildRoadLayer('road', IS_MAINTAINED, {
      'line-color': ['case', IS_MAJOR, palette.majorRoad, palette.minorRoad],
      'line-width': interpolateByZoom(
        [8, ['case', IS_MAJOR, 1.2, 0.3]],
        [12, ['case', IS_MAJOR, 3, 1.7]],
        [16, ['case', IS_MAJOR, 7.6, 5]],
      ),
    }),
  ];
}

export function buildTrailLayers({ palette }: StyleContext): LayerSpecification[] {
  const trail = { type: 'line', ...selectVectorLayer('trail'), minzoom: 10 } as const;
  return [
    {
      id: 'trail-halo',
      ...trail,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.halo,
        'line-opacity': 0.6,
        'line-width': interpolateByZoom([10, 1.2], [13, 3.2], [16, 5]),
      },
    },
    {
      id: 'trail',
      ...trail,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.trail,
        'line-width': interpolateByZoom([10, 0.7], [13, 1.4], [16, 2.2]),
        'line-dasharray': [2.5, 1.5],
      },
    },
  ];
}

export function buildRoadLabelLayers({ palette }: StyleContext): LayerSpecification[] {
  const roadText: ExpressionSpecification = [
    'concat',
    ['coalesce', ['get', 'name'], ''],
    ['case', ['has', 'season'], ['concat', ' (open ', ['get', 'season'], ')'], ''],
  ];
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
      filter: ['any', ['has', 'name'], ['has', 'season']],
      layout: { ...buildLineTextLayout(roadText), 'text-offset': [0, -1] },
      paint: buildTextPaint(palette.text, palette),
    },
  ];
}

function buildRoadLayer(
  id: string,
  filter: ExpressionSpecification,
  paint: LineLayerSpecification['paint'],
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...selectVectorLayer('road'),
    filter,
    layout: { 'line-join': 'round', 'line-sort-key': ['case', IS_MAJOR, 1, 0] },
    paint,
  };
}
