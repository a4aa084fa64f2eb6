import {
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  unique,
} from 'drizzle-orm/pg-core';
import { bytea } from '../bytea';
import type { ModelGrid } from '../forecasts/modelGrid';

export const forecastRuns = pgTable(
  'forecast_runs',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** The name that users see. */
    model: text().notNull(),
    /** Where runs overlap, the finest is served, and of those the newest. */
    resolutionKm: real().notNull(),
    issuedAt: timestamp({ withTimezone: true }).notNull(),
    firstValidAt: timestamp({ withTimezone: true }).notNull(),
    lastValidAt: timestamp({ withTimezone: true }).notNull(),
    grid: jsonb().$type<ModelGrid>().notNull(),
  },
  (table) => [unique('forecast_runs_model_issued_at_unique').on(table.model, table.issuedAt)],
);
export type ForecastRunRow = typeof forecastRuns.$inferSelect;

/** One time step of one block of a run's grid. `forecasts/blocks.ts` defines the encoding. */
export const forecastBlocks = pgTable(
  'forecast_blocks',
  {
    runId: integer()
      .notNull()
      .references(() => forecastRuns.id, { onDelete: 'cascade' }),
    blockIndex: integer().notNull(),
    /** Hours after the run's `issuedAt`. */
    forecastHour: integer().notNull(),
    data: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.runId, table.blockIndex, table.forecastHour] })],
);
