import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import Database from 'libsql';
import { runWithFilePathInErrors } from '../../fileErrors';
import type { BuildProgress } from './executePlan';

const READ_CHUNK_BYTES = 1024 * 1024;

export interface ChecksumOptions {
  /** The SQLite file that keeps checksums between builds. */
  cachePath?: string;
  onProgress?: (progress: BuildProgress) => void;
}

async function calculateChecksum(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES }), hash);
  return hash.digest('hex');
}

/**
 * Returns the SHA-256 of each file, by path. A state's imagery is terabytes, so a file is read only
 * if its path, size or modification time is new to the cache.
 */
export async function loadChecksums(
  filePaths: string[],
  { cachePath = ':memory:', onProgress }: ChecksumOptions,
): Promise<Map<string, string>> {
  const cache = new Database(cachePath);
  try {
    cache.exec('CREATE TABLE IF NOT EXISTS checksums (key TEXT PRIMARY KEY, checksum TEXT)');
    const insertChecksum = cache.prepare('INSERT INTO checksums VALUES (?, ?)');
    const rows = cache.prepare('SELECT * FROM checksums').raw().all() as [string, string][];
    const checksumsByKey = new Map(rows);

    const files = [...new Set(filePaths)].map((filePath) => {
      const { size, mtimeMs } = statSync(filePath);
      return { filePath, key: JSON.stringify([filePath, size, mtimeMs]) };
    });
    const newFiles = files.filter(({ key }) => !checksumsByKey.has(key));
    const reportProgress = (completedCount: number): void =>
      onProgress?.({ stage: 'checksums', completedCount, totalCount: newFiles.length });

    if (newFiles.length > 0) reportProgress(0);
    for (const [index, { filePath, key }] of newFiles.entries()) {
      const checksum = await runWithFilePathInErrors(filePath, () => calculateChecksum(filePath));
      insertChecksum.run([key, checksum]);
      checksumsByKey.set(key, checksum);
      reportProgress(index + 1);
    }
    return new Map(files.map(({ filePath, key }) => [filePath, checksumsByKey.get(key)!]));
  } finally {
    cache.close();
  }
}
