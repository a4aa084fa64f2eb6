import { signIn } from '@sidehill/core/account';
import { pullChanges } from '@sidehill/core/sync';
import { users } from '@sidehill/db/schema/accounts';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing/testServer';
import { seedAccounts } from './seedAccounts';
import { TEST_PASSWORD } from './testLogins';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  await server.database.delete(users);
});

it.each([
  ['pro@example.com', 0],
  ['samples@example.com', 8],
])('gives %s %i records, also after a second start', async (email, expectedCount) => {
  await seedAccounts(server.database, Date.now());
  await seedAccounts(server.database, Date.now());

  const { token } = await signIn(server.createApiClient(), { email, password: TEST_PASSWORD });

  const { changes } = await pullChanges(server.createApiClient(token), null);
  expect(changes).toHaveLength(expectedCount);
});

it('refuses a database that holds only real accounts', async () => {
  await server.createAccount();

  await expect(seedAccounts(server.database, Date.now())).rejects.toThrow('production database');
});
