import { pullChanges } from '@sidehill/core/sync';
import { buildMarker, buildShape, buildTrack } from '@sidehill/dev/testing/recordFixtures';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { sendRequest } from './__tests__/http';

const PARAMETERS = { seed: 1, numRuns: 40 };
const EXTREME_TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '0000-01-01T00:00:00+10:00',
  '9999-12-31T23:00:00-10:00',
  '2025-02-30T00:00:00Z',
];

const numberText = fc.oneof(
  fc.constantFrom('0', '-0', '90', '-90', '180', '-180', '5e-324', '1e999', '2147483647', ''),
  fc.double().map(String),
);
const parameterText = fc.oneof(
  numberText,
  fc.string({ unit: 'binary' }),
  fc.array(numberText, { minLength: 4, maxLength: 4 }).map(String),
);
const fieldValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom<unknown>(...EXTREME_TIMESTAMPS, 'a\0', 'a\uD800', 5e-324, Number.MAX_VALUE),
);

let server: TestServer;
let token: string;

beforeAll(async () => {
  server = await startTestServer();
  ({ token } = await server.createAccount({ plan: 'pro' }));
  return server.stop;
});

function replaceOneField(valid: object) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(valid)), fieldValue)
    .map(([key, value]) => ({ ...valid, [key]: value }));
}

it.each([
  '/sync/pull?since={}',
  '/sync/pull?since=initial.{}',
  '/weather?lat={}&lon={}',
  '/weather/grid?bbox={}',
  '/search?q=bear&lat={}&lon={}',
  '/tiles/topo/{}/{}/{}',
  '/offline/estimate?style=topo&minZoom=0&maxZoom=14&bbox={}',
  '/offline/places/{}/{}',
])('answers GET %s without a server error', async (template) => {
  const property = fc.asyncProperty(parameterText, async (text) => {
    const path = template.replaceAll('{}', encodeURIComponent(text));

    expect((await sendRequest(server, `GET ${path}`, { token })).status).toBeLessThan(500);
  });

  await fc.assert(property, PARAMETERS);
});

it('answers any live position without a server error', async () => {
  const session = await sendRequest(server, 'POST /share/sessions', {
    token,
    body: { viewerIds: [crypto.randomUUID()] },
  });
  const { id, startedAt } = (await session.json()) as Record<string, string>;
  const position = { sessionId: id, lat: 45, lon: -110, t: startedAt, headingDeg: 0 };
  const property = fc.asyncProperty(replaceOneField(position), async (body) => {
    const response = await sendRequest(server, 'PUT /share/position', { token, body });

    expect(response.status).toBeLessThan(500);
  });

  await fc.assert(property, PARAMETERS);
});

it.each([
  ['marker', buildMarker()],
  ['shape', buildShape()],
  ['track', buildTrack()],
])('stores no %s that a client cannot read back', async (type, { id, ...fields }) => {
  const account = await server.createAccount();
  const changes = fc
    .sample(replaceOneField(fields), { seed: 1, numRuns: 500 })
    .map((record) => ({ type, record: { ...record, id: crypto.randomUUID() } }));

  const response = await sendRequest(server, 'POST /sync/push', {
    token: account.token,
    body: { changes },
  });

  expect(response.status).toBe(200);
  expect(await pullChanges(server.createApiClient(account.token), null)).toMatchObject({
    hasMore: false,
    hasUnreadableChanges: false,
  });
});
