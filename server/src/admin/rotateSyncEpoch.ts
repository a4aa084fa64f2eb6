import { withDatabase } from '@sidehill/db/withDatabase';
import { Command } from 'commander';
import { rotateSyncEpoch } from '../sync/cursor';

export function createRotateSyncEpochCommand(): Command {
  return new Command('rotate-sync-epoch')
    .description('make every client send its records again; run it after restoring a backup')
    .action(async () => {
      await withDatabase(rotateSyncEpoch);
      console.log('Rotated the sync epoch. Each client resends its records at its next sync.');
    });
}
