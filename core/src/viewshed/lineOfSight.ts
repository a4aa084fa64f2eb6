import { calculateDistanceM, type Position } from '../geodesy';
import {
  CURVATURE_DROP_PER_M2,
  type ElevationSource,
  loadGroundProfile,
  MAX_PROFILE_LENGTH_M,
} from '../terrain';
import type { ElevationSample } from '../track';
import { TARGET_HEIGHT_M } from './viewshed';

const MAX_STEP_COUNT = 1000;

export type LineOfSight = { distanceM: number } & (
  { status: 'visible' | 'unknown' } | { status: 'blocked'; obstruction: ElevationSample }
);

export async function loadLineOfSight(
  source: ElevationSource,
  observer: Position,
  target: Position,
  eyeHeightM: number,
): Promise<LineOfSight> {
  const distanceM = calculateDistanceM(observer, target);
  if (distanceM > MAX_PROFILE_LENGTH_M) return { status: 'unknown', distanceM };
  return calculateLineOfSight(
    await loadGroundProfile(source, [observer, target], MAX_STEP_COUNT),
    eyeHeightM,
  );
}

/** Returns whether the end of a straight `profile` is visible from `eyeHeightM` above its start. */
function calculateLineOfSight(profile: ElevationSample[], eyeHeightM: number): LineOfSight {
  const eyeElevationM = profile[0]!.altM + eyeHeightM;
  const getHeightM = ({ altM, distanceM }: ElevationSample): number =>
    altM - eyeElevationM - CURVATURE_DROP_PER_M2 * distanceM ** 2;
  const target = profile.at(-1)!;
  const { distanceM } = target;
  const sightGradient = (getHeightM(target) + TARGET_HEIGHT_M) / distanceM;

  const obstruction = profile.find(
    (sample) => getHeightM(sample) > sightGradient * sample.distanceM,
  );
  if (obstruction) return { status: 'blocked', distanceM, obstruction };
  return {
    status: profile.some(({ altM }) => Number.isNaN(altM)) ? 'unknown' : 'visible',
    distanceM,
  };
}
