import type { BoundingBox, Position } from '../geodesy';
import type { GridLayout } from './schemas';
import { roundToDecimals } from './values';

export const WEATHER_CELL_SIZE_DEG = 0.05;

/** Beyond the last spacing, interpolation would lose what even the global model resolves. */
const GRID_SPACINGS_DEG = [WEATHER_CELL_SIZE_DEG, 0.1, 0.2, 0.4];

/** The spacing widens to stay within this count, which bounds the response on a weak signal. */
export const TARGET_GRID_NODE_COUNT = 64;
export const MAX_GRID_NODE_COUNT = 256;

/** Returns the centre of the 0.05° cell, which is all that a request reveals of `position`. */
export function roundToWeatherCell({ lat, lon }: Position): Position {
  const roundCoordinate = (coordinate: number): number =>
    toCoordinate(Math.round(coordinate / WEATHER_CELL_SIZE_DEG), WEATHER_CELL_SIZE_DEG);
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

/** Returns the finest layout over `bbox` within the target node count, or else the coarsest. */
export function chooseGridLayout(bbox: BoundingBox): GridLayout {
  const layouts = GRID_SPACINGS_DEG.map((spacingDeg) => createGridLayout(bbox, spacingDeg));
  return (
    layouts.find((layout) => countGridNodes(layout) <= TARGET_GRID_NODE_COUNT) ?? layouts.at(-1)!
  );
}

export function countGridNodes({ columnCount, rowCount }: GridLayout): number {
  return columnCount * rowCount;
}

export function getGridNodePosition(layout: GridLayout, nodeIndex: number): Position {
  const row = Math.floor(nodeIndex / layout.columnCount);
  const column = nodeIndex % layout.columnCount;
  return {
    lat: roundToDecimals(layout.south + row * layout.spacingDeg, 2),
    lon: roundToDecimals(layout.west + column * layout.spacingDeg, 2),
  };
}

export function getGridBounds(layout: GridLayout): BoundingBox {
  const northEast = getGridNodePosition(layout, countGridNodes(layout) - 1);
  return [layout.west, layout.south, northEast.lon, northEast.lat];
}

/** The layout has at least one whole cell, even if the bounding box is a point. */
function createGridLayout([west, south, east, north]: BoundingBox, spacingDeg: number): GridLayout {
  const toOffset = (coordinate: number): number => roundToDecimals(coordinate / spacingDeg, 6);
  const firstColumn = Math.floor(toOffset(Math.min(west, 180 - spacingDeg)));
  const firstRow = Math.floor(toOffset(Math.min(south, 90 - spacingDeg)));
  return {
    west: toCoordinate(firstColumn, spacingDeg),
    south: toCoordinate(firstRow, spacingDeg),
    spacingDeg,
    columnCount: Math.max(2, Math.ceil(toOffset(east)) - firstColumn + 1),
    rowCount: Math.max(2, Math.ceil(toOffset(north)) - firstRow + 1),
  };
}

function toCoordinate(index: number, spacingDeg: number): number {
  return roundToDecimals(index * spacingDeg, 2);
}
