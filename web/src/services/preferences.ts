import { DEFAULT_MAP_OVERLAYS, type MapOverlays } from '@sidehill/core/mapStyle';
import type { RecordType } from '@sidehill/core/records';
import type { ThemeName } from '@sidehill/core/theme';
import type { MapStyleName } from '@sidehill/core/tiles';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

const MIN_WIDTH_FOR_SIDEBAR_PX = 1000;

/** This browser's display choices. They hold no location, so accounts share them. */
export interface Preferences {
  appearance: ThemeName | 'system';
  styleName: MapStyleName;
  overlays: MapOverlays;
  visibleRecordTypes: Record<RecordType, boolean>;
  isSidebarOpen: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  styleName: 'topo',
  overlays: DEFAULT_MAP_OVERLAYS,
  visibleRecordTypes: { marker: true, shape: true, track: true, favorite: true },
  isSidebarOpen: window.innerWidth >= MIN_WIDTH_FOR_SIDEBAR_PX,
};

export function createPreferencesStore(): StoreApi<Preferences> {
  return createStore(persist(() => DEFAULT_PREFERENCES, { name: 'sidehill.preferences' }));
}
