import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Feature } from 'geojson';
import StreamZip from 'node-stream-zip';
import { readShapefile } from './readShapefile';
import { SIDECAR_EXTENSIONS } from './sidecarFiles';

/** Excludes the hidden resource forks that macOS adds to an archive. */
const SHAPEFILE_ENTRY = /(^|\/)[^./][^/]*\.shp$/i;
const EXTRACTED_NAME = 'layer';

function getLayerName(entryName: string): string {
  return path.posix.parse(entryName).name;
}

function selectShapefileEntry(entryNames: string[], layer: string | undefined): string {
  const candidates = entryNames.filter((name) => SHAPEFILE_ENTRY.test(name));
  const matches = candidates.filter((name) => !layer || getLayerName(name) === layer);
  if (matches.length === 1) return matches[0]!;
  const layers = candidates.map(getLayerName).toSorted().join(', ');
  throw new Error(`"layer" must name one of the archive's shapefiles: ${layers || 'it has none'}`);
}

/** Extracts only the one shapefile, and under a fixed name, so that no entry name becomes a path. */
async function extractShapefile(
  zipPath: string,
  layer: string | undefined,
  directory: string,
): Promise<string> {
  const archive = new StreamZip.async({ file: zipPath });
  const entryNames = Object.keys(await archive.entries());
  try {
    const stem = selectShapefileEntry(entryNames, layer).slice(0, -'shp'.length).toLowerCase();
    for (const extension of ['shp', ...SIDECAR_EXTENSIONS]) {
      const entryName = entryNames.find((name) => name.toLowerCase() === stem + extension);
      if (!entryName) continue;
      await archive.extract(entryName, path.join(directory, `${EXTRACTED_NAME}.${extension}`));
    }
  } finally {
    await archive.close();
  }
  return path.join(directory, `${EXTRACTED_NAME}.shp`);
}

/** Reads the shapefile named `layer`, which may be omitted if the archive holds only one. */
export async function* readZippedShapefile(
  zipPath: string,
  layer: string | undefined,
  scratchDirectory: string,
): AsyncGenerator<Feature> {
  const directory = await mkdtemp(path.join(scratchDirectory, 'zip-'));
  yield* readShapefile(await extractShapefile(zipPath, layer, directory));
  await rm(directory, { recursive: true });
}
