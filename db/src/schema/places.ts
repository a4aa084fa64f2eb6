import {
  customType,
  doublePrecision,
  index,
  pgTable,
  point,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const places = pgTable(
  'places',
  {
    /** The gazetteer and its id for the place, as in `gnis:781607`. */
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text().notNull(),
    county: text(),
    region: text(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** The normalized words of `name`, joined by spaces. */
    searchName: text().notNull(),
    searchWords: tsvector().notNull(),
    /** Web Mercator world coordinates, in which a plane distance orders nearby places correctly. */
    worldPoint: point().notNull(),
  },
  (table) => [
    index('places_search_name_index').on(table.searchName),
    index('places_search_words_index').using('gin', table.searchWords),
    index('places_world_point_index').using('gist', table.worldPoint),
  ],
);

/** Every word that occurs in a place name. Search completes and corrects words from it. */
export const placeWords = pgTable('place_words', { word: text().notNull() }, (table) => [
  // This operator class supports prefix searches in any collation.
  uniqueIndex('place_words_word_index').on(table.word.op('text_pattern_ops')),
]);
