import { Map as MapLibre, ScaleControl } from '@vis.gl/react-maplibre';
import { Plus } from 'lucide-react';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactNode, useState } from 'react';
import { useIsPro, useUnits } from '../../services/hooks';
import { FailureScreen } from '../../ui/FailureScreen';
import { LoadingState } from '../../ui/LoadingState';
import { useInitialView, VIEW_HASH_PARAMETER } from './useInitialView';
import { TERRAIN_SOURCE_ID, useMapStyle } from './useMapStyle';
import { useReloadOnReconnect } from './useReloadOnReconnect';

const MAX_ZOOM = 19;
const MAX_PITCH_DEG = 75;
const TERRAIN = { source: TERRAIN_SOURCE_ID };

/** The map. Terrain is raised whenever it is tilted. */
export function MapView({ children }: { children: ReactNode }): ReactNode {
  const mapStyle = useMapStyle();
  const initialView = useInitialView();
  const isPro = useIsPro();
  const units = useUnits();
  const [isTilted, setIsTilted] = useState(false);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  useReloadOnReconnect(mapStyle);

  if (hasStartFailed) {
    return (
      <FailureScreen
        title="Can't draw the map"
        message="Check your connection, and that graphics acceleration is on in your browser's settings."
      />
    );
  }
  if (!initialView) return <LoadingState message="Loading the map…" />;
  return (
    <MapLibre
      workerUrl={workerUrl}
      mapStyle={mapStyle}
      hash={VIEW_HASH_PARAMETER}
      initialViewState={initialView}
      maxZoom={MAX_ZOOM}
      maxPitch={MAX_PITCH_DEG}
      dragRotate={isPro}
      touchPitch={isPro}
      terrain={isPro && isTilted ? TERRAIN : null}
      attributionControl={false}
      onLoad={({ target }) => setIsTilted(target.getPitch() > 0)}
      onPitch={({ target }) => setIsTilted(target.getPitch() > 0)}
      // An error with a target concerns one resource, such as a tile, and is not fatal.
      onError={({ target, error }) => (target ? console.error(error) : setHasStartFailed(true))}
    >
      <Plus className="keyboard-crosshair" />
      <ScaleControl position="bottom-right" unit={units} />
      {children}
    </MapLibre>
  );
}
