import { createRoute } from '@hono/zod-openapi';
import { MAP_FONT } from '@sidehill/core/mapStyle';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { GZIPPED_GLYPH_RANGES } from './glyphRanges';

const glyphRoute = createRoute({
  method: 'get',
  path: '/glyphs/{fontStack}/{fileName}',
  summary: 'Get the map font for a range of 256 code points',
  security: [],
  request: {
    params: z.object({
      fontStack: z.string().meta({ example: MAP_FONT }),
      fileName: z.string().meta({ example: '0-255.pbf' }),
    }),
  },
  responses: {
    200: { description: 'Signed distance fields as a gzipped protocol buffer' },
    default: ERROR_RESPONSE,
  },
});

export function createGlyphRoutes(): Router {
  const router = createRouter();

  router.openapi(glyphRoute, (context) => {
    const { fontStack, fileName } = context.req.valid('param');
    const range = fontStack === MAP_FONT ? GZIPPED_GLYPH_RANGES.get(fileName) : undefined;
    if (!range) throw new HttpError(404, 'glyphs_not_found', 'No such font or glyph range.');
    return context.body(range, 200, {
      'Content-Type': 'application/x-protobuf',
      'Content-Encoding': 'gzip',
      'Cache-Control': 'public, max-age=2592000',
      'Access-Control-Allow-Origin': '*',
    });
  });

  return router;
}
