import type { RecordSource } from '@sidehill/core/recordLayers';
import { Layer, Source } from '@vis.gl/react-maplibre';
import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import type { ReactNode } from 'react';

interface SourceLayersProps {
  sources: RecordSource[];
  data: GeoJSONSourceSpecification['data'];
  /** The property that holds each feature's id. */
  promoteId?: string;
  /** Hidden layers stay on the map, which keeps their stacking order. */
  isVisible?: boolean;
  /** The layer to draw below. Defaults to drawing on top. */
  beforeId?: string;
  /** Rendered inside each source. */
  children?: ReactNode;
}

/** Draws `data` with each of `sources`. */
export function SourceLayers({
  sources,
  data,
  promoteId,
  isVisible = true,
  beforeId,
  children,
}: SourceLayersProps): ReactNode {
  const visibility = isVisible ? 'visible' : 'none';
  return sources.map(({ id, options, layers }) => (
    <Source key={id} id={id} type="geojson" data={data} promoteId={promoteId} {...options}>
      {layers.map((layer) => (
        <Layer
          key={layer.id}
          beforeId={beforeId}
          {...layer}
          layout={{ ...layer.layout, visibility }}
        />
      ))}
      {children}
    </Source>
  ));
}
