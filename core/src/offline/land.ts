/** A `land` file is a ZIP archive of the zoom 14 vector tiles inside it, cut down to LAND_LAYERS. */
import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { unzipSync } from 'fflate';
import { PbfReader } from 'pbf';
import { type Position, toLonLat } from '../geodesy';
import { describeLand, type LandInfo } from '../mapStyle';
import {
  getTileRange,
  type TileCoordinates,
  TILESET_MAX_ZOOMS,
  type VectorLayerName,
} from '../tiles';
import { BUNDLE_LAYERS, type BundleFileReader, type TileIndex } from './bundle';

export const LAND_LAYERS: readonly string[] = ['land', 'hunting_unit'] satisfies VectorLayerName[];

export function getLandEntryName({ x, y }: TileIndex): string {
  return `${x}-${y}.mvt`;
}

/** Resolves with the owner and hunting unit at `position`, from the polygons that the map draws. */
export async function findLand(readFile: BundleFileReader, position: Position): Promise<LandInfo> {
  const archive = await readFile('land', getTileAt(position, BUNDLE_LAYERS.land.z));
  const tile = getTileAt(position, TILESET_MAX_ZOOMS.topo);
  const entryName = getLandEntryName(tile);
  const tileBytes =
    archive && unzipSync(archive, { filter: ({ name }) => name === entryName })[entryName];
  const layers = tileBytes ? Object.values(new VectorTile(new PbfReader(tileBytes)).layers) : [];

  const features = layers
    .flatMap((layer) => Array.from({ length: layer.length }, (_, index) => layer.feature(index)))
    .map((feature) => feature.toGeoJSON(tile.x, tile.y, tile.z));
  return describeLand(
    features.filter(
      ({ geometry }) =>
        (geometry.type === 'Polygon' || geometry.type === 'MultiPolygon') &&
        booleanPointInPolygon(toLonLat(position), geometry),
    ),
  );
}

function getTileAt({ lat, lon }: Position, z: number): TileCoordinates {
  const { minX, minY } = getTileRange([lon, lat, lon, lat], z);
  return { z, x: minX, y: minY };
}
