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
import { places, placeWords } from '@sidehill/db/schema/places';
import { eq, type SQL, sql } from 'drizzle-orm';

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

/** Returns, for example, `('baer':* | 'bear') & ('creek':*)`. Words hold only letters and digits. */
async function buildTextQuery(database: Database, terms: QueryTerm[]): Promise<string> {
  const corrections = terms.flatMap((term) => [...term.corrections]);
  const knownCorrections = await database
    .select()
    .from(placeWords)
    .where(sql`${placeWords.word} = any(${sql.param(corrections)})`);
  const clauses = terms.map((term) => [
    ...term.spellings.map((spelling) => `'${spelling}':*`),
    ...knownCorrections
      .filter(({ word }) => term.corrections.has(word))
      .map(({ word }) => `'${word}'`),
  ]);
  return clauses.map((alternatives) => `(${alternatives.join(' | ')})`).join(' & ');
}

function selectNearestPlaces(
  database: Database,
  condition: SQL,
  origin: Position | null,
  maxCount: number,
): Promise<Place[]> {
  const selection = database.select(PLACE_COLUMNS).from(places).where(condition).limit(maxCount);
  if (!origin) return selection;
  const originPoint = sql`point(${projectLongitude(origin.lon)}, ${projectLatitude(origin.lat)})`;
  return selection.orderBy(sql`${places.worldPoint} <-> ${originPoint}`);
}
