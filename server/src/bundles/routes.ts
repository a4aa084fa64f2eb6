import { createRoute } from '@hono/zod-openapi';
import { bundleManifestSchema } from '@sidehill/core/offline';
import type { Queryable } from '@sidehill/db/connection';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { boundingBoxParameterSchema, createNumberParameterSchema } from '../http/querySchemas';
import { createRouter, type Router } from '../http/router';
import { assertBundleLimit } from '../map/areaEstimate';
import type { TilesetCatalog } from '../map/tilesetCatalog';
import { createBundleFileReader } from './bundleFiles';
import { createBundleManifest } from './manifest';

const FILE_TYPES = [
  {
    layer: 'land',
    contentType: 'application/zip',
    summary: 'Get the land polygons of a zoom 11 tile',
  },
  { layer: 'places', contentType: 'application/json', summary: 'Get the places of a zoom 9 tile' },
] as const;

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

export function createBundleRoutes(catalog: TilesetCatalog, database: Queryable): Router {
  const readFile = createBundleFileReader(catalog, database);
  const router = createRouter();

  router.openapi(manifestRoute, async (context) => {
    const { bbox } = context.req.valid('query');
    assertBundleLimit(bbox);
    return context.json(await createBundleManifest(readFile, bbox, context.req.raw.signal), 200);
  });

  for (const { layer, contentType, summary } of FILE_TYPES) {
    const fileRoute = createRoute({
      method: 'get',
      path: `/offline/${layer}/{x}/{y}`,
      summary,
      security: [],
      request: { params: z.object({ x: tileIndexSchema, y: tileIndexSchema }) },
      responses: { 200: { description: 'The file' }, default: ERROR_RESPONSE },
    });
    router.openapi(fileRoute, async (context) => {
      const bytes = await readFile(layer, context.req.valid('param'));
      if (!bytes) throw new HttpError(404, 'tile_not_found', 'There is no map data here.');
      return context.body(bytes, 200, {
        'Content-Type': contentType,
        'Cache-Control': 'public, max-age=86400',
      });
    });
  }
  return router;
}
