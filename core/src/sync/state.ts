import type { z } from 'zod';
import type { SyncStateKey, SyncStateStorage } from './storage';

/**
 * Returns the value at `key`, or null if it is absent or corrupt. Discarding a corrupt value is
 * safe, because the local rows and the server's responses rebuild every one.
 */
export async function readState<Value>(
  state: SyncStateStorage,
  key: SyncStateKey,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await state.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function writeState(
  state: SyncStateStorage,
  key: SyncStateKey,
  value: unknown,
): Promise<void> {
  return state.setItem(key, JSON.stringify(value));
}
