import { startInterval } from '@sidehill/core/clock';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { fetchWeatherGrid, isFresh, stampResponse, type WeatherGrid } from '@sidehill/core/weather';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ProfileService } from '@/lib/profile/profileService';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore } from '@/lib/services/store';
import { createAreaForecastFiles } from './areaForecastFiles';

/** No model runs more often than this. */
const MAX_GRID_AGE_MS = millisecondsInHour;
const CHECK_INTERVAL_MS = 10 * millisecondsInMinute;

interface Area {
  id: string;
  bbox: BoundingBox;
}

/** The grids that have been read, by area id. Null means that the area has none. */
type LoadedGrids = Record<string, WeatherGrid | null>;

/** Keeps a seven-day forecast grid for each offline area, apart from the area's download. */
export interface AreaForecastService {
  store: ReadonlyStore<LoadedGrids>;
  /** Reads the area's grid into `store`. Grids are large, so none is read before it is needed. */
  loadGrid(areaId: string): Promise<void>;
}

export function createAreaForecastService(
  context: Pick<AccountContext, 'adapters' | 'addCleanup' | 'api' | 'connectivity' | 'files'>,
  offlineAreas: { store: ReadonlyStore<{ areas: Area[] }> },
  profile: Pick<ProfileService, 'store'>,
): AreaForecastService {
  const { addCleanup, api, connectivity } = context;
  const { appActivity, clock } = context.adapters;
  const files = createAreaForecastFiles(context.files);
  const store = createStore<LoadedGrids>(() => ({}));
  let lastRefresh: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function hasArea(areaId: string): boolean {
    return !isClosed && listAreaIds(offlineAreas.store.getState()).includes(areaId);
  }

  function shouldRefresh(areaId: string): boolean {
    const fetchedAt = files.getFetchedAt(areaId);
    if (fetchedAt !== null && isFresh({ fetchedAt }, clock.getNowMs(), MAX_GRID_AGE_MS))
      return false;
    const { isOnline } = connectivity.store.getState();
    return (
      hasArea(areaId) && isOnline && appActivity.isInForeground() && profile.store.getState().isPro
    );
  }

  async function refreshArea({ id, bbox }: Area): Promise<void> {
    if (!shouldRefresh(id)) return;
    const grid = stampResponse(await fetchWeatherGrid(api, bbox), clock);
    if (!hasArea(id)) return;
    await files.writeGrid(id, grid);
    store.setState({ [id]: grid });
  }

  /** Requests run one at a time. After a failure the old grid stays, and the next call retries. */
  function refreshAreas(): void {
    for (const area of offlineAreas.store.getState().areas) {
      lastRefresh = Promise.allSettled([lastRefresh.then(() => refreshArea(area))]);
    }
  }

  function handleAreaListChange(): void {
    files.deleteGridsExcept(listAreaIds(offlineAreas.store.getState()));
    refreshAreas();
  }

  addCleanup(() => (isClosed = true));
  addCleanup(connectivity.subscribeToResume(refreshAreas));
  addCleanup(startInterval(clock, refreshAreas, CHECK_INTERVAL_MS));
  addCleanup(
    offlineAreas.store.subscribe((state, previousState) => {
      if (!shallow(listAreaIds(state), listAreaIds(previousState))) handleAreaListChange();
    }),
  );
  handleAreaListChange();

  return {
    store,
    async loadGrid(areaId) {
      if (areaId in store.getState()) return;
      const grid = await files.readGrid(areaId);
      // A refresh that finished during the read has stored a newer grid.
      store.setState((grids) => ({ [areaId]: grid, ...grids }));
    },
  };
}

function listAreaIds({ areas }: { areas: Area[] }): string[] {
  return areas.map(({ id }) => id);
}
