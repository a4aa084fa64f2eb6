import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';
import type { Point } from './grid';

/** Returns seeded fractal noise of about -1 to 1, whose largest features span `wavelengthM`. */
export function createFractalNoise(
  seed: number,
  wavelengthM: number,
  octaveCount: number,
): (point: Point) => number {
  const sampleNoise = createNoise2D(randomLcg(seed));
  return (point) => {
    let sum = 0;
    let frequency = 1 / wavelengthM;
    let amplitude = 0.7;
    for (let octave = 0; octave < octaveCount; octave++) {
      sum += amplitude * sampleNoise(point[0] * frequency, point[1] * frequency);
      frequency *= 2.1;
      amplitude *= 0.55;
    }
    return sum;
  };
}
