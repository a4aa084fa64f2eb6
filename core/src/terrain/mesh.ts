import type { BoundingBox, Position } from '../geodesy';
import { encodeTerrarium, projectLatitude, projectLongitude, type TileCoordinates } from '../tiles';
import type { ElevationSource } from './elevationSource';
import { getCellLonLat, getSideCellCount } from './grid';

const RADIUS_CELL_COUNT = 200;
const MAX_FINE_RADIUS_M = 3000;

/** The ground of a 3D view. It is plain JSON, so that it can be passed to a web view. */
export interface TerrainMesh {
  /** Through the outermost vertices. It is a square in Web Mercator. */
  bounds: BoundingBox;
  sideCount: number;
  /** Row by row from the north-west corner. Ground with no data lies at the lowest elevation. */
  elevationsM: number[];
}

/** Resolves with null if there is no elevation data within `radiusM` of `center`. */
export async function loadTerrainMesh(
  source: ElevationSource,
  center: Position,
  radiusM: number,
): Promise<TerrainMesh | null> {
  const grid = await source.loadGrid(
    radiusM <= MAX_FINE_RADIUS_M ? 'fineElevation' : 'coarseElevation',
    {
      center,
      cellSizeM: radiusM / RADIUS_CELL_COUNT,
      radiusCellCount: RADIUS_CELL_COUNT,
    },
  );
  const lowestM = grid.elevationsM.reduce(
    (lowest, elevationM) => (elevationM < lowest ? elevationM : lowest),
    Infinity,
  );
  if (lowestM === Infinity) return null;

  const sideCount = getSideCellCount(grid);
  return {
    bounds: [...getCellLonLat(grid, 0, sideCount - 1), ...getCellLonLat(grid, sideCount - 1, 0)],
    sideCount,
    elevationsM: Array.from(
      grid.elevationsM,
      (elevationM) => Math.round(10 * (Number.isNaN(elevationM) ? lowestM : elevationM)) / 10,
    ),
  };
}

/** Returns the Terrarium RGB bytes of `tile`. Outside the mesh, its edge continues level. */
export function renderMeshTile(
  { bounds: [west, , east, north], sideCount, elevationsM }: TerrainMesh,
  tile: TileCoordinates,
  sizePx: number,
): Uint8Array {
  const worldCellSize = (projectLongitude(east) - projectLongitude(west)) / (sideCount - 1);

  /** Returns, for each pixel along one axis, the vertex before it and the weight of the next one. */
  function locatePixels(
    tileIndex: number,
    meshOrigin: number,
  ): { index: number; weight: number }[] {
    return Array.from({ length: sizePx }, (_, pixel) => {
      const offset =
        ((tileIndex + (pixel + 0.5) / sizePx) / 2 ** tile.z - meshOrigin) / worldCellSize;
      const index = Math.min(sideCount - 2, Math.max(0, Math.floor(offset)));
      return { index, weight: Math.min(1, Math.max(0, offset - index)) };
    });
  }

  const columns = locatePixels(tile.x, projectLongitude(west));
  const rows = locatePixels(tile.y, projectLatitude(north));
  const pixelsM = new Float32Array(sizePx * sizePx).map((_, pixelIndex) => {
    const column = columns[pixelIndex % sizePx]!;
    const row = rows[Math.floor(pixelIndex / sizePx)]!;
    const interpolateRow = (offset: number): number =>
      elevationsM[offset]! * (1 - column.weight) + elevationsM[offset + 1]! * column.weight;
    const northOffset = row.index * sideCount + column.index;
    return (
      interpolateRow(northOffset) * (1 - row.weight) +
      interpolateRow(northOffset + sideCount) * row.weight
    );
  });
  return encodeTerrarium(pixelsM);
}
