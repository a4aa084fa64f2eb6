import { gunzipSync } from 'node:zlib';
import { createRoute } from '@hono/zod-openapi';
import type { Clock } from '@sidehill/core/clock';
import { TILESET_NAMES } from '@sidehill/core/tiles';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { z } from 'zod';
import { ERROR_RESPONSE } from '../http/openApi';
import { createRouter, createValidationError, type Router } from '../http/router';
import { createTileLoader } from './tileLoader';
import type { TileFormat, Tileset } from './tileset';
import type { TilesetCatalog } from './tilesetCatalog';

const CONTENT_TYPES: Record<TileFormat, string> = {
  webp: 'image/webp',
  png: 'image/png',
  jpg: 'image/jpeg',
  pbf: 'application/vnd.mapbox-vector-tile',
};

/** Never add `must-revalidate`: MapLibre would then refuse to draw an expired tile offline. */
const TILE_CACHE_CONTROL = 'public, max-age=86400';
const MISSING_TILE_HEADERS = {
  'Cache-Control': 'public, max-age=300',
  'Access-Control-Allow-Origin': '*',
};
const MISSING_TILE_ERROR = { code: 'tile_not_found', message: 'There is no map data here.' };

const tileIndexSchema = z
  .string()
  .regex(/^\d{1,9}$/, 'Expected an integer')
  .transform(Number);

const tileRoute = createRoute({
  method: 'get',
  path: '/tiles/{style}/{z}/{x}/{y}',
  summary: 'Get a 512 px tile. `hybrid` is the vector overlay that is drawn over `satellite`',
  security: [],
  request: {
    params: z.object({
      style: z.enum([...TILESET_NAMES, 'hybrid']),
      z: tileIndexSchema.pipe(z.number().max(30)),
      x: tileIndexSchema,
      y: tileIndexSchema,
    }),
  },
  responses: {
    200: { description: 'An image, or a vector tile' },
    204: { description: 'The vector tile does not exist' },
    304: { description: 'The tile matches If-None-Match' },
    default: ERROR_RESPONSE,
  },
});

export function createTileRoutes(catalog: TilesetCatalog, clock: Clock): Router {
  const router = createRouter();
  const parametersSchema = z.compile(tileRoute.request.params);
  const loadTile = createTileLoader(clock);

  // The handler validates, which spares the busiest route the middleware that router.openapi adds.
  router.openAPIRegistry.registerPath(tileRoute);
  router.get(tileRoute.getRoutingPath(), (context) => {
    const { data: parameters, error } = parametersSchema.safeParse(context.req.param());
    if (error) throw createValidationError(error);
    const tilesetName = parameters.style === 'hybrid' ? 'topo' : parameters.style;
    const tileset = catalog.findTileset(tilesetName);
    const tile = tileset && loadTile(tileset, parameters, context.env.outgoing);
    if (tileset && tile) return sendTile(context, tileset, tile);
    // MapLibre draws the parent of a missing raster tile only after a 404.
    return tilesetName === 'topo'
      ? context.body(null, 204, MISSING_TILE_HEADERS)
      : context.json({ error: MISSING_TILE_ERROR }, 404, MISSING_TILE_HEADERS);
  });

  return router;
}

function sendTile(
  context: Context,
  { format, version }: Tileset,
  tile: Buffer<ArrayBuffer>,
): Response {
  const headers: Record<string, string> = {
    'Content-Type': CONTENT_TYPES[format],
    'Cache-Control': TILE_CACHE_CONTROL,
    'Access-Control-Allow-Origin': '*',
    ETag: `W/"${version}"`,
    Vary: 'Accept-Encoding',
  };
  if (context.req.header('If-None-Match') === headers.ETag)
    return new Response(null, { status: 304, headers });
  if (format !== 'pbf') return new Response(tile, { headers });
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding === 'identity') return new Response(gunzipSync(tile), { headers });
  headers['Content-Encoding'] = 'gzip';
  return new Response(tile, { headers });
}
