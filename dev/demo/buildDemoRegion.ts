import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildMap } from '@sidehill/ingest/map/buildMap';
import type { Manifest } from '@sidehill/ingest/map/manifest';
import { generateLandscape } from './landscape/generateLandscape';
import { formatGazetteer } from './sources/gazetteer';
import type { Georeference } from './sources/georeference';
import { writeRasterSources } from './sources/rasterSources';
import { writeVectorSources } from './sources/vectorSources';

export const PLACES_FILE_NAME = 'places.txt';

export interface DemoRegionSettings {
  georeference: Georeference;
  /** Elevation cells a side: 96 times a power of two. */
  gridSize: number;
  imagerySizePx: number;
}

/** Generates source files and builds them, as an operator builds real ones, into `outputDirectory`. */
export async function buildDemoRegion(
  outputDirectory: string,
  { georeference, gridSize, imagerySizePx }: DemoRegionSettings,
): Promise<void> {
  const sourceDirectory = path.join(outputDirectory, 'sources');
  await mkdir(sourceDirectory);

  const landscape = generateLandscape(gridSize);
  await writeFile(
    path.join(outputDirectory, PLACES_FILE_NAME),
    formatGazetteer(landscape, georeference),
  );
  const sources: Manifest['sources'] = [
    ...(await writeRasterSources(sourceDirectory, landscape, georeference, imagerySizePx)),
    ...(await writeVectorSources(sourceDirectory, landscape, georeference)),
    { type: 'places', path: `../${PLACES_FILE_NAME}` },
  ];
  const manifest: Manifest = {
    sources: sources.map((source) => ({ ...source, attribution: 'Synthetic demo data' })),
  };
  const manifestPath = path.join(sourceDirectory, 'sources.json');
  await writeFile(manifestPath, JSON.stringify(manifest));

  await buildMap({ manifestPaths: [manifestPath], outputDirectory });
  await rm(sourceDirectory, { recursive: true });
}
