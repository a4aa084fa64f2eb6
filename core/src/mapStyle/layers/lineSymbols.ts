import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { VectorLayerName } from '../../tiles';
import { interpolateByZoom, selectVectorLayer } from './expressions';

export interface Stroke {
  /** The id of the style layer. */
  id: string;
  color: string;
  opacity?: number;
  widthsPx: [atZoom10: number, atZoom13: number, atZoom16: number];
  /** Alternating dash and gap lengths, in line widths. */
  dashes?: number[];
  cap?: 'butt' | 'round';
}

/** One kind of line, from which both its style layers and its legend entry are built. */
export interface LineSymbol {
  label: string;
  layerName: VectorLayerName;
  filter?: ExpressionSpecification;
  /** From bottom to top. */
  strokes: Stroke[];
}

export function buildLineLayers(symbols: LineSymbol[]): LayerSpecification[] {
  return symbols.flatMap((symbol) => symbol.strokes.map((stroke) => buildLayer(symbol, stroke)));
}

function buildLayer(
  { layerName, filter }: LineSymbol,
  { id, color, opacity = 1, widthsPx, dashes, cap = 'butt' }: Stroke,
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...selectVectorLayer(layerName),
    ...(filter && { filter }),
    layout: { 'line-join': 'round', 'line-cap': cap },
    paint: {
      'line-color': color,
      'line-opacity': opacity,
      'line-width': interpolateByZoom(
        [7, widthsPx[0] / 2],
        [10, widthsPx[0]],
        [13, widthsPx[1]],
        [16, widthsPx[2]],
      ),
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}
