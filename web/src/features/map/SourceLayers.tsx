import type { RecordSource } from '@sidehill/core/recordLayers';
import { Layer, type LayerProps, Source } from '@vis.gl/react-maplibre';
import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import type { ReactNode } from 'react';

interface SourceLayersProps {
  sources: RecordSource[];
  data: GeoJSONSourceSpecification['data'];
  /** Hidden layers stay on the map, which keeps their stacking order. */
  isVisible?: boolean;
}

/** Draws `data` with each of `sources`. */
export function SourceLayers({ sources, data, isVisible = true }: SourceLayersProps): ReactNode {
  const visibility = isVisible ? 'visible' : 'none';
  return sources.map(({ id, options, layers }) => (
    <Source key={id} id={id} type="geojson" data={data} {...options}>
      {layers.map((layer) => (
        <Layer
          key={layer.id}
          {...({ ...layer, layout: { ...layer.layout, visibility } } as LayerProps)}
        />
      ))}
    </Source>
  ));
}
