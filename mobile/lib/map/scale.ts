import { EARTH_RADIUS_M, toRadians } from '@sidehill/core/geodesy';
import { TILE_SIZE_PX } from '@sidehill/core/tiles';
import {
  formatNumber,
  METERS_PER_MILE,
  METERS_PER_YARD,
  type UnitSystem,
} from '@sidehill/core/units';

const SCALE_UNITS = {
  imperial: {
    short: { symbol: 'yd', lengthM: METERS_PER_YARD },
    long: { symbol: 'mi', lengthM: METERS_PER_MILE },
  },
  metric: { short: { symbol: 'm', lengthM: 1 }, long: { symbol: 'km', lengthM: 1000 } },
};

/** Returns the ground length of one screen point. */
export function calculateMetersPerPoint(zoom: number, lat: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) / (TILE_SIZE_PX * 2 ** zoom);
}

/** Returns the longest distance of 1, 2 or 5 × 10ⁿ units that is at most `maxLengthM`. */
export function chooseScaleDistance(
  maxLengthM: number,
  units: UnitSystem,
): { lengthM: number; label: string } {
  const { short, long } = SCALE_UNITS[units];
  const unit = maxLengthM < long.lengthM ? short : long;
  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { lengthM: value * unit.lengthM, label: `${formatNumber(value)} ${unit.symbol}` };
}
