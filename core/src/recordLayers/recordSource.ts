import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

/** A layer without `source`, which both React bindings take from the enclosing source. */
export type RecordLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source without its data, and its layers from bottom to top. */
export interface RecordSource {
  id: string;
  options: {
    cluster?: boolean;
    clusterRadius?: number;
    clusterMaxZoom?: number;
    tolerance?: number;
  };
  layers: RecordLayer[];
}
