import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check the server and its database connection',
  security: [],
  responses: {
    200: describeJsonResponse('PostgreSQL answers', z.object({ status: z.literal('ok') })),
    default: ERROR_RESPONSE,
  },
});

export function createHealthRoutes({ database }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(healthRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' as const }, 200);
  });

  return router;
}
