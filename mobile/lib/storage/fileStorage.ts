import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files in the document directory. Every path is relative to it, because iOS moves that directory
 * when the app is updated.
 */
export interface FileStorage {
  /** Returns the absolute URI, which is valid until the app restarts. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates parent directories. If the write fails, an existing file at `path` is unchanged. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the names in the directory, or none if it does not exist. */
  listDirectory(path: string): string[];
  /** Deletes the file or directory, if it exists. */
  deletePath(path: string): void;
  getFreeByteCount(): number;
}

const getFile = (path: string): File => new File(Paths.document, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, path);

export const nativeFileStorage: FileStorage = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  readBytes: (path) => getFile(path).bytes(),
  async writeBytes(path, bytes) {
    const temporaryFile = getFile(`${path}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    await temporaryFile.move(getFile(path), { overwrite: true });
  },
  listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deletePath(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
  getFreeByteCount: () => Paths.availableDiskSpace,
};
