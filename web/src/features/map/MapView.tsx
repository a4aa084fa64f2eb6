import type { BoundingBox } from '@sidehill/core/geodesy';
import { Map as MapLibre, ScaleControl } from '@vis.gl/react-maplibre';
import { Plus } from 'lucide-react';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../services/context';
import { useIsPro, useUnits } from '../../services/hooks';
import { FailureScreen } from '../../ui/FailureScreen';
import { calculateCombinedBounds } from '../records/bounds';
import { FIT_OPTIONS } from './camera';
import { useMapInfo } from './useMapInfo';
import { TERRAIN_SOURCE_ID, useMapStyle } from './useMapStyle';

const CONTIGUOUS_US_BOUNDS: BoundingBox = [-125, 24, -66, 50];
const MAX_ZOOM = 19;
const MAX_PITCH_DEG = 75;
const TERRAIN = { source: TERRAIN_SOURCE_ID };

/**
 * The map. It opens on the view in the URL fragment, else on the user's records, else on the
 * server's coverage. Terrain is raised whenever the map is tilted.
 */
export function MapView({ children }: { children: ReactNode }): ReactNode {
  const { recordCache } = useAccount();
  const mapStyle = useMapStyle();
  const mapInfo = useMapInfo();
  const isPro = useIsPro();
  const units = useUnits();
  const [isTilted, setIsTilted] = useState(false);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const [recordBounds] = useState(() => {
    const { savedRecords, trackGeometries } = recordCache.store.getState();
    return calculateCombinedBounds([...savedRecords.values()], trackGeometries);
  });

  if (hasStartFailed) {
    return (
      <FailureScreen
        title="Can't draw the map"
        message="Check your connection, and that graphics acceleration is on in your browser's settings."
      />
    );
  }
  if (!recordBounds && !mapInfo.isFetched) return null;
  return (
    <MapLibre
      workerUrl={workerUrl}
      mapStyle={mapStyle}
      hash="map"
      initialViewState={{
        bounds: recordBounds ?? mapInfo.data?.bounds ?? CONTIGUOUS_US_BOUNDS,
        fitBoundsOptions: recordBounds ? FIT_OPTIONS : undefined,
      }}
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
