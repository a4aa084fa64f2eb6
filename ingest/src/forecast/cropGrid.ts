import type { BoundingBox, Position } from '@sidehill/core/geodesy';
import { createGridLocator, type ModelGrid } from '@sidehill/db/forecasts/modelGrid';

/** A projection curves the edges of a bounding box, so its corners do not give its extent. */
const SAMPLE_FRACTIONS = Array.from({ length: 33 }, (_, index) => index / 32);
const MARGIN_NODE_COUNT = 1;

export interface CroppedGrid {
  grid: ModelGrid;
  /** The indexes in the source grid of the cropped grid's first node. */
  firstColumn: number;
  firstRow: number;
}

/** Returns the part of `grid` that covers `bounds`, or all of it without `bounds`. */
export function cropGrid(grid: ModelGrid, bounds?: BoundingBox): CroppedGrid {
  if (!bounds) return { grid, firstColumn: 0, firstRow: 0 };
  const points = sampleBounds(bounds).map(createGridLocator(grid));
  const columnOffsets = points.map(({ column }) => column);
  const rowOffsets = points.map(({ row }) => row);
  const columns = findIndexRange(columnOffsets, grid.columnCount);
  const rows = findIndexRange(rowOffsets, grid.rowCount);
  if (columns.count < 2 || rows.count < 2) {
    throw new RangeError(`bounds (${bounds.join(',')}) are outside the model's grid`);
  }
  return {
    grid: {
      ...grid,
      firstX: grid.firstX + columns.first * grid.spacingX,
      firstY: grid.firstY + rows.first * grid.spacingY,
      columnCount: columns.count,
      rowCount: rows.count,
    },
    firstColumn: columns.first,
    firstRow: rows.first,
  };
}

function sampleBounds([west, south, east, north]: BoundingBox): Position[] {
  return SAMPLE_FRACTIONS.flatMap((northward) =>
    SAMPLE_FRACTIONS.map((eastward) => ({
      lat: south + northward * (north - south),
      lon: west + eastward * (east - west),
    })),
  );
}

function findIndexRange(offsets: number[], nodeCount: number): { first: number; count: number } {
  const first = Math.max(0, Math.floor(Math.min(...offsets)) - MARGIN_NODE_COUNT);
  const last = Math.min(nodeCount - 1, Math.ceil(Math.max(...offsets)) + MARGIN_NODE_COUNT);
  return { first, count: last - first + 1 };
}
