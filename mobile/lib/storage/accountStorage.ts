import { type AccountDatabase, openAccountDatabase } from '@/lib/database/accountDatabase';
import type { Adapters } from '@/lib/services/adapters';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';

/** Everything that one account stores on the phone. No key, path or row is shared with another. */
export interface AccountStorage {
  database: AccountDatabase;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
}

type StorageAdapters = Pick<Adapters, 'sqlite' | 'keyValueStorage' | 'files'>;

const getDatabaseName = (userId: string): string => `${userId}.db`;
const getPrefix = (userId: string): string => `accounts/${userId}/`;

export async function openAccountStorage(
  { sqlite, keyValueStorage, files }: StorageAdapters,
  userId: string,
): Promise<AccountStorage> {
  const prefix = getPrefix(userId);
  return {
    database: await openAccountDatabase(sqlite, getDatabaseName(userId)),
    keyValueStorage: {
      getItem: (key) => keyValueStorage.getItem(prefix + key),
      setItem: (key, value) => keyValueStorage.setItem(prefix + key, value),
      removeItem: (key) => keyValueStorage.removeItem(prefix + key),
    },
    files: {
      getUri: (path) => files.getUri(prefix + path),
      hasFile: (path) => files.hasFile(prefix + path),
      readBytes: (path) => files.readBytes(prefix + path),
      writeBytes: (path, bytes) => files.writeBytes(prefix + path, bytes),
      listDirectory: (path) => files.listDirectory(prefix + path),
      deletePath: (path) => files.deletePath(prefix + path),
      getFreeByteCount: () => files.getFreeByteCount(),
    },
  };
}

export async function deleteAccountStorage(
  { sqlite, keyValueStorage, files }: StorageAdapters,
  userId: string,
): Promise<void> {
  const prefix = getPrefix(userId);
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
  files.deletePath(prefix);
  sqlite.deleteDatabase(getDatabaseName(userId));
}
