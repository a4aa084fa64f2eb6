import { hash } from 'node:crypto';
import { fetchBundleFile, fetchBundleManifest } from '@sidehill/core/offline';
import { prepareDemoRegion } from '@sidehill/dev/demo/prepareDemoRegion';
import { buildPlace } from '@sidehill/dev/testing/placeFixtures';
import { startTestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, expect, it } from 'vitest';

const BBOX = [-110.01, 44.99, -109.99, 45.01];

const { mapDataDirectory } = await prepareDemoRegion({ size: 'test' });
const server = await startTestServer({ mapDataDirectory });
const api = server.createApiClient();
await server.importPlaces([buildPlace('Bugle Peak', 1)]);
afterAll(() => server.stop());

it('lists elevation, land and place files', async () => {
  const { files } = await fetchBundleManifest(api, BBOX);

  const routes = new Set(Object.keys(files).map((path) => path.replace(/\/\d+\/\d+$/, '')));
  expect([...routes]).toEqual([
    '/tiles/terrain/13',
    '/tiles/terrain/11',
    '/offline/land',
    '/offline/places',
  ]);
});

it('serves each file with the size and checksum that the manifest lists', async () => {
  const { files } = await fetchBundleManifest(api, BBOX);

  for (const [path, expected] of Object.entries(files)) {
    const bytes = await fetchBundleFile(api, path);
    expect({ byteCount: bytes.length, sha256: hash('sha256', bytes) }).toEqual(expected);
  }
});

it.each(['land', 'places'])('answers 404 for a %s file with no data', async (layer) => {
  expect(await fetchBundleFile(api, `/offline/${layer}/0/0`)).toBeNull();
});

it('refuses a bundle past the tile limit', async () => {
  await expect(fetchBundleManifest(api, [-125, 25, -65, 50])).rejects.toMatchObject({
    code: 'too_many_tiles',
  });
});
