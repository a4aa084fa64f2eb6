/** The expected times are from PyEphem 4.1.4. */
import { expect, it } from 'vitest';
import { calculateMoonPhase, calculateMoonTimes } from './moon';
import {
  calculateShootingLight,
  DEFAULT_SHOOTING_LIGHT_OFFSETS,
  listShootingLight,
} from './shootingLight';
import { calculateSunTimes } from './sun';

const BOZEMAN = { lat: 45.68, lon: -111.04 };
const UTQIAGVIK = { lat: 71.29, lon: -156.79 };

/** Matches a time within 50 s of `timestamp`. */
function matchTime(timestamp: string) {
  return expect.closeTo(Date.parse(timestamp), -5);
}

function createRange(start: string, end: string) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

it("returns the same day's sunrise and sunset after midnight UTC", () => {
  expect(calculateSunTimes(BOZEMAN, Date.parse('2027-09-05T03:00Z'))).toMatchObject({
    sunriseMs: matchTime('2027-09-04T12:48:56Z'),
    sunsetMs: matchTime('2027-09-05T01:56:33Z'),
  });
});

it('applies each offset to its end of shooting light', () => {
  const sunTimes = calculateSunTimes(BOZEMAN, Date.parse('2027-09-04T18:00Z'));

  const light = calculateShootingLight(sunTimes, {
    beforeSunriseMinutes: 30,
    afterSunsetMinutes: -10,
  });

  expect(light).toEqual({
    startMs: matchTime('2027-09-04T12:18:56Z'),
    endMs: matchTime('2027-09-05T01:46:33Z'),
  });
});

it('lists the shooting light of each day that overlaps a period', () => {
  const period = createRange('2027-09-04T18:00Z', '2027-09-07T18:00Z');

  expect(listShootingLight(BOZEMAN, period, DEFAULT_SHOOTING_LIGHT_OFFSETS)).toHaveLength(4);
});

it('has no shooting light in polar night', () => {
  const period = createRange('2027-12-21T00:00Z', '2027-12-23T00:00Z');

  expect(listShootingLight(UTQIAGVIK, period, DEFAULT_SHOOTING_LIGHT_OFFSETS)).toEqual([]);
});

it('has 24 hours of shooting light under the midnight sun', () => {
  const sunTimes = calculateSunTimes(UTQIAGVIK, Date.parse('2027-06-21T20:00Z'));

  const { startMs, endMs } = calculateShootingLight(sunTimes, DEFAULT_SHOOTING_LIGHT_OFFSETS)!;

  expect(endMs - startMs).toBe(24 * 3_600_000);
});

it('returns null for a day without a moonrise', () => {
  const day = createRange('2027-11-20T06:00Z', '2027-11-21T06:00Z');

  expect(calculateMoonTimes({ lat: 28.44, lon: -99.24 }, day)).toEqual({
    moonriseMs: null,
    moonsetMs: matchTime('2027-11-20T18:50:00Z'),
  });
});

it.each([
  ['2027-10-15T18:00Z', 'Full moon'],
  ['2027-10-29T17:00Z', 'New moon'],
  ['2027-10-10T18:00Z', 'Waxing gibbous'],
  ['2027-10-25T20:00Z', 'Waning crescent'],
])('names the phase at %s "%s"', (timestamp, expectedName) => {
  expect(calculateMoonPhase(Date.parse(timestamp)).name).toBe(expectedName);
});
