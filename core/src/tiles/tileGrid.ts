/** The Web Mercator XYZ grid. World coordinates run from 0 to 1, eastward and southward. */
import { type BoundingBox, toDegrees, toRadians } from '../geodesy';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles at one zoom. The limits are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLatitude(lat: number): number {
  return 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI);
}

export function unprojectLongitude(worldX: number): number {
  return (worldX - 0.5) * 360;
}

export function unprojectLatitude(worldY: number): number {
  return toDegrees(Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)));
}

export function getTileBounds({ z, x, y }: TileCoordinates): BoundingBox {
  const tilesPerSide = 2 ** z;
  return [
    unprojectLongitude(x / tilesPerSide),
    unprojectLatitude((y + 1) / tilesPerSide),
    unprojectLongitude((x + 1) / tilesPerSide),
    unprojectLatitude(y / tilesPerSide),
  ];
}

/** Returns the tiles at zoom `z` that intersect the bounding box. */
export function getTileRange([west, south, east, north]: BoundingBox, z: number): TileRange {
  const toTileIndex = (worldCoordinate: number): number =>
    Math.min(2 ** z - 1, Math.max(0, Math.floor(worldCoordinate * 2 ** z)));
  return {
    z,
    minX: toTileIndex(projectLongitude(west)),
    minY: toTileIndex(projectLatitude(north)),
    maxX: toTileIndex(projectLongitude(east)),
    maxY: toTileIndex(projectLatitude(south)),
  };
}

export function countTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function* iterateTiles({
  z,
  minX,
  minY,
  maxX,
  maxY,
}: TileRange): Generator<TileCoordinates> {
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) yield { z, x, y };
  }
}

/** Converts between an XYZ `y` and an MBTiles `tile_row`, in either direction. */
export function flipTileRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}
