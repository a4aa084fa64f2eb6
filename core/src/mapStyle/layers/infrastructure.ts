import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { INFRASTRUCTURE_CLASSES, type InfrastructureClass } from '../../tiles';
import type { MapPalette } from '../palettes';
import type { StyleContext } from './context';
import {
  buildLineTextLayout,
  buildLookup,
  buildTextPaint,
  matchProperty,
  selectVectorLayer,
} from './expressions';
import type { LineSymbol, Stroke } from './lineSymbols';

const CLASS_LABELS: Record<InfrastructureClass, string> = {
  cutline: 'Cutline',
  pipeline: 'Pipeline',
  fence: 'Fence',
  powerLine: 'Power line',
  railway: 'Railroad',
};

/** A style has no sprite, so ties, posts and poles are the short dashes of a second, wider stroke. */
export function listInfrastructureSymbols({ infrastructure: color }: MapPalette): LineSymbol[] {
  const strokes: Record<InfrastructureClass, Stroke[]> = {
    cutline: [{ id: 'cutline', color, opacity: 0.35, widthsPx: [1, 3, 6], dashes: [1.5, 0.7] }],
    pipeline: [{ id: 'pipeline', color, widthsPx: [0.5, 0.8, 1.3], dashes: [14, 3, 3, 3] }],
    fence: [
      { id: 'fence', color, widthsPx: [0.3, 0.6, 1] },
      { id: 'fence-posts', color, widthsPx: [2, 4, 7], dashes: [0.16, 0.4, 0.16, 3.5] },
    ],
    powerLine: [
      { id: 'power-line', color, widthsPx: [0.5, 0.8, 1.3] },
      { id: 'power-line-poles', color, widthsPx: [2, 3.6, 6], dashes: [0.01, 5], cap: 'round' },
    ],
    railway: [
      { id: 'railway', color, widthsPx: [0.8, 1.5, 2.4] },
      { id: 'railway-ties', color, widthsPx: [4, 7, 11], dashes: [0.18, 1.6] },
    ],
  };
  return INFRASTRUCTURE_CLASSES.map((name) => ({
    label: CLASS_LABELS[name],
    layerName: 'infrastructure',
    filter: matchProperty('class', name),
    strokes: strokes[name],
  }));
}

export function buildInfrastructureLabelLayer({ palette }: StyleContext): LayerSpecification {
  const text = buildLookup('class', INFRASTRUCTURE_CLASSES, (name) => CLASS_LABELS[name], '');
  return {
    id: 'infrastructure-label',
    type: 'symbol',
    ...selectVectorLayer('infrastructure'),
    minzoom: 14,
    layout: { ...buildLineTextLayout(text), 'text-size': 11, 'text-offset': [0, -0.9] },
    paint: buildTextPaint(palette.infrastructure, palette),
  };
}
