import { type BoundingBox, type Position, toRadians } from '@sidehill/core/geodesy';
import {
  getHourStartMs,
  mapVariables,
  type WeatherValues,
  type Wind,
} from '@sidehill/core/weather';
import type { Queryable } from '@sidehill/db/connection';
import {
  type ForecastStep,
  pruneForecastRuns,
  storeForecastRun,
} from '@sidehill/db/forecasts/runs';
import { millisecondsInHour } from 'date-fns/constants';

/** Extends well past the demo region, so that wind arrows fill a zoomed-out map. */
export const DEMO_FORECAST_BOUNDS: BoundingBox = [-111.2, 44.2, -108.8, 45.8];
const SPACING_DEG = 0.1;
/** Two weeks, so that a dev server that is left running for days still has seven. */
const STEP_COUNT = 14 * 24;
const FRONT_PERIOD_HOURS = 84;

/** Stores a synthetic run that starts in the present hour, and prunes the previous one. */
export async function storeDemoForecast(database: Queryable, nowMs: number): Promise<void> {
  const issuedAtMs = getHourStartMs(nowMs);
  // The coarse resolution gives any real model that a developer imports precedence over this run.
  const run = { model: 'Synthetic demo data', resolutionKm: 100, issuedAt: new Date(issuedAtMs) };
  const forecastHours = Array.from({ length: STEP_COUNT }, (_, hour) => hour);
  const steps = generateSteps(DEMO_FORECAST_BOUNDS, SPACING_DEG, forecastHours, (position, hour) =>
    simulateWeather(position, issuedAtMs / millisecondsInHour + hour),
  );
  await storeForecastRun(database, run, steps);
  await pruneForecastRuns(database, nowMs);
}

/** Yields one step for each of `forecastHours`, on a geographic grid over the bounding box. */
export function* generateSteps(
  [west, south, east, north]: BoundingBox,
  spacingDeg: number,
  forecastHours: number[],
  getValues: (position: Position, forecastHour: number) => Partial<WeatherValues>,
): Generator<ForecastStep> {
  const grid = {
    projectionWkt: null,
    firstX: west,
    firstY: south,
    spacingX: spacingDeg,
    spacingY: spacingDeg,
    columnCount: Math.round((east - west) / spacingDeg) + 1,
    rowCount: Math.round((north - south) / spacingDeg) + 1,
  };
  const positions = Array.from({ length: grid.columnCount * grid.rowCount }, (_, index) => ({
    lat: south + Math.floor(index / grid.columnCount) * spacingDeg,
    lon: west + (index % grid.columnCount) * spacingDeg,
  }));
  for (const forecastHour of forecastHours) {
    const nodes = positions.map((position) => getValues(position, forecastHour));
    const fields = mapVariables(
      (variable) => new Float32Array(nodes.map((values) => values[variable] ?? NaN)),
    );
    yield { forecastHour, grid, fields };
  }
}

export function toWindComponents({
  windKph,
  windDeg,
}: Wind): Pick<WeatherValues, 'windEastKph' | 'windNorthKph'> {
  return {
    windEastKph: -windKph * Math.sin(toRadians(windDeg)),
    windNorthKph: -windKph * Math.cos(toRadians(windDeg)),
  };
}

/** Returns mountain autumn weather: a daily cycle, and a cold front from the west every 84 hours. */
function simulateWeather({ lat, lon }: Position, epochHour: number): WeatherValues {
  const frontPhaseRad = (2 * Math.PI * (epochHour - 2 * lon)) / FRONT_PERIOD_HOURS;
  // From 0 between fronts to 1 as a front passes.
  const storminess = ((1 + Math.cos(frontPhaseRad)) / 2) ** 3;
  // From -1 in the warm air ahead of a front to 1 in the cold air behind it.
  const coldness = Math.sin(frontPhaseRad);
  // From -1 at 03:00 solar time to 1 at 15:00.
  const heating = Math.cos((2 * Math.PI * (epochHour + lon / 15 - 15)) / 24);
  const terrainEffect = Math.sin(lat * 14) * Math.cos(lon * 11);

  const windKph = (9 + 5 * heating + 19 * storminess) * (1 + 0.15 * terrainEffect);
  const windDeg = 275 + 80 * coldness - 20 * heating + 20 * terrainEffect;
  const tempC = 3 + 7 * heating * (1 - 0.6 * storminess) - 5 * coldness + terrainEffect;
  return {
    ...toWindComponents({ windKph, windDeg }),
    gustKph: windKph * 1.5 + 2,
    tempC,
    humidity: 50 - 15 * heating + 33 * storminess,
    pressureMb: 1016 - 9 * Math.cos(frontPhaseRad),
    precipitationMmPerHour: Math.max(0, 6 * (storminess - 0.85)),
    snowFraction: tempC < 1 ? 1 : 0,
    cloudCover: Math.min(100, 5 + 130 * storminess),
  };
}
