import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  type Position,
} from '../geodesy';
import type { ElevationSample } from '../track';
import type { ElevationSource } from './elevationSource';

/** Bounds the tiles that one profile loads. */
export const MAX_PROFILE_LENGTH_M = 80_000;
const MAX_FINE_LENGTH_M = 10_000;
const MIN_SPACING_M = 10;

/**
 * Resolves with evenly spaced samples of the ground along `path`, from its first point to its last.
 * `altM` is NaN where there is no data.
 */
export async function loadGroundProfile(
  source: ElevationSource,
  path: Position[],
  maxStepCount: number,
): Promise<ElevationSample[]> {
  const legs = path.slice(1).map((end, index) => ({
    start: path[index]!,
    end,
    lengthM: calculateDistanceM(path[index]!, end),
  }));
  const lengthM = legs.reduce((sum, leg) => sum + leg.lengthM, 0);
  const stepCount = Math.max(1, Math.min(maxStepCount, Math.ceil(lengthM / MIN_SPACING_M)));
  const layer = lengthM <= MAX_FINE_LENGTH_M ? 'fineElevation' : 'coarseElevation';

  const samples: ElevationSample[] = [];
  let legIndex = 0;
  let legStartM = 0;
  for (let step = 0; step <= stepCount; step++) {
    const distanceM = (lengthM * step) / stepCount;
    while (legIndex < legs.length - 1 && distanceM > legStartM + legs[legIndex]!.lengthM) {
      legStartM += legs[legIndex]!.lengthM;
      legIndex += 1;
    }
    const { start, end } = legs[legIndex]!;
    const position = calculateDestination(
      start,
      distanceM - legStartM,
      calculateBearingDeg(start, end),
    );
    samples.push({ ...position, distanceM, altM: await source.loadElevationM(layer, position) });
  }
  return samples;
}
