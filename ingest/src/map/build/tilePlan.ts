import type { TileCoordinates } from '@sidehill/core/tiles';
import type { TileTask } from './workerTasks';
import type { TileReader } from './tileStore';

export interface PlannedTile {
  tile: TileCoordinates;
  /** Identifies everything that the tile is made from. A stored tile with this hash is reused. */
  inputHash: string;
  /** Called once all higher zooms are in `store`. */
  createTask(store: TileReader): TileTask;
}

/** The tiles of a tileset. They are generated on demand, because a state has millions. */
export interface TilePlan {
  maxZoom: number;
  iterateTiles(zoom: number): Iterable<PlannedTile>;
}
