import { UnreachableError } from '@sidehill/core/api';
import type { Clock } from '@sidehill/core/clock';
import { containsPosition } from '@sidehill/core/geodesy';
import { buildMapStyle, type MapStyleOptions } from '@sidehill/core/mapStyle';
import {
  buildMarkerFeatures,
  buildShapeFeatures,
  buildTrackFeatures,
} from '@sidehill/core/recordLayers';
import { loadTerrainMesh } from '@sidehill/core/terrain';
import type { ThemeName } from '@sidehill/core/theme';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMapStyleOptions } from '@/lib/map/useMapStyle';
import type { OfflineArea } from '@/lib/offline/tables';
import type { AccountServices } from '@/lib/services/accountServices';
import { useAccount } from '@/lib/services/hooks';
import { chooseSceneExtent } from './sceneExtent';
import type { TerrainScene } from './terrainScene';

const SNAPSHOT_TIMEOUT_MS = 30_000;

/** Loads the 3D scene of the Map's current view. The data is null where there is no elevation. */
export function useTerrainScene(): UseQueryResult<TerrainScene | null> {
  const account = useAccount();
  const styleOptions = useMapStyleOptions();
  return useQuery({
    queryKey: ['terrainScene'],
    queryFn: () => loadTerrainScene(account, styleOptions),
    structuralSharing: false,
  });
}

async function loadTerrainScene(
  account: AccountServices,
  styleOptions: MapStyleOptions & { themeName: ThemeName },
): Promise<TerrainScene | null> {
  const { adapters, map, terrain } = account;
  const { view } = map.store.getState();
  // One unavailable tile fails the snapshot, so it stays within what the area holds.
  const area = findAreaAtCenter(account);
  const styleName = area && area.style !== 'hybrid' ? area.style : styleOptions.styleName;
  const { center, radiusM } = chooseSceneExtent(view, area?.bbox);

  const mesh = await loadTerrainMesh(terrain.elevation, center, radiusM);
  if (!mesh) return null;
  const snapshot = adapters.mapSnapshot.renderImage(
    buildMapStyle({ ...styleOptions, styleName }),
    mesh.bounds,
  );
  return {
    mesh,
    mapImageUrl: await rejectOnTimeout(snapshot, adapters.clock),
    camera: { center: view.center, bearing: view.bearing },
    records: buildRecordFeatures(account),
    themeName: styleOptions.themeName,
  };
}

function findAreaAtCenter({ map, offlineAreas }: AccountServices): OfflineArea | undefined {
  const center = map.getCenter();
  return offlineAreas.store
    .getState()
    .areas.find(({ state, bbox }) => state === 'ready' && containsPosition(bbox, center));
}

function buildRecordFeatures({
  records,
  trackSummaries,
}: AccountServices): TerrainScene['records'] {
  const { marker, shape, track } = records.store.getState();
  return {
    markers: buildMarkerFeatures([...marker.values()]),
    shapes: buildShapeFeatures([...shape.values()]),
    tracks: buildTrackFeatures(
      Array.from(track.values(), (record) => ({
        ...record,
        segments: trackSummaries.readSummary(record.id)?.outline ?? [],
      })),
    ),
  };
}

function rejectOnTimeout(snapshot: Promise<string>, clock: Clock): Promise<string> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new UnreachableError('The map snapshot timed out')),
      SNAPSHOT_TIMEOUT_MS,
    );
    void snapshot.then(resolve, reject).finally(cancelTimer);
  });
}
