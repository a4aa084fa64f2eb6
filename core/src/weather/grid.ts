import { millisecondsInHour } from 'date-fns/constants';
import type { Position } from '../geodesy';
import type { WeatherGrid, WeatherHour } from './schemas';
import {
  findSurroundingNodes,
  hasWind,
  interpolateValues,
  mapVariables,
  toConditions,
} from './values';

/** Returns the hour that starts at `hourStartMs`, or null if `grid` has none for `position`. */
export function interpolateGridHour(
  grid: WeatherGrid,
  { lat, lon }: Position,
  hourStartMs: number,
): WeatherHour | null {
  const hourIndex = (hourStartMs - Date.parse(grid.startsAt)) / millisecondsInHour;
  const samples = findSurroundingNodes(
    grid,
    (lon - grid.west) / grid.spacingDeg,
    (lat - grid.south) / grid.spacingDeg,
  ).map(({ column, row, weight }) => {
    const node = grid.nodes[row * grid.columnCount + column];
    return {
      weight,
      values: mapVariables((variable) => node?.series[variable][hourIndex] ?? NaN),
      run: grid.runs[node?.runIndexes[hourIndex] ?? -1],
    };
  });
  const values = interpolateValues(samples);
  const [nearest] = samples.sort((left, right) => right.weight - left.weight);
  if (!nearest?.run || !hasWind(values)) return null;
  return { t: new Date(hourStartMs).toISOString(), ...toConditions(values), ...nearest.run };
}
