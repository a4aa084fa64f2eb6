import { createRoute } from '@hono/zod-openapi';
import {
  magicLinkRequestSchema,
  sessionSchema,
  signInRequestSchema,
  verifyCodeRequestSchema,
} from '@sidehill/core/account';
import type { AppDependencies } from '../dependencies';
import { limitBody } from '../http/bodyLimit';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { notifyContacts } from '../share/notifications';
import { sendMagicLink } from './magicLink';
import { requireSession } from './middleware';
import { createRateLimiter } from './rateLimits';
import { deleteSession } from './sessions';
import { signInWithCode, signInWithPassword } from './signIn';

const SESSION_RESPONSE = describeJsonResponse('The new session', sessionSchema);

const magicLinkRoute = createRoute({
  method: 'post',
  path: '/auth/magic-link',
  summary: 'Mail a single-use sign-in link and code',
  security: [],
  middleware: limitBody(),
  request: { body: describeJsonBody(magicLinkRequestSchema) },
  responses: { 202: { description: 'The mail server accepted the mail' }, default: ERROR_RESPONSE },
});

const verifyCodeRoute = createRoute({
  method: 'post',
  path: '/auth/verify-code',
  summary: 'Sign in, sign up or set a password with a mailed code',
  security: [],
  middleware: limitBody(),
  request: { body: describeJsonBody(verifyCodeRequestSchema) },
  responses: { 200: SESSION_RESPONSE, default: ERROR_RESPONSE },
});

const signInRoute = createRoute({
  method: 'post',
  path: '/auth/sign-in',
  summary: 'Sign in with a password',
  security: [],
  middleware: limitBody(),
  request: { body: describeJsonBody(signInRequestSchema) },
  responses: { 200: SESSION_RESPONSE, default: ERROR_RESPONSE },
});

const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End the current session',
  responses: { 204: { description: 'The token is revoked' }, default: ERROR_RESPONSE },
});

export function createAuthRoutes(dependencies: AppDependencies): Router {
  const rateLimiter = createRateLimiter(dependencies);
  const router = createRouter();
  router.use(signOutRoute.path, requireSession(dependencies));

  router.openapi(magicLinkRoute, async (context) => {
    const { email } = context.req.valid('json');
    await rateLimiter.countAttempt(context, email);
    await sendMagicLink(dependencies, email);
    return context.body(null, 202);
  });

  router.openapi(verifyCodeRoute, async (context) => {
    const request = context.req.valid('json');
    await rateLimiter.countAttempt(context, request.email);
    return context.json(await signInWithCode(dependencies, request), 200);
  });

  router.openapi(signInRoute, async (context) => {
    const request = context.req.valid('json');
    await rateLimiter.countAttempt(context, request.email);
    return context.json(await signInWithPassword(dependencies, request), 200);
  });

  router.openapi(signOutRoute, async (context) => {
    await deleteSession(dependencies.database, context.var.token);
    await notifyContacts(dependencies.database, context.var.user.id);
    return context.body(null, 204);
  });

  return router;
}
