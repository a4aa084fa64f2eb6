import { describe, expect, it } from 'vitest';
import { estimateThermal, listScentRiskPeriods, listSunPeriods, loadThermalSite } from '.';
import { createSyntheticSource, ORIGIN } from '../terrain/__tests__/syntheticTerrain';

const HOUR_MS = 3_600_000;
/** Solar noon at 110° W on the September equinox, when the equation of time is +7.6 minutes. */
const NOON_MS = Date.parse('2027-09-23T19:12:24Z');
const DAY = { startMs: NOON_MS - 12 * HOUR_MS, endMs: NOON_MS + 12 * HOUR_MS };
const TAN_20_DEG = 0.364;
const GAME_FROM_WEST = 90;
const GAME_FROM_EAST = 270;
const GAME_FROM_NORTH = 180;

const loadSite = (getElevationM) => loadThermalSite(createSyntheticSource(getElevationM), ORIGIN);
const getHour = (hoursAfterNoon) => ({
  startMs: NOON_MS + hoursAfterNoon * HOUR_MS,
  endMs: NOON_MS + (hoursAfterNoon + 1) * HOUR_MS,
});

const westFacingSite = await loadSite((eastM) => 3000 + eastM * TAN_20_DEG);

describe('on a 20° west-facing slope at the equinox', () => {
  // The sun clears the slope at the hour angle atan(cos 45° / tan 20°) = 62.8°, which is 4.18 h.
  it('the sun arrives 4.2 hours before noon and leaves at sunset', () => {
    const [{ startMs, endMs }] = listSunPeriods(westFacingSite, DAY);

    expect(Math.abs((NOON_MS - startMs) / HOUR_MS - 4.18)).toBeLessThan(0.15);
    expect(Math.abs((endMs - NOON_MS) / HOUR_MS - 6)).toBeLessThan(0.15);
  });

  it.each([
    ['in shadow after sunrise', -5, 'draining'],
    ['just after the sun arrives', -4, 'draining'],
    ['at noon', 0, 'rising'],
    ['after sunset', 6.5, 'draining'],
  ])('the air %s (%d h after noon) is %s', (_description, hoursAfterNoon, expected) => {
    expect(estimateThermal(westFacingSite, getHour(hoursAfterNoon).startMs)).toBe(expected);
  });

  it.each([
    ['downhill at dawn', GAME_FROM_WEST, -6, true],
    ['downhill at noon', GAME_FROM_WEST, 0, false],
    ['uphill at noon', GAME_FROM_EAST, 0, true],
    ['along the slope at dawn', GAME_FROM_NORTH, -6, false],
  ])('scent risk for game %s', (_description, approachBearingDeg, hoursAfterNoon, hasRisk) => {
    const hour = getHour(hoursAfterNoon);

    expect(listScentRiskPeriods(westFacingSite, hour, approachBearingDeg)).toEqual(
      hasRisk ? [hour] : [],
    );
  });
});

it('finds no sun below a distant ridge that is higher than the noon sun', async () => {
  const site = await loadSite((eastM, northM) => (Math.hypot(eastM, northM) > 2000 ? 4500 : 2000));

  expect(listSunPeriods(site, DAY)).toEqual([]);
});

it('flags no hour on level ground', async () => {
  expect(listScentRiskPeriods(await loadSite(() => 2000), DAY, GAME_FROM_WEST)).toEqual([]);
});

it('has no site where there is no elevation data', async () => {
  expect(await loadSite(() => NaN)).toBeNull();
});
