import type { Clock } from '@sidehill/core/clock';
import type { BoundingBox } from '@sidehill/core/geodesy';
import type { Database } from '@sidehill/db/connection';
import { toOperatorError } from '@sidehill/db/errors';
import {
  type ForecastRun,
  type ForecastStep,
  formatRunName,
  hasForecastRun,
  pruneForecastRuns,
  storeForecastRun,
} from '@sidehill/db/forecasts/runs';
import { millisecondsInHour } from 'date-fns/constants';
import { addErrorContext } from '../errorContext';
import { decodeStep } from './decodeStep';
import { downloadIndex, downloadMessage, type DownloadPolicy } from './download';
import type { MessageRange } from './grib/indexFile';
import { includesWind } from './grib/parameters';
import { createForecastRun, type ForecastModel } from './models/model';

const SEARCHED_CYCLE_COUNT = 6;

export interface ForecastSource {
  model: ForecastModel;
  /** The directory that holds the dated directories, with no trailing slash. */
  baseUrl: string;
}

export interface UpdateOptions {
  database: Database;
  clock: Clock;
  sources: ForecastSource[];
  bounds: BoundingBox;
  downloadPolicy: DownloadPolicy;
}

export interface UpdateResult {
  storedRuns: ForecastRun[];
  errors: Error[];
}

interface PublishedStep {
  forecastHour: number;
  fileUrl: string;
  ranges: MessageRange[];
}

/**
 * Stores the newest complete runs of each source and prunes the runs that they replace. A source
 * that fails is reported in `errors`; its stored runs stay in service and the others are updated.
 */
export async function updateForecast(options: UpdateOptions): Promise<UpdateResult> {
  const result: UpdateResult = { storedRuns: [], errors: [] };
  for (const source of options.sources) {
    try {
      for (const intervalHours of source.model.cycleIntervalsHours) {
        const run = await storeNewestRun(source, intervalHours, options);
        if (run) result.storedRuns.push(run);
        await pruneForecastRuns(options.database, options.clock.getNowMs());
      }
    } catch (error) {
      result.errors.push(
        addErrorContext(`${source.model.name} update failed`, toOperatorError(error)),
      );
    }
  }
  return result;
}

/** Returns null if the newest complete run is already stored. */
async function storeNewestRun(
  source: ForecastSource,
  intervalHours: number,
  options: UpdateOptions,
): Promise<ForecastRun | null> {
  for (const issuedAt of listRecentCycles(intervalHours, options.clock.getNowMs())) {
    const run = createForecastRun(source.model, issuedAt);
    const lastForecastHour = Math.max(...source.model.listForecastHours(issuedAt));
    if (await hasForecastRun(options.database, run, lastForecastHour)) return null;
    const steps = await findPublishedSteps(source, issuedAt, options.downloadPolicy);
    if (!steps) continue;
    await storeForecastRun(options.database, run, downloadSteps(run, steps, options));
    return run;
  }
  throw new Error(
    `${source.baseUrl} has no complete run from the last ${SEARCHED_CYCLE_COUNT * intervalHours} hours`,
  );
}

/** Returns the cycle times, newest first. */
function listRecentCycles(intervalHours: number, nowMs: number): Date[] {
  const intervalMs = intervalHours * millisecondsInHour;
  const newestIndex = Math.floor(nowMs / intervalMs);
  return Array.from(
    { length: SEARCHED_CYCLE_COUNT },
    (_, offset) => new Date((newestIndex - offset) * intervalMs),
  );
}

/** Returns null unless every step of the run at `issuedAt` is published in one layout. */
async function findPublishedSteps(
  { model, baseUrl }: ForecastSource,
  issuedAt: Date,
  policy: DownloadPolicy,
): Promise<PublishedStep[] | null> {
  const forecastHours = model.listForecastHours(issuedAt);
  for (const getFilePath of model.layouts) {
    const steps: PublishedStep[] = [];
    // Starting from the last step, a run that is still being published costs one request a layout.
    for (const forecastHour of forecastHours.toReversed()) {
      const fileUrl = `${baseUrl}/${getFilePath(issuedAt, forecastHour)}`;
      const ranges = await downloadIndex(fileUrl, policy);
      if (!includesWind(ranges.map(({ parameter }) => parameter))) break;
      steps.unshift({ forecastHour, fileUrl, ranges });
    }
    if (steps.length === forecastHours.length) return steps;
  }
  return null;
}

async function* downloadSteps(
  run: ForecastRun,
  steps: PublishedStep[],
  { bounds, downloadPolicy }: UpdateOptions,
): AsyncGenerator<ForecastStep> {
  for (const { forecastHour, fileUrl, ranges } of steps) {
    const messages = await Promise.all(
      ranges.map((range) => downloadMessage(fileUrl, range, downloadPolicy)),
    );
    const isExpectedStep = messages.every(
      ({ header }) =>
        header.model.name === run.model &&
        header.issuedAt.getTime() === run.issuedAt.getTime() &&
        header.forecastHour === forecastHour,
    );
    if (!isExpectedStep) {
      throw new Error(`${fileUrl} is not forecast hour ${forecastHour} of ${formatRunName(run)}`);
    }
    yield await decodeStep(forecastHour, messages, bounds);
  }
}
