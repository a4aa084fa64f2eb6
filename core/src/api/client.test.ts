import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { createApiClient, emptyResponseSchema, UnreachableError } from '.';

const REQUEST = { method: 'GET', path: '/account', responseSchema: z.object({ id: z.number() }) };
const UNAUTHORIZED_BODY = JSON.stringify({ error: { code: 'unauthorized', message: 'Sign in.' } });

async function startServer(status, body) {
  const server = createServer((_request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

it('resolves with the validated response body', async () => {
  const client = createApiClient({ baseUrl: await startServer(200, '{"id":7}') });

  await expect(client.sendRequest(REQUEST)).resolves.toEqual({ id: 7 });
});

it('rejects with the status, code and message of an error response', async () => {
  const client = createApiClient({ baseUrl: await startServer(401, UNAUTHORIZED_BODY) });

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    status: 401,
    code: 'unauthorized',
    message: 'Sign in.',
  });
});

it('parses the error response of a binary request', async () => {
  const client = createApiClient({ baseUrl: await startServer(401, UNAUTHORIZED_BODY) });

  await expect(
    client.sendRequest({ ...REQUEST, responseType: 'arraybuffer' }),
  ).rejects.toMatchObject({ code: 'unauthorized' });
});

it('reports the token that a 401 response refused', async () => {
  const onUnauthorized = vi.fn();
  const baseUrl = await startServer(401, UNAUTHORIZED_BODY);
  const client = createApiClient({ baseUrl, getToken: () => 'expired-token', onUnauthorized });

  await expect(client.sendRequest(REQUEST)).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith('expired-token');
});

it('keeps the session when a proxy answers 401', async () => {
  const onUnauthorized = vi.fn();
  const baseUrl = await startServer(401, '<html>Log in to motel Wi-Fi</html>');
  const client = createApiClient({ baseUrl, getToken: () => 'valid-token', onUnauthorized });

  await expect(client.sendRequest(REQUEST)).rejects.toThrow(UnreachableError);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('treats a 200 response with HTML as unreachable', async () => {
  const client = createApiClient({ baseUrl: await startServer(200, '<html>Welcome</html>') });

  await expect(
    client.sendRequest({ ...REQUEST, responseSchema: emptyResponseSchema }),
  ).rejects.toThrow(UnreachableError);
});
