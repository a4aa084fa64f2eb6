import { readFileSync } from 'node:fs';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import { calculateMoonPhase, calculateMoonTimes } from './moon';
import { calculateSunTimes } from './sun';

interface ReferenceCase {
  name: string;
  lat: number;
  lon: number;
  day_start: string;
  day_hours: number;
  sun_state: 'rises_and_sets' | 'always_up' | 'always_down';
  sunrise: string | null;
  solar_noon: string;
  sunset: string | null;
  moonrise: string | null;
  moonset: string | null;
  /** Noon in the location's time zone. */
  illumination_time: string;
  moon_illumination: number;
}

const cases: ReferenceCase[] = hasReferenceData
  ? JSON.parse(readFileSync(getReferencePath('vectors/sun-moon.json'), 'utf8')).cases
  : [];

function expectTime(actualMs: number | null, expected: string | null, toleranceSec: number) {
  if (expected === null) expect(actualMs).toBeNull();
  else expect(Math.abs(actualMs! - Date.parse(expected))).toBeLessThan(toleranceSec * 1000);
}

describe.skipIf(!hasReferenceData)('PyEphem vectors', () => {
  it.each(cases)('matches the sun for $name', (expected) => {
    const toleranceSec = expected.lat > 60 ? 300 : 60;

    const sun = calculateSunTimes(expected, Date.parse(expected.illumination_time));

    expectTime(sun.sunriseMs, expected.sunrise, toleranceSec);
    expectTime(sun.solarNoonMs, expected.solar_noon, toleranceSec);
    expectTime(sun.sunsetMs, expected.sunset, toleranceSec);
    expect(sun.isPolarNight).toBe(expected.sun_state === 'always_down');
  });

  it.each(cases)('matches the moon for $name', (expected) => {
    const toleranceSec = expected.lat > 60 ? 300 : 120;
    const startMs = Date.parse(expected.day_start);
    const day = { startMs, endMs: startMs + expected.day_hours * 3_600_000 };

    const moon = calculateMoonTimes(expected, day);
    const phase = calculateMoonPhase(Date.parse(expected.illumination_time));

    expectTime(moon.moonriseMs, expected.moonrise, toleranceSec);
    expectTime(moon.moonsetMs, expected.moonset, toleranceSec);
    expect(Math.abs(phase.illuminatedFraction - expected.moon_illumination)).toBeLessThan(0.01);
  });
});
