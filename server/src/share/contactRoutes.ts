import { createRoute } from '@hono/zod-openapi';
import { idSchema } from '@sidehill/core/fields';
import { contactListSchema, contactSchema, inviteRequestSchema } from '@sidehill/core/share';
import { z } from 'zod';
import { requirePro } from '../auth/middleware';
import { createRateLimiter } from '../auth/rateLimits';
import type { AppDependencies } from '../dependencies';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { deleteContact, listContacts, saveContact } from './contacts';
import { sendInvitationMail } from './invitationMail';
import { notifyUser } from './notifications';

const listRoute = createRoute({
  method: 'get',
  path: '/share/contacts',
  summary: 'List the addresses that the user has invited',
  responses: {
    200: describeJsonResponse('The contacts', contactListSchema),
    default: ERROR_RESPONSE,
  },
});

const inviteRoute = createRoute({
  method: 'post',
  path: '/share/contacts',
  summary: 'Invite an address (Pro)',
  request: { body: describeJsonBody(inviteRequestSchema) },
  responses: {
    200: describeJsonResponse('The contact, whether or not it has an account', contactSchema),
    default: ERROR_RESPONSE,
  },
});

const removeRoute = createRoute({
  method: 'delete',
  path: '/share/contacts/{id}',
  summary: 'Remove a contact',
  request: { params: z.object({ id: idSchema }) },
  responses: { 204: { description: 'The contact does not exist' }, default: ERROR_RESPONSE },
});

export function createContactRoutes(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const rateLimiter = createRateLimiter(dependencies);
  const router = createRouter();

  router.openapi(listRoute, async (context) =>
    context.json({ contacts: await listContacts(database, context.var.user.id) }, 200),
  );

  router.openapi({ ...inviteRoute, middleware: requirePro(dependencies) }, async (context) => {
    const { user } = context.var;
    await rateLimiter.countAttempt(context, user.email);
    const contact = await saveContact(database, user, context.req.valid('json').email);
    if (!contact.hasAccepted) await sendInvitationMail(dependencies, user.email, contact.email);
    return context.json(contact, 200);
  });

  router.openapi(removeRoute, async (context) => {
    const removedUserId = await deleteContact(
      database,
      context.var.user.id,
      context.req.valid('param').id,
    );
    if (removedUserId) await notifyUser(database, removedUserId);
    return context.body(null, 204);
  });

  return router;
}
