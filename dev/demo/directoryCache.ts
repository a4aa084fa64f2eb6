import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/**
 * Creates `directory` with `writeContents` unless it exists. It appears in one rename, so no
 * process sees it incomplete. Concurrent callers each build, and the first to finish wins.
 */
export async function buildCachedDirectory(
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

/** Returns a cache key for the code in `relativeDirectories` of the repository, tests aside. */
export async function hashSourceCode(relativeDirectories: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const relativeDirectory of relativeDirectories) {
    const directory = path.join(REPOSITORY_DIRECTORY, relativeDirectory);
    const fileNames = await readdir(directory, { recursive: true });
    for (const fileName of fileNames.filter(isSourceFile).sort()) {
      hash.update(await readFile(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

function isSourceFile(fileName: string): boolean {
  return /\.(tsx?|css)$/.test(fileName) && !/\.test\.|__tests__/.test(fileName);
}
