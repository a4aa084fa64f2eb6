import type { PressEventWithFeatures } from '@maplibre/maplibre-react-native';
import { toLonLat } from '@sidehill/core/geodesy';
import { MAP_FONT } from '@sidehill/core/mapStyle';
import type { RecordLayer } from '@sidehill/core/recordLayers';
import type { ThemeColors } from '@sidehill/core/theme';
import type { FeatureCollection } from 'geojson';
import type { ReactNode } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useAccount } from '@/lib/services/hooks';
import { type DisplayedPeer, usePeers } from '@/lib/share/hooks';
import { useColors } from '@/lib/theme/useTheme';

/** Each peer's dot, with their name and "last seen". A stale dot is hollow and grey. */
export function PeerLayers(): ReactNode {
  const { map } = useAccount();
  const colors = useColors();
  const peers = usePeers();
  if (peers.length === 0) return null;

  function selectPeer(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    const [feature] = event.nativeEvent.features;
    if (!feature || map.store.getState().pressHandler) return;
    event.stopPropagation();
    map.setMode({ name: 'peer', userId: String(feature.properties?.userId) });
  }

  const data = buildFeatures(peers);
  return (
    <>
      <SourceLayers
        id="peers"
        slot="tools"
        data={data}
        layers={[buildDotLayer(colors)]}
        onPress={selectPeer}
      />
      <SourceLayers
        id="peer-labels"
        slot="tools"
        data={data}
        layers={[buildLabelLayer(colors)]}
        onPress={selectPeer}
      />
    </>
  );
}

function buildFeatures(peers: DisplayedPeer[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: peers.map(({ userId, name, isStale, lastSeenText, ...position }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLonLat(position) },
      properties: { userId, name, isStale, lastSeenText },
    })),
  };
}

function buildDotLayer({ accent, positionOutline, tertiaryText }: ThemeColors): RecordLayer {
  return {
    id: 'peer-dot',
    type: 'circle',
    paint: {
      'circle-radius': 9,
      'circle-color': ['case', ['get', 'isStale'], positionOutline, accent],
      'circle-stroke-color': ['case', ['get', 'isStale'], tertiaryText, positionOutline],
      'circle-stroke-width': 3,
    },
  };
}

function buildLabelLayer({ text, card }: ThemeColors): RecordLayer {
  return {
    id: 'peer-label',
    type: 'symbol',
    layout: {
      'text-field': [
        'format',
        ['get', 'name'],
        {},
        '\n',
        {},
        ['get', 'lastSeenText'],
        { 'font-scale': 0.8 },
      ],
      'text-font': [MAP_FONT],
      'text-size': 15,
      'text-anchor': 'top',
      'text-offset': [0, 0.9],
      'text-max-width': 16,
    },
    paint: { 'text-color': text, 'text-halo-color': card, 'text-halo-width': 2 },
  };
}
