import { fetchAccount } from '@sidehill/core/account';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { beforeAll, expect, it, vi } from 'vitest';
import { createSetPlanCommand } from './setPlan';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  vi.stubEnv('DATABASE_URL', server.databaseUrl);
  vi.spyOn(console, 'log').mockReturnValue();
  return server.stop;
});

function runSetPlan(...args: string[]) {
  return createSetPlanCommand()
    .exitOverride()
    .configureOutput({ writeErr: vi.fn() })
    .parseAsync(args, { from: 'user' });
}

it('gives an account the Pro plan until the date', async () => {
  const { email, token } = await server.createAccount();

  await runSetPlan(email.toUpperCase(), 'pro', '--expires-at', '2099-10-01');

  expect(await fetchAccount(server.createApiClient(token))).toMatchObject({
    plan: 'pro',
    proExpiresAt: '2099-10-01T00:00:00.000Z',
  });
});

it('returns an account to the free plan', async () => {
  const { email, token } = await server.createAccount({ plan: 'pro' });

  await runSetPlan(email, 'free');

  expect(await fetchAccount(server.createApiClient(token))).toMatchObject({
    plan: 'free',
    proExpiresAt: null,
  });
});

it.each([
  ['pro', 'requires --expires-at'],
  ['pro --expires-at 01/02/2099', 'Expected YYYY-MM-DD'],
  ['pro --expires-at 2099-02-30', 'Expected YYYY-MM-DD'],
  ['free', 'No account has the address nobody@example.com'],
])('refuses "nobody@example.com %s"', async (args, expectedMessage) => {
  await expect(runSetPlan('nobody@example.com', ...args.split(' '))).rejects.toThrow(
    expectedMessage,
  );
});
