import type { Position } from '@sidehill/core/geodesy';
import {
  createPlaceIndex,
  parseQuery,
  type Place,
  type QueryTerm,
  splitNameWords,
  splitPlaceQuery,
} from '@sidehill/core/search';
import { projectLatitude, projectLongitude } from '@sidehill/core/tiles';
import type { Database } from '@sidehill/db/connection';
import { places } from '@sidehill/db/schema/places';
import { and, eq, type SQL, sql } from 'drizzle-orm';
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
  const variants = parseQuery(name);
  if (variants.length === 0) return [];

  // Exact names are selected separately, so that nearer partial matches cannot displace them.
  const hasExactName = eq(places.searchName, splitNameWords(name).join(' '));
  const exactNameCount = area ? NAMED_AREA_CANDIDATE_COUNT : CANDIDATE_COUNT;
  const candidates = await Promise.all([
    selectNearestPlaces(database, hasExactName, origin, exactNameCount),
    selectPartialMatches(database, variants, origin),
  ]);
  const matches = createPlaceIndex(candidates.flat()).search(query, origin);
  return matches.map(({ item }) => item);
}

/**
 * A common word has enough matches near `origin`, where the position index finds them at once. A
 * rarer one has few enough in all that the word index can fetch them for sorting.
 */
async function selectPartialMatches(
  database: Database,
  variants: QueryTerm[][],
  origin: Position | null,
): Promise<Place[]> {
  const textQuery = await buildTextQuery(database, variants);
  if (textQuery === null) return [];
  const condition = sql`${places.searchWords} @@ ${textQuery}::tsquery`;
  const nearbyPlaces = origin ? await selectPlacesWithinRadius(database, condition, origin) : [];
  return nearbyPlaces.length === CANDIDATE_COUNT
    ? nearbyPlaces
    : selectNearestPlaces(database, condition, origin, CANDIDATE_COUNT);
}

function selectPlacesWithinRadius(
  database: Database,
  condition: SQL,
  origin: Position,
): Promise<Place[]> {
  const center = toWorldPoint(origin);
  return database
    .select(PLACE_COLUMNS)
    .from(places)
    .where(and(condition, sql`${places.worldPoint} <@ circle(${center}, ${NEARBY_WORLD_RADIUS})`))
    .orderBy(sql`${places.worldPoint} <-> ${center}`)
    .limit(CANDIDATE_COUNT);
}

function selectNearestPlaces(
  database: Database,
  condition: SQL,
  origin: Position | null,
  maxCount: number,
): Promise<Place[]> {
  // With `<->` here, PostgreSQL would scan the whole position index when it overestimates matches.
  const order = origin ? [sql`point_distance(${places.worldPoint}, ${toWorldPoint(origin)})`] : [];
  return database
    .select(PLACE_COLUMNS)
    .from(places)
    .where(condition)
    .orderBy(...order)
    .limit(maxCount);
}

function toWorldPoint({ lat, lon }: Position): SQL {
  return sql`point(${projectLongitude(lon)}, ${projectLatitude(lat)})`;
}
