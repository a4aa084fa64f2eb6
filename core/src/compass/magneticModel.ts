import geomagnetism from 'geomagnetism';
import type { Position } from '../geodesy';

const NANOTESLAS_PER_MICROTESLA = 1000;
/** The range of the Earth's field, used while the position is unknown. */
const MIN_EARTH_FIELD_UT = 22;
const MAX_EARTH_FIELD_UT = 67;
const MAX_FIELD_ERROR_RATIO = 0.2;

export interface MagneticModel {
  /** Positive east: true bearing = magnetic bearing + declination. */
  declinationDeg: number;
  /** The total field strength in microteslas. */
  strengthUt: number;
}

/**
 * Evaluates the World Magnetic Model. Past the model's end in November 2029 it extrapolates, since
 * the error grows slowly and the compass needs a value.
 */
export function calculateMagneticModel(
  { lat, lon }: Position,
  timeMs: number,
  altM = 0,
): MagneticModel {
  const { decl, f } = geomagnetism
    .model(new Date(timeMs), { allowOutOfBoundsModel: true })
    .point([lat, lon, altM / 1000]);
  return { declinationDeg: decl, strengthUt: f / NANOTESLAS_PER_MICROTESLA };
}

export function calculateDeclinationDeg(position: Position, timeMs: number): number {
  return calculateMagneticModel(position, timeMs).declinationDeg;
}

/** Returns whether nearby metal or an uncalibrated sensor makes `measuredUt` implausible. */
export function isFieldDisturbed(measuredUt: number, expectedUt: number | null): boolean {
  return expectedUt === null
    ? measuredUt < MIN_EARTH_FIELD_UT || measuredUt > MAX_EARTH_FIELD_UT
    : Math.abs(measuredUt / expectedUt - 1) > MAX_FIELD_ERROR_RATIO;
}
