import { type TileCoordinates, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { METERS_PER_FOOT } from '@sidehill/core/units';
import maplibreContour from 'maplibre-contour';
import { getTileGrid, padGrid, type PixelGrid } from '../raster/pixelGrid';
import type { RasterFile } from '../raster/rasterFile';
import type { TileFeature } from './mapFeature';
import { simplifyLine, TILE_EXTENT, type TilePoint } from './tileGeometry';

const MIN_CONTOUR_ZOOM = 10;

/** Zoom 13 is about 1:24,000, the scale of a USGS quadrangle. Intervals start at MIN_CONTOUR_ZOOM. */
const CONTOUR_LAYERS = [
  { layer: 'contour_ft', metersPerUnit: METERS_PER_FOOT, intervals: [400, 200, 80, 40, 40] },
  { layer: 'contour_m', metersPerUnit: 1, intervals: [100, 50, 20, 10, 10] },
] as const;
const LINES_PER_INDEX_LINE = 5;

/** Continues each line beyond the tile's edge, so that it joins the next tile's without a gap. */
export const GRID_PADDING_PX = 2;
/** About one metre a pixel, the resolution of lidar surveys. */
const MAX_GRID_ZOOM = 16;
/** In tile coordinates. The top zoom is the more exact, because clients magnify it. */
const SIMPLIFY_TOLERANCE = 2.5;
const TOP_ZOOM_SIMPLIFY_TOLERANCE = 1.5;

/** Returns the elevation samples to trace: every second pixel, and at the top zoom the source's. */
export function getContourGrid(tile: TileCoordinates, files: RasterFile[]): PixelGrid {
  const nativeZooms = tile.z === TILESET_MAX_ZOOMS.topo ? files.map((file) => file.nativeZoom) : [];
  const gridZoom = Math.min(MAX_GRID_ZOOM, Math.max(0, tile.z - 1, ...nativeZooms));
  return padGrid(getTileGrid(tile, gridZoom), GRID_PADDING_PX);
}

/** Returns the distance between the samples of a contour grid, in tile coordinates. */
export function getUnitsPerSample({ size }: PixelGrid): number {
  return TILE_EXTENT / (size - 2 * GRID_PADDING_PX);
}

function convertLine(flatCoordinates: number[], offset: number, tolerance: number): TilePoint[] {
  const line: TilePoint[] = [];
  for (let index = 0; index < flatCoordinates.length; index += 2) {
    line.push([flatCoordinates[index]! - offset, flatCoordinates[index + 1]! - offset]);
  }
  return simplifyLine(line, tolerance);
}

function hasLength(line: TilePoint[]): boolean {
  return line.some(([x, y]) => x !== line[0]![0] || y !== line[0]![1]);
}

/** Traces both contour layers of a tile at `zoom` from the elevations of its contour grid. */
export function traceContours(
  elevationsM: Float32Array,
  grid: PixelGrid,
  zoom: number,
): TileFeature[] {
  if (zoom < MIN_CONTOUR_ZOOM) return [];
  const { size } = grid;
  const unitsPerSample = getUnitsPerSample(grid);
  const offset = (GRID_PADDING_PX - 0.5) * unitsPerSample;
  const tolerance =
    zoom === TILESET_MAX_ZOOMS.topo ? TOP_ZOOM_SIMPLIFY_TOLERANCE : SIMPLIFY_TOLERANCE;

  return CONTOUR_LAYERS.flatMap(({ layer, metersPerUnit, intervals }) => {
    const interval = intervals[zoom - MIN_CONTOUR_ZOOM]!;
    const heights = new maplibreContour.HeightTile(
      size,
      size,
      (x, y) => elevationsM[y * size + x]! / metersPerUnit,
    );
    const linesByElevation = maplibreContour.generateIsolines(
      interval,
      heights,
      (size - 1) * unitsPerSample,
      0,
    );
    return Object.entries(linesByElevation).flatMap(([key, lines]): TileFeature[] => {
      const elevation = Number(key);
      const isIndex = elevation % (interval * LINES_PER_INDEX_LINE) === 0;
      const geometry = lines.map((line) => convertLine(line, offset, tolerance)).filter(hasLength);
      return geometry.length > 0
        ? [{ layer, type: 2, geometry, tags: { elevation, isIndex } }]
        : [];
    });
  });
}
