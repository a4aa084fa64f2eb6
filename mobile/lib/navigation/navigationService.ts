import type { Position } from '@sidehill/core/geodesy';
import { type BearingLine, calculateGuidance } from '@sidehill/core/navigation';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { MapService } from '@/lib/map/mapService';
import type { RecordService } from '@/lib/records/recordService';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore } from '@/lib/services/store';
import { readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';

const STORAGE_KEY = 'navigation';

/** Arrival is signalled again only after leaving this far, so GPS drift does not repeat it. */
const DEPARTURE_DISTANCE_M = 30;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
const stateSchema = z.object({
  target: positionSchema.extend({ id: z.string().optional(), name: z.string() }).nullable(),
  lockedLine: z.object({ origin: positionSchema, destination: positionSchema }).nullable(),
});

export interface NavigationTarget extends Position {
  /** Identifies a target that can move or disappear. */
  id?: string;
  name: string;
}

export interface NavigationState {
  target: NavigationTarget | null;
  /** Set while the heading is locked. */
  lockedLine: BearingLine | null;
}

/** Guides the user to one target. It continues in other map modes and after a restart. */
export interface NavigationService {
  store: ReadonlyStore<NavigationState>;
  /** Continues the navigation of an earlier launch. Call it once, when the account opens. */
  restoreTarget(): Promise<void>;
  /** Replaces any current target and opens the Navigate sheet. */
  startNavigation(target: NavigationTarget): void;
  stopNavigation(): void;
  /** Has no effect unless `id` is the current target's. */
  moveTarget(id: string, position: Position): void;
  /** Has no effect unless `id` is the current target's. */
  removeTarget(id: string): void;
  setLockedLine(lockedLine: BearingLine | null): void;
}

export function createNavigationService(
  {
    adapters,
    keyValueStorage,
    location,
    addCleanup,
  }: Pick<AccountContext, 'adapters' | 'keyValueStorage' | 'location' | 'addCleanup'>,
  map: Pick<MapService, 'store' | 'setMode' | 'closeMode' | 'followPosition'>,
  records: Pick<RecordService, 'store'>,
): NavigationService {
  const store = createStore<NavigationState>(() => ({ target: null, lockedLine: null }));
  let isArrivalSignalled = false;

  function checkArrival(): void {
    const { target } = store.getState();
    const { currentFix } = location.store.getState();
    if (!target || !currentFix) return;
    const { hasArrived, distanceM } = calculateGuidance(currentFix, target, null);
    if (distanceM > DEPARTURE_DISTANCE_M) isArrivalSignalled = false;
    if (hasArrived && !isArrivalSignalled) {
      isArrivalSignalled = true;
      adapters.haptics.signalSuccess();
    }
  }

  function stopNavigation(): void {
    store.setState({ target: null, lockedLine: null });
    if (map.store.getState().mode?.name === 'navigate') map.closeMode();
  }

  function moveTarget(id: string, { lat, lon }: Position): void {
    const { target } = store.getState();
    if (target?.id === id) store.setState({ target: { ...target, lat, lon } });
  }

  /** A deleted marker keeps its last position as the target, because the user is on the way. */
  function followTargetMarker(): void {
    const targetId = store.getState().target?.id;
    const marker = targetId && records.store.getState().marker.get(targetId);
    if (marker) moveTarget(marker.id, marker);
  }

  addCleanup(location.store.subscribe(checkArrival));
  addCleanup(records.store.subscribe(followTargetMarker));
  addCleanup(store.subscribe((state) => void writeJsonItem(keyValueStorage, STORAGE_KEY, state)));

  return {
    store,
    async restoreTarget() {
      const storedState = await readJsonItem(keyValueStorage, STORAGE_KEY, stateSchema);
      if (storedState) store.setState(storedState);
    },
    startNavigation({ id, name, lat, lon }) {
      isArrivalSignalled = false;
      store.setState({ target: { id, name, lat, lon }, lockedLine: null });
      map.setMode({ name: 'navigate' });
      const { currentFix } = location.store.getState();
      if (currentFix) map.followPosition(currentFix);
    },
    stopNavigation,
    moveTarget,
    removeTarget(id) {
      if (store.getState().target?.id === id) stopNavigation();
    },
    setLockedLine: (lockedLine) => store.setState({ lockedLine }),
  };
}
