import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../palettes';
import { MAP_FONT } from '../resources';
import type { StyleContext } from './context';
import { buildTextPaint, interpolateByZoom, selectVectorLayer } from './expressions';
import type { LineSymbol } from './lineSymbols';

/** The line is faint because both adjacent sections draw it. */
export function createSectionSymbol({ section: color }: MapPalette): LineSymbol {
  return {
    label: 'Section line',
    layerName: 'section',
    strokes: [{ id: 'section', color, opacity: 0.4, widthsPx: [0.4, 0.8, 1.2] }],
  };
}

export function buildSectionLabelLayer({ palette }: StyleContext): LayerSpecification {
  return {
    id: 'section-label',
    type: 'symbol',
    ...selectVectorLayer('section_label'),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT],
      'text-size': interpolateByZoom([12, 12], [15, 18]),
    },
    paint: buildTextPaint(palette.section, palette),
  };
}
