import type {
  ElevationSample,
  FixFilter,
  Recording,
  TrackAccumulator,
  TrackOutline,
} from '@sidehill/core/track';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The unsaved recording, if there is one. It becomes a row of `tracks` when the user saves it. */
export const recordings = sqliteTable('recordings', {
  trackId: text().primaryKey(),
  state: text().$type<Recording['state']>().notNull(),
  startedAtMs: integer().notNull(),
  stateChangedAtMs: integer().notNull(),
  pointCount: integer().notNull(),
  filter: text({ mode: 'json' }).$type<FixFilter>().notNull(),
  accumulator: text({ mode: 'json' }).$type<TrackAccumulator>().notNull(),
});

export const trackSummaries = sqliteTable('track_summaries', {
  trackId: text().primaryKey(),
  distanceM: real().notNull(),
  outline: text({ mode: 'json' }).$type<TrackOutline>().notNull(),
  profile: text({ mode: 'json' }).$type<ElevationSample[]>().notNull(),
});
