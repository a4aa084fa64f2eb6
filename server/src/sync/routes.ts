import { createRoute } from '@hono/zod-openapi';
import {
  MAX_PUSH_BYTES,
  MAX_PUSH_CHANGE_COUNT,
  pullResponseSchema,
  pushResponseSchema,
} from '@sidehill/core/sync';
import { compress } from 'hono/compress';
import { z } from 'zod';
import { requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { limitBody } from '../http/bodyLimit';
import { describeJsonBody, describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { readPullPage, serializePullPage } from './pull';
import { applyPush } from './push';

/** `applyPush` validates each change by itself, so that an invalid one blocks no other. */
const pushRequestSchema = z.object({
  changes: z
    .array(z.unknown().describe('`{type, record}`, as in the `changes` of `GET /sync/pull`'))
    .max(MAX_PUSH_CHANGE_COUNT, `A push can have at most ${MAX_PUSH_CHANGE_COUNT} changes`),
});

const pushRoute = createRoute({
  method: 'post',
  path: '/sync/push',
  summary: 'Store changed records by last-writer-wins',
  middleware: limitBody(MAX_PUSH_BYTES),
  request: { body: describeJsonBody(pushRequestSchema) },
  responses: {
    200: describeJsonResponse('One result for each change', pushResponseSchema),
    default: ERROR_RESPONSE,
  },
});

const pullRoute = createRoute({
  method: 'get',
  path: '/sync/pull',
  summary: 'Read the records that changed after a cursor',
  request: {
    query: z.object({ since: z.string().optional().describe('The `cursor` of the previous page') }),
  },
  responses: {
    200: describeJsonResponse('A page of changes', pullResponseSchema),
    409: { description: 'The cursor predates a restore of the database' },
    default: ERROR_RESPONSE,
  },
});

export function createSyncRoutes(dependencies: AppDependencies): Router {
  const { clock, database } = dependencies;
  const router = createRouter();
  router.use('/sync/*', requireSession(dependencies));
  router.use('/sync/pull', compress());

  function getServerTime(): string {
    return new Date(clock.getNowMs()).toISOString();
  }

  router.openapi(pushRoute, async (context) => {
    const { changes } = context.req.valid('json');
    const outcome = await applyPush(database, context.var.user.id, changes, clock.getNowMs());
    return context.json({ ...outcome, serverTime: getServerTime() }, 200);
  });

  router.openapi(pullRoute, async (context) => {
    const { since } = context.req.valid('query');
    const page = await readPullPage(database, context.var.user.id, since);
    const body = serializePullPage(page, getServerTime());
    return context.body(body, 200, { 'Content-Type': 'application/json' });
  });

  return router;
}
