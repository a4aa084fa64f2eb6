import type { ApiClient } from '../api';
import type { Position } from '../geodesy';
import { roundToWeatherCell } from '../weather';
import { MAX_QUERY_LENGTH, type Place, searchResponseSchema } from './schemas';

/** Searches the server's gazetteer. The request reveals only the 0.05° cell of `origin`. */
export async function fetchPlaces(
  api: ApiClient,
  query: string,
  origin: Position | null,
  signal?: AbortSignal,
): Promise<Place[]> {
  const { results } = await api.sendRequest({
    method: 'GET',
    path: '/search',
    query: { q: query.slice(0, MAX_QUERY_LENGTH), ...(origin && roundToWeatherCell(origin)) },
    responseSchema: searchResponseSchema,
    signal,
  });
  return results;
}
