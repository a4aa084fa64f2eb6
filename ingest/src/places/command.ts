import { withDatabase } from '@sidehill/db/withDatabase';
import { Command } from 'commander';
import { readGazetteer } from './gazetteer';
import { importPlaces } from './importPlaces';

export function createImportPlacesCommand(): Command {
  return new Command('import-places')
    .description('Loads place names for search. Importing a file again updates its places.')
    .argument('<files...>', 'GNIS or GeoNames files, as .txt or .zip')
    .action((filePaths: string[]) =>
      withDatabase(async (database) => {
        for (const filePath of filePaths) {
          const placeCount = await importPlaces(database, readGazetteer(filePath));
          if (placeCount === 0) throw new Error(`${filePath}: no row has a position`);
          console.log(`${filePath}: ${placeCount.toLocaleString('en-US')} places`);
        }
      }),
    );
}
