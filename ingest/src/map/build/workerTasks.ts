/** The worker thread tasks. Modules load on first use, because each thread loads its own copy. */
import type { BoundingBox } from '@sidehill/core/geodesy';
import { runWithFilePathInErrors } from '../../fileErrors';
import type { TerrainTask } from '../elevation/terrain';
import { type PyramidTask, renderPyramidTile } from '../raster/renderPyramidTile';
import type { TopoTask } from '../topo/renderTopoTile';
import type { SliceTask } from '../topo/sliceSource';

export type TileTask = PyramidTask | TerrainTask | TopoTask;

async function renderTile(task: TileTask): Promise<Uint8Array | undefined> {
  switch (task.type) {
    case 'imagery': {
      const { IMAGERY_FORMAT } = await import('../imagery/imageryFormat');
      return renderPyramidTile(IMAGERY_FORMAT, task);
    }
    case 'elevation': {
      const { ELEVATION_FORMAT } = await import('../elevation/elevationFormat');
      return renderPyramidTile(ELEVATION_FORMAT, task);
    }
    case 'terrain': {
      const { renderTerrainTile } = await import('../elevation/terrain');
      return renderTerrainTile(task);
    }
    case 'topo': {
      const { renderTopoTile } = await import('../topo/renderTopoTile');
      return renderTopoTile(task);
    }
  }
}

/** Returns each task's encoded tile, or undefined for a tile with no content. */
export async function renderTiles(tasks: TileTask[]): Promise<(Uint8Array | undefined)[]> {
  const tiles = [];
  for (const task of tasks) tiles.push(await renderTile(task));
  return tiles;
}

export async function sliceSource(task: SliceTask): Promise<BoundingBox> {
  const slicer = await import('../topo/sliceSource');
  return runWithFilePathInErrors(task.source.path, () => slicer.sliceSource(task));
}
