import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { PlaceKind, VectorLayerName } from '../../tiles';
import { METERS_PER_FOOT, type UnitSystem } from '../../units';
import type { MapPalette } from '../palettes';
import { MAP_FONT } from '../resources';
import type { StyleContext } from './context';
import { buildTextPaint, interpolateByZoom, matchProperty, selectVectorLayer } from './expressions';

interface PlaceGroup {
  id: string;
  /** Defaults to `place`. */
  layerName?: VectorLayerName;
  kinds: PlaceKind[];
  minzoom: number;
  color: string;
  /** True for places at an exact point, which get a dot with the label below it. */
  hasDot: boolean;
  layout: SymbolLayerSpecification['layout'];
}

const NAME_OR_KIND: ExpressionSpecification = [
  'coalesce',
  ['get', 'name'],
  // prettier-ignore
  ['match', ['get', 'kind'],
    'spring', 'Spring',
    'waterfall', 'Falls',
    'campsite', 'Campsite',
    'trailhead', 'Trailhead',
    'gate', 'Gate',
    ''],
];

export function buildPlaceLayers(context: StyleContext): LayerSpecification[] {
  const groups = listPlaceGroups(context);
  return [
    ...groups.filter(({ hasDot }) => hasDot).map((group) => buildDotLayer(group, context.palette)),
    ...groups.map((group) => buildLabelLayer(group, context.palette)),
  ];
}

/** Where labels collide, the later group wins. */
function listPlaceGroups({ palette, units }: StyleContext): PlaceGroup[] {
  return [
    {
      id: 'landform',
      kinds: ['ridge', 'valley', 'landform', 'other'],
      minzoom: 11.5,
      color: palette.landformText,
      hasDot: false,
      layout: {
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.14,
        'text-size': interpolateByZoom([13, 11], [16, 13]),
      },
    },
    {
      id: 'water-name',
      kinds: ['lake'],
      minzoom: 11.5,
      color: palette.waterText,
      hasDot: false,
      layout: {},
    },
    {
      id: 'water',
      layerName: 'water_label',
      kinds: ['lake'],
      minzoom: 8,
      color: palette.waterText,
      hasDot: false,
      // Where labels collide, the wider lake keeps its name.
      layout: { 'symbol-sort-key': ['-', 0, ['get', 'radiusM']] },
    },
    {
      id: 'water-source',
      kinds: ['spring', 'waterfall'],
      minzoom: 12,
      color: palette.waterText,
      hasDot: true,
      layout: { 'text-field': NAME_OR_KIND },
    },
    {
      id: 'access-point',
      kinds: ['campsite', 'trailhead', 'gate'],
      minzoom: 12,
      color: palette.trail,
      hasDot: true,
      layout: { 'text-field': NAME_OR_KIND },
    },
    {
      id: 'peak',
      kinds: ['peak', 'pass'],
      minzoom: 9,
      color: palette.text,
      hasDot: true,
      layout: {
        'text-field': buildPeakText(units),
        'text-max-width': 10,
        // Where labels collide, the higher peak keeps its name.
        'symbol-sort-key': ['-', 0, ['to-number', ['get', 'elevationM']]],
      },
    },
    {
      id: 'town',
      kinds: ['town'],
      minzoom: 0,
      color: palette.text,
      hasDot: false,
      layout: { 'text-size': interpolateByZoom([6, 12], [14, 18]), 'text-letter-spacing': 0.04 },
    },
  ];
}

function buildPeakText(units: UnitSystem): ExpressionSpecification {
  const [unitM, suffix] = units === 'imperial' ? [METERS_PER_FOOT, ' ft'] : [1, ' m'];
  const elevation: ExpressionSpecification = ['round', ['/', ['get', 'elevationM'], unitM]];
  return [
    'concat',
    ['coalesce', ['get', 'name'], ''],
    ['case', ['all', ['has', 'name'], ['has', 'elevationM']], '\n', ''],
    ['case', ['has', 'elevationM'], ['concat', ['to-string', elevation], suffix], ''],
  ];
}

function buildDotLayer(group: PlaceGroup, palette: MapPalette): LayerSpecification {
  return {
    id: `${group.id}-dot`,
    type: 'circle',
    ...selectVectorLayer('place'),
    minzoom: group.minzoom,
    filter: matchProperty('kind', ...group.kinds),
    paint: {
      'circle-color': group.color,
      'circle-radius': interpolateByZoom([9, 1.8], [15, 3.6]),
      'circle-stroke-color': palette.halo,
      'circle-stroke-width': 1.2,
    },
  };
}

function buildLabelLayer(group: PlaceGroup, palette: MapPalette): LayerSpecification {
  return {
    id: `${group.id}-label`,
    type: 'symbol',
    ...selectVectorLayer(group.layerName ?? 'place'),
    minzoom: group.minzoom,
    filter: matchProperty('kind', ...group.kinds),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT],
      'text-size': interpolateByZoom([10, 11], [16, 14]),
      'text-max-width': 8,
      'text-padding': 4,
      ...(group.hasDot && { 'text-anchor': 'top', 'text-offset': [0, 0.5] }),
      ...group.layout,
    },
    paint: buildTextPaint(group.color, palette),
  };
}
