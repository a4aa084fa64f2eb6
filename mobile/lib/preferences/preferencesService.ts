import { DEFAULT_MAP_OVERLAYS, MAP_OVERLAYS } from '@sidehill/core/mapStyle';
import { MAP_STYLE_NAMES } from '@sidehill/core/tiles';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '@/lib/services/store';
import { type KeyValueStorage, readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';

const STORAGE_KEY = 'preferences';

/** The choices that belong to this phone. `catch` gives the value of a missing or invalid one. */
const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark', 'night']).catch('system'),
  mapStyle: z.enum(MAP_STYLE_NAMES).catch('topo'),
  mapOverlays: z
    .record(z.enum(MAP_OVERLAYS.map(({ name }) => name)), z.boolean())
    .catch(DEFAULT_MAP_OVERLAYS),
  northReference: z.enum(['true', 'magnetic']).catch('true'),
  isBatterySaverOn: z.boolean().catch(false),
  shootingMinutesBeforeSunrise: z.number().catch(30),
  shootingMinutesAfterSunset: z.number().catch(30),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesService {
  store: ReadonlyStore<Preferences>;
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): void;
}

export function createPreferencesService(storage: KeyValueStorage): PreferencesService {
  const store = createStore(() => preferencesSchema.parse({}));
  return {
    store,
    async loadPreferences() {
      store.setState((await readJsonItem(storage, STORAGE_KEY, preferencesSchema)) ?? {});
    },
    updatePreferences(changes) {
      store.setState(changes);
      void writeJsonItem(storage, STORAGE_KEY, store.getState());
    },
  };
}
