import { RECORD_TYPES } from '@sidehill/core/records';
import type { Change } from '@sidehill/core/sync';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea } from '../bytea';
import { users } from './accounts';

const ownerColumn = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** The newest version of each marker, shape, track and favourite, including deleted ones. */
export const records = pgTable(
  'records',
  {
    ...ownerColumn,
    type: text({ enum: RECORD_TYPES }).notNull(),
    id: uuid().notNull(),
    /** Numbers the writes of one user in commit order. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** ISO 8601 in UTC, as the client sent it. */
    updatedAt: text().notNull(),
    isDeleted: boolean().notNull(),
    /** The photo or the track points that a live record refers to. */
    attachmentId: uuid(),
    byteCount: integer().notNull(),
    /** The whole record, validated by `changeSchema`. */
    data: json().$type<Change['record']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.type] }),
    uniqueIndex('records_sequence_index').on(table.userId, table.sequence),
    index('records_attachment_index')
      .on(table.userId, table.attachmentId)
      .where(isNotNull(table.attachmentId)),
  ],
);

export const photos = pgTable(
  'photos',
  {
    ...ownerColumn,
    id: uuid().notNull(),
    byteCount: bigint({ mode: 'number' }).notNull(),
    jpeg: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const trackPoints = pgTable(
  'track_points',
  {
    ...ownerColumn,
    trackId: uuid().notNull(),
    /** The body of `GET /tracks/{id}/points`. */
    gzippedJson: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.trackId] })],
);

/** Empty until the first rotation, and one row after it. */
export const syncEpoch = pgTable('sync_epoch', {
  id: uuid().primaryKey().defaultRandom(),
});
