import { EARTH_RADIUS_M, type LonLat, type Position, toRadians } from '../geodesy';
import { projectLatitude, projectLongitude, unprojectLatitude, unprojectLongitude } from '../tiles';

/** A square of cells that is aligned with Web Mercator and has `center` in its middle cell. */
export interface GridGeometry {
  center: Position;
  /** The ground size of a cell at `center`. */
  cellSizeM: number;
  /** The number of cells from the middle cell to each edge. */
  radiusCellCount: number;
}

export interface ElevationGrid extends GridGeometry {
  /** Row by row from the north-west corner. NaN means that there is no data. */
  elevationsM: Float32Array;
}

export function getSideCellCount({ radiusCellCount }: GridGeometry): number {
  return 2 * radiusCellCount + 1;
}

/** Returns the size of a cell in world coordinates. */
export function getWorldCellSize({ center, cellSizeM }: GridGeometry): number {
  return cellSizeM / (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(center.lat)));
}

/** Returns the position of a cell's centre. `column` and `row` may be fractional. */
export function getCellLonLat(grid: GridGeometry, column: number, row: number): LonLat {
  const cellSize = getWorldCellSize(grid);
  return [
    unprojectLongitude(
      projectLongitude(grid.center.lon) + (column - grid.radiusCellCount) * cellSize,
    ),
    unprojectLatitude(projectLatitude(grid.center.lat) + (row - grid.radiusCellCount) * cellSize),
  ];
}

/** Times the squared distance, how far the ground falls below a level sight line, with refraction. */
export const CURVATURE_DROP_PER_M2 = 6 / 7 / (2 * EARTH_RADIUS_M);
