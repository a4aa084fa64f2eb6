import {
  calculateBearingDeg,
  calculateDistanceM,
  calculateTurnDeg,
  type Position,
} from '../geodesy';

const ARRIVAL_DISTANCE_M = 10;
const MAX_DEVIATION_DEG = 10;

/** The line to follow. A heading lock is a copy of it that no longer moves. */
export interface BearingLine {
  origin: Position;
  destination: Position;
}

export interface Guidance {
  line: BearingLine;
  /** The true bearing of `line`. */
  bearingDeg: number;
  /** From the user to the target, with or without a lock. */
  distanceM: number;
  hasArrived: boolean;
}

export interface Deviation {
  /** Positive when the user points to the right of the bearing. */
  deviationDeg: number;
  isOffCourse: boolean;
}

export function calculateGuidance(
  position: Position,
  target: Position,
  lockedLine: BearingLine | null,
): Guidance {
  const line = lockedLine ?? { origin: position, destination: target };
  const distanceM = calculateDistanceM(position, target);
  return {
    line,
    bearingDeg: calculateBearingDeg(line.origin, line.destination),
    distanceM,
    hasArrived: distanceM < ARRIVAL_DISTANCE_M,
  };
}

/** Compares whole degrees, so that `isOffCourse` agrees with the figures on screen. */
export function calculateDeviation(bearingDeg: number, headingDeg: number): Deviation {
  const deviationDeg = calculateTurnDeg(Math.round(bearingDeg), Math.round(headingDeg));
  return { deviationDeg, isOffCourse: Math.abs(deviationDeg) > MAX_DEVIATION_DEG };
}

/** Returns the turn that corrects the deviation, such as "Turn 12° left". */
export function describeDeviation({ deviationDeg }: Deviation): string {
  if (deviationDeg === 0) return 'On course';
  return `Turn ${Math.abs(deviationDeg)}° ${deviationDeg > 0 ? 'left' : 'right'}`;
}
