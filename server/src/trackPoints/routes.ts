import { createRoute } from '@hono/zod-openapi';
import { idSchema } from '@sidehill/core/fields';
import { MAX_TRACK_POINT_COUNT } from '@sidehill/core/records';
import { trackPointsBodySchema } from '@sidehill/core/sync';
import { z } from 'zod';
import { requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { limitBody } from '../http/bodyLimit';
import { HttpError } from '../http/errors';
import { sendGzippedBody } from '../http/gzippedBody';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { parsePointsBody } from './pointsBody';
import { readGzippedTrackPoints, storeTrackPoints } from './trackPointTable';

/** Holds a point whose every number has full precision. */
const MAX_POINT_JSON_BYTES = 220;

/** With a Zod schema here, the router would parse the whole body in one call. */
const POINTS_CONTENT = {
  'application/json': {
    schema: { type: 'object', description: '`{points}`, as `GET /tracks/{id}/points` returns it' },
  },
} as const;
const paramsSchema = z.object({ id: idSchema });

const putPointsRoute = createRoute({
  method: 'put',
  path: '/tracks/{id}/points',
  summary: "Upload a track's points",
  middleware: limitBody(MAX_TRACK_POINT_COUNT * MAX_POINT_JSON_BYTES),
  request: { params: paramsSchema, body: { required: true, content: POINTS_CONTENT } },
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
  router.use('/tracks/*', requireSession(dependencies));

  router.openapi(putPointsRoute, async (context) => {
    const { id } = context.req.valid('param');
    const body = Buffer.from(await context.req.arrayBuffer());
    await storeTrackPoints(database, context.var.user.id, id, parsePointsBody(body));
    return context.body(null, 204);
  });

  router.openapi(getPointsRoute, async (context) => {
    const { id } = context.req.valid('param');
    const gzippedJson = await readGzippedTrackPoints(database, context.var.user.id, id);
    if (!gzippedJson)
      throw new HttpError(404, 'not_found', "This track hasn't finished syncing yet.");
    return sendGzippedBody(context, gzippedJson, { 'Content-Type': 'application/json' });
  });

  return router;
}
