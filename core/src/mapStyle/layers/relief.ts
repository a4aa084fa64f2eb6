import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { VectorLayerName } from '../../tiles';
import type { UnitSystem } from '../../units';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildTextPaint,
  interpolateByZoom,
  selectVectorLayer,
} from './expressions';

const CONTOUR_LAYER_NAMES: Record<UnitSystem, VectorLayerName> = {
  imperial: 'contour_ft',
  metric: 'contour_m',
};

const IS_INDEX_CONTOUR: ExpressionSpecification = ['==', ['get', 'isIndex'], true];

/**
 * The mask restores the background wherever there is no elevation data. It would hide any other
 * layer below it, so land cover and imagery are drawn above, translucent.
 */
export function buildHillshadeLayers({ palette }: StyleContext): LayerSpecification[] {
  return [
    {
      id: 'hillshade',
      type: 'hillshade',
      source: 'terrain',
      paint: {
        'hillshade-illumination-direction': 315,
        'hillshade-exaggeration': interpolateByZoom([14, 0.5], [16, 0.42]),
        'hillshade-shadow-color': palette.shadow,
        'hillshade-highlight-color': palette.highlight,
        'hillshade-accent-color': 'rgba(0, 0, 0, 0.15)',
      },
    },
    {
      id: 'hillshade-mask',
      type: 'fill',
      ...selectVectorLayer('elevation_mask'),
      paint: { 'fill-color': palette.background, 'fill-antialias': false },
    },
  ];
}

export function buildContourLayer({ palette, units }: StyleContext): LayerSpecification {
  return {
    id: 'contour',
    type: 'line',
    ...selectVectorLayer(CONTOUR_LAYER_NAMES[units]),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.contour,
      'line-opacity': interpolateByZoom(
        [10, ['case', IS_INDEX_CONTOUR, 0.4, 0.2]],
        [14, ['case', IS_INDEX_CONTOUR, 0.8, 0.5]],
      ),
      'line-width': interpolateByZoom(
        [10, ['case', IS_INDEX_CONTOUR, 0.8, 0.5]],
        [16, ['case', IS_INDEX_CONTOUR, 1.6, 0.85]],
      ),
    },
  };
}

export function buildContourLabelLayer({ palette, units }: StyleContext): LayerSpecification {
  return {
    id: 'contour-label',
    type: 'symbol',
    ...selectVectorLayer(CONTOUR_LAYER_NAMES[units]),
    minzoom: 11,
    filter: IS_INDEX_CONTOUR,
    layout: {
      ...buildLineTextLayout(['to-string', ['get', 'elevation']]),
      'symbol-spacing': interpolateByZoom([12, 120], [15, 260]),
      'text-max-angle': 40,
      'text-size': interpolateByZoom([14, 11], [16, 12]),
      'text-padding': 12,
    },
    paint: buildTextPaint(palette.contourText, palette),
  };
}
