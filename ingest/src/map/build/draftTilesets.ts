import type { TilesetName } from '@sidehill/core/tiles';
import { planTerrain } from '../elevation/terrain';
import { planPyramid } from '../raster/planPyramid';
import type { RasterFile } from '../raster/rasterFile';
import type { VectorSource } from '../sources';
import { type FeatureCache, openFeatureCache, type SlicedSource } from '../topo/featureCache';
import { planTopo } from '../topo/planTopo';
import { type BuildContext, executePlan } from './executePlan';
import { createMetadata, type TilesetInput } from './metadata';
import type { TilePlan } from './tilePlan';
import { openTileStore } from './tileStore';
import type { Workspace } from './workspace';

export interface MapInputs {
  imageryFiles: RasterFile[];
  elevationFiles: RasterFile[];
  vectorSources: VectorSource[];
}

interface DraftContext extends BuildContext {
  workspace: Workspace;
}

/** Cuts the sources that `cache` lacks into tiles, one source per thread. */
async function sliceSources(
  sources: VectorSource[],
  cache: FeatureCache,
  { pool, workspace, onProgress }: DraftContext,
): Promise<SlicedSource[]> {
  const { featureCachePath, scratchDirectory } = workspace;
  cache.retainSources(sources);
  const newSources = sources.filter((source) => !cache.getBounds(source));
  let completedCount = 0;
  const reportProgress = (): void =>
    onProgress?.({ stage: 'features', completedCount, totalCount: newSources.length });

  if (newSources.length > 0) reportProgress();
  await pool.forEachConcurrently(newSources, async (source) => {
    const task = { source, featureCachePath, scratchDirectory };
    cache.completeSource(source, await pool.sliceSource(task));
    completedCount++;
    reportProgress();
  });
  return sources.map((source) => ({ ...source, bounds: cache.getBounds(source)! }));
}

async function writeDraft(
  name: TilesetName,
  inputs: TilesetInput[],
  plan: TilePlan,
  context: DraftContext,
): Promise<void> {
  const store = await context.workspace.openDraft(name);
  try {
    await executePlan(name, plan, store, context);
    store.writeMetadata(createMetadata(name, inputs, plan.maxZoom));
  } finally {
    store.close();
  }
}

/** Completes the draft of each of `names`. Imagery is last, so that a bad file fails early. */
export async function draftTilesets(
  names: TilesetName[],
  { imageryFiles, elevationFiles, vectorSources }: MapInputs,
  context: DraftContext,
): Promise<void> {
  const featureCache = openFeatureCache(context.workspace.featureCachePath);
  const elevationStore = openTileStore(context.workspace.elevationCachePath);
  try {
    const slicedSources = await sliceSources(vectorSources, featureCache, context);
    await executePlan(
      'elevation',
      planPyramid('elevation', elevationFiles),
      elevationStore,
      context,
    );
    if (names.includes('terrain')) {
      await writeDraft(
        'terrain',
        elevationFiles,
        planTerrain(elevationFiles, elevationStore),
        context,
      );
    }
    if (names.includes('topo')) {
      const plan = planTopo({ elevationFiles, elevationStore, vectorSources, featureCache });
      await writeDraft('topo', [...elevationFiles, ...slicedSources], plan, context);
    }
    if (names.includes('satellite')) {
      await writeDraft('satellite', imageryFiles, planPyramid('imagery', imageryFiles), context);
    }
  } finally {
    elevationStore.close();
    featureCache.close();
  }
}
