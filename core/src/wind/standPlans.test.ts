import { expect, it } from 'vitest';
import { DEFAULT_SHOOTING_LIGHT_OFFSETS } from '../daylight';
import type { Marker } from '../records';
import { createGrid, getTimeMs, repeatWind } from '../weather/__tests__/fixtures';
import { createStand } from './__tests__/createStand';
import { createStandPlan, rankStandPlans, type SitName } from './standPlans';

/** North wind until noon on the first day, then south wind. */
const GRID = createGrid([...repeatWind(0, 6), ...repeatWind(180, 162)]);
const NORTH_STAND = createStand({ name: 'North', approachBearingDeg: 180 });
const SOUTH_STAND = createStand({ name: 'South', approachBearingDeg: 0 });

function planStand(stand: Marker, hourOffset = 0) {
  return createStandPlan(stand, {
    stored: { snapshots: [], grids: [GRID] },
    offsets: DEFAULT_SHOOTING_LIGHT_OFFSETS,
    nowMs: getTimeMs(hourOffset),
  });
}

function rankNames(stands: Marker[], sitName: SitName, hourOffset = 0) {
  const plans = stands.map((stand) => planStand(stand, hourOffset));
  return rankStandPlans(plans, sitName).map(({ stand }) => stand.name);
}

it('plans from the present hour to 72 hours ahead', () => {
  const { hours } = planStand(NORTH_STAND, 0.5);

  expect([hours[0]?.startMs, hours.at(-1)?.startMs]).toEqual([getTimeMs(0), getTimeMs(72)]);
});

it('ranks the morning and the evening separately', () => {
  expect(rankNames([SOUTH_STAND, NORTH_STAND], 'morning')).toEqual(['North', 'South']);
  expect(rankNames([NORTH_STAND, SOUTH_STAND], 'evening')).toEqual(['South', 'North']);
});

it("ranks tomorrow's morning once today's has ended", () => {
  expect(rankNames([NORTH_STAND, SOUTH_STAND], 'morning', 5)).toEqual(['South', 'North']);
});

it('breaks a tie by how close the wind is to ideal', () => {
  const obliqueStand = createStand({ name: 'Aspen', approachBearingDeg: 220 });

  expect(rankNames([obliqueStand, NORTH_STAND], 'morning')).toEqual(['North', 'Aspen']);
});

it('ranks stands without a direction or a forecast last', () => {
  const stands = [
    createStand({ name: 'A without direction' }),
    createStand({ name: 'B without forecast', lat: 30, approachBearingDeg: 180 }),
    SOUTH_STAND,
  ];

  expect(rankNames(stands, 'morning')[0]).toBe('South');
});
