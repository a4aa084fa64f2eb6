import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import path from 'node:path';
import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import { TILE_SIZE_PX } from '@sidehill/core/tiles';
import { coordAll } from '@turf/meta';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  BUILD_TIMEOUT_MS,
  createFeature,
  createRectangle,
  createTestDirectory,
} from './__tests__/fixtures';
import {
  hashTiles,
  queryPolygons,
  readColor,
  readElevationM,
  readFeatures,
  readMetadata,
  readTiles,
} from './__tests__/readTilesets';
import { openWorkspace } from './build/workspace';
import { buildMap, type BuildProgress } from './buildMap';
import type { Manifest } from './manifest';

const { buildSources, getPath, writeFile, writeGeoJson, writeManifest, writeRaster } =
  createTestDirectory();

/** Contains a corner at which four zoom 13 tiles meet, inside HOLE_BOUNDS. */
const BOUNDS: BoundingBox = [-110.006, 44.988, -109.986, 45.004];
const HOLE_BOUNDS: BoundingBox = [-109.997, 44.994, -109.993, 44.998];
const DISTANT_BOUNDS: BoundingBox = [-70.01, 45.01, -70.008, 45.012];
const FOREST_BOUNDS: BoundingBox = [-110.004, 44.99, -109.988, 45.002];
const PEAK_POSITION: LonLat = [-110.002, 45.001];
const METERS_PER_DEGREE_LAT = 111_195;

/** A plane that rises 0.13 m a metre eastward and 0.09 m a metre northward. */
function getElevationM([lon, lat]: LonLat) {
  return 2400 + (lon + 110) * 10_000 + (lat - 45) * 10_000;
}

function isInHole([lon, lat]: LonLat) {
  const [west, south, east, north] = HOLE_BOUNDS;
  return lon > west && lon < east && lat > south && lat < north;
}

function writeRasters(bounds: BoundingBox) {
  const grid = { bounds, pixelSizeDeg: 0.0001 };
  const getSample = (position: LonLat) => Math.round(getElevationM(position));
  return [
    writeRaster({
      ...grid,
      type: 'elevation',
      getSamples: (position) => [isInHole(position) ? -9999 : getSample(position)],
    }),
    writeRaster({
      ...grid,
      type: 'imagery',
      getSamples: (position) => [(getSample(position) - 2200) / 2, 120, 60],
    }),
  ].map((source) => ({ ...source, attribution: 'USGS' }));
}

function writeVectorSources(): Manifest['sources'] {
  const rings = [FOREST_BOUNDS, HOLE_BOUNDS].flatMap(
    (bounds) => createRectangle(bounds).coordinates,
  );
  const writePeak = (coordinates: LonLat) =>
    writeGeoJson([createFeature({ type: 'Point', coordinates }, { name: 'Crown Butte' })]);
  return [
    {
      type: 'land',
      path: writeGeoJson([createFeature({ type: 'Polygon', coordinates: rings })]),
      class: 'usfs',
      attribution: 'BLM, USGS',
    },
    { type: 'places', path: writePeak(PEAK_POSITION), class: 'peak', nameField: 'name' },
    { type: 'places', path: writePeak([-110.0025, 45.001]), class: 'peak', nameField: 'name' },
  ];
}

let vectorSources: Manifest['sources'];
let manifestPath: string;
let mapDirectory: string;

beforeAll(async () => {
  vectorSources = writeVectorSources();
  manifestPath = writeManifest([...writeRasters(BOUNDS), ...vectorSources]);
  mapDirectory = getPath('map');
  await buildMap({ manifestPaths: [manifestPath], outputDirectory: mapDirectory });
});

function copyMap() {
  const outputDirectory = getPath(randomUUID());
  cpSync(mapDirectory, outputDirectory, { recursive: true });
  return outputDirectory;
}

/** Returns the number of tiles or files that each stage processed. */
async function countBuildWork(manifestPaths: string[], outputDirectory: string) {
  const counts: Partial<Record<BuildProgress['stage'], number>> = {};
  await buildMap({
    manifestPaths,
    outputDirectory,
    onProgress: ({ stage, totalCount }) => (counts[stage] = totalCount),
  });
  return counts;
}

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

describe('buildMap', { timeout: BUILD_TIMEOUT_MS }, () => {
  it('gives the same tiles for a source that is cut into four files', async () => {
    const [west, south, east, north] = BOUNDS;
    const [cutLon, cutLat] = [-109.9993, 44.9971];
    const quarters: BoundingBox[] = [
      [cutLon, south, east, cutLat],
      [west, cutLat, cutLon, north],
      [cutLon, cutLat, east, north],
      [west, south, cutLon, cutLat],
    ];

    const outputDirectory = await buildSources([
      ...quarters.flatMap(writeRasters),
      ...vectorSources,
    ]);

    expect(hashTiles(outputDirectory)).toEqual(hashTiles(mapDirectory));
  });

  it('replaces no tileset when the sources are unchanged', async () => {
    expect(await buildMap({ manifestPaths: [manifestPath], outputDirectory: copyMap() })).toEqual(
      [],
    );
  });

  it('renders only the tiles of a distant area that is added', async () => {
    const [, imagery] = writeRasters(DISTANT_BOUNDS);
    const distantManifestPath = writeManifest([imagery!]);

    const counts = await countBuildWork([manifestPath, distantManifestPath], copyMap());

    expect(counts).toEqual(await countBuildWork([distantManifestPath], getPath('distant')));
  });

  it('removes the features of a source that is no longer listed', async () => {
    const outputDirectory = copyMap();
    const lakes = writeGeoJson(
      [BOUNDS, DISTANT_BOUNDS].map((bounds) => createFeature(createRectangle(bounds))),
    );
    await buildMap({
      manifestPaths: [manifestPath, writeManifest([{ type: 'water', path: lakes }])],
      outputDirectory,
    });

    await buildMap({ manifestPaths: [manifestPath], outputDirectory });

    expect(hashTiles(outputDirectory)).toEqual(hashTiles(mapDirectory));
  });

  it('leaves every served tileset intact when the last one fails', async () => {
    const outputDirectory = copyMap();
    const lakes = writeGeoJson([createFeature(createRectangle(BOUNDS))]);
    const corruptImagery = writeRaster({
      type: 'imagery',
      bounds: DISTANT_BOUNDS,
      pixelSizeDeg: 0.0001,
      getSamples: () => [1, 2, 3],
      metadata: { Compression: 8 },
    });
    const manifestPaths = [
      manifestPath,
      writeManifest([{ type: 'water', path: lakes }, corruptImagery]),
    ];

    await expect(buildMap({ manifestPaths, outputDirectory })).rejects.toThrow(corruptImagery.path);

    expect(hashTiles(outputDirectory)).toEqual(hashTiles(mapDirectory));
  });

  it('names a vector file that has no features', async () => {
    const filePath = writeFile('response.geojson', '{"error": {"code": 400}}');

    await expect(buildSources([{ type: 'water', path: filePath }])).rejects.toThrow(
      `${filePath}: the file has no features`,
    );
  });

  it('refuses a directory that another build is using', async () => {
    const outputDirectory = getPath('locked');
    onTestFinished(openWorkspace(outputDirectory).close);

    await expect(buildMap({ manifestPaths: [manifestPath], outputDirectory })).rejects.toThrow(
      'another build-map process',
    );
  });
});

describe('a build that is killed and resumed', () => {
  let outputDirectory: string;
  let resumedCounts: Awaited<ReturnType<typeof countBuildWork>>;

  beforeAll(async () => {
    outputDirectory = getPath('killed');
    const scriptPath = path.join(import.meta.dirname, '__tests__/killedBuild.ts');
    for (const stage of ['features', 'elevation', 'satellite']) {
      const { signal } = spawnSync(process.execPath, [
        '--import',
        'tsx',
        scriptPath,
        manifestPath,
        outputDirectory,
        stage,
      ]);
      expect(signal).toBe('SIGKILL');
    }
    resumedCounts = await countBuildWork([manifestPath], outputDirectory);
  }, BUILD_TIMEOUT_MS);

  it('gives the same tiles as one that is not', () => {
    expect(hashTiles(outputDirectory)).toEqual(hashTiles(mapDirectory));
  });

  it('does not repeat finished work', () => {
    expect(Object.keys(resumedCounts)).toEqual(['satellite']);
    expect(resumedCounts.satellite).toBeLessThan(readTiles(mapDirectory, 'satellite').length);
  });
});
