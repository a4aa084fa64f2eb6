import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { findLayerProblems } from '@sidehill/dev/testing/nativeStyleSupport';
import { describe, expect, it } from 'vitest';
import {
  createSightLineLayers,
  createViewshedFeatures,
  createViewshedLayers,
  loadLineOfSight,
  loadViewshed,
} from '.';
import { toLonLat } from '../geodesy';
import {
  createSyntheticSource,
  getOffsetPosition,
  ORIGIN,
} from '../terrain/__tests__/syntheticTerrain';
import { THEME_COLORS } from '../theme';

/** A plain with a 20 m wall to the east, a 200 m plateau behind it, and a gap in the data to the north. */
const source = createSyntheticSource((eastM, northM) => {
  if (northM > 1000 && northM < 1200) return NaN;
  if (eastM > 2000) return 2200;
  return eastM > 500 && eastM < 550 ? 2020 : 2000;
});

async function getDrawnRole(eastM, northM, eyeHeightM = 1.7) {
  const { features } = createViewshedFeatures(await loadViewshed(source, ORIGIN, eyeHeightM));
  const point = toLonLat(getOffsetPosition(eastM, northM));
  const area = features.find(
    ({ geometry }) => geometry.type === 'MultiPolygon' && booleanPointInPolygon(point, geometry),
  );
  return area?.properties.role ?? 'hidden';
}

describe('a viewshed', () => {
  it.each([
    ['open ground', -2500, -500, 'visible'],
    ['ground behind a wall', 1000, 100, 'hidden'],
    ['a face that rises above the wall', 2010, 0, 'visible'],
    ['ground beyond 3 km', -2500, -2500, 'hidden'],
    ['a gap in the data', 0, 1100, 'unknown'],
    ['ground behind a gap in the data', 0, 2000, 'unknown'],
  ])('shows %s (%d m east, %d m north) as %s', async (_description, eastM, northM, expected) => {
    expect(await getDrawnRole(eastM, northM)).toBe(expected);
  });

  it('sees over the wall from a higher eye', async () => {
    expect(await getDrawnRole(1500, 0, 40)).toBe('visible');
  });

  it('is null for an observer with no elevation', async () => {
    expect(await loadViewshed(source, getOffsetPosition(0, 1100), 1.7)).toBeNull();
  });

  it('uses only layers that MapLibre Native supports', () => {
    const layers = [createViewshedLayers, createSightLineLayers].flatMap((createLayers) =>
      createLayers(THEME_COLORS.light),
    );

    expect(findLayerProblems(layers)).toEqual([]);
  });
});

describe('a line of sight', () => {
  const loadLine = (eastM, northM) =>
    loadLineOfSight(source, ORIGIN, getOffsetPosition(eastM, northM), 1.7);

  // With refraction, heights of 1.7 m and 1 m are intervisible up to 8.9 km on a level plain.
  it.each([
    ['within the horizon', -8000, 0, 'visible'],
    ["beyond the Earth's curve", -9800, 0, 'blocked'],
    ['across a gap in the data', 0, 2000, 'unknown'],
  ])('%s (%d m east, %d m north) is %s', async (_description, eastM, northM, expected) => {
    expect((await loadLine(eastM, northM)).status).toBe(expected);
  });

  it('names the first obstruction', async () => {
    const { obstruction } = await loadLine(1000, 0);

    expect(Math.abs(obstruction.distanceM - 500)).toBeLessThan(15);
  });
});
