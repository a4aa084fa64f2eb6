import { calculateDistanceM, type LonLat, toRadians } from '@sidehill/core/geodesy';
import type { Polygon } from 'geojson';
import polylabel from 'polylabel';
import type { MapFeature } from './mapFeature';

/** About 5 m. */
const PRECISION_DEG = 0.00005;

function createWaterLabel(name: string, { coordinates }: Polygon): MapFeature {
  const rings = coordinates as LonLat[][];
  const lonScale = Math.cos(toRadians(rings[0]![0]![1]));
  const center = polylabel(
    rings.map((ring) => ring.map(([lon, lat]): LonLat => [lon * lonScale, lat])),
    PRECISION_DEG,
  );
  const [lon, lat] = [center[0] / lonScale, center[1]];
  const radiusM = calculateDistanceM({ lon, lat }, { lon, lat: lat + center.distance });
  return {
    layer: 'water_label',
    properties: { kind: 'lake', name, radiusM: Math.round(radiusM) },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

/**
 * Returns one point for each named lake, at its greatest distance from the shore. MapLibre would
 * label the polygon itself once in every tile that it touches.
 */
export function createWaterLabels(features: MapFeature[]): MapFeature[] {
  return features.flatMap(({ layer, properties, geometry }) =>
    layer === 'water' && properties.name
      ? createWaterLabel(properties.name, geometry as Polygon)
      : [],
  );
}
