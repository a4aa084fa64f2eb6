import { Command } from 'commander';
import { createImportForecastCommand, createUpdateForecastCommand } from './forecast/commands';
import { createBuildMapCommand } from './map/buildMapCommand';
import { createImportPlacesCommand } from './places/command';

const program = new Command('ingest')
  .description('Loads map, place and forecast data.')
  .addCommand(createBuildMapCommand())
  .addCommand(createImportPlacesCommand())
  .addCommand(createImportForecastCommand())
  .addCommand(createUpdateForecastCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
