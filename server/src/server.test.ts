import { EventEmitter, once } from 'node:events';
import { upgradeWebSocket } from '@hono/node-server';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createRouter } from './http/router';
import { startServer } from './server';

const ADDRESS = { host: '127.0.0.1', port: 0 };

it('finishes a request that is in flight when it stops', async () => {
  const events = new EventEmitter();
  const app = createRouter().get('/', async (context) => {
    events.emit('received');
    await once(events, 'release');
    return context.text('saved');
  });
  const server = await startServer({ fetch: app.fetch, ...ADDRESS });
  const response = fetch(`http://127.0.0.1:${server.port}`);
  await once(events, 'received');

  const stopped = server.stop();
  events.emit('release');

  expect(await (await response).text()).toBe('saved');
  await stopped;
});

it('closes WebSockets with code 1001 when it stops', async () => {
  const app = createRouter().get(
    '/',
    upgradeWebSocket(() => ({})),
  );
  const server = await startServer({ fetch: app.fetch, ...ADDRESS });
  const webSocket = new WebSocket(`ws://127.0.0.1:${server.port}`);
  await once(webSocket, 'open');

  const [[closeCode]] = await Promise.all([once(webSocket, 'close'), server.stop()]);

  expect(closeCode).toBe(1001);
});

it('rejects if the port is in use', async () => {
  const { fetch } = createRouter();
  const { port, stop } = await startServer({ fetch, ...ADDRESS });
  onTestFinished(stop);

  await expect(startServer({ fetch, ...ADDRESS, port })).rejects.toThrow('EADDRINUSE');
});
