import { type ForecastModel, formatCycle, listHoursThrough } from './model';

const LAST_HOURLY_STEP = 120;
/** GFS runs to hour 384. This leaves seven days at the age of 12 hours, by when a run is replaced. */
const LAST_LOADED_STEP = 180;

/** NOAA's Global Forecast System on the 0.25° grid. */
export const GFS: ForecastModel = {
  name: 'GFS',
  resolutionKm: 28,
  // Hour 0 is an analysis, which has its own identifier.
  processIds: [81, 96],
  cycleIntervalsHours: [6],
  listForecastHours: () =>
    listHoursThrough(LAST_LOADED_STEP).filter((hour) => hour <= LAST_HOURLY_STEP || hour % 3 === 0),
  layouts: [getVersion16Path, getVersion17Path],
};

function getVersion16Path(issuedAt: Date, forecastHour: number): string {
  const { date, hour } = formatCycle(issuedAt);
  return `gfs.${date}/${hour}/atmos/gfs.t${hour}z.pgrb2.0p25.${formatStep(forecastHour)}`;
}

function getVersion17Path(issuedAt: Date, forecastHour: number): string {
  const { date, hour } = formatCycle(issuedAt);
  const directory = `gfs.${date}/${hour}/products/atmos/grib2/0p25`;
  return `${directory}/gfs.t${hour}z.pres_a.0p25.${formatStep(forecastHour)}.grib2`;
}

function formatStep(forecastHour: number): string {
  return `f${String(forecastHour).padStart(3, '0')}`;
}
