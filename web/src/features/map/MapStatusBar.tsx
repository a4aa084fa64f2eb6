import { formatCoordinates } from '@sidehill/core/coordinates';
import { formatMapCredits } from '@sidehill/core/mapStyle';
import type { ReactNode } from 'react';
import { usePreferences, useUser } from '../../services/hooks';
import { useCursorPosition } from './useCursorPosition';
import { useMapInfo } from './useMapInfo';

/** The strip along the bottom of the map, with the mouse's coordinates and the data credits. */
export function MapStatusBar(): ReactNode {
  const { styleName } = usePreferences();
  const { coordFormat } = useUser();
  const cursorPosition = useCursorPosition();
  const { data: mapInfo } = useMapInfo();
  const creditText = mapInfo && formatMapCredits(mapInfo, styleName);

  return (
    <div className="absolute inset-x-0 bottom-0 flex h-6 items-center justify-between gap-6 border-t border-border bg-map-panel px-3 text-[11px] text-secondary-text">
      <span className="shrink-0 font-mono">
        {cursorPosition && formatCoordinates(cursorPosition, coordFormat)}
      </span>
      <span className="truncate" title={creditText}>
        {creditText}
      </span>
    </div>
  );
}
