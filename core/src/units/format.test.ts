import { expect, it } from 'vitest';
import {
  formatArea,
  formatBearing,
  formatByteCount,
  formatCardinalPoint,
  formatDistance,
  formatElevation,
  formatSpeed,
} from '.';

it.each([
  [457.2, 'imperial', '500 yd'],
  [1609.344, 'imperial', '1.00 mi'],
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1.00 km'],
  [1_234_000, 'metric', '1,234 km'],
])('formats a distance of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it.each([
  [3048, 'imperial', '10,000 ft'],
  [-86, 'metric', '-86 m'],
  [-0.1, 'metric', '0 m'],
])('formats an elevation of %d m in %s units as %s', (elevationM, units, expected) => {
  expect(formatElevation(elevationM, units)).toBe(expected);
});

it.each([
  [40_468.6, 'imperial', '10.0 acres'],
  [25_000, 'metric', '2.50 ha'],
])('formats an area of %d m² in %s units as %s', (areaM2, units, expected) => {
  expect(formatArea(areaM2, units)).toBe(expected);
});

it.each([
  [0.44704, 'imperial', '1.0 mph'],
  [1, 'metric', '3.6 km/h'],
])('formats a speed of %d m/s in %s units as %s', (speedMps, units, expected) => {
  expect(formatSpeed(speedMps, units)).toBe(expected);
});

it('rounds a bearing just below 360° to 0°', () => {
  expect(formatBearing(359.7)).toBe('0°');
});

it.each([
  [350, 'N'],
  [23, 'NE'],
  [-90, 'W'],
])('formats a bearing of %d° as the cardinal point %s', (bearingDeg, expected) => {
  expect(formatCardinalPoint(bearingDeg)).toBe(expected);
});

it.each([
  [420_000, '420 kB'],
  [12_340_000, '12.3 MB'],
  [4e9, '4.00 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
