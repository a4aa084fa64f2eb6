import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Feature } from 'geojson';
import StreamZip from 'node-stream-zip';
import { glob } from 'tinyglobby';
import { addErrorContext } from '../../errorContext';
import { convertToGeoJson } from './convertToGeoJson';
import { readGeoJson } from './readGeoJson';

async function extractArchive(zipPath: string, directory: string): Promise<void> {
  const archive = new StreamZip.async({ file: zipPath });
  await archive.entries();
  await archive.extract(null, directory).finally(() => archive.close());
}

/** Returns the archive's only dataset, or else the shapefile that is named `layerName`. */
async function extractDataset(
  zipPath: string,
  layerName: string | undefined,
  directory: string,
): Promise<string> {
  await extractArchive(zipPath, directory).catch((error: unknown) => {
    throw addErrorContext('cannot extract the ZIP archive', error);
  });
  const datasetPaths = await glob('**/*.{shp,gpkg,gdb}', {
    cwd: directory,
    caseSensitiveMatch: false,
    onlyFiles: false,
    expandDirectories: false,
  });
  if (datasetPaths.length === 0) throw new Error('the archive holds no .shp, .gpkg or .gdb');
  const names = datasetPaths.map((datasetPath) => path.parse(datasetPath).name);
  const datasetPath = datasetPaths[names.length === 1 ? 0 : names.indexOf(layerName ?? '')];
  if (datasetPath) return path.resolve(directory, datasetPath);
  throw new Error(
    `"layer" must name one of the archive's datasets: ${names.toSorted().join(', ')}`,
  );
}

/**
 * Streams a layer of a shapefile, GeoPackage or file geodatabase, which may be in a ZIP archive.
 * `layerName` may be omitted if there is only one layer.
 */
export async function* readDataset(
  filePath: string,
  layerName: string | undefined,
  scratchDirectory: string,
): AsyncGenerator<Feature> {
  const directory = await mkdtemp(path.join(scratchDirectory, 'dataset-'));
  const isArchive = path.extname(filePath).toLowerCase() === '.zip';
  const datasetPath = isArchive ? await extractDataset(filePath, layerName, directory) : filePath;
  const geoJsonPath = await convertToGeoJson(datasetPath, layerName, directory);
  // Decoded here, because the parser rejects a character that a dBASE field's width has cut off.
  yield* readGeoJson(createReadStream(geoJsonPath, 'utf8'));
  await rm(directory, { recursive: true });
}
