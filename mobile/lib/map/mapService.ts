import type { CameraStop, ViewState } from '@maplibre/maplibre-react-native';
import {
  type BoundingBox,
  calculateDistanceM,
  type Position,
  toLonLat,
  wrapLongitude,
} from '@sidehill/core/geodesy';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore } from '@/lib/services/store';
import { readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';
import type { MapMode } from './mapMode';

const VIEW_KEY = 'map-view';
/** About 1:24,000 at mid-latitudes. */
const FIELD_ZOOM = 13.5;
/** GPS drift below this distance starts no animation, which saves battery while the user sits. */
const MIN_FOLLOW_DISTANCE_M = 8;
/** The modes whose sheets must not cover a followed position. */
const POSITION_MODE_NAMES: MapMode['name'][] = ['recorder', 'navigate', 'remoteMarker', 'share'];

const viewSchema = z.object({
  center: z.tuple([z.number(), z.number()]),
  zoom: z.number(),
  bearing: z.number(),
  pitch: z.number(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});

const CONTIGUOUS_US_VIEW: ViewState = {
  center: [-98, 39],
  zoom: 2.2,
  bearing: 0,
  pitch: 0,
  bounds: [-128, 0, -68, 65],
};

export interface MapState {
  /** The open tool or detail sheet. Only one is open at a time. */
  mode: MapMode | null;
  view: ViewState;
  /** The view at the end of the latest move. It does not change on every frame. */
  settledView: ViewState;
  /** True while the camera follows the GPS position. */
  isFollowing: boolean;
  /** The latest requested camera move. The map performs each object once. */
  cameraStop: CameraStop | null;
  /** Set by a tool that takes over taps on the map. */
  pressHandler: ((position: Position) => void) | null;
}

export interface MapService {
  store: ReadonlyStore<MapState>;
  setMode(mode: MapMode): void;
  closeMode(): void;
  /** The longitude is within ±180°, also after a pan across the antimeridian. */
  getCenter(): Position;
  /** @param zoom defaults to the current zoom, or field scale if the map is zoomed further out. */
  showPosition(position: Position, zoom?: number): void;
  showBounds(bounds: BoundingBox): void;
  /** Centres on the user's `position`, and follows it until the user pans. */
  followPosition(position: Position): void;
  stopFollowing(): void;
  resetOrientation(): void;
  setPressHandler(pressHandler: MapState['pressHandler']): void;
  /** Records the view that the map reports while it moves. */
  updateView(view: ViewState): void;
  /** Records the view at the end of a move, and stores it for the next launch. */
  saveView(view: ViewState): void;
}

export async function loadMapService({
  keyValueStorage,
  location,
  addCleanup,
}: Pick<AccountContext, 'keyValueStorage' | 'location' | 'addCleanup'>): Promise<MapService> {
  const storedView = await readJsonItem(keyValueStorage, VIEW_KEY, viewSchema);
  const store = createStore<MapState>(() => ({
    mode: null,
    view: storedView ?? CONTIGUOUS_US_VIEW,
    settledView: storedView ?? CONTIGUOUS_US_VIEW,
    isFollowing: storedView === null,
    cameraStop: null,
    pressHandler: null,
  }));

  const getCloseZoom = (): number => Math.max(store.getState().view.zoom, FIELD_ZOOM);

  function flyTo(target: CameraStop, isFollowing = false): void {
    store.setState({ isFollowing, cameraStop: { ...target, duration: 800, easing: 'fly' } });
  }

  let followedPosition: Position | null = null;

  function followPosition(position: Position): void {
    followedPosition = position;
    flyTo({ center: toLonLat(position), zoom: getCloseZoom() }, true);
  }

  function setMode(mode: MapMode | null): void {
    const { mode: previousMode, isFollowing } = store.getState();
    store.setState({ mode });
    if (!isFollowing || !followedPosition || mode?.name === previousMode?.name) return;
    // Opening or closing a sheet moves the centre of the visible map.
    if (!mode || POSITION_MODE_NAMES.includes(mode.name)) followPosition(followedPosition);
  }

  addCleanup(
    location.store.subscribe(({ currentFix }) => {
      if (!currentFix || !store.getState().isFollowing) return;
      const movedM = followedPosition ? calculateDistanceM(followedPosition, currentFix) : Infinity;
      if (movedM >= MIN_FOLLOW_DISTANCE_M) followPosition(currentFix);
    }),
  );

  return {
    store,
    followPosition,
    setMode,
    closeMode: () => setMode(null),
    getCenter() {
      const [lon, lat] = store.getState().view.center;
      return { lat, lon: wrapLongitude(lon) };
    },
    showPosition: (position, zoom = getCloseZoom()) => flyTo({ center: toLonLat(position), zoom }),
    showBounds: (bounds) => flyTo({ bounds }),
    stopFollowing: () => store.setState({ isFollowing: false }),
    resetOrientation: () =>
      store.setState({ cameraStop: { bearing: 0, pitch: 0, duration: 300, easing: 'ease' } }),
    setPressHandler: (pressHandler) => store.setState({ pressHandler }),
    updateView: (view) => store.setState({ view }),
    saveView(view) {
      store.setState({ view, settledView: view });
      void writeJsonItem(keyValueStorage, VIEW_KEY, view);
    },
  };
}
