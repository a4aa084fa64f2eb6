import { normalizeBearingDeg, toDegrees } from '../geodesy';
import { type Conditions, WEATHER_VARIABLES, type WeatherVariable } from './schemas';

/** A missing value is NaN, which carries through interpolation. */
export type WeatherValues = Record<WeatherVariable, number>;

export interface WeightedValues {
  values: WeatherValues;
  weight: number;
}

export interface WeightedNode {
  column: number;
  row: number;
  weight: number;
}

/** Returns the record of `getValue`'s result for each variable. */
export function mapVariables<Value>(
  getValue: (variable: WeatherVariable, variableIndex: number) => Value,
): Record<WeatherVariable, Value> {
  const record = {} as Record<WeatherVariable, Value>;
  WEATHER_VARIABLES.forEach((variable, index) => (record[variable] = getValue(variable, index)));
  return record;
}

/** Returns the weighted sum of `samples`, whose weights must add up to 1. */
export function interpolateValues(samples: WeightedValues[]): WeatherValues {
  return mapVariables((variable) =>
    samples.reduce((sum, { values, weight }) => sum + values[variable] * weight, 0),
  );
}

/**
 * Returns the nodes with a positive bilinear weight at the fractional `column` and `row`, or no
 * nodes if that point is outside the grid.
 */
export function findSurroundingNodes(
  grid: { columnCount: number; rowCount: number },
  column: number,
  row: number,
): WeightedNode[] {
  return findAxisWeights(row, grid.rowCount).flatMap((y) =>
    findAxisWeights(column, grid.columnCount).map((x) => ({
      column: x.index,
      row: y.index,
      weight: x.weight * y.weight,
    })),
  );
}

function findAxisWeights(offset: number, nodeCount: number): { index: number; weight: number }[] {
  // Rounding keeps floating-point error from moving a point on the edge outside the grid.
  const roundedOffset = roundToDecimals(offset, 6);
  const isInside = roundedOffset >= 0 && roundedOffset <= nodeCount - 1;
  if (!isInside) return [];
  const index = Math.floor(roundedOffset);
  const fraction = roundedOffset - index;
  return [
    { index, weight: 1 - fraction },
    { index: index + 1, weight: fraction },
  ].filter(({ weight }) => weight > 0);
}

export function hasWind({ windEastKph, windNorthKph }: WeatherValues): boolean {
  return !Number.isNaN(windEastKph) && !Number.isNaN(windNorthKph);
}

/** `values` must have wind. */
export function toConditions(values: WeatherValues): Conditions {
  const windKph = Math.hypot(values.windEastKph, values.windNorthKph);
  const windDeg = toDegrees(Math.atan2(-values.windEastKph, -values.windNorthKph));
  return {
    windKph: roundToDecimals(windKph, 1),
    windDeg: normalizeBearingDeg(Math.round(windDeg)),
    // Models diagnose the gust separately, and it can come out below the mean wind.
    gustKph: roundOrNull(Math.max(values.gustKph, windKph), 1),
    tempC: roundOrNull(values.tempC, 1),
    humidity: roundOrNull(values.humidity, 0),
    pressureMb: roundOrNull(values.pressureMb, 1),
    precipitationMmPerHour: roundOrNull(values.precipitationMmPerHour, 2),
    isSnow: values.snowFraction >= 0.5,
    cloudCover: roundOrNull(values.cloudCover, 0),
  };
}

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
}

/** Returns null for NaN. */
export function roundOrNull(value: number, decimalCount: number): number | null {
  return Number.isNaN(value) ? null : roundToDecimals(value, decimalCount);
}
