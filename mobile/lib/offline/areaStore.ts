import { eq } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '@/lib/database/accountDatabase';
import type { ReadonlyStore } from '@/lib/services/store';
import { isDiskFullError } from '@/lib/storage/saveFailure';
import { type OfflineArea, offlineAreas } from './tables';

/** The list of offline areas, oldest first, in memory and in SQLite. */
export interface AreaStore {
  store: ReadonlyStore<{ areas: OfflineArea[] }>;
  insertArea(area: OfflineArea): void;
  /** Takes the area out of the list. Until `deleteRow`, the next launch lists it again. */
  removeFromList(id: string): void;
  deleteRow(id: string): void;
  /** Changes the area in memory only, for progress reports. */
  setProgress(id: string, progress: Pick<OfflineArea, 'bytes' | 'progress'>): void;
  setAreaState(id: string, state: OfflineArea['state'], failure?: OfflineArea['failure']): void;
}

export function createAreaStore(database: AccountDatabase): AreaStore {
  const store = createStore(() => ({
    areas: database.select().from(offlineAreas).orderBy(offlineAreas.createdAtMs).all(),
  }));

  function updateInMemory(id: string, changes: Partial<OfflineArea>): OfflineArea | undefined {
    store.setState(({ areas }) => ({
      areas: areas.map((area) => (area.id === id ? { ...area, ...changes } : area)),
    }));
    return store.getState().areas.find((area) => area.id === id);
  }

  return {
    store,
    insertArea(area) {
      database.insert(offlineAreas).values(area).run();
      store.setState(({ areas }) => ({ areas: [...areas, area] }));
    },
    removeFromList(id) {
      store.setState(({ areas }) => ({ areas: areas.filter((area) => area.id !== id) }));
    },
    deleteRow(id) {
      database.delete(offlineAreas).where(eq(offlineAreas.id, id)).run();
    },
    setProgress: updateInMemory,
    setAreaState(id, state, failure = null) {
      const area = updateInMemory(id, {
        state,
        failure,
        ...(state === 'ready' && { progress: 1 }),
      });
      try {
        if (area) database.update(offlineAreas).set(area).where(eq(offlineAreas.id, id)).run();
      } catch (error) {
        // The row keeps its earlier state, from which the next launch resumes the download.
        if (!isDiskFullError(error)) throw error;
      }
    },
  };
}
