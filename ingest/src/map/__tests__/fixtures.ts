import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import type { TileCoordinates } from '@sidehill/core/tiles';
import type { Feature, Geometry, Polygon } from 'geojson';
import { type GeotiffWriterMetadata, writeArrayBuffer } from 'geotiff';
import { afterAll } from 'vitest';
import { renderTiles } from '../build/workerTasks';
import { buildMap } from '../buildMap';
import type { Manifest } from '../manifest';
import { inspectRasterFiles } from '../raster/rasterFile';
import { loadSources, type RasterSource, type VectorSource } from '../sources';
import { readMapFeatures } from '../vector/readMapFeatures';

/** For a test or hook that runs several builds, or a large one. */
export const BUILD_TIMEOUT_MS = 900_000;

export interface TestRaster {
  type: 'elevation' | 'imagery';
  bounds: BoundingBox;
  pixelSizeDeg: number;
  /** Returns the value of each band at a pixel's centre. */
  getSamples(position: LonLat): number[];
  metadata?: GeotiffWriterMetadata;
}

export function encodeGeoTiff({
  type,
  bounds,
  pixelSizeDeg,
  getSamples,
  metadata,
}: TestRaster): Uint8Array {
  const [west, south, east, north] = bounds;
  const width = Math.round((east - west) / pixelSizeDeg);
  const height = Math.round((north - south) / pixelSizeDeg);
  const samples = Array.from({ length: width * height }).flatMap((_, index) =>
    getSamples([
      west + ((index % width) + 0.5) * pixelSizeDeg,
      north - (Math.floor(index / width) + 0.5) * pixelSizeDeg,
    ]),
  );
  return new Uint8Array(
    writeArrayBuffer(type === 'elevation' ? new Float32Array(samples) : new Uint8Array(samples), {
      width,
      height,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [pixelSizeDeg, pixelSizeDeg, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
      ...metadata,
    }),
  );
}

export function createRectangle([west, south, east, north]: BoundingBox): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export function createFeature(
  geometry: Geometry | null,
  properties = {},
): Feature<Geometry | null> {
  return { type: 'Feature', geometry, properties };
}

/** Returns helpers that write into a directory, which is deleted after the enclosing suite. */
export function createTestDirectory() {
  const directory = path.join(tmpdir(), `sidehill-map-${randomUUID()}`);
  afterAll(() => rmSync(directory, { recursive: true, force: true }));

  function getPath(fileName: string) {
    mkdirSync(directory, { recursive: true });
    return path.join(directory, fileName);
  }
  function writeFile(fileName: string, contents: string | Uint8Array) {
    writeFileSync(getPath(fileName), contents);
    return getPath(fileName);
  }
  const writeManifest = (sources: Manifest['sources']) =>
    writeFile(`${randomUUID()}.json`, JSON.stringify({ sources }));

  return {
    getPath,
    writeFile,
    writeManifest,
    /** Writes `files`, by name, into a new directory and returns its path. */
    writeDirectory(files: Record<string, Uint8Array>) {
      const subdirectory = mkdtempSync(getPath('files-'));
      for (const [fileName, contents] of Object.entries(files)) {
        writeFileSync(path.join(subdirectory, fileName), contents);
      }
      return subdirectory;
    },
    /** Returns the raster's manifest entry. */
    writeRaster: (raster: TestRaster) => ({
      type: raster.type,
      path: writeFile(`${randomUUID()}.tif`, encodeGeoTiff(raster)),
    }),
    writeGeoJson: (features: Feature<Geometry | null>[], members = {}) =>
      writeFile(
        `${randomUUID()}.geojson`,
        JSON.stringify({ type: 'FeatureCollection', ...members, features }),
      ),
    /** Renders one tile on this thread, which is much quicker than a build. */
    async renderRasterTile(entries: Manifest['sources'], tile: TileCoordinates) {
      const sources = await loadSources([writeManifest(entries)]);
      const files = await inspectRasterFiles(sources as RasterSource[]);
      const [data] = await renderTiles([{ type: files[0]!.type, tile, files, children: [] }]);
      return data;
    },
    async readVectorSource(entry: Manifest['sources'][number]) {
      const [source] = await loadSources([writeManifest([entry])]);
      return collectItems(readMapFeatures(source as VectorSource, directory));
    },
    /** Builds into a new directory and returns its path. */
    async buildSources(sources: Manifest['sources']) {
      const outputDirectory = getPath(randomUUID());
      await buildMap({ manifestPaths: [writeManifest(sources)], outputDirectory });
      return outputDirectory;
    },
  };
}

export async function collectItems<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  const array = [];
  for await (const item of items) array.push(item);
  return array;
}
