import { calculateDistanceM, type Position } from '../geodesy';
import type { TrackPoint } from '../records';

/** About one sample for every two points of a phone's width. */
const MAX_SAMPLE_COUNT = 200;
const INTERVAL_COUNT = 50;

export interface ElevationSample extends Position {
  /** The distance along the track. */
  distanceM: number;
  altM: number;
}

/** Returns at most 200 samples that include the first, last, lowest and highest altitude. */
export function createElevationProfile(points: readonly TrackPoint[]): ElevationSample[] {
  return extendElevationProfile([], 0, points);
}

/** @param points starts with the last point that `profile` covers, at `startDistanceM`. */
export function extendElevationProfile(
  profile: readonly ElevationSample[],
  startDistanceM: number,
  points: readonly TrackPoint[],
): ElevationSample[] {
  const samples = [...profile];
  let distanceM = startDistanceM;
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous?.segmentIndex === point.segmentIndex) {
      distanceM += calculateDistanceM(previous, point);
    }
    const { lat, lon, altM } = point;
    const isNew = index > 0 || profile.length === 0;
    if (isNew && altM !== null) samples.push({ lat, lon, distanceM, altM });
  });
  return downsampleProfile(samples);
}

/** Reduces more than 200 samples to about 100: the extremes of 50 equal distance intervals. */
function downsampleProfile(samples: ElevationSample[]): ElevationSample[] {
  if (samples.length <= MAX_SAMPLE_COUNT) return samples;
  const [first, last] = [samples[0]!, samples.at(-1)!];
  const intervalM = Math.max(1, last.distanceM / INTERVAL_COUNT);

  const extremesByInterval = new Map<number, [lowest: ElevationSample, highest: ElevationSample]>();
  for (const sample of samples) {
    const intervalIndex = Math.floor(sample.distanceM / intervalM);
    const [lowest, highest] = extremesByInterval.get(intervalIndex) ?? [sample, sample];
    extremesByInterval.set(intervalIndex, [
      sample.altM < lowest.altM ? sample : lowest,
      sample.altM > highest.altM ? sample : highest,
    ]);
  }
  const keptSamples = new Set([first, last, ...[...extremesByInterval.values()].flat()]);
  return samples.filter((sample) => keptSamples.has(sample));
}
