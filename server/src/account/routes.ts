import { createRoute } from '@hono/zod-openapi';
import { accountSettingsSchema, userSchema } from '@sidehill/core/account';
import { requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { limitBody } from '../http/bodyLimit';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { deleteUser, updateSettings } from './users';

const USER_RESPONSE = describeJsonResponse('The signed-in user', userSchema);

const getAccountRoute = createRoute({
  method: 'get',
  path: '/account',
  summary: 'Read the account',
  responses: { 200: USER_RESPONSE, default: ERROR_RESPONSE },
});

const updateAccountRoute = createRoute({
  method: 'patch',
  path: '/account',
  summary: 'Change the units or the coordinate format',
  middleware: limitBody(),
  request: { body: describeJsonBody(accountSettingsSchema.partial().strict()) },
  responses: { 200: USER_RESPONSE, default: ERROR_RESPONSE },
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  summary: 'Delete the account with all of its records and photos',
  responses: { 204: { description: 'The account is deleted' }, default: ERROR_RESPONSE },
});

export function createAccountRoutes(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const router = createRouter();
  router.use('/account', requireSession(dependencies));

  router.openapi(getAccountRoute, (context) => context.json(context.var.user, 200));

  router.openapi(updateAccountRoute, async (context) => {
    const settings = context.req.valid('json');
    await updateSettings(database, context.var.user.id, settings);
    return context.json({ ...context.var.user, ...settings }, 200);
  });

  router.openapi(deleteAccountRoute, async (context) => {
    await deleteUser(database, context.var.user);
    return context.body(null, 204);
  });

  return router;
}
