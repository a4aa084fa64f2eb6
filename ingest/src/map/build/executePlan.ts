import type { PlannedTile, TilePlan } from './tilePlan';
import type { TileStore } from './tileStore';
import type { WorkerPool } from './workerPool';

/** A thread renders adjacent tiles together, because they share source blocks. */
const MAX_BATCH_TILE_COUNT = 16;
const MIN_BATCHES_PER_THREAD = 8;

export interface BuildProgress {
  stage: 'checksums' | 'satellite' | 'elevation' | 'terrain' | 'features' | 'topo';
  /** Counts files for `checksums` and `features`, and otherwise tiles. Reused work is not counted. */
  completedCount: number;
  totalCount: number;
}

export interface BuildContext {
  pool: WorkerPool;
  onProgress?: (progress: BuildProgress) => void;
}

function* iterateAllZooms(plan: TilePlan): Generator<PlannedTile> {
  for (let zoom = 0; zoom <= plan.maxZoom; zoom++) yield* plan.iterateTiles(zoom);
}

function* iterateMissingBatches(
  plannedTiles: Iterable<PlannedTile>,
  store: TileStore,
  batchSize: number,
): Generator<PlannedTile[]> {
  const batch: PlannedTile[] = [];
  for (const plannedTile of plannedTiles) {
    if (!store.isRendered(plannedTile.tile)) batch.push(plannedTile);
    if (batch.length === batchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** Makes `store` hold exactly the tiles of `plan`, rendering only those that it lacks. */
export async function executePlan(
  stage: BuildProgress['stage'],
  plan: TilePlan,
  store: TileStore,
  { pool, onProgress }: BuildContext,
): Promise<void> {
  const totalCount = store.retainTiles(iterateAllZooms(plan));
  if (totalCount === 0) return;

  let completedCount = 0;
  onProgress?.({ stage, completedCount, totalCount });
  for (let zoom = plan.maxZoom; zoom >= 0; zoom--) {
    // Batches shrink toward the low zooms, so that their few tiles still occupy every thread.
    const batchSize = Math.min(
      MAX_BATCH_TILE_COUNT,
      Math.ceil((totalCount - completedCount) / (pool.threadCount * MIN_BATCHES_PER_THREAD)),
    );
    const batches = iterateMissingBatches(plan.iterateTiles(zoom), store, batchSize);
    await pool.forEachConcurrently(batches, async (batch) => {
      const results = await pool.renderTiles(batch.map((planned) => planned.createTask(store)));
      store.writeTiles(batch.map((planned, index) => ({ ...planned, data: results[index] })));
      completedCount += batch.length;
      onProgress?.({ stage, completedCount, totalCount });
    });
  }
}
