import { createRoute } from '@hono/zod-openapi';
import {
  chooseGridLayout,
  countGridNodes,
  MAX_GRID_NODE_COUNT,
  weatherGridSchema,
  weatherSnapshotSchema,
} from '@sidehill/core/weather';
import { compress } from 'hono/compress';
import { z } from 'zod';
import { requirePro, requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { boundingBoxParameterSchema, positionQuerySchema } from '../http/querySchemas';
import { createRouter, type Router } from '../http/router';
import { readWeatherGrid } from './grid';
import { readWeatherSnapshot } from './snapshot';

const getSnapshotRoute = createRoute({
  method: 'get',
  path: '/weather',
  summary: 'Read the current weather and the hourly forecast at a position',
  request: { query: positionQuerySchema },
  responses: {
    200: describeJsonResponse('The weather, with up to 168 hours', weatherSnapshotSchema),
    default: ERROR_RESPONSE,
  },
});

const getGridRoute = createRoute({
  method: 'get',
  path: '/weather/grid',
  summary: 'Read the hourly forecast on a grid that covers a bounding box (Pro)',
  request: { query: z.object({ bbox: boundingBoxParameterSchema }) },
  responses: {
    200: describeJsonResponse('168 hours at each node', weatherGridSchema),
    default: ERROR_RESPONSE,
  },
});

export function createWeatherRoutes(dependencies: AppDependencies): Router {
  const { database, clock } = dependencies;
  const router = createRouter();
  router.use('/weather/*', requireSession(dependencies), compress());
  router.use('/weather/grid', requirePro(dependencies));

  router.openapi(getSnapshotRoute, async (context) => {
    const position = context.req.valid('query');
    const snapshot = await readWeatherSnapshot(database, position, clock.getNowMs());
    if (!snapshot) throw createNoForecastError();
    return context.json(snapshot, 200);
  });

  router.openapi(getGridRoute, async (context) => {
    const layout = chooseGridLayout(context.req.valid('query').bbox);
    if (countGridNodes(layout) > MAX_GRID_NODE_COUNT) {
      const message = `A forecast grid can have at most ${MAX_GRID_NODE_COUNT} points, about 6° by 6°.`;
      throw new HttpError(400, 'area_too_large', message);
    }
    const grid = await readWeatherGrid(database, layout, clock.getNowMs());
    if (!grid) throw createNoForecastError();
    return context.json(grid, 200);
  });

  return router;
}

function createNoForecastError(): HttpError {
  return new HttpError(404, 'no_forecast', 'There is no forecast for this location and hour.');
}
