import { normalizeBearingDeg } from '../geodesy';
import {
  KPH_PER_MPH,
  KPH_PER_MPS,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  METERS_PER_YARD,
  SQUARE_METERS_PER_ACRE,
  SQUARE_METERS_PER_HECTARE,
  type UnitSystem,
} from './conversions';

const CARDINAL_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** By decimal count. Creating a format costs far more than using one. */
const numberFormats: Intl.NumberFormat[] = [];

/** Returns `value` with `decimalCount` decimals and thousands separators. */
export function formatNumber(value: number, decimalCount = 0): string {
  // Adding 0 turns a rounded -0 into 0.
  const rounded = Number(value.toFixed(decimalCount)) + 0;
  numberFormats[decimalCount] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return numberFormats[decimalCount].format(rounded);
}

/** Returns a line-of-sight distance in yards or metres, as a rangefinder shows it. */
export function formatRange(rangeM: number, units: UnitSystem): string {
  return units === 'imperial'
    ? `${formatNumber(rangeM / METERS_PER_YARD)} yd`
    : `${formatNumber(rangeM)} m`;
}

/** Returns a route length in miles or kilometres. */
export function formatLength(lengthM: number, units: UnitSystem): string {
  const length = lengthM / (units === 'imperial' ? METERS_PER_MILE : 1000);
  return `${formatNumber(length, length < 100 ? 2 : 0)} ${units === 'imperial' ? 'mi' : 'km'}`;
}

/** Returns yards or metres below 1,000 of them, and miles or kilometres from there. */
export function formatDistance(distanceM: number, units: UnitSystem): string {
  const shortUnitM = units === 'imperial' ? METERS_PER_YARD : 1;
  return Math.round(distanceM / shortUnitM) < 1000
    ? formatRange(distanceM, units)
    : formatLength(distanceM, units);
}

/** Returns an elevation, a height difference or a GPS accuracy in feet or metres. */
export function formatElevation(elevationM: number, units: UnitSystem): string {
  return units === 'imperial'
    ? `${formatNumber(elevationM / METERS_PER_FOOT)} ft`
    : `${formatNumber(elevationM)} m`;
}

export function formatArea(areaM2: number, units: UnitSystem): string {
  const area = areaM2 / (units === 'imperial' ? SQUARE_METERS_PER_ACRE : SQUARE_METERS_PER_HECTARE);
  return `${formatNumber(area, area < 5 ? 2 : 1)} ${units === 'imperial' ? 'acres' : 'ha'}`;
}

export function formatSpeed(speedMps: number, units: UnitSystem): string {
  const speedKph = speedMps * KPH_PER_MPS;
  return units === 'imperial'
    ? `${formatNumber(speedKph / KPH_PER_MPH, 1)} mph`
    : `${formatNumber(speedKph, 1)} km/h`;
}

/** Returns whole degrees from 0° to 359°. */
export function formatBearing(bearingDeg: number): string {
  return `${normalizeBearingDeg(Math.round(bearingDeg))}°`;
}

/** Returns the nearest of the eight compass points. */
export function formatCardinalPoint(bearingDeg: number): string {
  const index = Math.round(normalizeBearingDeg(bearingDeg) / 45) % CARDINAL_POINTS.length;
  return CARDINAL_POINTS[index]!;
}

/** Returns a size in decimal units, as the phones' storage settings show it. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9, 2)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6, byteCount < 1e8 ? 1 : 0)} MB`;
  return `${formatNumber(byteCount / 1e3)} kB`;
}
