import { TILESET_NAMES, type TilesetName } from '@sidehill/core/tiles';
import { draftTilesets, type MapInputs } from './build/draftTilesets';
import type { BuildProgress } from './build/executePlan';
import { hashTileset } from './build/inputHashes';
import { createWorkerPool } from './build/workerPool';
import { openWorkspace, type Workspace } from './build/workspace';
import { inspectRasterFiles } from './raster/rasterFile';
import { loadSources, type Source } from './sources';

export type { BuildProgress };

export interface BuildMapOptions {
  manifestPaths: string[];
  outputDirectory: string;
  onProgress?: (progress: BuildProgress) => void;
}

async function inspectSources(sources: Source[]): Promise<MapInputs> {
  return {
    imageryFiles: await inspectRasterFiles(sources.filter((source) => source.type === 'imagery')),
    elevationFiles: await inspectRasterFiles(
      sources.filter((source) => source.type === 'elevation'),
    ),
    vectorSources: sources.filter(
      (source) => source.type !== 'imagery' && source.type !== 'elevation',
    ),
  };
}

async function findOutdatedTilesets(
  { imageryFiles, elevationFiles, vectorSources }: MapInputs,
  workspace: Workspace,
): Promise<TilesetName[]> {
  const inputsByTileset = {
    satellite: imageryFiles,
    terrain: elevationFiles,
    topo: [...elevationFiles, ...vectorSources],
  };
  const names: TilesetName[] = [];
  for (const name of TILESET_NAMES) {
    const inputs = inputsByTileset[name];
    if (inputs.length === 0) continue;
    if (hashTileset(name, inputs) !== (await workspace.readPublishedHash(name))) names.push(name);
  }
  return names;
}

/**
 * Builds `<tileset>.mbtiles` in `outputDirectory` from the sources of all manifests, and returns
 * the tilesets that it replaced. A tileset whose sources are unchanged, or that has none, is left
 * as it is. No file is replaced before all are complete, and the next call continues a build that
 * failed or was killed.
 */
export async function buildMap({
  manifestPaths,
  outputDirectory,
  onProgress,
}: BuildMapOptions): Promise<TilesetName[]> {
  const workspace = openWorkspace(outputDirectory);
  try {
    const cachePath = workspace.checksumCachePath;
    const inputs = await inspectSources(
      await loadSources(manifestPaths, { cachePath, onProgress }),
    );
    const names = await findOutdatedTilesets(inputs, workspace);
    if (names.length === 0) return names;

    const pool = createWorkerPool();
    try {
      await draftTilesets(names, inputs, { workspace, pool, onProgress });
    } finally {
      await pool.close();
    }
    for (const name of names) await workspace.publishDraft(name);
    return names;
  } finally {
    workspace.close();
  }
}
