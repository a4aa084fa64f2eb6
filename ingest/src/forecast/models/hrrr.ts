import { type ForecastModel, formatCycle, listHoursThrough } from './model';

const EXTENDED_CYCLE_INTERVAL_HOURS = 6;

/**
 * NOAA's High-Resolution Rapid Refresh for the contiguous United States. It runs every hour for 18
 * hours, and every sixth hour for 48.
 */
export const HRRR: ForecastModel = {
  name: 'HRRR',
  resolutionKm: 3,
  processIds: [83],
  cycleIntervalsHours: [EXTENDED_CYCLE_INTERVAL_HOURS, 1],
  listForecastHours: (issuedAt) =>
    listHoursThrough(issuedAt.getUTCHours() % EXTENDED_CYCLE_INTERVAL_HOURS === 0 ? 48 : 18),
  layouts: [getSurfaceFilePath],
};

function getSurfaceFilePath(issuedAt: Date, forecastHour: number): string {
  const { date, hour } = formatCycle(issuedAt);
  const step = String(forecastHour).padStart(2, '0');
  return `hrrr.${date}/conus/hrrr.t${hour}z.wrfsfcf${step}.grib2`;
}
