import { BUNDLE_LAYERS, type BundleFileReader, type TileIndex } from '@sidehill/core/offline';
import type { Queryable } from '@sidehill/db/connection';
import { places } from '@sidehill/db/schema/places';
import { sql } from 'drizzle-orm';
import type { TilesetCatalog } from '../map/tilesetCatalog';
import { PLACE_COLUMNS } from '../search/searchPlaces';
import { createLandFile } from './landFile';

/** The same data always gives the same bytes, so files are made on request and never stored. */
export function createBundleFileReader(
  catalog: TilesetCatalog,
  database: Queryable,
): BundleFileReader {
  return async (layer, { x, y }) => {
    switch (layer) {
      case 'fineElevation':
      case 'coarseElevation':
        return (
          catalog.findTileset('terrain')?.readTile({ z: BUNDLE_LAYERS[layer].z, x, y }) ?? null
        );
      case 'land': {
        const topo = catalog.findTileset('topo');
        return topo ? createLandFile(topo, { x, y }) : null;
      }
      case 'places':
        return createPlacesFile(database, { x, y });
    }
  };
}

/** Returns the places in a tile as a JSON array, or null if there are none. */
async function createPlacesFile(
  database: Queryable,
  { x, y }: TileIndex,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const worldTileSize = 2 ** -BUNDLE_LAYERS.places.z;
  const tileBox = sql`box(point(${x * worldTileSize}, ${y * worldTileSize}), point(${(x + 1) * worldTileSize}, ${(y + 1) * worldTileSize}))`;
  const rows = await database
    .select(PLACE_COLUMNS)
    .from(places)
    .where(sql`${places.worldPoint} <@ ${tileBox}`)
    .orderBy(places.id);
  return rows.length === 0 ? null : Buffer.from(JSON.stringify(rows));
}
