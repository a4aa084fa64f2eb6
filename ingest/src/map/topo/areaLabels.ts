import { calculateDistanceM, type LonLat, toRadians } from '@sidehill/core/geodesy';
import type { Point, Polygon } from 'geojson';
import polylabel from 'polylabel';
import type { MapFeature } from './mapFeature';

/** About 5 m. */
const PRECISION_DEG = 0.00005;

/** Returns the largest circle that fits in the polygon. */
function findInscribedCircle({ coordinates }: Polygon): { center: Point; radiusM: number } {
  const rings = coordinates as LonLat[][];
  const lonScale = Math.cos(toRadians(rings[0]![0]![1]));
  const pole = polylabel(
    rings.map((ring) => ring.map(([lon, lat]): LonLat => [lon * lonScale, lat])),
    PRECISION_DEG,
  );
  const [lon, lat] = [pole[0] / lonScale, pole[1]];
  return {
    center: { type: 'Point', coordinates: [lon, lat] },
    radiusM: Math.round(calculateDistanceM({ lon, lat }, { lon, lat: lat + pole.distance })),
  };
}

/**
 * Returns one point for each named lake and each numbered section. MapLibre would label the polygon
 * itself once in every tile that it touches.
 */
export function createAreaLabels(features: MapFeature[]): MapFeature[] {
  return features.flatMap(({ layer, properties, geometry }): MapFeature[] => {
    if ((layer !== 'water' && layer !== 'section') || !properties.name) return [];
    const { name } = properties;
    const { center, radiusM } = findInscribedCircle(geometry as Polygon);
    return layer === 'water'
      ? [{ layer: 'water_label', properties: { kind: 'lake', name, radiusM }, geometry: center }]
      : [{ layer: 'section_label', properties: { name }, geometry: center }];
  });
}
