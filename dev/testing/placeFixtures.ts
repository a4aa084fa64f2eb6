import { calculateDestination } from '@sidehill/core/geodesy';
import type { Place } from '@sidehill/core/search';

export const SEARCH_ORIGIN = { lat: 45, lon: -110 };

/** Returns a place that lies `distanceKm` north of SEARCH_ORIGIN. */
export function buildPlace(name: string, distanceKm = 10, fields: Partial<Place> = {}): Place {
  return {
    id: `gnis:${name}-${distanceKm}`,
    name,
    kind: 'Stream',
    county: 'Park',
    region: 'Montana',
    ...calculateDestination(SEARCH_ORIGIN, distanceKm * 1000, 0),
    ...fields,
  };
}
