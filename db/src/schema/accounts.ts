import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

/** Each table of user data references `users.id` with `onDelete: 'cascade'`. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  /** Argon2id. Null for an account that signs in only by magic link. */
  passwordHash: text(),
  plan: text({ enum: ['free', 'pro'] })
    .notNull()
    .default('free'),
  proExpiresAt: timestamp({ withTimezone: true }),
  units: text({ enum: ['imperial', 'metric'] })
    .notNull()
    .default('imperial'),
  coordFormat: text({ enum: ['dd', 'mgrs'] })
    .notNull()
    .default('dd'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** Keyed by address, because the account is created only when its first code is verified. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.codeHash] })],
);

/** The columns, in this order, are those that rate-limiter-flexible's PostgreSQL store requires. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
