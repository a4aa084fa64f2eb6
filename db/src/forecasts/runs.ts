import { isDeepStrictEqual } from 'node:util';
import { getHourStartMs } from '@sidehill/core/weather';
import { addHours } from 'date-fns/addHours';
import { and, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../connection';
import { forecastBlocks, type ForecastRunRow, forecastRuns } from '../schema/forecasts';
import { BYTES_PER_BLOCK, countBlocks, encodeBlock, type ForecastFields } from './blocks';
import type { ModelGrid } from './modelGrid';

const BLOCKS_PER_INSERT = 1000;

export type ForecastRun = Pick<ForecastRunRow, 'model' | 'resolutionKm' | 'issuedAt'>;

export interface ForecastStep {
  forecastHour: number;
  grid: ModelGrid;
  fields: ForecastFields;
}

export function formatRunName({ model, issuedAt }: ForecastRun): string {
  return `${model} run ${issuedAt.toISOString().slice(0, 16)}Z`;
}

/**
 * Stores `run`, replacing a stored run with the same `model` and `issuedAt`. One transaction covers
 * all of it, so readers never see a partial run and a failure changes nothing. Only one step is in
 * memory at a time.
 * @param steps In ascending order of `forecastHour`, all on the same grid.
 */
export async function storeForecastRun(
  database: Queryable,
  run: ForecastRun,
  steps: AsyncIterable<ForecastStep> | Iterable<ForecastStep>,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('sidehill forecasts'))`);
    await transaction.delete(forecastRuns).where(matchRun(run));
    let row: ForecastRunRow | undefined;
    for await (const step of steps) {
      row ??= await insertRun(transaction, run, step);
      await appendStep(transaction, row, step);
    }
  });
}

/** Returns whether `run` is stored up to `lastForecastHour`. */
export async function hasForecastRun(
  database: Queryable,
  run: ForecastRun,
  lastForecastHour: number,
): Promise<boolean> {
  const reachesLastHour = gte(forecastRuns.lastValidAt, addHours(run.issuedAt, lastForecastHour));
  return (await database.$count(forecastRuns, and(matchRun(run), reachesLastHour))) > 0;
}

/** Deletes each run that has ended, or whose remaining hours a newer run of its model covers. */
export async function pruneForecastRuns(database: Queryable, nowMs: number): Promise<void> {
  const hourStart = new Date(getHourStartMs(nowMs));
  const runs = await database.select().from(forecastRuns);
  const isSuperseded = (run: ForecastRunRow): boolean =>
    runs.some(
      (other) =>
        other.model === run.model &&
        other.issuedAt > run.issuedAt &&
        other.firstValidAt <= hourStart &&
        other.lastValidAt >= run.lastValidAt,
    );
  const obsoleteIds = runs
    .filter((run) => run.lastValidAt < hourStart || isSuperseded(run))
    .map(({ id }) => id);
  await database.delete(forecastRuns).where(inArray(forecastRuns.id, obsoleteIds));
}

function matchRun({ model, issuedAt }: ForecastRun): SQL | undefined {
  return and(eq(forecastRuns.model, model), eq(forecastRuns.issuedAt, issuedAt));
}

async function insertRun(
  transaction: Queryable,
  run: ForecastRun,
  { forecastHour, grid }: ForecastStep,
): Promise<ForecastRunRow> {
  const validAt = addHours(run.issuedAt, forecastHour);
  const [row] = await transaction
    .insert(forecastRuns)
    .values({ ...run, grid, firstValidAt: validAt, lastValidAt: validAt })
    .returning();
  return row!;
}

async function appendStep(
  transaction: Queryable,
  run: ForecastRunRow,
  { forecastHour, grid, fields }: ForecastStep,
): Promise<void> {
  if (!isDeepStrictEqual(grid, run.grid)) {
    throw new Error(
      `${formatRunName(run)}: forecast hour ${forecastHour} is not on the grid of the earlier hours`,
    );
  }
  const blockCount = countBlocks(grid);
  for (let firstIndex = 0; firstIndex < blockCount; firstIndex += BLOCKS_PER_INSERT) {
    const length = Math.min(BLOCKS_PER_INSERT, blockCount - firstIndex);
    const blocks = Buffer.concat(
      Array.from({ length }, (_, index) => encodeBlock(grid, fields, firstIndex + index)),
    );
    // One parameter for all blocks is much cheaper to build and to plan than four for each.
    await transaction.insert(forecastBlocks).select(
      sql`select ${run.id}, ${firstIndex} + index, ${forecastHour},
            substr(${blocks}::bytea, index * ${BYTES_PER_BLOCK} + 1, ${BYTES_PER_BLOCK})
          from generate_series(0, ${length - 1}) as index`,
    );
  }
  await transaction
    .update(forecastRuns)
    .set({ lastValidAt: addHours(run.issuedAt, forecastHour) })
    .where(eq(forecastRuns.id, run.id));
}
