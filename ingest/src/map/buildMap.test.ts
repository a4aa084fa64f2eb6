import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  BUILD_TIMEOUT_MS,
  createFeature,
  createRectangle,
  createTestDirectory,
} from './__tests__/fixtures';
import { BOUNDS, writeRasters, writeVectorSources } from './__tests__/planeRegion';
import { hashTiles, readMetadata, readTiles } from './__tests__/readTilesets';
import { openWorkspace } from './build/workspace';
import { buildMap, type BuildProgress } from './buildMap';
import type { Manifest } from './manifest';

const DISTANT_BOUNDS: BoundingBox = [-70.01, 45.01, -70.008, 45.012];

const directory = createTestDirectory();
const { buildSources, getPath, writeFile, writeGeoJson, writeManifest, writeRaster } = directory;

let rasterSources: Manifest['sources'];
let vectorSources: Manifest['sources'];
let manifestPath: string;
let mapDirectory: string;

beforeAll(async () => {
  vectorSources = writeVectorSources(directory);
  rasterSources = writeRasters(directory, BOUNDS);
  manifestPath = writeManifest([...rasterSources, ...vectorSources]);
  mapDirectory = getPath('map');
  await buildMap({ manifestPaths: [manifestPath], outputDirectory: mapDirectory });
});

function copyMap() {
  const outputDirectory = getPath(randomUUID());
  cpSync(mapDirectory, outputDirectory, { recursive: true });
  return outputDirectory;
}

/** Returns the manifest of a file with two gates in different tiles. */
function writeGates(northernGateName: string) {
  const filePath = writeGeoJson([
    createFeature({ type: 'Point', coordinates: [-110.002, 45.001] }, { name: northernGateName }),
    createFeature({ type: 'Point', coordinates: [-109.99, 44.99] }, { name: 'South Gate' }),
  ]);
  return writeManifest([{ type: 'places', path: filePath, class: 'gate', nameField: 'name' }]);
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
      ...quarters.flatMap((bounds) => writeRasters(directory, bounds)),
      ...vectorSources,
    ]);

    expect(hashTiles(outputDirectory)).toEqual(hashTiles(mapDirectory));
  });

  it('replaces no tileset when the sources are unchanged', async () => {
    expect(await buildMap({ manifestPaths: [manifestPath], outputDirectory: copyMap() })).toEqual(
      [],
    );
  });

  it('reads no file again when the sources are unchanged', async () => {
    expect(await countBuildWork([manifestPath], copyMap())).toEqual({});
  });

  it('renders no tile for rasters that are copied to other paths', async () => {
    const copies = rasterSources.map((source) => ({
      ...source,
      path: writeFile(`${randomUUID()}.tif`, readFileSync(source.path)),
    }));

    const counts = await countBuildWork([writeManifest([...copies, ...vectorSources])], copyMap());

    expect(counts).toEqual({ checksums: 2 });
  });

  it("changes a raster's attribution without rendering a tile", async () => {
    const outputDirectory = copyMap();
    const sources = rasterSources.map((source) => ({ ...source, attribution: 'USDA' }));

    const counts = await countBuildWork(
      [writeManifest([...sources, ...vectorSources])],
      outputDirectory,
    );

    expect(counts).toEqual({});
    expect(readMetadata(outputDirectory, 'satellite').attribution).toBe('USDA');
  });

  it('renders only the tiles of a distant area that is added', async () => {
    const [, imagery] = writeRasters(directory, DISTANT_BOUNDS);
    const distantManifestPath = writeManifest([imagery!]);

    const counts = await countBuildWork([manifestPath, distantManifestPath], copyMap());

    expect(counts).toEqual(await countBuildWork([distantManifestPath], getPath('distant')));
  });

  it('renders no tile for a vector file that is written again with the same features', async () => {
    const rewrittenManifestPath = writeManifest([
      ...rasterSources,
      ...writeVectorSources(directory),
    ]);

    expect(await countBuildWork([rewrittenManifestPath], copyMap())).toEqual({
      checksums: 3,
      features: 3,
    });
  });

  it('renders only the tiles of the feature that changed in a vector file', async () => {
    const outputDirectory = copyMap();
    await buildMap({ manifestPaths: [manifestPath, writeGates('North Gate')], outputDirectory });

    const counts = await countBuildWork([manifestPath, writeGates('Elk Gate')], outputDirectory);

    // A gate is in one tile of zoom 13 and one of zoom 14.
    expect(counts).toEqual({ checksums: 1, features: 1, topo: 2 });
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

  it('refuses a polygon with a stray vertex at 0, 0', async () => {
    const lake = createRectangle(BOUNDS);
    lake.coordinates[0]![1] = [0, 0];

    const result = buildSources([{ type: 'water', path: writeGeoJson([createFeature(lake)]) }]);

    await expect(result).rejects.toThrow('a feature spans over 40°');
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
