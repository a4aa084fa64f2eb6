import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { encodeOsmPbf } from './__tests__/encodeOsmPbf';
import { encodeShapefile } from './__tests__/encodeShapefile';
import {
  createFeature,
  createRectangle,
  createTestDirectory,
  encodeGeoTiff,
} from './__tests__/fixtures';
import { locateTile } from './__tests__/readTilesets';
import { renderTiles, sliceSource } from './build/workerTasks';
import type { Manifest } from './manifest';
import { inspectRasterFiles } from './raster/rasterFile';
import { loadSources } from './sources';

const { writeDirectory } = createTestDirectory();

const BOUNDS: BoundingBox = [-110.021, 45.011, -110.02, 45.012];
const TILE = locateTile([-110.02, 45.012], 13);
const RING = createRectangle(BOUNDS).coordinates[0]!.toReversed() as LonLat[];

const encodeJson = (value: unknown) => Buffer.from(JSON.stringify(value));
const encodeRaster = (type: 'elevation' | 'imagery', samples: number[]) =>
  encodeGeoTiff({ type, bounds: BOUNDS, pixelSizeDeg: 0.0002, getSamples: () => samples });
const SHAPEFILE = encodeShapefile([RING]);

const FILES: Record<string, Uint8Array> = {
  ...SHAPEFILE,
  'lake.zip': zipSync(SHAPEFILE, { mtime: '2026-01-01T12:00' }),
  'lake.geojson': encodeJson({
    type: 'FeatureCollection',
    features: [createFeature(createRectangle(BOUNDS), { NAME: 'Elk Lake' })],
  }),
  'elevation.tif': encodeRaster('elevation', [2000]),
  'imagery.tif': encodeRaster('imagery', [40, 160, 60]),
  'names.txt': Buffer.from(
    'feature_id|feature_name|feature_class|prim_lat_dec|prim_long_dec\n1|Crown Butte|Summit|45|-110\n',
  ),
  'roads.osm.pbf': encodeOsmPbf([
    { type: 'node', id: 1, lon: -110.02, lat: 45.011 },
    { type: 'node', id: 2, lon: -110.02, lat: 45.012 },
    { type: 'way', id: 1, refs: [1, 2], tags: { highway: 'track' } },
  ]),
};

const LAKE = { type: 'water', nameField: 'NAME' } as const;
/** Each file to corrupt, with the manifest entry that reads it. */
const CASES: [string, Manifest['sources'][number]][] = [
  ['elevation.tif', { type: 'elevation', path: 'elevation.tif' }],
  ['imagery.tif', { type: 'imagery', path: 'imagery.tif' }],
  ['roads.osm.pbf', { type: 'osm', path: 'roads.osm.pbf' }],
  ['names.txt', { type: 'places', path: 'names.txt' }],
  ['lake.shp', { ...LAKE, path: 'lake.shp' }],
  ['lake.dbf', { ...LAKE, path: 'lake.shp' }],
  ['lake.prj', { ...LAKE, path: 'lake.shp' }],
  ['lake.zip', { ...LAKE, path: 'lake.zip' }],
  ['lake.geojson', { ...LAKE, path: 'lake.geojson' }],
  ['sources.json', { ...LAKE, path: 'lake.geojson' }],
];

/** Generates `bytes` truncated, or with up to three of them replaced. */
function generateCorruptions(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  // The GeoTIFF writer pads its header with zeros, which no reader looks at.
  const offset = fc
    .noBias(fc.nat(bytes.length - 1))
    .filter((index) => bytes.subarray(Math.max(0, index - 4), index + 4).some(Boolean));
  const truncation = offset.map((length) => bytes.subarray(0, length));
  const mutation = fc
    .array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 3 })
    .map((edits) => new Map(edits))
    .map((edits) => bytes.map((value, index) => edits.get(index) ?? value));
  return fc.oneof({ arbitrary: truncation, weight: 1 }, { arbitrary: mutation, weight: 4 });
}

/** Runs the steps of a build that read files, on this thread. */
async function readSources(directory: string) {
  for (const source of await loadSources([`${directory}/sources.json`])) {
    if (source.type === 'elevation' || source.type === 'imagery') {
      const files = await inspectRasterFiles([source]);
      await renderTiles([{ type: source.type, tile: TILE, files, children: [] }]);
    } else {
      await sliceSource({ source, featureCachePath: ':memory:', scratchDirectory: directory });
    }
  }
}

describe.each(CASES)('%s', (fileName, entry) => {
  const files: typeof FILES = { ...FILES, 'sources.json': encodeJson({ sources: [entry] }) };

  it('is read when intact', async () => {
    await expect(readSources(writeDirectory(files))).resolves.toBeUndefined();
  });

  it('is read, or refused with its path, when corrupt', () =>
    fc.assert(
      fc.asyncProperty(generateCorruptions(files[fileName]!), async (bytes) => {
        const directory = writeDirectory({ ...files, [fileName]: bytes });

        await readSources(directory).catch(({ message }) => {
          expect([`${directory}/${entry.path}`, `${directory}/${fileName}`]).toContain(
            message.split(': ')[0],
          );
        });
      }),
      { seed: 1, numRuns: 100 },
    ));
});
