import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ensureDirectory } from './directoryCache';

let cacheDirectory;
let directory;

beforeEach(async () => {
  cacheDirectory = await mkdtemp(path.join(tmpdir(), 'sidehill-cache-'));
  directory = path.join(cacheDirectory, 'entry');
  return () => rm(cacheDirectory, { recursive: true });
});

const createWriter = (fileName) =>
  vi.fn((stagingDirectory) => writeFile(path.join(stagingDirectory, fileName), ''));

describe('ensureDirectory', () => {
  it('does not build an existing directory again', async () => {
    const writeContents = createWriter('first');
    await ensureDirectory(directory, writeContents);

    await ensureDirectory(directory, writeContents);

    expect(writeContents).toHaveBeenCalledOnce();
  });

  it('keeps the files of exactly one of two concurrent callers', async () => {
    await Promise.all(
      ['first', 'second'].map((name) => ensureDirectory(directory, createWriter(name))),
    );

    expect(await readdir(cacheDirectory)).toEqual(['entry']);
    expect(await readdir(directory)).toHaveLength(1);
  });

  it('leaves nothing after a failed build', async () => {
    const result = ensureDirectory(directory, () => Promise.reject(new Error('disk full')));

    await expect(result).rejects.toThrow('disk full');
    expect(await readdir(cacheDirectory)).toEqual([]);
  });
});
