import type { LonLat } from '@sidehill/core/geodesy';
import { TILE_SIZE_PX } from '@sidehill/core/tiles';
import { coordAll } from '@turf/meta';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createFeature, createRectangle, createTestDirectory } from './__tests__/fixtures';
import {
  BOUNDS,
  FOREST_BOUNDS,
  getElevationM,
  HOLE_BOUNDS,
  PEAK_POSITION,
  writeRasters,
  writeVectorSources,
} from './__tests__/planeRegion';
import {
  queryPolygons,
  readColor,
  readElevationM,
  readFeatures,
  readMetadata,
  readTiles,
} from './__tests__/readTilesets';

const METERS_PER_DEGREE_LAT = 111_195;

const directory = createTestDirectory();
let mapDirectory: string;

beforeAll(async () => {
  const lake = createFeature(createRectangle(HOLE_BOUNDS), { name: 'Elk Lake' });
  mapDirectory = await directory.buildSources([
    ...writeRasters(directory, BOUNDS),
    ...writeVectorSources(directory),
    { type: 'water', path: directory.writeGeoJson([lake]), nameField: 'name' },
  ]);
});

/** Returns the largest difference that a renderer sees between adjacent pixels, also across tiles. */
async function measureLargestStepM(zoom: number) {
  const tiles = readTiles(mapDirectory, 'terrain', zoom);
  const images = await Promise.all(tiles.map(({ data }) => sharp(data).raw().toBuffer()));
  const getDrawnElevationM = (column: number, row: number) => {
    const image =
      images[
        tiles.findIndex(
          ({ x, y }) =>
            x === Math.floor(column / TILE_SIZE_PX) && y === Math.floor(row / TILE_SIZE_PX),
        )
      ];
    const index = (row % TILE_SIZE_PX) * TILE_SIZE_PX + (column % TILE_SIZE_PX);
    return image ? image.readUIntBE(3 * index, 3) / 256 - 32_768 : NaN;
  };
  let largestStepM = 0;
  for (const { x, y } of tiles) {
    for (let row = y * TILE_SIZE_PX; row < (y + 1) * TILE_SIZE_PX; row++) {
      for (let column = x * TILE_SIZE_PX; column < (x + 1) * TILE_SIZE_PX; column++) {
        const elevationM = getDrawnElevationM(column, row);
        const eastStepM = Math.abs(getDrawnElevationM(column + 1, row) - elevationM) || 0;
        const southStepM = Math.abs(getDrawnElevationM(column, row + 1) - elevationM) || 0;
        largestStepM = Math.max(largestStepM, eastStepM, southStepM);
      }
    }
  }
  return largestStepM;
}

describe('the raster tilesets', () => {
  it.each(['satellite', 'terrain'] as const)('give %s every zoom from 0', (name) => {
    const zooms = new Set(readTiles(mapDirectory, name).map(({ z }) => z));

    expect(zooms).toEqual(new Set(Array(14).keys()));
  });

  it('hold the elevation of the source', async () => {
    expect(Math.abs((await readElevationM(mapDirectory, [-110, 45])) - 2400)).toBeLessThan(1);
  });

  it.each([13, 10])('hold the color of the source at zoom %d', async (zoom) => {
    const expectedColor = [100, 120, 60, 255].map((value) => expect.closeTo(value, -1));

    expect(await readColor(mapDirectory, [-110, 45], zoom)).toEqual(expectedColor);
  });

  it.each<[string, LonLat]>([
    ['in a nodata hole', [-109.9969, 44.9979]],
    ['just outside the coverage', [-110.0061, 45]],
  ])('report no elevation %s', async (_, position) => {
    expect(await readElevationM(mapDirectory, position)).toBeNaN();
  });

  it.each([13, 12, 9])(
    'draw no cliff at a hole, coverage edge or tile edge at zoom %d',
    async (zoom) => {
      const pixelSizeM = 6.76 * 2 ** (13 - zoom);
      const sourceSlope = Math.hypot(0.13, 0.09);

      expect((await measureLargestStepM(zoom)) / pixelSizeM).toBeLessThan(3 * sourceSlope);
    },
  );
});

describe('the topo tileset', () => {
  const listContourElevations = (layer: 'contour_ft' | 'contour_m', zoom: number) => {
    const elevations = readFeatures(mapDirectory, layer, zoom).map(
      ({ properties }) => properties!.elevation as number,
    );
    return [...new Set(elevations)].toSorted((first, second) => first - second);
  };

  it.each([
    ['contour_ft', 14, 40],
    ['contour_ft', 13, 40],
    ['contour_ft', 12, 80],
    ['contour_ft', 10, 400],
    ['contour_m', 14, 10],
    ['contour_m', 11, 50],
  ] as const)('spaces %s at zoom %d by %d', (layer, zoom, expectedInterval) => {
    const [lowest, next] = listContourElevations(layer, zoom);

    expect(next! - lowest!).toBe(expectedInterval);
  });

  it('makes every 200 ft an index contour', () => {
    const indexContours = readFeatures(mapDirectory, 'contour_ft').filter(
      ({ properties }) => properties!.isIndex,
    );

    expect(new Set(indexContours.map(({ properties }) => properties!.elevation))).toEqual(
      new Set([7400, 7600, 7800, 8000, 8200, 8400]),
    );
  });

  it.each([14, 13])('draws each contour at its elevation at zoom %d', (zoom) => {
    const errorsM = readFeatures(mapDirectory, 'contour_ft', zoom).flatMap((feature) =>
      coordAll(feature).map((position) =>
        Math.abs(getElevationM(position as LonLat) - feature.properties!.elevation * 0.3048),
      ),
    );

    expect(errorsM.length).toBeGreaterThan(0);
    expect(Math.max(...errorsM)).toBeLessThan(1);
  });

  it.each([
    ['1 m inside the boundary', FOREST_BOUNDS[3], -1, ['usfs']],
    ['1 m outside the boundary', FOREST_BOUNDS[3], 1, []],
    ['1 m inside an inholding', HOLE_BOUNDS[3], -1, []],
    ['1 m outside an inholding', HOLE_BOUNDS[3], 1, ['usfs']],
  ])('tells the owner %s', (_, boundaryLat, offsetM, expectedClasses) => {
    const owners = queryPolygons(mapDirectory, 'land', [
      -109.996,
      boundaryLat + offsetM / METERS_PER_DEGREE_LAT,
    ]);

    expect(owners.map((owner) => owner.class)).toEqual(expectedClasses);
  });

  it.each<[string, LonLat]>([
    ['10 m inside a nodata hole', [-109.996, 44.9979]],
    ['10 m outside the coverage', [-110, 45.0041]],
    ['20 km outside the coverage', [-110, 45.18]],
  ])('masks the hillshade %s', (_, position) => {
    expect(queryPolygons(mapDirectory, 'elevation_mask', position)).toHaveLength(1);
  });

  it.each<[string, LonLat]>([
    ['10 m outside a nodata hole', [-109.996, 44.9981]],
    ['10 m inside the coverage', [-110, 45.0039]],
  ])('does not mask the hillshade %s', (_, position) => {
    expect(queryPolygons(mapDirectory, 'elevation_mask', position)).toEqual([]);
  });

  it('labels a lake that spans four tiles at one position', () => {
    const positions = readFeatures(mapDirectory, 'water_label').flatMap((label) => coordAll(label));

    expect(new Set(positions.map(String)).size).toBe(1);
  });

  it('shows a peak that two sources name once', () => {
    expect(readFeatures(mapDirectory, 'place')).toHaveLength(1);
  });

  it('gives a peak the highest elevation within 30 m', () => {
    const [peak] = readFeatures(mapDirectory, 'place');

    expect(peak!.properties!.elevationM - getElevationM(PEAK_POSITION)).toBeCloseTo(5, 0);
  });

  it('credits each publisher once', () => {
    expect(readMetadata(mapDirectory, 'topo').attribution).toBe('USGS, BLM');
  });
});
