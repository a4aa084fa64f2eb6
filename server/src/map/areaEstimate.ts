import { setImmediate } from 'node:timers/promises';
import { type BoundingBox, doBoundsOverlap } from '@sidehill/core/geodesy';
import {
  type AreaDefinition,
  type AreaEstimate,
  countAreaTiles,
  getBundleTileRange,
  listAreaTileRanges,
  MAX_AREA_TILE_COUNT,
} from '@sidehill/core/offline';
import {
  countTiles,
  getTileRange,
  iterateTiles,
  STYLE_TILESETS,
  type TileRange,
  TILESET_MAX_ZOOMS,
  type TilesetName,
} from '@sidehill/core/tiles';
import { formatNumber } from '@sidehill/core/units';
import { GLYPH_BYTE_COUNT } from '../glyphs/glyphRanges';
import { HttpError } from '../http/errors';
import type { Tileset } from './tileset';
import type { TilesetCatalog } from './tilesetCatalog';
import { splitLayers } from './vectorTileLayers';

/** A tile at this zoom is about 7 km wide at 45° latitude. */
const COVERAGE_ZOOM = 12;

/** @throws HttpError if the area has too many tiles or no map data. */
export async function estimateArea(
  catalog: TilesetCatalog,
  area: AreaDefinition,
): Promise<AreaEstimate> {
  const tileCount = countAreaTiles(area);
  assertTileCount(tileCount, 'Choose a smaller area or less detail.');
  assertBundleLimit(area.bbox);
  assertCoverage(catalog, area);

  let byteCount = GLYPH_BYTE_COUNT;
  for (const { tilesetName, range } of [
    ...listAreaTileRanges(area),
    ...listBundleTileRanges(area),
  ]) {
    for (let x = range.minX; x <= range.maxX; x++) {
      const column = { ...range, minX: x, maxX: x };
      byteCount += catalog.findTileset(tilesetName)?.measureByteCount(column) ?? 0;
      // SQLite reads are synchronous, so other requests run between columns.
      await setImmediate();
    }
  }
  return { byteCount, tileCount };
}

/** The bundle has full detail whatever the area's zoom range, so it limits the extent itself. */
export function assertBundleLimit(bbox: BoundingBox): void {
  const tileCount = countTiles(getTileRange(bbox, TILESET_MAX_ZOOMS.topo));
  assertTileCount(tileCount, 'Choose a smaller area.');
}

function assertTileCount(tileCount: number, advice: string): void {
  if (tileCount > MAX_AREA_TILE_COUNT) {
    const message =
      `This area has ${formatNumber(tileCount)} tiles, and the limit is ` +
      `${formatNumber(MAX_AREA_TILE_COUNT)}. ${advice}`;
    throw new HttpError(422, 'too_many_tiles', message);
  }
}

/** The bundle's land and place files are left out: they are slow to make and small. */
function listBundleTileRanges({
  bbox,
}: AreaDefinition): { tilesetName: 'terrain'; range: TileRange }[] {
  return (['fineElevation', 'coarseElevation'] as const).map((layer) => ({
    tilesetName: 'terrain',
    range: getBundleTileRange(bbox, layer),
  }));
}

function assertCoverage(catalog: TilesetCatalog, { bbox, style }: AreaDefinition): void {
  function hasData(name: TilesetName): boolean {
    const tileset = catalog.findTileset(name);
    return tileset !== undefined && hasDataWithin(tileset, bbox);
  }

  if (!STYLE_TILESETS[style].some(hasData)) {
    throw new HttpError(422, 'outside_coverage', "This area is outside Sidehill's map coverage.");
  }
  if (style === 'satellite' && !hasData('satellite')) {
    const message = "This area is outside Sidehill's satellite coverage. Choose Topo instead.";
    throw new HttpError(422, 'outside_coverage', message);
  }
}

/** The bounds alone are not enough: they also span the gap between two separate regions. */
function hasDataWithin(tileset: Tileset, bbox: BoundingBox): boolean {
  const range = getTileRange(bbox, Math.min(COVERAGE_ZOOM, tileset.maxZoom));
  if (!doBoundsOverlap(bbox, tileset.bounds) || !tileset.hasTiles(range)) return false;
  return (
    tileset.format !== 'pbf' ||
    [...iterateTiles(range)].some((tile) => hasMapFeatures(tileset.readTile(tile)))
  );
}

/** The vector tiles around the coverage hold only the mask that hides the hillshade there. */
function hasMapFeatures(vectorTile: Uint8Array | undefined): boolean {
  return (
    vectorTile !== undefined &&
    splitLayers(vectorTile).some(({ name }) => name !== 'elevation_mask')
  );
}
