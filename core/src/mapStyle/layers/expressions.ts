import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { BaselineLayerName, TilesetName, VectorLayerName } from '../../tiles';
import type { MapPalette } from '../palettes';
import { MAP_FONT } from '../resources';

type ZoomStop = [zoom: number, value: number | ExpressionSpecification];

export function selectVectorLayer(name: VectorLayerName): {
  source: TilesetName;
  'source-layer': VectorLayerName;
} {
  return { source: 'topo', 'source-layer': name };
}

/** Selects the straight lines that carry the labels of the features of `layerName`. */
export function selectBaselines(
  layerName: BaselineLayerName,
): Pick<SymbolLayerSpecification, 'source' | 'source-layer' | 'filter'> {
  return { ...selectVectorLayer('baseline'), filter: matchProperty('layer', layerName) };
}

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

/** Returns a condition that is true where the feature's `property` is one of `values`. */
export function matchProperty(property: string, ...values: string[]): ExpressionSpecification {
  return ['match', ['get', property], values, true, false];
}

export function buildTextPaint(
  color: string | ExpressionSpecification,
  palette: MapPalette,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.5 };
}

/** Returns the layout of a label that follows its line. */
export function buildLineTextLayout(
  text: ExpressionSpecification,
): SymbolLayerSpecification['layout'] {
  return {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-field': text,
    'text-font': [MAP_FONT],
    'text-size': interpolateByZoom([12, 11], [16, 13]),
    'text-max-angle': 25,
  };
}

/** Maps the feature's `property` through `getValue`, or to `fallback` if it is not in `keys`. */
export function buildLookup<Key extends string>(
  property: string,
  keys: readonly Key[],
  getValue: (key: Key) => string,
  fallback: string,
): ExpressionSpecification {
  const branches = keys.flatMap((key) => [key, getValue(key)]) as [string, string];
  return ['match', ['get', property], ...branches, fallback];
}
