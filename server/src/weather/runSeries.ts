import type { Position } from '@sidehill/core/geodesy';
import { getHourStartMs, hasWind, type ModelRun, type WeatherValues } from '@sidehill/core/weather';
import type { Database, Queryable } from '@sidehill/db/connection';
import { interpolateBlock, locateInBlocks } from '@sidehill/db/forecasts/blocks';
import { createGridLocator } from '@sidehill/db/forecasts/modelGrid';
import { forecastBlocks, type ForecastRunRow, forecastRuns } from '@sidehill/db/schema/forecasts';
import { millisecondsInHour } from 'date-fns/constants';
import { and, asc, desc, eq, gte, inArray } from 'drizzle-orm';

/** The time steps of one run at one position, in order. Empty outside the run's grid. */
export interface RunSeries {
  run: ModelRun;
  steps: { validAtMs: number; values: WeatherValues }[];
}

/** Returns, for each of `positions`, the series of every run that has not ended, best run first. */
export function readRunSeries(
  database: Database,
  positions: Position[],
  nowMs: number,
): Promise<RunSeries[][]> {
  // All queries share one snapshot, so a run that is pruned between them keeps its blocks.
  return database.transaction(
    async (transaction) => {
      const runs = await transaction
        .select()
        .from(forecastRuns)
        .where(gte(forecastRuns.lastValidAt, new Date(getHourStartMs(nowMs))))
        .orderBy(asc(forecastRuns.resolutionKm), desc(forecastRuns.issuedAt));
      const seriesByRun: RunSeries[][] = [];
      for (const run of runs) seriesByRun.push(await readRun(transaction, run, positions));
      return positions.map((_, index) => seriesByRun.map((series) => series[index]!));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function readRun(
  transaction: Queryable,
  { id, model, issuedAt, grid }: ForecastRunRow,
  positions: Position[],
): Promise<RunSeries[]> {
  const locatePosition = createGridLocator(grid);
  const locations = positions.map((position) => locateInBlocks(grid, locatePosition(position)));
  const blockIndexes = locations.flatMap((location) => location?.blockIndex ?? []);
  const blocks = await transaction
    .select()
    .from(forecastBlocks)
    .where(and(eq(forecastBlocks.runId, id), inArray(forecastBlocks.blockIndex, blockIndexes)))
    .orderBy(forecastBlocks.blockIndex, forecastBlocks.forecastHour);

  const run = { model, issuedAt: issuedAt.toISOString() };
  return locations.map((location) => {
    if (!location) return { run, steps: [] };
    const steps = blocks
      .filter(({ blockIndex }) => blockIndex === location.blockIndex)
      .map(({ forecastHour, data }) => ({
        validAtMs: issuedAt.getTime() + forecastHour * millisecondsInHour,
        values: interpolateBlock(data, location),
      }));
    return { run, steps: steps.filter(({ values }) => hasWind(values)) };
  });
}
