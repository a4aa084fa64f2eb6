import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/**
 * Creates `directory` with `writeContents` unless it exists. It appears in one rename, so no
 * process sees it incomplete. Concurrent callers each build, and the first to finish wins.
 */
export async function ensureDirectory(
  directory: string,
  writeContents: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  if (existsSync(directory)) return;
  await mkdir(path.dirname(directory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${directory}.staging-`);
  try {
    await writeContents(stagingDirectory);
    await rename(stagingDirectory, directory);
  } catch (error) {
    if (!existsSync(directory)) throw error;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
