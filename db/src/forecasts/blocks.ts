/**
 * A block holds every variable for 8 × 8 grid cells, as little-endian 16-bit integers ordered by
 * row, column and variable. It includes the nodes on all four edges, so one block is enough to
 * interpolate any point in it. At 1,458 bytes, PostgreSQL keeps it inline and uncompressed.
 */
import {
  findSurroundingNodes,
  interpolateValues,
  mapVariables,
  WEATHER_VARIABLES,
  type WeatherValues,
  type WeatherVariable,
} from '@sidehill/core/weather';
import { countCellColumns, type GridPoint, type ModelGrid } from './modelGrid';

const CELLS_PER_SIDE = 8;
const NODES_PER_SIDE = CELLS_PER_SIDE + 1;
const BYTES_PER_VALUE = 2;
const BYTES_PER_NODE = WEATHER_VARIABLES.length * BYTES_PER_VALUE;
export const BYTES_PER_BLOCK = NODES_PER_SIDE ** 2 * BYTES_PER_NODE;
/** Gives every variable a resolution of 0.05 and a range of ±1,638 in its own unit. */
const VALUE_SCALE = 20;
const MAX_ENCODED_VALUE = 32_767;
const MISSING_ENCODED_VALUE = -32_768;

/** The values of each variable at every node of a grid, row by row. NaN is a missing value. */
export type ForecastFields = Partial<Record<WeatherVariable, Float32Array>>;

/** The block that contains a point, and the nodes within it that surround the point. */
export interface BlockLocation {
  blockIndex: number;
  nodes: { byteOffset: number; weight: number }[];
}

export function countBlocks(grid: ModelGrid): number {
  return countBlockColumns(grid) * (Math.floor((grid.rowCount - 1) / CELLS_PER_SIDE) + 1);
}

export function encodeBlock(
  grid: ModelGrid,
  fields: ForecastFields,
  blockIndex: number,
): Buffer<ArrayBuffer> {
  const firstColumn = (blockIndex % countBlockColumns(grid)) * CELLS_PER_SIDE;
  const firstRow = Math.floor(blockIndex / countBlockColumns(grid)) * CELLS_PER_SIDE;
  const orderedFields = WEATHER_VARIABLES.map((variable) => fields[variable]);
  const data = Buffer.alloc(BYTES_PER_BLOCK);
  const view = new DataView(data.buffer);
  let byteOffset = 0;
  for (let row = firstRow; row < firstRow + NODES_PER_SIDE; row++) {
    for (let column = firstColumn; column < firstColumn + NODES_PER_SIDE; column++) {
      // The remainder closes a global grid. On any other, nodes past the edge are never read.
      const nodeIndex = row * grid.columnCount + (column % grid.columnCount);
      for (const field of orderedFields) {
        const value = field && nodeIndex < field.length ? field[nodeIndex]! : NaN;
        view.setInt16(byteOffset, encodeValue(value), true);
        byteOffset += BYTES_PER_VALUE;
      }
    }
  }
  return data;
}

/** Returns null if `point` is outside `grid`. */
export function locateInBlocks(grid: ModelGrid, point: GridPoint): BlockLocation | null {
  const size = { columnCount: countCellColumns(grid) + 1, rowCount: grid.rowCount };
  const nodes = findSurroundingNodes(size, point.column, point.row);
  if (!nodes[0]) return null;
  const blockColumn = Math.floor(nodes[0].column / CELLS_PER_SIDE);
  const blockRow = Math.floor(nodes[0].row / CELLS_PER_SIDE);
  return {
    blockIndex: blockRow * countBlockColumns(grid) + blockColumn,
    nodes: nodes.map(({ column, row, weight }) => {
      const rowInBlock = row - blockRow * CELLS_PER_SIDE;
      const columnInBlock = column - blockColumn * CELLS_PER_SIDE;
      return { byteOffset: (rowInBlock * NODES_PER_SIDE + columnInBlock) * BYTES_PER_NODE, weight };
    }),
  };
}

export function interpolateBlock(data: Buffer, { nodes }: BlockLocation): WeatherValues {
  return interpolateValues(
    nodes.map(({ byteOffset, weight }) => ({
      weight,
      values: mapVariables((_, variableIndex) =>
        decodeValue(data.readInt16LE(byteOffset + variableIndex * BYTES_PER_VALUE)),
      ),
    })),
  );
}

function countBlockColumns(grid: ModelGrid): number {
  return Math.floor(countCellColumns(grid) / CELLS_PER_SIDE) + 1;
}

/** No real value is out of range, so one that is counts as missing. */
function encodeValue(value: number): number {
  const encodedValue = Math.round(value * VALUE_SCALE);
  return Math.abs(encodedValue) <= MAX_ENCODED_VALUE ? encodedValue : MISSING_ENCODED_VALUE;
}

function decodeValue(encodedValue: number): number {
  return encodedValue === MISSING_ENCODED_VALUE ? NaN : encodedValue / VALUE_SCALE;
}
