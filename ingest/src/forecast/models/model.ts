import type { ForecastRun } from '@sidehill/db/forecasts/runs';

/** Returns the path of a step's file, relative to the source URL. */
export type FileLayout = (issuedAt: Date, forecastHour: number) => string;

/** How to recognize a model's GRIB2 messages, and where NOAA publishes them. */
export interface ForecastModel {
  name: string;
  resolutionKm: number;
  /** The identifiers in NCEP's table of generating processes. */
  processIds: number[];
  /** An update loads the newest complete run among the cycles at each of these intervals. */
  cycleIntervalsHours: number[];
  /** Returns the steps to load of the run at `issuedAt`, in ascending order. */
  listForecastHours(issuedAt: Date): number[];
  /** The directory layouts in which a run may be published. They are tried in order. */
  layouts: FileLayout[];
}

export function createForecastRun(model: ForecastModel, issuedAt: Date): ForecastRun {
  return { model: model.name, resolutionKm: model.resolutionKm, issuedAt };
}

/** Returns the UTC date as YYYYMMDD and the UTC hour as HH. */
export function formatCycle(issuedAt: Date): { date: string; hour: string } {
  const timestamp = issuedAt.toISOString();
  return { date: timestamp.slice(0, 10).replaceAll('-', ''), hour: timestamp.slice(11, 13) };
}

export function listHoursThrough(lastHour: number): number[] {
  return Array.from({ length: lastHour + 1 }, (_, hour) => hour);
}
