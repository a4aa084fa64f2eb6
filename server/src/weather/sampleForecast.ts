import { interpolateValues, type ModelRun, type WeatherValues } from '@sidehill/core/weather';
import { millisecondsInHour } from 'date-fns/constants';
import type { RunSeries } from './runSeries';

/** The longest step that a model publishes. A longer gap means that files are missing. */
const MAX_STEP_INTERVAL_MS = 3 * millisecondsInHour;

export interface ForecastSample {
  run: ModelRun;
  values: WeatherValues;
}

/** Returns the values at `timeMs` from the first of `candidates` that covers it, or null. */
export function sampleForecast(candidates: RunSeries[], timeMs: number): ForecastSample | null {
  for (const { run, steps } of candidates) {
    const values = interpolateSteps(steps, timeMs);
    if (values) return { run, values };
  }
  return null;
}

function interpolateSteps(steps: RunSeries['steps'], timeMs: number): WeatherValues | null {
  const nextIndex = steps.findIndex(({ validAtMs }) => validAtMs >= timeMs);
  const previous = steps[nextIndex - 1];
  const next = steps[nextIndex];
  if (next?.validAtMs === timeMs) return next.values;
  if (!previous || !next) return null;

  const intervalMs = next.validAtMs - previous.validAtMs;
  if (intervalMs > MAX_STEP_INTERVAL_MS) return null;
  const fraction = (timeMs - previous.validAtMs) / intervalMs;
  return interpolateValues([
    { values: previous.values, weight: 1 - fraction },
    { values: next.values, weight: fraction },
  ]);
}
