import { type Position, toLonLat } from '@sidehill/core/geodesy';
import { describeLand, LAND_INFO_LAYER_IDS, type LandInfo } from '@sidehill/core/mapStyle';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useState } from 'react';
import { useMapEvent, useMapInstance } from '../map/hooks';

interface LandReading {
  landInfo: LandInfo;
  /** The zoom of the map that was read. Boundaries are simplified at low zooms. */
  zoom: number;
}

/** Returns the most detailed reading of `position` so far, or null until the map has drawn it. */
export function useLandInfo(position: Position): LandReading | null {
  const map = useMapInstance();
  const [reading, setReading] = useState(() => readLand(map, position));

  useMapEvent('idle', () => {
    const newReading = readLand(map, position);
    if (newReading && newReading.zoom >= (reading?.zoom ?? 0)) setReading(newReading);
  });
  return reading;
}

function readLand(map: MapLibreMap, position: Position): LandReading | null {
  const lonLat = toLonLat(position);
  if (!map.loaded() || map.isMoving() || !map.getBounds().contains(lonLat)) return null;
  const features = map.queryRenderedFeatures(map.project(lonLat), { layers: LAND_INFO_LAYER_IDS });
  return { landInfo: describeLand(features), zoom: map.getZoom() };
}
