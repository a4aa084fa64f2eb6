import type { ApiClient } from '@sidehill/core/api';
import { fetchPlaces } from '@sidehill/core/search';
import { buildPlace, SEARCH_ORIGIN } from '@sidehill/dev/testing/placeFixtures';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { sendRequest } from '../__tests__/http';

const BEAR_CREEKS = Array.from({ length: 200 }, (_, index) =>
  buildPlace('Bear Creek', 200 - index),
);
const PEAR_CREEK = buildPlace('Pear Creek', 250);
const IDAHO_BEAR_CREEK = buildPlace('Bear Creek', 400, { region: 'Idaho' });
const BEARTOOTH_PASS = buildPlace('Beartooth Pass');
const COOKE_CITY = buildPlace('Cooke City');
const MOUNT_ABUNDANCE = buildPlace('Mount Abundance');
const PENA_RIDGE = buildPlace('Peña Ridge');
let server: TestServer;
let token: string;
let api: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
  await server.importPlaces([
    ...BEAR_CREEKS,
    PEAR_CREEK,
    IDAHO_BEAR_CREEK,
    BEARTOOTH_PASS,
    COOKE_CITY,
    MOUNT_ABUNDANCE,
    PENA_RIDGE,
  ]);
  ({ token } = await server.createAccount());
  api = server.createApiClient(token);
  return server.stop;
});

it.each([
  ['cook city', COOKE_CITY],
  ['Mt Abundence', MOUNT_ABUNDANCE],
  ['bear tooth', BEARTOOTH_PASS],
  ['PENA', PENA_RIDGE],
])('finds the place for "%s"', async (query, expected) => {
  expect(await fetchPlaces(api, query, SEARCH_ORIGIN)).toEqual([expected]);
});

it('returns the nearest 20 of 200 equal names', async () => {
  expect(await fetchPlaces(api, 'bear creek', SEARCH_ORIGIN)).toEqual(
    BEAR_CREEKS.toReversed().slice(0, 20),
  );
});

it('finds an exact name beyond 200 nearer typo matches', async () => {
  const [first] = await fetchPlaces(api, 'pear creek', SEARCH_ORIGIN);

  expect(first).toEqual(PEAR_CREEK);
});

it('finds the place in a named state beyond 200 nearer equal names', async () => {
  const [first] = await fetchPlaces(api, 'bear creek, idaho', SEARCH_ORIGIN);

  expect(first).toEqual(IDAHO_BEAR_CREEK);
});

it('returns the nearest places for a prefix of 100 different words', async () => {
  const camps = Array.from({ length: 100 }, (_, index) => buildPlace(`Camp${index}`, 100 - index));
  await server.importPlaces(camps);

  expect(await fetchPlaces(api, 'cam', SEARCH_ORIGIN)).toEqual(camps.toReversed().slice(0, 20));
});

it('searches without an origin', async () => {
  expect(await fetchPlaces(api, 'cooke', null)).toEqual([COOKE_CITY]);
});

it.each(["'; drop table places; --", '%', '!cooke | (pena:*', '\\', '\0'])(
  'treats %j as plain text',
  async (query) => {
    expect(await fetchPlaces(api, query, SEARCH_ORIGIN)).toEqual([]);
  },
);

it('answers any Unicode text', async () => {
  const property = fc.asyncProperty(
    fc.string({ unit: 'grapheme', maxLength: 12 }),
    async (text) => {
      await expect(fetchPlaces(api, `${text}x`, SEARCH_ORIGIN)).resolves.toBeInstanceOf(Array);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it.each(['q=', 'q=bear&lat=&lon=', 'q=bear&lat=45', 'q=bear&lat=91&lon=0', `q=${'a'.repeat(101)}`])(
  'refuses ?%s',
  async (query) => {
    expect((await sendRequest(server, `GET /search?${query}`, { token })).status).toBe(400);
  },
);
