import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from '../logger';

/** Logs each request by its route pattern, because paths and queries can hold coordinates. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startMs);
    const { method } = context.req;
    const { status } = context.res;
    logger.info({ method, route: routePath(context), status, durationMs }, 'Request completed');
  };
}
