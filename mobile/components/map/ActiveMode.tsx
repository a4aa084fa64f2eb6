import type { ComponentType, ReactNode } from 'react';
import { FavoriteNameSheet } from '@/components/favorites/FavoriteNameSheet';
import { FavoriteSheet } from '@/components/favorites/FavoriteSheet';
import { HuntWindLayers } from '@/components/huntWind/HuntWindLayers';
import { HuntWindSheet } from '@/components/huntWind/HuntWindSheet';
import { MarkerSheet } from '@/components/markers/MarkerSheet';
import { SelectedMarkerLayers } from '@/components/markers/MarkerLayers';
import { PlaceMarkerSheet } from '@/components/markers/PlaceMarkerSheet';
import { MeasureLayers } from '@/components/measure/MeasureLayers';
import { MeasureSheet } from '@/components/measure/MeasureSheet';
import { ShapeSheet } from '@/components/measure/ShapeSheet';
import { NavigateSheet } from '@/components/navigation/NavigateSheet';
import { AreaSelectionLayers } from '@/components/offline/AreaSelectionLayers';
import { AreaSelectionSheet } from '@/components/offline/AreaSelectionSheet';
import { RemoteMarkerLayers } from '@/components/remoteMarker/RemoteMarkerLayers';
import { RemoteMarkerSheet } from '@/components/remoteMarker/RemoteMarkerSheet';
import { PeerSheet } from '@/components/share/PeerSheet';
import { ShareSheet } from '@/components/share/ShareSheet';
import { ViewshedLayers } from '@/components/terrain/ViewshedLayers';
import { ViewshedSheet } from '@/components/terrain/ViewshedSheet';
import { RecorderSheet } from '@/components/tracks/RecorderSheet';
import { TrackSheet } from '@/components/tracks/TrackSheet';
import { useMapState } from '@/lib/map/hooks';
import type { MapMode, ModeProps } from '@/lib/map/mapMode';
import { PointLayers } from './PointLayers';
import { PointSheet } from './PointSheet';

interface ModeViews<Name extends MapMode['name']> {
  sheet: ComponentType<ModeProps<Name>>;
  /** Rendered inside the native map. */
  layers?: ComponentType<ModeProps<Name>>;
}

const MODE_VIEWS: { [Name in MapMode['name']]: ModeViews<Name> } = {
  point: { sheet: PointSheet, layers: PointLayers },
  marker: { sheet: MarkerSheet, layers: SelectedMarkerLayers },
  placeMarker: { sheet: PlaceMarkerSheet, layers: PointLayers },
  favorite: { sheet: FavoriteSheet },
  nameFavorite: { sheet: FavoriteNameSheet },
  shape: { sheet: ShapeSheet },
  track: { sheet: TrackSheet },
  measure: { sheet: MeasureSheet, layers: MeasureLayers },
  recorder: { sheet: RecorderSheet },
  navigate: { sheet: NavigateSheet },
  offlineArea: { sheet: AreaSelectionSheet, layers: AreaSelectionLayers },
  remoteMarker: { sheet: RemoteMarkerSheet, layers: RemoteMarkerLayers },
  share: { sheet: ShareSheet },
  peer: { sheet: PeerSheet },
  huntWind: { sheet: HuntWindSheet, layers: HuntWindLayers },
  viewshed: { sheet: ViewshedSheet, layers: ViewshedLayers },
};

/** Renders one `part` of the open map mode. */
export function ActiveMode({ part }: { part: keyof ModeViews<MapMode['name']> }): ReactNode {
  const mode = useMapState((state) => state.mode);
  if (!mode) return null;
  const Part = (MODE_VIEWS[mode.name] as ModeViews<MapMode['name']>)[part];
  return Part && <Part key={mode.name} mode={mode} />;
}
