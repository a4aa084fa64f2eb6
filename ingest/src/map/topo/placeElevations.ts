import type { LonLat } from '@sidehill/core/geodesy';
import { projectLatitude, projectLongitude, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { warpElevation } from '../elevation/warpElevation';
import { getWorldSizePx, padGrid } from '../raster/pixelGrid';
import { type RasterFile, selectFilesForGrid } from '../raster/rasterFile';
import type { TileFeature } from './mapFeature';

/** About 30 m, by which a named summit's coordinates may miss the highest point. */
const SUMMIT_SEARCH_RADIUS_PX = 4;

async function findMaxElevationM(
  [lon, lat]: LonLat,
  radiusPx: number,
  files: RasterFile[],
): Promise<number> {
  const zoom = TILESET_MAX_ZOOMS.terrain;
  const left = Math.round(projectLongitude(lon) * getWorldSizePx(zoom));
  const top = Math.round(projectLatitude(lat) * getWorldSizePx(zoom));
  const grid = padGrid({ zoom, left, top, size: 0 }, radiusPx);
  return Math.max(...(await warpElevation(selectFilesForGrid(files, grid), grid)));
}

/** Current GNIS files have no elevations, so peaks and passes take theirs from `elevationFiles`. */
export async function addPlaceElevations(
  features: TileFeature[],
  elevationFiles: RasterFile[],
): Promise<void> {
  for (const { tags, position } of features) {
    if ((tags?.kind !== 'peak' && tags?.kind !== 'pass') || tags.elevationM !== undefined) continue;
    const radiusPx = tags.kind === 'peak' ? SUMMIT_SEARCH_RADIUS_PX : 1;
    const elevationM = await findMaxElevationM(position!, radiusPx, elevationFiles);
    if (!Number.isNaN(elevationM)) tags.elevationM = Math.round(elevationM);
  }
}
