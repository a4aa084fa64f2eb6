import { z } from 'zod';
import { bearingSchema, latitudeSchema, longitudeSchema, timestampSchema } from '../fields';

export const FORECAST_HOUR_COUNT = 168;

/**
 * The quantities that are stored and interpolated. Wind is a pair of components, because the mean
 * of two directions such as 350° and 10° is not the direction of the mean wind.
 */
export const WEATHER_VARIABLES = [
  'windEastKph',
  'windNorthKph',
  'gustKph',
  'tempC',
  'humidity',
  'pressureMb',
  'precipitationMmPerHour',
  'snowFraction',
  'cloudCover',
] as const;
export type WeatherVariable = (typeof WEATHER_VARIABLES)[number];

/** Wind is always present. Another value is null if the loaded model files lack it. */
const conditionsSchema = z.object({
  windKph: z.number(),
  /** The direction that the wind blows from, relative to true north. */
  windDeg: bearingSchema,
  gustKph: z.number().nullable(),
  tempC: z.number().nullable(),
  /** Relative humidity in percent. */
  humidity: z.int().nullable(),
  /** Reduced to sea level. */
  pressureMb: z.number().nullable(),
  /** As liquid water. */
  precipitationMmPerHour: z.number().nullable(),
  isSnow: z.boolean(),
  /** In percent of the sky. */
  cloudCover: z.int().nullable(),
});
export type Conditions = z.infer<typeof conditionsSchema>;
export type Wind = Pick<Conditions, 'windKph' | 'windDeg'>;

/** `issuedAt` is the reference time of the run. */
const modelRunSchema = z.object({ model: z.string(), issuedAt: timestampSchema });
export type ModelRun = z.infer<typeof modelRunSchema>;

const weatherHourSchema = z.object({
  t: timestampSchema,
  ...conditionsSchema.shape,
  ...modelRunSchema.shape,
});
export type WeatherHour = z.infer<typeof weatherHourSchema>;

export const weatherSnapshotSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  fetchedAt: timestampSchema,
  ...conditionsSchema.shape,
  ...modelRunSchema.shape,
  sunrise: timestampSchema.nullable(),
  sunset: timestampSchema.nullable(),
  /** Starts with the present hour. An hour that no run covers is left out. */
  hourly: z.array(weatherHourSchema).max(FORECAST_HOUR_COUNT),
});
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;

const gridLayoutSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  spacingDeg: z.number().positive(),
  columnCount: z.int().positive(),
  rowCount: z.int().positive(),
});
export type GridLayout = z.infer<typeof gridLayoutSchema>;

/** One entry for each hour from the grid's `startsAt`; null where there is no value. */
const hourlySeriesSchema = z.array(z.number().nullable()).max(FORECAST_HOUR_COUNT);

const gridNodeSchema = z.object({
  /** Indexes into the grid's `runs`. */
  runIndexes: hourlySeriesSchema,
  series: z.record(z.enum(WEATHER_VARIABLES), hourlySeriesSchema),
});
export type GridNode = z.infer<typeof gridNodeSchema>;

export const weatherGridSchema = z.object({
  fetchedAt: timestampSchema,
  startsAt: timestampSchema,
  ...gridLayoutSchema.shape,
  runs: z.array(modelRunSchema),
  /** Row by row, from the south-west corner. */
  nodes: z.array(gridNodeSchema),
});
export type WeatherGrid = z.infer<typeof weatherGridSchema>;
