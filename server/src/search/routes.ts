import { createRoute } from '@hono/zod-openapi';
import { MAX_QUERY_LENGTH, searchResponseSchema } from '@sidehill/core/search';
import { z } from 'zod';
import { requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { positionQuerySchema } from '../http/querySchemas';
import { createRouter, type Router } from '../http/router';
import { searchPlaces } from './searchPlaces';

const searchQuerySchema = positionQuerySchema
  .partial()
  .extend({ q: z.string().trim().min(1).max(MAX_QUERY_LENGTH) })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'Expected both lat and lon, or neither',
  );

const searchRoute = createRoute({
  method: 'get',
  path: '/search',
  summary: 'Find places by name, ranked by match and distance',
  request: { query: searchQuerySchema },
  responses: {
    200: describeJsonResponse('Up to 20 places, best first', searchResponseSchema),
    default: ERROR_RESPONSE,
  },
});

export function createSearchRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();
  router.use(searchRoute.path, requireSession(dependencies));

  router.openapi(searchRoute, async (context) => {
    const { q, lat, lon } = context.req.valid('query');
    const origin = lat === undefined || lon === undefined ? null : { lat, lon };
    return context.json({ results: await searchPlaces(dependencies.database, q, origin) }, 200);
  });

  return router;
}
