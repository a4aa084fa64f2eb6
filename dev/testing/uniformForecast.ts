import type { BoundingBox } from '@sidehill/core/geodesy';
import type { WeatherValues, Wind } from '@sidehill/core/weather';
import type { Queryable } from '@sidehill/db/connection';
import { storeForecastRun } from '@sidehill/db/forecasts/runs';
import { forecastRuns } from '@sidehill/db/schema/forecasts';
import { generateSteps, toWindComponents } from '../demo/forecast';

const DEFAULT_BOUNDS: BoundingBox = [-112, 43, -108, 47];
const SPACING_DEG = 1;

/** A run with the same values at every position. A variable that is not listed is missing. */
export interface UniformRun {
  issuedAt: string;
  steps: ({ forecastHour: number } & Wind & Partial<WeatherValues>)[];
  model?: string;
  resolutionKm?: number;
  /** In whole degrees. */
  bounds?: BoundingBox;
}

/** Deletes every stored run and stores `runs`. */
export async function replaceForecastRuns(database: Queryable, runs: UniformRun[]): Promise<void> {
  await database.delete(forecastRuns);
  for (const run of runs) {
    const { model = 'GFS', resolutionKm = 28, bounds = DEFAULT_BOUNDS } = run;
    const steps = run.steps.flatMap((step) => [
      ...generateSteps(bounds, SPACING_DEG, [step.forecastHour], () => ({
        ...step,
        ...toWindComponents(step),
      })),
    ]);
    const issuedAt = new Date(run.issuedAt);
    await storeForecastRun(database, { model, resolutionKm, issuedAt }, steps);
  }
}
