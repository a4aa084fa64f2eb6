import type { LonLat } from '@sidehill/core/geodesy';
import type { Marker, MarkerIcon, RecordColor, Shape, Track } from '@sidehill/core/records';
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const recordColumns = {
  id: text().primaryKey(),
  name: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  /** The `updatedAt` that the server last acknowledged. The row is unsynced while they differ. */
  syncedUpdatedAt: text(),
};

export const markers = sqliteTable('markers', {
  ...recordColumns,
  lat: real().notNull(),
  lon: real().notNull(),
  icon: text().$type<MarkerIcon>().notNull(),
  color: text().$type<RecordColor>().notNull(),
  notes: text(),
  kind: text().$type<Marker['kind']>().notNull(),
  photoId: text(),
  photoPath: text(),
  sourceLat: real(),
  sourceLon: real(),
  rangeM: real(),
  bearingDeg: real(),
  approachBearingDeg: real(),
  altM: real(),
  recordedAt: text(),
});

export const shapes = sqliteTable('shapes', {
  ...recordColumns,
  type: text().$type<Shape['type']>().notNull(),
  coords: text({ mode: 'json' }).$type<LonLat[]>().notNull(),
  holes: text({ mode: 'json' }).$type<LonLat[][]>(),
  radiusM: real(),
  lengthM: real(),
  areaM2: real(),
  color: text().$type<RecordColor>(),
  notes: text(),
});

export const tracks = sqliteTable('tracks', {
  ...recordColumns,
  color: text().$type<RecordColor>().notNull(),
  notes: text(),
  state: text().$type<Track['state']>().notNull(),
  startedAt: text().notNull(),
  endedAt: text(),
  distanceM: real().notNull(),
  gainM: real().notNull(),
  lossM: real().notNull(),
  movingSec: real().notNull(),
  movingDistanceM: real(),
});

export const favorites = sqliteTable('favorites', {
  ...recordColumns,
  lat: real().notNull(),
  lon: real().notNull(),
  zoom: real().notNull(),
});

export const trackPoints = sqliteTable(
  'track_points',
  {
    trackId: text().notNull(),
    pointIndex: integer().notNull(),
    segmentIndex: integer().notNull(),
    t: text(),
    lat: real().notNull(),
    lon: real().notNull(),
    altM: real(),
    accuracyM: real(),
    speedMps: real(),
  },
  (table) => [primaryKey({ columns: [table.trackId, table.pointIndex] })],
);

export const RECORD_TABLES = { marker: markers, shape: shapes, track: tracks, favorite: favorites };
