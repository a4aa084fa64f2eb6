import { createRoute } from '@hono/zod-openapi';
import { idSchema } from '@sidehill/core/fields';
import {
  positionUpdateSchema,
  shareSessionSchema,
  startSessionRequestSchema,
  viewersUpdateSchema,
} from '@sidehill/core/share';
import { z } from 'zod';
import { requirePro } from '../auth/middleware';
import { hashSecret } from '../auth/secrets';
import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { notifyContacts } from './notifications';
import { preparePositionUpsert } from './positions';
import { createShareSession, deleteShareSession, saveViewers } from './shareSessions';

const startRoute = createRoute({
  method: 'post',
  path: '/share/sessions',
  summary: "Start sharing for 12 hours, ending the user's previous session (Pro)",
  request: { body: describeJsonBody(startSessionRequestSchema) },
  responses: {
    201: describeJsonResponse('The new session', shareSessionSchema),
    default: ERROR_RESPONSE,
  },
});

const viewersRoute = createRoute({
  method: 'put',
  path: '/share/sessions/{id}/viewers',
  summary: "Replace a session's viewers",
  request: { params: z.object({ id: idSchema }), body: describeJsonBody(viewersUpdateSchema) },
  responses: { 204: { description: 'The update is applied or obsolete' }, default: ERROR_RESPONSE },
});

const stopRoute = createRoute({
  method: 'delete',
  path: '/share/sessions/{id}',
  summary: 'Stop sharing and delete the position',
  request: { params: z.object({ id: idSchema }) },
  responses: { 204: { description: 'The session does not exist' }, default: ERROR_RESPONSE },
});

const positionRoute = createRoute({
  method: 'put',
  path: '/share/position',
  summary: "Replace a session's position (Pro)",
  request: { body: describeJsonBody(positionUpdateSchema) },
  responses: {
    204: { description: 'This position or a newer one is stored' },
    default: ERROR_RESPONSE,
  },
});

export function createSessionRoutes(dependencies: AppDependencies): Router {
  const { database, clock } = dependencies;
  const savePosition = preparePositionUpsert(database);
  const router = createRouter();

  router.openapi({ ...startRoute, middleware: requirePro(dependencies) }, async (context) => {
    const { user, token } = context.var;
    const session = await createShareSession(database, {
      ownerId: user.id,
      tokenHash: hashSecret(token),
      viewerIds: context.req.valid('json').viewerIds,
      startedAt: new Date(clock.getNowMs()),
    });
    await notifyContacts(database, user.id);
    return context.json(session, 201);
  });

  router.openapi(viewersRoute, async (context) => {
    const { user } = context.var;
    await saveViewers(database, user.id, context.req.valid('param').id, context.req.valid('json'));
    await notifyContacts(database, user.id);
    return context.body(null, 204);
  });

  router.openapi(stopRoute, async (context) => {
    const { user } = context.var;
    await deleteShareSession(database, user.id, context.req.valid('param').id);
    await notifyContacts(database, user.id);
    return context.body(null, 204);
  });

  router.openapi({ ...positionRoute, middleware: requirePro(dependencies) }, async (context) => {
    const { user } = context.var;
    if (!(await savePosition(user.id, context.req.valid('json'), clock.getNowMs()))) {
      throw new HttpError(409, 'sharing_ended', 'Sharing has ended.');
    }
    await notifyContacts(database, user.id);
    return context.body(null, 204);
  });

  return router;
}
