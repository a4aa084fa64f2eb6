import { millisecondsInHour } from 'date-fns/constants';
import { toRadians } from '../../geodesy';
import type { WeatherGrid, WeatherHour, WeatherSnapshot, Wind } from '../schemas';
import { mapVariables } from '../values';

/** 06:00 Mountain Daylight Time, an hour and a half before sunrise at POSITION. */
export const START_MS = Date.parse('2027-10-10T12:00:00Z');
export const POSITION = { lat: 45, lon: -110 };
const RUN = { model: 'GFS', issuedAt: '2027-10-10T06:00:00.000Z' };

export function getTimeMs(hourOffset: number): number {
  return START_MS + hourOffset * millisecondsInHour;
}

export function getTimestamp(hourOffset: number): string {
  return new Date(getTimeMs(hourOffset)).toISOString();
}

export function createHour(hourOffset: number, overrides: Partial<WeatherHour> = {}): WeatherHour {
  return {
    t: getTimestamp(hourOffset),
    windKph: 10,
    windDeg: 270,
    gustKph: 15,
    tempC: 5,
    humidity: 50,
    pressureMb: 1015,
    precipitationMmPerHour: 0,
    isSnow: false,
    cloudCover: 0,
    ...RUN,
    ...overrides,
  };
}

/** Returns a snapshot with 24 hours, in which `tempC` is the hour's offset. */
export function createSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  const { t, ...conditions } = createHour(0);
  return {
    ...POSITION,
    fetchedAt: t,
    ...conditions,
    sunrise: null,
    sunset: null,
    hourly: Array.from({ length: 24 }, (_, offset) => createHour(offset, { tempC: offset })),
    ...overrides,
  };
}

/** Returns a 3 × 3 grid centred on POSITION, with `hourlyWinds` at every node. */
export function createGrid(hourlyWinds: Wind[], overrides: Partial<WeatherGrid> = {}): WeatherGrid {
  const { spacingDeg = 0.05 } = overrides;
  const series = {
    ...mapVariables(() => hourlyWinds.map(() => null)),
    windEastKph: hourlyWinds.map(({ windKph, windDeg }) => -windKph * Math.sin(toRadians(windDeg))),
    windNorthKph: hourlyWinds.map(
      ({ windKph, windDeg }) => -windKph * Math.cos(toRadians(windDeg)),
    ),
  };
  return {
    fetchedAt: getTimestamp(0),
    startsAt: getTimestamp(0),
    west: POSITION.lon - spacingDeg,
    south: POSITION.lat - spacingDeg,
    spacingDeg,
    columnCount: 3,
    rowCount: 3,
    runs: [RUN],
    nodes: Array(9).fill({ runIndexes: hourlyWinds.map(() => 0), series }),
    ...overrides,
  };
}

export function repeatWind(windDeg: number, hourCount = 168): Wind[] {
  return Array(hourCount).fill({ windDeg, windKph: 10 });
}
