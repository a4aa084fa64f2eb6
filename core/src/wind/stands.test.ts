import { expect, it } from 'vitest';
import { POSITION } from '../weather/__tests__/fixtures';
import { createStand } from './__tests__/createStand';
import { findVisibleStand, isStand, listStandChoices } from './stands';

const NEAR_FLAG = createStand({ icon: 'flag' });
const DISTANT_STAND = createStand({ lat: 46 });

it('counts any marker with an approach bearing as a stand', () => {
  expect(isStand({ ...NEAR_FLAG, approachBearingDeg: 0 })).toBe(true);
});

it('offers stands before nearer markers of other kinds', () => {
  expect(listStandChoices([NEAR_FLAG, DISTANT_STAND], POSITION)).toEqual([
    DISTANT_STAND,
    NEAR_FLAG,
  ]);
});

it('finds no stand when the only one is outside the viewport', () => {
  const stand = findVisibleStand([NEAR_FLAG, DISTANT_STAND], [-111, 44.5, -109, 45.5], POSITION);

  expect(stand).toBeUndefined();
});
