import type { CompassSample, Vector3 } from '@sidehill/core/compass';
import { toRadians } from '@sidehill/core/geodesy';

/** The Earth's field in southern Montana, toward east, magnetic north and up. */
const EARTH_FIELD_UT = { x: 0, y: 19, z: -50 };
const EARTH_UP = { x: 0, y: 0, z: 1 };

export interface PhoneAttitude {
  magneticHeadingDeg: number;
  /** 0 lies flat and 90 stands upright. */
  pitchDeg?: number;
  /** The rotation about the phone's long axis. */
  rollDeg?: number;
}

/** Returns what the sensors of a phone held in `attitude` measure. */
export function createCompassSample(attitude: PhoneAttitude): CompassSample {
  return { up: toDeviceAxes(EARTH_UP, attitude), fieldUt: toDeviceAxes(EARTH_FIELD_UT, attitude) };
}

function toDeviceAxes(
  earthVector: Vector3,
  { magneticHeadingDeg, pitchDeg = 0, rollDeg = 0 }: PhoneAttitude,
): Vector3 {
  let { x, y, z } = earthVector;
  [x, y] = rotateInPlane(x, y, magneticHeadingDeg);
  [y, z] = rotateInPlane(y, z, -pitchDeg);
  [z, x] = rotateInPlane(z, x, -rollDeg);
  return { x, y, z };
}

function rotateInPlane(first: number, second: number, angleDeg: number): [number, number] {
  const [cos, sin] = [Math.cos(toRadians(angleDeg)), Math.sin(toRadians(angleDeg))];
  return [first * cos - second * sin, first * sin + second * cos];
}
