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
  const previousStep = steps[nextIndex - 1];
  const nextStep = steps[nextIndex];
  if (nextStep?.validAtMs === timeMs) return nextStep.values;
  if (!previousStep || !nextStep) return null;

  const intervalMs = nextStep.validAtMs - previousStep.validAtMs;
  if (intervalMs > MAX_STEP_INTERVAL_MS) return null;
  const fraction = (timeMs - previousStep.validAtMs) / intervalMs;
  return interpolateValues([
    { values: previousStep.values, weight: 1 - fraction },
    { values: nextStep.values, weight: fraction },
  ]);
}
