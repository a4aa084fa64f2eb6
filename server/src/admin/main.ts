import { toOperatorError } from '@sidehill/db/errors';
import { Command } from 'commander';
import { createRotateSyncEpochCommand } from './rotateSyncEpoch';
import { createSetPlanCommand } from './setPlan';

const program = new Command('admin')
  .description('Manages the accounts and the database at DATABASE_URL.')
  .addCommand(createSetPlanCommand())
  .addCommand(createRotateSyncEpochCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${toOperatorError(error).message}`);
}
