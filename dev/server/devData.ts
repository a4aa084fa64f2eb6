import type { Database } from '@sidehill/db/connection';
import { readGazetteer } from '@sidehill/ingest/places/gazetteer';
import { importPlaces } from '@sidehill/ingest/places/importPlaces';
import { storeDemoForecast } from '../demo/forecast';
import { prepareDemoRegion } from '../demo/prepareDemoRegion';
import { seedAccounts } from './seedAccounts';

/** Loads the test logins and the demo data. MAP_DATA_DIR replaces the demo map and its places. */
export async function prepareDevData(
  database: Database,
  nowMs: number,
): Promise<{ mapDataDirectory: string }> {
  await seedAccounts(database, nowMs);
  await storeDemoForecast(database, nowMs);
  if (process.env.MAP_DATA_DIR) return { mapDataDirectory: process.env.MAP_DATA_DIR };

  console.log('Preparing the demo region. The first run takes about a minute.');
  const { mapDataDirectory, placesPath } = await prepareDemoRegion({ size: 'full' });
  await importPlaces(database, readGazetteer(placesPath));
  return { mapDataDirectory };
}
