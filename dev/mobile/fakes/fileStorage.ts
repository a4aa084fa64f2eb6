import type { FileStorage } from '@/lib/storage/fileStorage';

export interface FakeFileStorage extends FileStorage {
  /** File contents by relative path. */
  contents: Map<string, Uint8Array<ArrayBuffer>>;
  documentDirectoryUri: string;
  /** At 0, the fake phone's databases refuse writes too. */
  freeByteCount: number;
}

export function createFakeFileStorage(): FakeFileStorage {
  const contents: FakeFileStorage['contents'] = new Map();
  const toDirectoryPrefix = (path: string): string => path.replace(/\/?$/, '/');
  const listPathsUnder = (path: string): string[] =>
    [...contents.keys()].filter((filePath) => filePath.startsWith(toDirectoryPrefix(path)));

  const fake: FakeFileStorage = {
    contents,
    documentDirectoryUri: 'file:///documents',
    freeByteCount: 50e9,
    getUri: (path) => `${fake.documentDirectoryUri}/${path}`,
    hasFile: (path) => contents.has(path),
    readBytes(path) {
      const bytes = contents.get(path);
      return bytes
        ? Promise.resolve(bytes.slice())
        : Promise.reject(new Error(`No file at ${path}`));
    },
    writeBytes(path, bytes) {
      if (bytes.length > fake.freeByteCount)
        return Promise.reject(new Error('ENOSPC (No space left on device)'));
      contents.set(path, new Uint8Array(bytes));
      return Promise.resolve();
    },
    listDirectory(path) {
      const relativePaths = listPathsUnder(path).map((filePath) =>
        filePath.slice(toDirectoryPrefix(path).length),
      );
      return [...new Set(relativePaths.map((relativePath) => relativePath.split('/')[0]!))];
    },
    deletePath(path) {
      for (const filePath of [path, ...listPathsUnder(path)]) contents.delete(filePath);
    },
    getFreeByteCount: () => fake.freeByteCount,
  };
  return fake;
}
