import type { z } from 'zod';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Returns the JSON value stored at `key`, or null if it is absent or corrupt. */
export async function readJsonItem<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Stores `value` as JSON, and returns false instead of throwing if the write fails. It is for
 * caches and preferences, which must not stop the app on a full disk.
 */
export async function writeJsonItem(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<boolean> {
  try {
    await storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
