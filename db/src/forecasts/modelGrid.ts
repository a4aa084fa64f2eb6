import { type Position, toLonLat } from '@sidehill/core/geodesy';
import proj4 from 'proj4';

/** A model's own grid. Forecasts are stored on it, so that they are interpolated only once. */
export interface ModelGrid {
  /** Null if x and y are longitude and latitude. */
  projectionWkt: string | null;
  /** The coordinates of the node at column 0 and row 0. */
  firstX: number;
  firstY: number;
  /** Negative where the coordinate decreases with the index. */
  spacingX: number;
  spacingY: number;
  columnCount: number;
  rowCount: number;
}

/** Fractional node indexes. They can lie outside the grid. */
export interface GridPoint {
  column: number;
  row: number;
}

/** A conic projection is undefined at the pole opposite its apex. */
const MIN_PROJECTED_LATITUDE = -89.9;

export function createGridLocator(grid: ModelGrid): (position: Position) => GridPoint {
  const projection = grid.projectionWkt === null ? null : proj4(grid.projectionWkt);
  return (position) => {
    const [x, y] = projection
      ? projection.forward<[number, number]>([
          position.lon,
          Math.max(position.lat, MIN_PROJECTED_LATITUDE),
        ])
      : toLonLat(position);
    return { column: (x - grid.firstX) / grid.spacingX, row: (y - grid.firstY) / grid.spacingY };
  };
}

/** A global grid has one more cell in each row, between its last column and its first. */
export function countCellColumns({ projectionWkt, columnCount, spacingX }: ModelGrid): number {
  const isGlobal = projectionWkt === null && columnCount * spacingX === 360;
  return isGlobal ? columnCount : columnCount - 1;
}
