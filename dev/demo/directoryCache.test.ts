import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildCachedDirectory } from './directoryCache';

let cacheDirectory;
let directory;

beforeEach(async () => {
  cacheDirectory = await mkdtemp(path.join(tmpdir(), 'sidehill-cache-'));
  directory = path.join(cacheDirectory, 'entry');
  return () => rm(cacheDirectory, { recursive: true });
});

const createWriter = (fileName) =>
  vi.fn((stagingDirectory) => writeFile(path.join(stagingDirectory, fileName), ''));

describe('buildCachedDirectory', () => {
  it('does not build an existing directory again', async () => {
    const writeContents = createWriter('first');
    await buildCachedDirectory(directory, writeContents);

    await buildCachedDirectory(directory, writeContents);

    expect(writeContents).toHaveBeenCalledOnce();
  });

  it('keeps the files of exactly one of two concurrent callers', async () => {
    await Promise.all(
      ['first', 'second'].map((name) => buildCachedDirectory(directory, createWriter(name))),
    );

    expect(await readdir(cacheDirectory)).toEqual(['entry']);
    expect(await readdir(directory)).toHaveLength(1);
  });

  it('leaves nothing after a failed build', async () => {
    const result = buildCachedDirectory(directory, () => Promise.reject(new Error('disk full')));

    await expect(result).rejects.toThrow('disk full');
    expect(await readdir(cacheDirectory)).toEqual([]);
  });
});
