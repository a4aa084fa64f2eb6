/** A WGS 84 position in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** A position in the order that GeoJSON and MapLibre use. */
export type LonLat = [lon: number, lat: number];

export type BoundingBox = [west: number, south: number, east: number, north: number];

export function toLonLat({ lon, lat }: Position): LonLat {
  return [lon, lat];
}

export function toPosition([lon, lat]: LonLat): Position {
  return { lat, lon };
}
