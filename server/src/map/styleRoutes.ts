import { createRoute } from '@hono/zod-openapi';
import { mergeBounds } from '@sidehill/core/geodesy';
import { buildMapStyle, type MapInfo, mapInfoSchema } from '@sidehill/core/mapStyle';
import { MAP_STYLE_NAMES, TILESET_NAMES } from '@sidehill/core/tiles';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import type { TilesetCatalog } from './tilesetCatalog';

const HEADERS = { 'Cache-Control': 'public, max-age=60', 'Access-Control-Allow-Origin': '*' };

const mapInfoRoute = createRoute({
  method: 'get',
  path: '/map-info',
  summary: 'Get the extent and the credits of the map data',
  security: [],
  responses: {
    200: describeJsonResponse('The extent and credits', mapInfoSchema),
    default: ERROR_RESPONSE,
  },
});

export function createStyleRoutes(catalog: TilesetCatalog, publicUrl: string): Router {
  const router = createRouter();

  router.openapi(mapInfoRoute, (context) => context.json(readMapInfo(catalog), 200, HEADERS));

  for (const styleName of MAP_STYLE_NAMES) {
    const styleRoute = createRoute({
      method: 'get',
      path: `/styles/${styleName}.json`,
      summary: `Get the ${styleName} style`,
      security: [],
      responses: { 200: { description: 'A MapLibre style' }, default: ERROR_RESPONSE },
    });
    router.openapi(styleRoute, () => {
      const { attributions } = readMapInfo(catalog);
      return Response.json(buildMapStyle({ styleName, apiUrl: publicUrl, attributions }), {
        headers: HEADERS,
      });
    });
  }

  return router;
}

function readMapInfo(catalog: TilesetCatalog): MapInfo {
  const info: MapInfo = { bounds: null, attributions: {} };
  for (const name of TILESET_NAMES) {
    const tileset = catalog.findTileset(name);
    if (!tileset) continue;
    info.bounds = mergeBounds([info.bounds ?? tileset.bounds, tileset.bounds]);
    info.attributions[name] = tileset.attribution;
  }
  return info;
}
