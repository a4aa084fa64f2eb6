import type { Database } from '@sidehill/db/connection';
import { places } from '@sidehill/db/schema/places';
import { buildPlace } from '@sidehill/dev/testing/placeFixtures';
import { createTemporaryDatabase } from '@sidehill/dev/testing/temporaryDatabase';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { importPlaces } from './importPlaces';

const PLACE = buildPlace('Bear Creek');
let database: Database;

beforeAll(async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  database = temporaryDatabase.database;
  return temporaryDatabase.drop;
});

beforeEach(async () => {
  await database.delete(places);
});

async function listNames() {
  return (await database.select().from(places)).map(({ name }) => name);
}

it('updates a place that is imported again', async () => {
  await importPlaces(database, [PLACE]);

  await importPlaces(database, [{ ...PLACE, name: 'Grizzly Creek' }]);

  expect(await listNames()).toEqual(['Grizzly Creek']);
});

it('stores a place that one file repeats once', async () => {
  await importPlaces(database, [PLACE, PLACE]);

  expect(await listNames()).toEqual(['Bear Creek']);
});

it.each([{ name: '?' }, { name: 'South Pole', lat: -90 }])(
  'stores a place with %j',
  async (fields) => {
    await importPlaces(database, [{ ...PLACE, ...fields }]);

    expect(await listNames()).toEqual([fields.name]);
  },
);

it('stores nothing from a file that fails after the first batch', async () => {
  function* readTruncatedFile() {
    for (let index = 0; index < 5001; index++) yield { ...PLACE, id: `gnis:${index}` };
    throw new Error('truncated');
  }

  await expect(importPlaces(database, readTruncatedFile())).rejects.toThrow('truncated');

  expect(await listNames()).toEqual([]);
});
