import type { Position } from '@sidehill/core/geodesy';
import { useMap } from '@vis.gl/react-maplibre';
import type { Map as MapLibreMap, MapEventType, Point } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import { fromLngLat } from './camera';

interface MapClick {
  position: Position;
  /** In pixels from the map's top left corner. */
  point: Point;
  /** Whether Ctrl or Command was held. */
  isAdditive: boolean;
}

/** Returns the map to a component beside it, or undefined while there is none. */
export function useOptionalMap(): MapLibreMap | undefined {
  const maps = useMap();
  return (maps.current ?? maps.default)?.getMap();
}

/** Returns the map to a component inside it. */
export function useMapInstance(): MapLibreMap {
  const map = useOptionalMap();
  if (!map) throw new Error('useMapInstance must be called below MapView');
  return map;
}

export function useMapEvent<Type extends keyof MapEventType>(
  type: Type,
  listener: (event: MapEventType[Type]) => void,
): void {
  const map = useOptionalMap();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => map?.on(type, (event) => handleEvent(event)).unsubscribe, [map, type]);
}

/** Reports clicks on the map. Enter on the focused map is a click on its centre. */
export function useMapClick(listener: (click: MapClick) => void): void {
  const map = useMapInstance();

  function reportClick(point: Point, { ctrlKey, metaKey }: MouseEvent | KeyboardEvent): void {
    listener({ position: fromLngLat(map.unproject(point)), point, isAdditive: ctrlKey || metaKey });
  }
  useMapEvent('click', ({ point, originalEvent }) => reportClick(point, originalEvent));

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Enter') reportClick(map.project(map.getCenter()), event);
  });
  useEffect(() => {
    const canvas = map.getCanvas();
    canvas.addEventListener('keydown', handleKeyDown);
    return () => canvas.removeEventListener('keydown', handleKeyDown);
  }, [map]);
}

/** Sets the CSS cursor over the map while the caller is mounted. Null keeps the default. */
export function useMapCursor(cursor: string | null): void {
  const map = useMapInstance();
  useEffect(() => {
    const { style } = map.getCanvas();
    style.setProperty('cursor', cursor);
    return () => style.setProperty('cursor', null);
  }, [map, cursor]);
}
