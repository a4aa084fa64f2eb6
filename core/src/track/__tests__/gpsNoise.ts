import { randomLcg, randomNormal } from 'd3-random';
import { calculateDestination } from '../../geodesy';
import type { GpsFix } from '../fixFilter';

const HORIZONTAL_DEVIATION_M = 3;
const VERTICAL_DEVIATION_M = 5;
const SPEED_DEVIATION_MPS = 0.2;
/** A correlation time of 60 s at a fix every 5 s. */
const CORRELATION = Math.exp(-5 / 60);

/** Adds seeded errors: slowly drifting for position and altitude, independent for speed. */
export function addGpsNoise(fixes: GpsFix[], seed: number): GpsFix[] {
  const sampleNormal = randomNormal.source(randomLcg(seed))();

  function createDrift(deviationM: number): () => number {
    let error = sampleNormal();
    return () => {
      error = CORRELATION * error + Math.sqrt(1 - CORRELATION ** 2) * sampleNormal();
      return error * deviationM;
    };
  }

  const sampleNorthM = createDrift(HORIZONTAL_DEVIATION_M);
  const sampleEastM = createDrift(HORIZONTAL_DEVIATION_M);
  const sampleUpM = createDrift(VERTICAL_DEVIATION_M);
  return fixes.map((fix) => ({
    ...fix,
    ...calculateDestination(calculateDestination(fix, sampleNorthM(), 0), sampleEastM(), 90),
    altM: fix.altM! + sampleUpM(),
    speedMps: Math.abs(fix.speedMps! + SPEED_DEVIATION_MPS * sampleNormal()),
  }));
}
