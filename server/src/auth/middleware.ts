import { hasActivePro } from '@sidehill/core/account';
import type { MiddlewareHandler } from 'hono';
import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import type { AppEnv } from '../http/router';
import { createAuthenticator } from './sessions';

/** Sets `context.var.user` and `context.var.token` from the Bearer token, or answers 401. */
export function requireSession({
  database,
  clock,
}: Pick<AppDependencies, 'database' | 'clock'>): MiddlewareHandler<AppEnv> {
  const { authenticateToken } = createAuthenticator(database);
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const user = token && (await authenticateToken(token, clock.getNowMs()));
    if (!token || !user) {
      context.header('WWW-Authenticate', 'Bearer');
      throw new HttpError(401, 'unauthorized', 'Sign in to continue.');
    }
    context.set('user', user);
    context.set('token', token);
    context.header('Cache-Control', 'no-store');
    await next();
  };
}

/** Answers 403 unless the user has an active Pro plan. It must follow `requireSession`. */
export function requirePro({ clock }: Pick<AppDependencies, 'clock'>): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    if (!hasActivePro(context.var.user, clock.getNowMs())) {
      throw new HttpError(403, 'pro_required', 'This needs an active Sidehill Pro plan.');
    }
    await next();
  };
}
