import type { BoundingBox } from '@sidehill/core/geodesy';
import type { Database } from '@sidehill/db/connection';
import {
  type ForecastRun,
  type ForecastStep,
  formatRunName,
  storeForecastRun,
} from '@sidehill/db/forecasts/runs';
import { addErrorContext } from '../errorContext';
import { decodeStep } from './decodeStep';
import { type MessageLocation, readFileRange, scanGribFile } from './grib/gribFile';
import { createForecastRun } from './models/model';

export interface ImportedRun {
  run: ForecastRun;
  stepCount: number;
}

interface RunMessages {
  run: ForecastRun;
  locations: MessageLocation[];
}

/** Stores every run in the GRIB2 files at `filePaths`, or none of them if one file is refused. */
export async function importForecastFiles(
  database: Database,
  filePaths: string[],
  bounds?: BoundingBox,
): Promise<ImportedRun[]> {
  const allLocations: MessageLocation[] = [];
  for (const filePath of filePaths) allLocations.push(...(await scanGribFile(filePath)));
  const runs = groupByRun(allLocations);

  await database.transaction(async (transaction) => {
    for (const { run, locations } of runs) {
      await storeForecastRun(transaction, run, readSteps(locations, bounds));
    }
  });
  return runs.map(({ run, locations }) => ({
    run,
    stepCount: listForecastHours(locations).length,
  }));
}

function groupByRun(locations: MessageLocation[]): RunMessages[] {
  const runsByName = new Map<string, RunMessages>();
  for (const location of locations) {
    const run = createForecastRun(location.header.model, location.header.issuedAt);
    const group = runsByName.get(formatRunName(run)) ?? { run, locations: [] };
    group.locations.push(location);
    runsByName.set(formatRunName(run), group);
  }
  return [...runsByName.values()];
}

function listForecastHours(locations: MessageLocation[]): number[] {
  const forecastHours = new Set(locations.map(({ header }) => header.forecastHour));
  return [...forecastHours].sort((left, right) => left - right);
}

async function* readSteps(
  runLocations: MessageLocation[],
  bounds?: BoundingBox,
): AsyncGenerator<ForecastStep> {
  for (const forecastHour of listForecastHours(runLocations)) {
    const locations = runLocations.filter(({ header }) => header.forecastHour === forecastHour);
    const messages = await Promise.all(
      locations.map(async ({ header, filePath, offset, length }) => ({
        header,
        bytes: await readFileRange(filePath, offset, length),
      })),
    );
    yield await decodeStep(forecastHour, messages, bounds).catch((error: unknown) => {
      const filePaths = new Set(locations.map(({ filePath }) => filePath));
      throw addErrorContext([...filePaths].join(', '), error);
    });
  }
}
