import { randomUUID } from 'node:crypto';
import { rateLimitCounters } from '@sidehill/db/schema/accounts';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { sendRequest } from '../__tests__/http';

const rateLimits = { windowSec: 900, maxAttemptsPerEmail: 1, maxAttemptsPerIpAddress: 2 };
const BODY = { email: 'hunter@example.com', password: 'wrong password', code: 'AAAAAAAAAA' };
let server: TestServer;
let proxiedServer: TestServer;

beforeAll(async () => {
  server = await startTestServer({ rateLimits });
  proxiedServer = await startTestServer({
    rateLimits,
    databaseUrl: server.databaseUrl,
    trustedProxies: ['127.0.0.0/8'],
  });
});

beforeEach(async () => {
  await server.database.delete(rateLimitCounters);
});

afterAll(async () => {
  await proxiedServer.stop();
  await server.stop();
});

/** Attempts to sign in once for each header value, each time with a new e-mail address. */
async function collectStatuses(target: TestServer, forwardedForValues: string[]) {
  const statuses = [];
  for (const value of forwardedForValues) {
    const body = { ...BODY, email: `${randomUUID()}@example.com` };
    const headers = { 'X-Forwarded-For': value };
    statuses.push((await sendRequest(target, 'POST /auth/sign-in', { body, headers })).status);
  }
  return statuses;
}

it.each(['sign-in', 'magic-link', 'verify-code'])('limits %s per e-mail address', async (name) => {
  await sendRequest(server, `POST /auth/${name}`, { body: BODY });

  const response = await sendRequest(server, `POST /auth/${name}`, { body: BODY });

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

it('sends a magic link to an address whose password attempts are used up', async () => {
  await sendRequest(server, 'POST /auth/sign-in', { body: BODY });

  const response = await sendRequest(server, 'POST /auth/magic-link', { body: BODY });

  expect(response.status).toBe(202);
});

it('shares the counters between instances', async () => {
  await sendRequest(server, 'POST /auth/sign-in', { body: BODY });

  const response = await sendRequest(proxiedServer, 'POST /auth/sign-in', { body: BODY });

  expect(response.status).toBe(429);
});

it('ignores X-Forwarded-For from an untrusted peer', async () => {
  const statuses = await collectStatuses(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

  expect(statuses).toEqual([401, 401, 429]);
});

it('counts each client of a trusted proxy separately', async () => {
  const statuses = await collectStatuses(proxiedServer, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

  expect(statuses).toEqual([401, 401, 401]);
});

it('ignores the addresses that a client prepends to X-Forwarded-For', async () => {
  const values = [1, 2, 3].map((index) => `198.51.100.${index}, 192.0.2.1`);

  expect(await collectStatuses(proxiedServer, values)).toEqual([401, 401, 429]);
});

it('counts an IPv6 /64 network as one client', async () => {
  const values = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:0:1::1'];

  expect(await collectStatuses(proxiedServer, values)).toEqual([401, 401, 429, 401]);
});
