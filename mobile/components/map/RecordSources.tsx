import type { PressEventWithFeatures } from '@maplibre/maplibre-react-native';
import { toPosition } from '@sidehill/core/geodesy';
import type { RecordProperties, RecordSource } from '@sidehill/core/recordLayers';
import type { ThemeName } from '@sidehill/core/theme';
import type { GeoJSON } from 'geojson';
import { memo, type ReactNode, useMemo } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import type { LayerSlot } from '@/lib/map/layerSlots';
import { useAccount } from '@/lib/services/hooks';
import { useThemeName } from '@/lib/theme/useTheme';
import { SourceLayers } from './SourceLayers';

const CLUSTER_ZOOM_STEP = 2;

interface RecordSourcesProps {
  slot: LayerSlot;
  buildSources: (themeName: ThemeName) => RecordSource[];
  /** Memoize it: it is serialized again whenever its identity changes. */
  features: GeoJSON | string;
}

/** Draws records of one type. A tap opens a record's sheet, or zooms in on a cluster. */
export const RecordSources = memo(function RecordSources({
  slot,
  buildSources,
  features,
}: RecordSourcesProps): ReactNode {
  const { map } = useAccount();
  const themeName = useThemeName();
  const data = useMemo(
    () => (typeof features === 'string' ? features : JSON.stringify(features)),
    [features],
  );

  function selectFeature(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    const { pressHandler, view } = map.store.getState();
    if (pressHandler) return;
    event.stopPropagation();
    const { features: pressedFeatures, lngLat } = event.nativeEvent;
    const { recordType, id } = (pressedFeatures[0]?.properties ?? {}) as Partial<RecordProperties>;
    const pressedPosition = toPosition(lngLat);
    if (recordType && id) map.setMode({ name: recordType, id, pressedPosition });
    else map.showPosition(pressedPosition, view.zoom + CLUSTER_ZOOM_STEP);
  }

  return buildSources(themeName).map((source) => (
    <SourceLayers key={source.id} {...source} slot={slot} data={data} onPress={selectFeature} />
  ));
});
