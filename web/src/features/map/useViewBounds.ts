import type { BoundingBox } from '@sidehill/core/geodesy';
import { useMemo, useState } from 'react';
import { getViewBounds } from './camera';
import { useMapEvent, useOptionalMap } from './hooks';

/** Returns the map's extent after its last movement, or null while there is no map. */
export function useViewBounds(): BoundingBox | null {
  const map = useOptionalMap();
  const initialBounds = useMemo(() => (map ? getViewBounds(map) : null), [map]);
  const [movedBounds, setMovedBounds] = useState<BoundingBox | null>(null);
  useMapEvent('moveend', ({ target }) => setMovedBounds(getViewBounds(target)));
  return movedBounds ?? initialBounds;
}
