import { Command } from 'commander';

const program = new Command('ingest').description('Loads map, place and forecast data.');

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
