import type { Position } from '@sidehill/core/geodesy';
import { router } from 'expo-router';
import type { NewMarkerOptions } from '@/lib/records/defaults';

export function openNewMarkerEditor({ lat, lon }: Position, options: NewMarkerOptions): void {
  router.navigate({ pathname: '/marker/new', params: { lat, lon, ...options } });
}

export function openMarkerEditor(id: string): void {
  router.navigate({ pathname: '/marker/[id]', params: { id } });
}
