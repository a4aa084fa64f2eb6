import { fetchAccount, requestMagicLink, signIn } from '@sidehill/core/account';
import { fetchInvitations, inviteContact } from '@sidehill/core/share';
import { type DatabaseProxy, startDatabaseProxy } from '@sidehill/dev/testing/databaseProxy';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '@sidehill/dev/testing/temporaryDatabase';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendRequest } from './__tests__/http';
import { createLogger } from './logger';

const WAIT_OPTIONS = { timeout: 60_000 };
let temporaryDatabase: TemporaryDatabase;
let proxy: DatabaseProxy;
let server: TestServer;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  proxy = await startDatabaseProxy(temporaryDatabase.url);
  server = await startTestServer({ databaseUrl: proxy.url, logger: createLogger('silent') });
});

afterAll(async () => {
  await server.stop();
  await proxy.stop();
  await temporaryDatabase.drop();
});

describe('PostgreSQL is down', () => {
  async function stopDatabase() {
    onTestFinished(proxy.restart);
    await proxy.stop();
  }

  it('answers 503 and not 401, so that clients keep their session', async () => {
    const { token } = await server.createAccount();
    await stopDatabase();

    await expect(fetchAccount(server.createApiClient(token))).rejects.toMatchObject({
      status: 503,
      message: 'Sidehill is temporarily unavailable. Try again in a minute.',
    });
  });

  it.each([
    ['/health', 503],
    ['/styles/topo.json', 200],
  ])('answers %s with status %i', async (path, expectedStatus) => {
    await stopDatabase();

    expect((await sendRequest(server, `GET ${path}`)).status).toBe(expectedStatus);
  });

  it('releases a pooled connection that is lost at the start of a transaction', async () => {
    await server.database.execute(sql`select 1`);

    const stopped = stopDatabase();
    await expect(server.database.transaction(vi.fn())).rejects.toThrow('begin');
    await stopped;

    await expect.poll(() => server.database.$client.totalCount, WAIT_OPTIONS).toBe(0);
  });
});

describe('the SMTP server is down', () => {
  beforeAll(() => server.inbox.stop());

  it('tells the user that the e-mail was not sent', async () => {
    const request = requestMagicLink(server.createApiClient(), { email: 'hunter@example.com' });

    await expect(request).rejects.toThrow("We couldn't send the e-mail");
  });

  it('still signs in with a password', async () => {
    const { email, password, user } = await server.createAccount();

    await expect(signIn(server.createApiClient(), { email, password })).resolves.toMatchObject({
      user,
    });
  });

  it('still delivers an invitation in the app', async () => {
    const owner = await server.createAccount({ plan: 'pro' });
    const { email, token } = await server.createAccount();

    await inviteContact(server.createApiClient(owner.token), { email });

    expect(await fetchInvitations(server.createApiClient(token))).toHaveLength(1);
  });
});
