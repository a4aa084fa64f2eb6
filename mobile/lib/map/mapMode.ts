import type { Position } from '@sidehill/core/geodesy';
import type { Favorite } from '@sidehill/core/records';
import type { AreaCorners } from '@/lib/offline/areaRectangle';
import type { RemoteMarkerDraft } from '@/lib/remoteMarker/draft';
import type { ViewshedRequest } from '@/lib/terrain/hooks';

/** A tool or detail sheet on the Map, with the state that its sheet and its layers share. */
export type MapMode =
  | { name: 'point'; position: Position; placeName?: string }
  | { name: 'marker'; id: string }
  | { name: 'placeMarker'; position: Position; movedMarkerId?: string; photoId?: string }
  | { name: 'favorite'; id: string }
  | { name: 'nameFavorite'; favorite?: Favorite }
  | { name: 'shape'; id: string; pressedPosition?: Position }
  | { name: 'track'; id: string; pressedPosition?: Position }
  | { name: 'measure' }
  | { name: 'recorder' }
  | { name: 'navigate' }
  | { name: 'offlineArea'; corners: AreaCorners }
  | { name: 'remoteMarker'; draft: RemoteMarkerDraft }
  | { name: 'share' }
  | { name: 'peer'; userId: string }
  | { name: 'huntWind'; standId?: string; hourOffset: number }
  | ({ name: 'viewshed' } & ViewshedRequest);

/** The props of a mode's sheet and layers. */
export interface ModeProps<Name extends MapMode['name']> {
  mode: Extract<MapMode, { name: Name }>;
}

const GPS_MODE_NAMES: MapMode['name'][] = ['recorder', 'navigate', 'remoteMarker', 'share'];

/** Returns whether `mode` cannot work without the phone's position. */
export function isGpsMode(mode: MapMode): boolean {
  return GPS_MODE_NAMES.includes(mode.name);
}
