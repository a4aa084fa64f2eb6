import { type Place, splitNameWords } from '@sidehill/core/search';
import { projectLatitude, projectLongitude } from '@sidehill/core/tiles';
import type { Database, Queryable } from '@sidehill/db/connection';
import { places, placeWords } from '@sidehill/db/schema/places';
import { sql } from 'drizzle-orm';

const BATCH_SIZE = 5000;

/**
 * Inserts or updates `newPlaces` by id in one transaction, so a failed import changes nothing.
 * Returns how many it read.
 */
export async function importPlaces(
  database: Database,
  newPlaces: AsyncIterable<Place> | Iterable<Place>,
): Promise<number> {
  let placeCount = 0;
  await database.transaction(async (transaction) => {
    // Keyed by id, because one upsert cannot affect a row twice.
    const batch = new Map<string, Place>();
    for await (const place of newPlaces) {
      placeCount += 1;
      batch.set(place.id, place);
      if (batch.size === BATCH_SIZE) {
        await upsertPlaces(transaction, [...batch.values()]);
        batch.clear();
      }
    }
    await upsertPlaces(transaction, [...batch.values()]);
  });
  // The planner needs word frequencies to choose between the word index and the position index.
  await database.execute(sql`vacuum analyze ${places}, ${placeWords}`);
  return placeCount;
}

/** Sends the batch as one JSON parameter, which is much faster than a parameter for each value. */
async function upsertPlaces(database: Queryable, batch: Place[]): Promise<void> {
  const rows = batch.map((place) => ({
    ...place,
    words: splitNameWords(place.name),
    x: projectLongitude(place.lon),
    y: projectLatitude(place.lat),
  }));
  await database.execute(sql`
    insert into ${places}
      (id, name, kind, county, region, lat, lon, search_name, search_words, world_point)
    select id, name, kind, county, region, lat, lon,
      array_to_string(words, ' '), array_to_tsvector(words), point(x, y)
    from json_to_recordset(${JSON.stringify(rows)}) as batch(
      id text, name text, kind text, county text, region text, lat float8, lon float8,
      words text[], x float8, y float8)
    on conflict (id) do update set
      name = excluded.name, kind = excluded.kind, county = excluded.county,
      region = excluded.region, lat = excluded.lat, lon = excluded.lon,
      search_name = excluded.search_name, search_words = excluded.search_words,
      world_point = excluded.world_point`);

  const words = [...new Set(rows.flatMap((row) => row.words))];
  await database
    .insert(placeWords)
    .select(sql`select unnest(${sql.param(words)}::text[])`)
    .onConflictDoNothing();
}
