import { calculateTurnDeg, normalizeBearingDeg, toDegrees } from '../geodesy';

/** Between these tilts, the pointing direction changes from the top edge to the rear camera. */
const MAX_FLAT_TILT_DEG = 45;
const MIN_RAISED_TILT_DEG = 75;
const SMOOTHING_WEIGHT = 0.3;

/** In device axes: x toward the right edge, y toward the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  /** Points away from the ground; any length. */
  up: Vector3;
  /** The magnetic field in microteslas. */
  fieldUt: Vector3;
}

/**
 * Returns where the top edge of a flat phone or the rear camera of a raised one points, relative
 * to magnetic north. Returns null for a zero vector, which iOS reports until it is calibrated.
 */
export function calculateMagneticHeadingDeg({ up, fieldUt }: CompassSample): number | null {
  const unitUp = normalizeVector(up);
  const east = normalizeVector(calculateCrossProduct(fieldUt, unitUp));
  const north = calculateCrossProduct(unitUp, east);

  const tiltDeg = toDegrees(Math.atan2(Math.hypot(up.x, up.y), up.z));
  const tiltRatio = (tiltDeg - MAX_FLAT_TILT_DEG) / (MIN_RAISED_TILT_DEG - MAX_FLAT_TILT_DEG);
  const cameraWeight = Math.min(1, Math.max(0, tiltRatio));
  const projectPointing = (axis: Vector3): number =>
    (1 - cameraWeight) * axis.y - cameraWeight * axis.z;

  const headingRad = Math.atan2(projectPointing(east), projectPointing(north));
  return Number.isNaN(headingRad) ? null : normalizeBearingDeg(toDegrees(headingRad));
}

/** Returns the next value of a low-pass filter that turns the short way across north. */
export function smoothHeadingDeg(previousDeg: number | null, measuredDeg: number): number {
  if (previousDeg === null) return measuredDeg;
  const turnDeg = calculateTurnDeg(previousDeg, measuredDeg);
  return normalizeBearingDeg(previousDeg + SMOOTHING_WEIGHT * turnDeg);
}

export function calculateMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

function normalizeVector(vector: Vector3): Vector3 {
  const magnitude = calculateMagnitude(vector);
  return { x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude };
}

function calculateCrossProduct(left: Vector3, right: Vector3): Vector3 {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}
