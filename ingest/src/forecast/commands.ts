import { setTimeout as delay } from 'node:timers/promises';
import { systemClock } from '@sidehill/core/clock';
import { latitudeSchema, longitudeSchema } from '@sidehill/core/fields';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { formatRunName } from '@sidehill/db/forecasts/runs';
import { withDatabase } from '@sidehill/db/withDatabase';
import { Command, InvalidArgumentError, Option } from 'commander';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { DEFAULT_DOWNLOAD_POLICY } from './download';
import { importForecastFiles } from './importForecast';
import { GFS } from './models/gfs';
import { HRRR } from './models/hrrr';
import { type ForecastSource, updateForecast, type UpdateOptions } from './updateForecast';

const boundsSchema = z
  .string()
  .regex(/^-?[\d.]+(, ?-?[\d.]+){3}$/)
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(([west, south, east, north]) => west < east && south < north);
/** An empty URL turns its source off. */
const sourceUrlSchema = z
  .union([z.literal(''), z.url({ protocol: /^https?$/ })])
  .transform((url) => url.replace(/\/$/, ''));
const intervalSchema = z.coerce.number().int().min(1).max(minutesInDay);

interface UpdateArguments {
  gfsUrl?: string;
  hrrrUrl?: string;
  bounds: BoundingBox;
  intervalMinutes?: number;
}

export function createImportForecastCommand(): Command {
  return new Command('import-forecast')
    .description('Load GFS or HRRR runs from GRIB2 files. List all files of a run together.')
    .argument('<file...>', 'GRIB2 files')
    .addOption(createBoundsOption())
    .action(async (filePaths: string[], { bounds }: { bounds?: BoundingBox }) => {
      const runs = await withDatabase((database) =>
        importForecastFiles(database, filePaths, bounds),
      );
      for (const { run, stepCount } of runs) {
        console.log(`Stored ${formatRunName(run)} (steps: ${stepCount})`);
      }
    });
}

export function createUpdateForecastCommand(): Command {
  return new Command('update-forecast')
    .description('Download and load the newest complete GFS and HRRR runs.')
    .addOption(createSourceOption('--gfs-url <url>', 'gfs', 'FORECAST_GFS_URL'))
    .addOption(createSourceOption('--hrrr-url <url>', 'hrrr', 'FORECAST_HRRR_URL'))
    .addOption(createBoundsOption().makeOptionMandatory())
    .option(
      '--interval-minutes <minutes>',
      'keep running, and update again after this delay',
      createArgumentParser(intervalSchema, `a whole number from 1 to ${minutesInDay}`),
    )
    .action(runUpdateCommand);
}

async function runUpdateCommand(commandArguments: UpdateArguments): Promise<void> {
  const { gfsUrl, hrrrUrl, bounds, intervalMinutes } = commandArguments;
  const sources: ForecastSource[] = [];
  if (gfsUrl) sources.push({ model: GFS, baseUrl: gfsUrl });
  if (hrrrUrl) sources.push({ model: HRRR, baseUrl: hrrrUrl });
  if (sources.length === 0) throw new Error('set FORECAST_GFS_URL, FORECAST_HRRR_URL or both');

  await withDatabase(async (database) => {
    const downloadPolicy = DEFAULT_DOWNLOAD_POLICY;
    const options = { database, clock: systemClock, sources, bounds, downloadPolicy };
    await updateAndReport(options);
    while (intervalMinutes !== undefined) {
      await delay(intervalMinutes * millisecondsInMinute);
      await updateAndReport(options);
    }
  });
}

async function updateAndReport(options: UpdateOptions): Promise<void> {
  const { storedRuns, errors } = await updateForecast(options);
  for (const run of storedRuns) console.log(`Stored ${formatRunName(run)}`);
  for (const error of errors) console.error(`error: ${error.message}`);
  if (storedRuns.length + errors.length === 0) console.log('The stored runs are the newest.');
  process.exitCode = errors.length > 0 ? 1 : 0;
}

function createBoundsOption(): Option {
  return new Option('--bounds <west,south,east,north>', 'the region to store, in degrees')
    .env('FORECAST_BOUNDS')
    .argParser(
      createArgumentParser(boundsSchema, 'four coordinates with west < east and south < north'),
    );
}

function createSourceOption(flags: string, directoryPrefix: string, variableName: string): Option {
  return new Option(flags, `the URL that holds the ${directoryPrefix}.YYYYMMDD directories`)
    .env(variableName)
    .argParser(createArgumentParser(sourceUrlSchema, 'an http or https URL'));
}

function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  expectation: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return result.data;
  };
}
