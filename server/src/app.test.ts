import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { requestMagicLink, verifyCode } from '@sidehill/core/account';
import { users } from '@sidehill/db/schema/accounts';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendRequest } from './__tests__/http';
import { createApi, createApp } from './app';
import { createSignInCode } from './auth/signInCodes';
import { createLogger } from './logger';

const PUBLIC_PATH_PATTERN =
  /^\/(auth\/(sign-in|magic-link|verify-code)$|health$|openapi\.json$|map-info$|(tiles|glyphs|styles|offline)\/)/;
const PATH_PARAMETER = '00000000-0000-4000-8000-000000000000';
const logLines: string[] = [];
let server: TestServer;
/** Every production route, with a UUID for each path parameter. */
let routes: { method: string; path: string }[];

beforeAll(async () => {
  server = await startTestServer({
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });
  const signatures = [createApp, createApi]
    .flatMap((createRoutes) => createRoutes(server.dependencies).routes)
    .filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path.replace(/:\w+/g, PATH_PARAMETER)}`);
  routes = [...new Set(signatures)].map((signature) => {
    const [method, path] = signature.split(' ');
    return { method, path };
  });
  return server.stop;
});

describe('every production route', () => {
  it('requires a token unless it is public', async () => {
    const privateRoutes = routes.filter(({ path }) => !PUBLIC_PATH_PATTERN.test(path));
    expect(privateRoutes).toContainEqual({ method: 'GET', path: '/account' });

    for (const { method, path } of privateRoutes) {
      const response = await sendRequest(server, `${method} ${path}`);

      expect(response.status, `${method} ${path}`).toBe(401);
    }
  });

  it("leaves the caller's plan unchanged", async () => {
    const planFields = { plan: 'pro', proExpiresAt: '2099-01-01T00:00:00Z' };
    const query = new URLSearchParams(planFields);

    for (const { method, path } of routes) {
      const { email, password, token } = await server.createAccount();
      const code = await createSignInCode(server.database, email, Date.now());
      const credentials = path.startsWith('/auth/') && { email, password, code };
      const body = method === 'GET' ? undefined : { ...credentials, ...planFields };
      await sendRequest(server, `${method} ${path}?${query}`, { token, body });

      const isUpgraded = and(
        eq(users.email, email),
        or(eq(users.plan, 'pro'), isNotNull(users.proExpiresAt)),
      );
      expect(await server.database.$count(users, isUpgraded), `${method} ${path}`).toBe(0);
    }
  });

  it('is listed in the OpenAPI document', async () => {
    const documentedRoutes = (await listOperations()).map(({ method, path }) => ({ method, path }));

    expect([...documentedRoutes, { method: 'GET', path: '/openapi.json' }]).toEqual(
      expect.arrayContaining(routes),
    );
  });

  it('refuses a 1 GB body without waiting for it', async () => {
    const { token } = await server.createAccount({ plan: 'pro' });

    for (const { method, path, requestBody } of await listOperations()) {
      if (!requestBody) continue;
      const [contentType] = Object.keys(requestBody.content);
      const headers = {
        Authorization: `Bearer ${token}`,
        'Content-Type': contentType,
        'Content-Length': 1e9,
      };
      const upload = request(`${server.url}${path}`, { method, headers });
      upload.flushHeaders();
      const [response] = await once(upload, 'response');
      upload.destroy();

      expect(response.statusCode, `${method} ${path}`).toBe(413);
    }
  });

  async function listOperations() {
    const document = await (await sendRequest(server, 'GET /openapi.json')).json();
    return Object.entries(document.paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, { requestBody }]) => ({
        method: method.toUpperCase(),
        path: path.replace(/\{\w+\}/g, PATH_PARAMETER),
        requestBody,
      })),
    );
  }
});

describe('error responses', () => {
  it('answers an unknown path with the error envelope', async () => {
    const response = await sendRequest(server, 'GET /unknown');

    expect(response.status).toBe(404);
    expect(await response.json()).toEqual({ error: { code: 'not_found', message: 'Not found.' } });
  });

  it('refuses a chunked body as soon as it passes the limit, and names the limit', async () => {
    const upload = request(`${server.url}/auth/sign-in`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
    });
    onTestFinished(() => upload.destroy());

    upload.write(' '.repeat(100_001));

    const [response] = await once(upload, 'response');
    expect(await json(response)).toEqual({
      error: { code: 'body_too_large', message: 'That is too large. The limit is 0.1 MB.' },
    });
  });

  it.each([
    ['malformed JSON', 'application/json', '{"email":'],
    ['deeply nested JSON', 'application/json', '['.repeat(40_000) + ']'.repeat(40_000)],
    ['a body that is not JSON', 'text/plain', 'email=a@example.com'],
  ])('refuses %s', async (_name, contentType, body) => {
    const response = await fetch(`${server.url}/auth/sign-in`, {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body,
    });

    expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  });
});

describe('log', () => {
  it('holds route patterns and no token, code, address, coordinate or tile path', async () => {
    const email = 'logged@example.com';
    await requestMagicLink(server.createApiClient(), { email });
    const { code } = await server.readSignInMail(email);
    const { token } = await verifyCode(server.createApiClient(), { email, code });
    await sendRequest(server, 'GET /search?q=wallow&lat=45.12345&lon=-110.54321', { token });
    await sendRequest(server, 'GET /tiles/topo/14/3185/5893');
    await sendRequest(server, 'GET /tiles/topo/14/3185/5893/unknown');

    const log = logLines.join('');

    expect(log).toContain('"route":"/search","status":200');
    const secrets = [token, code, email, 'wallow', '45.12345', '110.54321', '3185/5893'];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  it('records an upload that the client aborts as 408, and not as a server error', async () => {
    const { token } = await server.createAccount();
    logLines.length = 0;
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'image/jpeg',
      'Content-Length': 100,
      Expect: '100-continue',
    };
    const upload = request(`${server.url}/photos/${PATH_PARAMETER}`, { method: 'PUT', headers });
    await once(upload, 'continue');

    await once(upload.destroy(), 'error');

    await vi.waitUntil(() => logLines.join('').includes('/photos'), { timeout: 60_000 });
    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([{ status: 408 }]);
  });

  it('holds the cause of a failed query without its parameters', async () => {
    const { token } = await server.createAccount();
    await server.database.execute(sql`alter table places rename to renamed_places`);
    onTestFinished(() => server.database.execute(sql`alter table renamed_places rename to places`));

    await sendRequest(server, 'GET /search?q=wallow', { token });

    expect(logLines.join('')).toContain('does not exist');
    expect(logLines.join('')).not.toContain('wallow');
  });
});

it('keeps account responses out of caches', async () => {
  const { token } = await server.createAccount();

  const response = await sendRequest(server, 'GET /account', { token });

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});
