import { createRoute } from '@hono/zod-openapi';
import { idSchema } from '@sidehill/core/fields';
import { invitationListSchema } from '@sidehill/core/share';
import { z } from 'zod';
import { requirePro } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { listInvitations, saveInvitationResponse } from './contacts';
import { notifyUser } from './notifications';

const listRoute = createRoute({
  method: 'get',
  path: '/share/invitations',
  summary: "List the pending and accepted invitations to the user's address",
  responses: {
    200: describeJsonResponse('The invitations', invitationListSchema),
    default: ERROR_RESPONSE,
  },
});

const acceptRoute = createRoute({
  method: 'post',
  path: '/share/invitations/{id}/accept',
  summary: 'Accept an invitation (Pro)',
  request: { params: z.object({ id: idSchema }) },
  responses: { 204: { description: 'The invitation is accepted' }, default: ERROR_RESPONSE },
});

const declineRoute = createRoute({
  method: 'post',
  path: '/share/invitations/{id}/decline',
  summary: 'Decline an invitation, also after accepting it',
  request: { params: z.object({ id: idSchema }) },
  responses: {
    204: { description: 'The invitation is declined or does not exist' },
    default: ERROR_RESPONSE,
  },
});

export function createInvitationRoutes(dependencies: AppDependencies): Router {
  const { database, clock } = dependencies;
  const router = createRouter();

  router.openapi(listRoute, async (context) =>
    context.json({ invitations: await listInvitations(database, context.var.user) }, 200),
  );

  router.openapi({ ...acceptRoute, middleware: requirePro(dependencies) }, async (context) => {
    const { user } = context.var;
    const response = { acceptedByUserId: user.id, declinedAt: null };
    if (!(await saveInvitationResponse(database, user, context.req.valid('param').id, response))) {
      throw new HttpError(404, 'not_found', 'This invitation was withdrawn.');
    }
    await notifyUser(database, user.id);
    return context.body(null, 204);
  });

  router.openapi(declineRoute, async (context) => {
    const { user } = context.var;
    const response = { acceptedByUserId: null, declinedAt: new Date(clock.getNowMs()) };
    await saveInvitationResponse(database, user, context.req.valid('param').id, response);
    await notifyUser(database, user.id);
    return context.body(null, 204);
  });

  return router;
}
