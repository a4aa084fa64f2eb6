import { GeoJSONSource, type GeoJSONSourceProps, Layer } from '@maplibre/maplibre-react-native';
import type { RecordLayer, RecordSource } from '@sidehill/core/recordLayers';
import type { ReactNode } from 'react';
import { getSlotLayerId, type LayerSlot } from '@/lib/map/layerSlots';

interface SourceLayersProps extends Pick<GeoJSONSourceProps, 'onPress'> {
  id: string;
  slot: LayerSlot;
  /** MapLibre serializes an object on every render, so pass large data as a memoized string. */
  data: GeoJSONSourceProps['data'];
  /** From bottom to top. Keep text in a source of its own: a missing glyph hides a whole source. */
  layers: RecordLayer[];
  options?: RecordSource['options'] & Pick<GeoJSONSourceProps, 'tolerance'>;
}

/** Draws one GeoJSON source in `slot`. Every layer that the app adds to the map goes through it. */
export function SourceLayers({
  id,
  slot,
  data,
  layers,
  options,
  onPress,
}: SourceLayersProps): ReactNode {
  return (
    <GeoJSONSource id={id} data={data} onPress={onPress} {...options}>
      {layers.map((layer) => (
        <Layer key={layer.id} beforeId={getSlotLayerId(slot)} {...layer} />
      ))}
    </GeoJSONSource>
  );
}
