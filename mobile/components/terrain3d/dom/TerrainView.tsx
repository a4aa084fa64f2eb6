'use dom';

import 'maplibre-gl/dist/maplibre-gl.css';
import type { LonLat } from '@sidehill/core/geodesy';
import type { DOMProps } from 'expo/dom';
import type { GeoJSONSource, Map } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TerrainScene } from '@/lib/terrain3d/terrainScene';
import { createSceneMap } from './createSceneMap';
import { POSITION_SOURCE_ID } from './sceneStyle';

interface TerrainViewProps {
  /** An action instead of a prop, because Expo serializes every prop again on each render. */
  getScene: () => Promise<TerrainScene>;
  position: LonLat | null;
  /** Called whenever the view has come to rest, with the ground elevation at its centre. */
  onIdle: (centerElevationM: number | null) => void;
  /** Called if the scene cannot be drawn, as on a web view without WebGL. */
  onFailure: () => void;
  dom?: DOMProps;
}

/** Runs in a web view, because MapLibre Native cannot raise terrain and MapLibre GL JS can. */
export default function TerrainView({
  getScene,
  position,
  onIdle,
  onFailure,
}: TerrainViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  const showScene = useEffectEvent(() => {
    getScene()
      .then((scene) => createSceneMap(containerRef.current!, scene))
      .then((sceneMap) => {
        sceneMap.on('idle', () => onIdle(sceneMap.queryTerrainElevation(sceneMap.getCenter())));
        setMap(sceneMap);
      })
      .catch(() => onFailure());
  });

  // The map needs no cleanup: it ends with the web view.
  useEffect(() => showScene(), []);

  useEffect(() => {
    const coordinates = position ? [position] : [];
    void map
      ?.getSource<GeoJSONSource>(POSITION_SOURCE_ID)
      ?.setData({ type: 'MultiPoint', coordinates });
  }, [map, position]);

  return <div ref={containerRef} style={{ position: 'fixed', inset: 0 }} />;
}
