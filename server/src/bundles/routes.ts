import { createRoute } from '@hono/zod-openapi';
import { bundleManifestSchema } from '@sidehill/core/offline';
import { TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import type { Queryable } from '@sidehill/db/connection';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { boundingBoxParameterSchema, createNumberParameterSchema } from '../http/querySchemas';
import { createRouter, type Router } from '../http/router';
import { assertTileLimit } from '../map/areaEstimate';
import type { TilesetCatalog } from '../map/tilesetCatalog';
import { createBundleFileReader } from './bundleFiles';
import { createBundleManifest } from './manifest';

const CONTENT_TYPES = { land: 'application/zip', places: 'application/json' };

const tileIndexSchema = createNumberParameterSchema(z.int32().nonnegative());

const manifestRoute = createRoute({
  method: 'get',
  path: '/offline/bundle',
  summary: "List the files of an area's offline bundle, with their checksums",
  security: [],
  request: { query: z.object({ bbox: boundingBoxParameterSchema }) },
  responses: {
    200: describeJsonResponse('The manifest', bundleManifestSchema),
    default: ERROR_RESPONSE,
  },
});

const fileRoute = createRoute({
  method: 'get',
  path: '/offline/{layer}/{x}/{y}',
  summary: 'Get the land polygons of a zoom 11 tile, or the places of a zoom 9 tile',
  security: [],
  request: {
    params: z.object({ layer: z.enum(['land', 'places']), x: tileIndexSchema, y: tileIndexSchema }),
  },
  responses: { 200: { description: 'The file' }, default: ERROR_RESPONSE },
});

export function createBundleRoutes(catalog: TilesetCatalog, database: Queryable): Router {
  const readFile = createBundleFileReader(catalog, database);
  const router = createRouter();

  router.openapi(manifestRoute, async (context) => {
    const { bbox } = context.req.valid('query');
    const zoom = TILESET_MAX_ZOOMS.topo;
    assertTileLimit({ bbox, style: 'topo', minZoom: zoom, maxZoom: zoom });
    return context.json(await createBundleManifest(readFile, bbox), 200);
  });

  router.openapi(fileRoute, async (context) => {
    const { layer, ...tile } = context.req.valid('param');
    const bytes = await readFile(layer, tile);
    if (!bytes) throw new HttpError(404, 'tile_not_found', 'There is no map data here.');
    return context.body(bytes, 200, {
      'Content-Type': CONTENT_TYPES[layer],
      'Cache-Control': 'public, max-age=86400',
    });
  });

  return router;
}
