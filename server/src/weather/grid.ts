import {
  countGridNodes,
  FORECAST_HOUR_COUNT,
  getGridNodePosition,
  getHourStartMs,
  type GridLayout,
  type GridNode,
  listHourStartsMs,
  mapVariables,
  type ModelRun,
  roundOrNull,
  type WeatherGrid,
  type WeatherVariable,
} from '@sidehill/core/weather';
import type { Database } from '@sidehill/db/connection';
import { readRunSeries } from './runSeries';
import { type ForecastSample, sampleForecast } from './sampleForecast';

/** Digits beyond these would be noise, which does not compress. */
const DECIMAL_COUNTS: Record<WeatherVariable, number> = {
  windEastKph: 1,
  windNorthKph: 1,
  gustKph: 0,
  tempC: 1,
  humidity: 0,
  pressureMb: 1,
  precipitationMmPerHour: 1,
  snowFraction: 0,
  cloudCover: 0,
};

/** Returns null if no run covers any node of `layout` in the present hour. */
export async function readWeatherGrid(
  database: Database,
  layout: GridLayout,
  nowMs: number,
): Promise<WeatherGrid | null> {
  const positions = Array.from({ length: countGridNodes(layout) }, (_, nodeIndex) =>
    getGridNodePosition(layout, nodeIndex),
  );
  const hourStartsMs = listHourStartsMs(nowMs, FORECAST_HOUR_COUNT);
  const samplesByNode = (await readRunSeries(database, positions, nowMs)).map((candidates) =>
    hourStartsMs.map((hourStartMs) => sampleForecast(candidates, hourStartMs)),
  );
  if (samplesByNode.every(([presentSample]) => presentSample === null)) return null;

  const runs = [...new Set(samplesByNode.flat().flatMap((sample) => sample?.run ?? []))];
  return {
    fetchedAt: new Date(nowMs).toISOString(),
    startsAt: new Date(getHourStartMs(nowMs)).toISOString(),
    ...layout,
    runs,
    nodes: samplesByNode.map((samples) => toGridNode(samples, runs)),
  };
}

function toGridNode(samples: (ForecastSample | null)[], runs: ModelRun[]): GridNode {
  return {
    runIndexes: samples.map((sample) => sample && runs.indexOf(sample.run)),
    series: mapVariables((variable) =>
      samples.map(
        (sample) => sample && roundOrNull(sample.values[variable], DECIMAL_COUNTS[variable]),
      ),
    ),
  };
}
