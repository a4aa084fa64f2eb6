import { upgradeWebSocket } from '@hono/node-server';
import { createRoute } from '@hono/zod-openapi';
import { peerListSchema } from '@sidehill/core/share';
import type { WebSocket } from 'ws';
import { requirePro } from '../auth/middleware';
import { hashSecret } from '../auth/secrets';
import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { describeJsonResponse, ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { createPeerHub } from './peerHub';
import { preparePeerQuery } from './peers';
import { servePeerSocket } from './peerSocket';

const listRoute = createRoute({
  method: 'get',
  path: '/share/peers',
  summary: 'List the latest positions that are shared with the user (Pro)',
  responses: { 200: describeJsonResponse('The peers', peerListSchema), default: ERROR_RESPONSE },
});

const socketRoute = createRoute({
  method: 'get',
  path: '/share/socket',
  summary: 'Open a WebSocket that pushes the peer list (Pro)',
  responses: {
    101: { description: 'Each message has the body of GET /share/peers' },
    default: ERROR_RESPONSE,
  },
});

export function createPeerRoutes(dependencies: AppDependencies): Router {
  const { database, clock } = dependencies;
  const hub = createPeerHub(dependencies);
  const listPeersByUserId = preparePeerQuery(database);
  const router = createRouter();

  router.openapi({ ...listRoute, middleware: requirePro(dependencies) }, async (context) => {
    const { id } = context.var.user;
    const peersByUserId = await listPeersByUserId([id], clock.getNowMs());
    return context.json({ peers: peersByUserId.get(id)! }, 200);
  });

  router.openapi({ ...socketRoute, middleware: requirePro(dependencies) }, (context) => {
    if (context.req.header('Upgrade')?.toLowerCase() !== 'websocket') {
      throw new HttpError(426, 'upgrade_required', 'Open this address as a WebSocket.');
    }
    const identity = { userId: context.var.user.id, tokenHash: hashSecret(context.var.token) };
    return upgradeWebSocket(context, {
      onOpen: (_event, { raw }) => servePeerSocket(raw as WebSocket, identity, hub, clock),
    });
  });

  return router;
}
