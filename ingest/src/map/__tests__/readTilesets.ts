import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import type { LonLat } from '@sidehill/core/geodesy';
import {
  decodeTerrarium,
  flipTileRow,
  projectLatitude,
  projectLongitude,
  TILE_SIZE_PX,
  type TileCoordinates,
  TILESET_NAMES,
  type TilesetName,
  type VectorLayerName,
} from '@sidehill/core/tiles';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, Polygon } from 'geojson';
import Database from 'libsql';
import { PbfReader } from 'pbf';
import sharp from 'sharp';

type StoredTile = TileCoordinates & { data: Buffer };

function queryTiles(directory: string, name: TilesetName, condition: string): StoredTile[] {
  const filePath = path.join(directory, `${name}.mbtiles`);
  if (!existsSync(filePath)) return [];
  const database = new Database(filePath);
  const rows = database.prepare(`SELECT * FROM tiles WHERE ${condition}`).raw().all();
  database.close();
  return (rows as [number, number, number, Buffer][]).map(([z, x, row, data]) => ({
    z,
    x,
    y: flipTileRow(z, row),
    data: Buffer.from(data),
  }));
}

export function readTiles(directory: string, name: TilesetName, zoom?: number): StoredTile[] {
  return queryTiles(directory, name, zoom === undefined ? 'true' : `zoom_level = ${zoom}`);
}

export function locateTile([lon, lat]: LonLat, z: number): TileCoordinates {
  return {
    z,
    x: Math.floor(projectLongitude(lon) * 2 ** z),
    y: Math.floor(projectLatitude(lat) * 2 ** z),
  };
}

export function readTileAt(directory: string, name: TilesetName, position: LonLat, zoom: number) {
  const { z, x, y } = locateTile(position, zoom);
  return queryTiles(
    directory,
    name,
    `(zoom_level, tile_column, tile_row) = (${z}, ${x}, ${flipTileRow(z, y)})`,
  )[0];
}

/** Returns a hash of every tile of every tileset, by its address. */
export function hashTiles(directory: string): Record<string, string> {
  return Object.fromEntries(
    TILESET_NAMES.flatMap((name) =>
      readTiles(directory, name).map(({ z, x, y, data }) => [
        `${name}/${z}/${x}/${y}`,
        createHash('sha1').update(data).digest('hex'),
      ]),
    ),
  );
}

export function readMetadata(directory: string, name: TilesetName): Record<string, string> {
  const database = new Database(path.join(directory, `${name}.mbtiles`));
  const rows = database.prepare('SELECT name, value FROM metadata').raw().all();
  database.close();
  return Object.fromEntries(rows as [string, string][]);
}

/** Returns the RGBA values at `position` in the encoded tile of `zoom` that contains it. */
export async function decodePixel(data: Uint8Array, [lon, lat]: LonLat, zoom: number) {
  const toPixel = (world: number) => Math.floor(((world * 2 ** zoom) % 1) * TILE_SIZE_PX);
  const region = {
    left: toPixel(projectLongitude(lon)),
    top: toPixel(projectLatitude(lat)),
    width: 1,
    height: 1,
  };
  return [...(await sharp(data).ensureAlpha().extract(region).raw().toBuffer())];
}

export function decodeElevationM(rgba: number[]): number {
  return decodeTerrarium(new Uint8Array(rgba.slice(0, 3)))[0]!;
}

export function readColor(directory: string, position: LonLat, zoom: number) {
  return decodePixel(readTileAt(directory, 'satellite', position, zoom)!.data, position, zoom);
}

export async function readElevationM(directory: string, position: LonLat) {
  return decodeElevationM(
    await decodePixel(readTileAt(directory, 'terrain', position, 13)!.data, position, 13),
  );
}

function decodeFeatures({ z, x, y, data }: StoredTile, layerName: VectorLayerName): Feature[] {
  const layer = new VectorTile(new PbfReader(gunzipSync(data))).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer!.feature(index).toGeoJSON(x, y, z),
  );
}

export function readFeatures(directory: string, layerName: VectorLayerName, zoom = 14): Feature[] {
  return readTiles(directory, 'topo', zoom).flatMap((tile) => decodeFeatures(tile, layerName));
}

/** Returns the properties of the zoom 14 polygons that contain `position`. */
export function queryPolygons(directory: string, layerName: VectorLayerName, position: LonLat) {
  const tile = readTileAt(directory, 'topo', position, 14);
  return (tile ? decodeFeatures(tile, layerName) : [])
    .filter((feature) => booleanPointInPolygon(position, feature as Feature<Polygon>))
    .map(({ properties }) => ({ ...properties }));
}
