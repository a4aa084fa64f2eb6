import { createRoute } from '@hono/zod-openapi';
import { idSchema } from '@sidehill/core/fields';
import { MAX_TRACK_POINT_COUNT } from '@sidehill/core/records';
import { trackPointsBodySchema } from '@sidehill/core/sync';
import { compress } from 'hono/compress';
import { z } from 'zod';
import { requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { limitBody } from '../http/bodyLimit';
import { HttpError } from '../http/errors';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { limitJsonValues, pointsBodySchema } from './pointsBody';
import { readTrackPointsJson, storeTrackPoints } from './trackPointTable';

/** Holds a point whose every number has full precision. */
const MAX_POINT_JSON_BYTES = 220;

const paramsSchema = z.object({ id: idSchema });

const putPointsRoute = createRoute({
  method: 'put',
  path: '/tracks/{id}/points',
  summary: "Upload a track's points",
  middleware: [limitBody(MAX_TRACK_POINT_COUNT * MAX_POINT_JSON_BYTES), limitJsonValues()],
  request: { params: paramsSchema, body: describeJsonBody(pointsBodySchema) },
  responses: {
    204: { description: 'The track has points. The first upload is never replaced' },
    default: ERROR_RESPONSE,
  },
});

const getPointsRoute = createRoute({
  method: 'get',
  path: '/tracks/{id}/points',
  summary: "Download a track's points",
  request: { params: paramsSchema },
  responses: {
    200: describeJsonResponse('The points in order', trackPointsBodySchema),
    404: { description: 'The points have not been uploaded' },
    default: ERROR_RESPONSE,
  },
});

export function createTrackPointRoutes(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const router = createRouter();
  router.use('/tracks/*', requireSession(dependencies), compress());

  router.openapi(putPointsRoute, async (context) => {
    const { points } = context.req.valid('json');
    await storeTrackPoints(database, context.var.user.id, context.req.valid('param').id, points);
    return context.body(null, 204);
  });

  router.openapi(getPointsRoute, async (context) => {
    const json = await readTrackPointsJson(
      database,
      context.var.user.id,
      context.req.valid('param').id,
    );
    if (!json) throw new HttpError(404, 'not_found', "This track hasn't finished syncing yet.");
    return context.body(json, 200, { 'Content-Type': 'application/json' });
  });

  return router;
}
