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
  getFilePath(issuedAt, forecastHour) {
    const { date, hour } = formatCycle(issuedAt);
    const step = String(forecastHour).padStart(3, '0');
    return `gfs.${date}/${hour}/atmos/gfs.t${hour}z.pgrb2.0p25.f${step}`;
  },
};
