import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions, users } from './accounts';

/** An invitation from `ownerId` to an address, which need not have an account. */
export const shareContacts = pgTable(
  'share_contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    /** Null while the invitation is pending or declined. */
    acceptedByUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    declinedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    unique('share_contacts_owner_id_email_unique').on(table.ownerId, table.email),
    index('share_contacts_email_index').on(table.email),
    index('share_contacts_accepted_by_user_id_index').on(table.acceptedByUserId),
  ],
);

export const shareSessions = pgTable(
  'share_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .unique('share_sessions_owner_id_unique')
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The sign-in that started the session. Signing it out deletes the session. */
    tokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    /** The ids of the chosen `shareContacts`. */
    viewerIds: uuid().array().notNull(),
    viewersRevision: integer().notNull().default(0),
    startedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('share_sessions_token_hash_index').on(table.tokenHash)],
);

/** The latest position of each session. No history is kept. */
export const livePositions = pgTable('live_positions', {
  sessionId: uuid()
    .primaryKey()
    .references(() => shareSessions.id, { onDelete: 'cascade' }),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  t: timestamp({ withTimezone: true }).notNull(),
  headingDeg: doublePrecision(),
});
