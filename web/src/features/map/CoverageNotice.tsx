import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { doBoundsOverlap } from '../records/bounds';
import { FLIGHT_DURATION_MS } from './camera';
import { useMapInstance } from './hooks';
import { useMapInfo } from './useMapInfo';
import { useViewBounds } from './useViewBounds';

/** Explains a blank base map, and leads back to the server's coverage. */
export function CoverageNotice(): ReactNode {
  const map = useMapInstance();
  const viewBounds = useViewBounds();
  const coverage = useMapInfo().data?.bounds;

  if (!coverage || !viewBounds || doBoundsOverlap(coverage, viewBounds)) return null;
  return (
    <div className="surface absolute right-3 bottom-26 flex items-center gap-1 p-1 pl-4">
      No map of this area yet.
      <Button
        variant="text"
        onClick={() => map.fitBounds(coverage, { duration: FLIGHT_DURATION_MS })}
      >
        Show what's mapped
      </Button>
    </div>
  );
}
