import type { MapStyleName } from '../tiles';

export const MAP_STYLE_LABELS: Record<MapStyleName, string> = {
  satellite: 'Satellite',
  topo: 'Topo',
  hybrid: 'Hybrid',
};

/** The overlays that the user can switch, in menu order. */
export const MAP_OVERLAYS = [
  { name: 'land', label: 'Land ownership', description: 'Public and private land' },
  { name: 'huntingUnits', label: 'Hunting units', description: 'Unit boundaries and numbers' },
  { name: 'contours', label: 'Contour lines', description: 'On Topo and Hybrid' },
] as const;

export type MapOverlayName = (typeof MAP_OVERLAYS)[number]['name'];

/** Whether each overlay is drawn. */
export type MapOverlays = Record<MapOverlayName, boolean>;

export const DEFAULT_MAP_OVERLAYS: MapOverlays = { land: true, huntingUnits: true, contours: true };
