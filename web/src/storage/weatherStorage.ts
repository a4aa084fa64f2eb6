import type { StateStorage } from 'zustand/middleware';
import type { AccountDatabase } from './accountDatabase';

export function createWeatherStorage({ weatherCache }: AccountDatabase): StateStorage {
  return {
    getItem: async (key) => (await weatherCache.get(key))?.value ?? null,
    setItem: (key, value) => weatherCache.put({ key, value }),
    removeItem: (key) => weatherCache.delete(key),
  };
}
