import { calculateDistanceM, type LonLat, toPosition } from '@sidehill/core/geodesy';
import { projectLatitude, projectLongitude, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { warpElevation } from '../elevation/warpElevation';
import { getWorldSizePx, padGrid } from '../raster/pixelGrid';
import { type RasterFile, selectFilesForGrid } from '../raster/rasterFile';
import type { TileFeature } from './mapFeature';

/** GNIS and OpenStreetMap often put the same place a few hundred metres apart. */
const DUPLICATE_DISTANCE_M = 500;
/** About 30 m, by which a named summit's coordinates may miss the highest point. */
const SUMMIT_SEARCH_RADIUS_PX = 4;

function isSamePlace(first: TileFeature, second: TileFeature): boolean {
  return (
    first.tags?.name === second.tags?.name &&
    first.tags?.kind === second.tags?.kind &&
    calculateDistanceM(toPosition(first.position!), toPosition(second.position!)) <
      DUPLICATE_DISTANCE_M
  );
}

/** Removes each named place that an earlier place, or the name of a lake or stream, duplicates. */
export function removeDuplicatePlaces(features: TileFeature[]): TileFeature[] {
  const waterNames = new Set(
    features
      .filter(({ layer }) => layer === 'water' || layer === 'stream')
      .map(({ tags }) => tags?.name),
  );
  const namedPlaces: TileFeature[] = [];
  return features.filter((feature) => {
    const { kind, name } = feature.tags ?? {};
    if (feature.layer !== 'place' || !name) return true;
    if ((kind === 'lake' || kind === 'stream') && waterNames.has(name)) return false;
    if (namedPlaces.some((place) => isSamePlace(place, feature))) return false;
    namedPlaces.push(feature);
    return true;
  });
}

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
