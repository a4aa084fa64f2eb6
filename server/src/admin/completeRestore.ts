import type { Database } from '@sidehill/db/connection';
import { withDatabase } from '@sidehill/db/withDatabase';
import { Command } from 'commander';
import { deleteAllShareSessions } from '../share/shareSessions';
import { rotateSyncEpoch } from '../sync/cursor';

export function createCompleteRestoreCommand(): Command {
  return new Command('complete-restore')
    .description('after restoring a backup: rotate the sync epoch and end all live sharing')
    .action(async () => {
      await withDatabase(completeRestore);
      console.log('Live sharing has ended, and each client resends its records at its next sync.');
    });
}

async function completeRestore(database: Database): Promise<void> {
  // A restored session can list a viewer whom its owner removed after the backup.
  await deleteAllShareSessions(database);
  await rotateSyncEpoch(database);
}
