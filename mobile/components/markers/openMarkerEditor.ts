import type { Position } from '@sidehill/core/geodesy';
import { router } from 'expo-router';

/** @param photoId makes the new marker a photo marker. */
export function openNewMarkerEditor({ lat, lon }: Position, photoId?: string): void {
  router.navigate({ pathname: '/marker/new', params: { lat, lon, photoId } });
}

export function openMarkerEditor(id: string): void {
  router.navigate({ pathname: '/marker/[id]', params: { id } });
}
