import type { Position } from '@sidehill/core/geodesy';
import {
  createPlaceIndex,
  parseQuery,
  type Place,
  splitNameWords,
  splitPlaceQuery,
} from '@sidehill/core/search';
import { projectLatitude, projectLongitude } from '@sidehill/core/tiles';
import type { Database } from '@sidehill/db/connection';
import { places } from '@sidehill/db/schema/places';
import { eq, type SQL, sql } from 'drizzle-orm';
import { buildTextQuery } from './textQuery';

/** 140 km at 45° latitude. */
const NEARBY_WORLD_RADIUS = 0.005;
const CANDIDATE_COUNT = 50;
/** Exceeds the count of the commonest US name, so that a typed county or state finds its own. */
const NAMED_AREA_CANDIDATE_COUNT = 3000;

/** The columns that make up a `Place`. */
export const PLACE_COLUMNS = {
  id: places.id,
  name: places.name,
  kind: places.kind,
  county: places.county,
  region: places.region,
  lat: places.lat,
  lon: places.lon,
};

/**
 * Returns the best places for `query`. PostgreSQL only selects the nearest candidates; the code
 * that the phone runs offline ranks them.
 */
export async function searchPlaces(
  database: Database,
  query: string,
  origin: Position | null,
): Promise<Place[]> {
  const { name, area } = splitPlaceQuery(query);
  const terms = parseQuery(name);
  if (terms.length === 0) return [];

  const hasExactName = eq(places.searchName, splitNameWords(name).join(' '));
  const matchesTerms = sql`${places.searchWords} @@ ${await buildTextQuery(database, terms)}::tsquery`;
  // Exact names are selected separately, so that nearer partial matches cannot displace them.
  const candidates = await Promise.all([
    selectNearestPlaces(
      database,
      hasExactName,
      origin,
      area ? NAMED_AREA_CANDIDATE_COUNT : CANDIDATE_COUNT,
    ),
    selectNearestPlaces(database, matchesTerms, origin, CANDIDATE_COUNT),
  ]);
  const matches = createPlaceIndex(candidates.flat()).search(query, origin);
  return matches.map(({ item }) => item);
}

/**
 * A common word has enough matches near `origin`, where the position index finds them at once. A
 * rarer one has few enough in all that the word index can fetch them for sorting.
 */
async function selectNearestPlaces(
  database: Database,
  condition: SQL,
  origin: Position | null,
  maxCount: number,
): Promise<Place[]> {
  const selectPlaces = (filter: SQL, ...order: SQL[]): Promise<Place[]> =>
    database
      .select(PLACE_COLUMNS)
      .from(places)
      .where(filter)
      .orderBy(...order)
      .limit(maxCount);
  if (!origin) return selectPlaces(condition);

  const center = sql`point(${projectLongitude(origin.lon)}, ${projectLatitude(origin.lat)})`;
  const isNearby = sql`${places.worldPoint} <@ circle(${center}, ${NEARBY_WORLD_RADIUS})`;
  const nearbyPlaces = await selectPlaces(
    sql`${condition} and ${isNearby}`,
    sql`${places.worldPoint} <-> ${center}`,
  );
  if (nearbyPlaces.length === maxCount) return nearbyPlaces;
  // With `<->` here, PostgreSQL would scan the whole position index when it overestimates matches.
  return selectPlaces(condition, sql`point_distance(${places.worldPoint}, ${center})`);
}
