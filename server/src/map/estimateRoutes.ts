import { createRoute } from '@hono/zod-openapi';
import { areaEstimateSchema, MAX_AREA_MIN_ZOOM } from '@sidehill/core/offline';
import { MAP_STYLE_NAMES } from '@sidehill/core/tiles';
import { z } from 'zod';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { boundingBoxParameterSchema, createNumberParameterSchema } from '../http/querySchemas';
import { createRouter, type Router } from '../http/router';
import { estimateArea } from './areaEstimate';
import type { TilesetCatalog } from './tilesetCatalog';

const areaQuerySchema = z
  .object({
    bbox: boundingBoxParameterSchema,
    style: z.enum(MAP_STYLE_NAMES),
    minZoom: createNumberParameterSchema(z.int().min(0).max(MAX_AREA_MIN_ZOOM)),
    maxZoom: createNumberParameterSchema(z.int()),
  })
  .refine(({ minZoom, maxZoom }) => maxZoom >= minZoom, 'maxZoom must be at least minZoom');

const estimateRoute = createRoute({
  method: 'get',
  path: '/offline/estimate',
  summary: 'Get the size of an offline pack before downloading it',
  security: [],
  request: { query: areaQuerySchema },
  responses: { 200: describeJsonResponse('The size', areaEstimateSchema), default: ERROR_RESPONSE },
});

export function createEstimateRoutes(catalog: TilesetCatalog): Router {
  const router = createRouter();

  router.openapi(estimateRoute, async (context) =>
    context.json(await estimateArea(catalog, context.req.valid('query')), 200),
  );

  return router;
}
