import type { BoundingBox } from '@sidehill/core/geodesy';
import { MAP_STYLE_NAMES } from '@sidehill/core/tiles';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const offlineAreas = sqliteTable('offline_areas', {
  id: text().primaryKey(),
  name: text().notNull(),
  bbox: text({ mode: 'json' }).$type<BoundingBox>().notNull(),
  style: text({ enum: MAP_STYLE_NAMES }).notNull(),
  minZoom: integer().notNull(),
  maxZoom: integer().notNull(),
  state: text({ enum: ['queued', 'downloading', 'ready', 'failed'] }).notNull(),
  /** Set while `state` is `failed`. */
  failure: text({ enum: ['noSpace', 'interrupted', 'incompatibleServer'] }),
  estimatedBytes: integer().notNull(),
  /** Downloaded so far. */
  bytes: integer().notNull(),
  /** From 0 to 1. */
  progress: real().notNull(),
  createdAtMs: integer().notNull(),
});

export type OfflineArea = typeof offlineAreas.$inferSelect;
export type DownloadFailure = NonNullable<OfflineArea['failure']>;
