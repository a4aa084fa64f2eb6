import { execFileSync } from 'node:child_process';
import type { BoundingBox, LonLat } from '@sidehill/core/geodesy';
import { TILE_SIZE_PX, type TileCoordinates } from '@sidehill/core/tiles';
import type { Feature, FeatureCollection } from 'geojson';
import sharp from 'sharp';

const MERCATOR_WORLD_SIZE_M = 2 * Math.PI * 6_378_137;

export function runProgram(program: string, args: (string | number)[], input?: string): Buffer {
  return execFileSync(program, args.map(String), { input, maxBuffer: Infinity, stdio: 'pipe' });
}

export function hasGdalVersion(minimumVersion: string): boolean {
  const [, version = ''] = runProgram('gdalinfo', ['--version']).toString().split(' ');
  return version.localeCompare(minimumVersion, 'en', { numeric: true }) >= 0;
}

/** Runs a program that prints a FeatureCollection. */
export function runForFeatures(program: string, args: (string | number)[]): Feature[] {
  return (JSON.parse(runProgram(program, args).toString()) as FeatureCollection).features;
}

/** Returns the band values of the nearest pixel to each position. */
export function readGdalValues(filePath: string, positions: LonLat[]): number[][] {
  const input = positions.map((position) => `${position.join(' ')}\n`).join('');
  const lines = runProgram('gdallocationinfo', ['-valonly', '-wgs84', filePath], input)
    .toString()
    .trim()
    .split('\n');
  const bandCount = lines.length / positions.length;
  return positions.map(() => lines.splice(0, bandCount).map(Number));
}

/** Returns `count` × `count` evenly spaced positions inside `bounds`. */
export function createPositionGrid(
  [west, south, east, north]: BoundingBox,
  count: number,
): LonLat[] {
  return Array.from({ length: count * count }, (_, index) => [
    west + ((east - west) * ((index % count) + 0.5)) / count,
    south + ((north - south) * (Math.floor(index / count) + 0.5)) / count,
  ]);
}

/** Returns the RGBA pixels of a tile as gdalwarp makes it from `filePath`, with no approximation. */
export function warpTileWithGdal(filePath: string, { z, x, y }: TileCoordinates): Promise<Buffer> {
  const sizeM = MERCATOR_WORLD_SIZE_M / 2 ** z;
  const left = x * sizeM - MERCATOR_WORLD_SIZE_M / 2;
  const top = MERCATOR_WORLD_SIZE_M / 2 - y * sizeM;
  const png = runProgram('gdalwarp', [
    ...['-q', '-t_srs', 'EPSG:3857', '-et', 0, '-r', 'bilinear', '-dstalpha', '-of', 'PNG'],
    ...['-te', left, top - sizeM, left + sizeM, top, '-ts', TILE_SIZE_PX, TILE_SIZE_PX],
    ...['--config', 'GDAL_PAM_ENABLED', 'NO', filePath, '/vsistdout/'],
  ]);
  return sharp(png).raw().toBuffer();
}
