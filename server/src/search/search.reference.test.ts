import { readFile } from 'node:fs/promises';
import { calculateDistanceM } from '@sidehill/core/geodesy';
import { fetchPlaces } from '@sidehill/core/search';
import { places } from '@sidehill/db/schema/places';
import { SEARCH_ORIGIN } from '@sidehill/dev/testing/placeFixtures';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { readGazetteer } from '@sidehill/ingest/places/gazetteer';
import { importPlaces } from '@sidehill/ingest/places/importPlaces';
import { beforeAll, describe, expect, it } from 'vitest';

const MONTANA_PATH = getReferencePath('geodata/gazetteer/DomesticNames_MT.txt');

describe.skipIf(!hasReferenceData)('search in a published gazetteer', () => {
  let server: TestServer;
  let token: string;

  beforeAll(async () => {
    server = await startTestServer();
    ({ token } = await server.createAccount());
    return server.stop;
  });

  async function loadGazetteer(filePath: string) {
    await server.database.delete(places);
    await importPlaces(server.database, readGazetteer(filePath));
  }

  async function findFirstPlace(query: string) {
    const [first] = await fetchPlaces(server.createApiClient(token), query, SEARCH_ORIGIN);
    return first;
  }

  describe('GNIS for Montana', () => {
    beforeAll(() => loadGazetteer(MONTANA_PATH));

    it('holds every row', async () => {
      expect(await server.database.$count(places)).toBe(28_355);
    });

    it('finds Cooke City for "cook city"', async () => {
      expect(await findFirstPlace('cook city')).toMatchObject({
        name: 'Cooke City',
        lat: 45.0166071,
        lon: -109.934071,
      });
    });

    it('finds Mount Abundance for "mt abundance"', async () => {
      expect(await findFirstPlace('mt abundance')).toMatchObject({ name: 'Mount Abundance' });
    });

    it('finds the nearest of the 48 Bear Creeks for "bear creek"', async () => {
      const positions = (await readFile(MONTANA_PATH, 'utf8'))
        .split('\n')
        .map((line) => line.split('|'))
        .filter((fields) => fields[1] === 'Bear Creek')
        .map((fields) => ({ lat: Number(fields[15]), lon: Number(fields[16]) }))
        .sort(
          (left, right) =>
            calculateDistanceM(SEARCH_ORIGIN, left) - calculateDistanceM(SEARCH_ORIGIN, right),
        );

      expect(positions).toHaveLength(48);
      expect(await findFirstPlace('bear creek')).toMatchObject({
        name: 'Bear Creek',
        ...positions[0],
      });
    });
  });

  it('finds Grand Teton in the GNIS layout of 2011', async () => {
    await loadGazetteer(getReferencePath('geodata/gazetteer/WY_Features_20111005.txt'));

    expect(await findFirstPlace('grand teton')).toMatchObject({
      id: 'gnis:1609199',
      kind: 'Summit',
    });
  });

  it('finds Bozeman in the zipped GeoNames cities', async () => {
    await loadGazetteer(getReferencePath('geodata/gazetteer/cities15000.zip'));

    expect(await findFirstPlace('bozeman')).toMatchObject({
      id: 'geonames:5641727',
      lat: 45.67965,
      lon: -111.03856,
    });
  });
});
