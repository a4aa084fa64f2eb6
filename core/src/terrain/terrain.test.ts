import { describe, expect, it } from 'vitest';
import { formatTerrainFigures, loadGroundProfile, loadPointTerrain } from '.';
import { createSyntheticSource, getOffsetPosition, ORIGIN } from './__tests__/syntheticTerrain';

/** Rises 1 m in 2 toward the east, which is 26.6°. */
const westFacingSlope = createSyntheticSource((eastM) => 2000 + eastM / 2);

describe('a point', () => {
  it('has the elevation, slope and aspect of its plane', async () => {
    const terrain = await loadPointTerrain(westFacingSlope, getOffsetPosition(100, 0));

    expect(formatTerrainFigures(terrain, 'metric')).toEqual({
      Elevation: '2,050 m',
      Slope: '27°',
      Faces: 'W',
    });
  });

  it('has no aspect on level ground', async () => {
    const terrain = await loadPointTerrain(
      createSyntheticSource(() => 2000),
      ORIGIN,
    );

    expect(terrain.aspectDeg).toBeNull();
  });

  it('is unknown where there is no data', async () => {
    const terrain = await loadPointTerrain(
      createSyntheticSource(() => NaN),
      ORIGIN,
    );

    expect(formatTerrainFigures(terrain, 'metric')).toEqual({ Elevation: 'Unknown' });
  });
});

it('joins tiles into a grid with no seam', async () => {
  const geometry = { center: ORIGIN, cellSizeM: 10, radiusCellCount: 200 };

  const { elevationsM } = await westFacingSlope.loadGrid('fineElevation', geometry);

  const errorsM = elevationsM.map((elevationM, index) =>
    Math.abs(elevationM - (1000 + 5 * (index % 401))),
  );
  expect(errorsM.every((errorM) => errorM < 0.1)).toBe(true);
});

it('samples a profile along each leg of a path', async () => {
  const path = [ORIGIN, getOffsetPosition(200, 0), getOffsetPosition(200, 200)];

  const profile = await loadGroundProfile(westFacingSlope, path, 4);

  expect(profile.map(({ altM }) => Math.round(altM))).toEqual([2000, 2050, 2100, 2100, 2100]);
});
