import { toOperatorError } from '@sidehill/db/errors';
import { Command } from 'commander';
import { createCompleteRestoreCommand } from './completeRestore';
import { createSetPlanCommand } from './setPlan';

const program = new Command('admin')
  .description('Manages the accounts and the database at DATABASE_URL.')
  .addCommand(createSetPlanCommand())
  .addCommand(createCompleteRestoreCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${toOperatorError(error).message}`);
}
