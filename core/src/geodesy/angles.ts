export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent of `angleDeg` in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn from `fromDeg` to `toDeg` in [-180, 180), positive clockwise. */
export function calculateTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearingDeg(toDeg - fromDeg + 180) - 180;
}

/** Returns the equivalent of `lon` in [-180, 180]. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : calculateTurnDeg(0, lon);
}
