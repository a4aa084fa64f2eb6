import path from 'node:path';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { buildDemoRegion, type DemoRegionSettings, PLACES_FILE_NAME } from './buildDemoRegion';
import { buildCachedDirectory, hashSourceCode } from './directoryCache';
import { createGeoreference } from './sources/georeference';

const CACHE_DIRECTORY = path.resolve(import.meta.dirname, '../.cache');

/** The code that determines the region's files. */
const CODE_DIRECTORIES = ['dev/demo', 'ingest/src/map', 'core/src/tiles'];

/** `full` is 16 km square. `test` has every layer in 4 km square, and builds in seconds. */
const SETTINGS_BY_SIZE = {
  full: { georeference: createGeoreference(1), gridSize: 768, imagerySizePx: 6144 },
  test: { georeference: createGeoreference(0.25), gridSize: 192, imagerySizePx: 1024 },
} satisfies Record<string, DemoRegionSettings>;

export interface DemoRegion {
  /** Holds the three tilesets, as MAP_DATA_DIR does. */
  mapDataDirectory: string;
  /** A GNIS file for `import-places`. */
  placesPath: string;
  bounds: BoundingBox;
}

/** Returns the synthetic region around 45° N, 110° W, built once for each version of the code. */
export async function prepareDemoRegion({
  size,
}: {
  size: keyof typeof SETTINGS_BY_SIZE;
}): Promise<DemoRegion> {
  const settings = SETTINGS_BY_SIZE[size];
  const directory = path.join(
    CACHE_DIRECTORY,
    `demo-${size}-${await hashSourceCode(CODE_DIRECTORIES)}`,
  );
  await buildCachedDirectory(directory, (stagingDirectory) =>
    buildDemoRegion(stagingDirectory, settings),
  );
  return {
    mapDataDirectory: directory,
    placesPath: path.join(directory, PLACES_FILE_NAME),
    bounds: settings.georeference.bounds,
  };
}
