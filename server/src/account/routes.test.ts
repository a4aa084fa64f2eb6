import { randomUUID } from 'node:crypto';
import { deleteAccount, fetchAccount, updateAccount } from '@sidehill/core/account';
import { pushChanges, uploadPhoto, uploadTrackPoints } from '@sidehill/core/sync';
import { createSampleRecords } from '@sidehill/dev/server/sampleRecords';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { beforeAll, expect, it } from 'vitest';
import { dumpDatabase } from '../__tests__/dumpDatabase';
import { sendRequest } from '../__tests__/http';
import { createSignInCode } from '../auth/signInCodes';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it.each([{ units: 'metric' }, { coordFormat: 'mgrs' }, {}] as const)(
  'changes only the settings in %j',
  async (settings) => {
    const { token, user } = await server.createAccount();
    const api = server.createApiClient(token);

    await updateAccount(api, settings);

    expect(await fetchAccount(api)).toEqual({ ...user, ...settings });
  },
);

it('refuses a change of plan', async () => {
  const { token } = await server.createAccount();

  const response = await sendRequest(server, 'PATCH /account', { token, body: { plan: 'pro' } });

  expect(response.status).toBe(400);
});

it('leaves the database as it was before a deleted account existed', async () => {
  await server.createAccount();
  const expectedDump = await dumpDatabase(server.database);
  const { token, email } = await server.createAccount();
  const api = server.createApiClient(token);
  const { changes, trackId, trackPoints } = createSampleRecords(Date.now());
  const photoId = randomUUID();
  await pushChanges(
    api,
    changes.map(({ type, record }) => ({ type, record: { ...record, photoId } })),
  );
  await uploadTrackPoints(api, trackId, trackPoints);
  await uploadPhoto(api, photoId, JPEG_BYTES.buffer);
  await createSignInCode(server.database, email, Date.now());

  await deleteAccount(api);

  expect(await dumpDatabase(server.database)).toBe(expectedDump);
});
