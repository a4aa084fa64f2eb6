import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

// The limits of AsyncStorage on Android.
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;
const MAX_TOTAL_LENGTH = 6 * 1024 * 1024;

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Makes every read and write reject, as the keychain does before the first unlock. */
  isLocked: boolean;
  getAllKeys(): Promise<string[]>;
}

export function createFakeKeyValueStorage(isDiskFull: () => boolean): FakeKeyValueStorage {
  const items = new Map<string, string>();

  function runOperation<Result>(operation: () => Result): Promise<Result> {
    return fake.isLocked
      ? Promise.reject(new Error('User interaction is not allowed'))
      : new Promise((resolve) => resolve(operation()));
  }

  function readItem(key: string): string | null {
    const value = items.get(key) ?? null;
    if (value && value.length > MAX_VALUE_LENGTH)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  function writeItem(key: string, value: string): void {
    const totalLength = [...new Map(items).set(key, value).values()].reduce(
      (sum, { length }) => sum + length,
      0,
    );
    if (isDiskFull() || totalLength > MAX_TOTAL_LENGTH) throw new Error('database or disk is full');
    items.set(key, value);
  }

  const fake: FakeKeyValueStorage = {
    items,
    isLocked: false,
    getAllKeys: () => runOperation(() => [...items.keys()]),
    getItem: (key) => runOperation(() => readItem(key)),
    setItem: (key, value) => runOperation(() => writeItem(key, value)),
    removeItem: (key) => runOperation(() => void items.delete(key)),
  };
  return fake;
}
