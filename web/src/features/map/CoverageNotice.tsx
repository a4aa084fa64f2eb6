import { doBoundsOverlap } from '@sidehill/core/geodesy';
import type { ReactNode } from 'react';
import { useAppServices } from '../../services/context';
import { useIsServerUnreachable, usePreferences } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { FLIGHT_DURATION_MS } from './camera';
import { useMapInstance } from './hooks';
import { useMapInfo } from './useMapInfo';
import { useViewBounds } from './useViewBounds';

/** Explains a blank base map, and offers to move to the server's coverage. */
export function CoverageNotice(): ReactNode {
  const { preferences } = useAppServices();
  const { styleName } = usePreferences();
  const map = useMapInstance();
  const viewBounds = useViewBounds();
  const mapInfo = useMapInfo().data;
  const isServerUnreachable = useIsServerUnreachable();

  if (isServerUnreachable)
    return <MapNotice message="Offline. The map loads when you reconnect." />;
  if (!mapInfo || !viewBounds) return null;
  const { bounds: coverage, attributions } = mapInfo;
  if (!coverage || !doBoundsOverlap(coverage, viewBounds)) {
    return (
      <MapNotice message="No map of this area yet.">
        {coverage && (
          <Button
            variant="text"
            onClick={() => map.fitBounds(coverage, { duration: FLIGHT_DURATION_MS })}
          >
            Show what's mapped
          </Button>
        )}
      </MapNotice>
    );
  }
  if (styleName === 'topo' || 'satellite' in attributions) return null;
  return (
    <MapNotice message="No satellite imagery yet.">
      <Button variant="text" onClick={() => preferences.setState({ styleName: 'topo' })}>
        Switch to Topo
      </Button>
    </MapNotice>
  );
}

function MapNotice({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <div className="surface absolute right-3 bottom-32 ml-3 flex items-center p-1 @max-2xl:bottom-35">
      <p className="px-3 py-2.5">{message}</p>
      {children}
    </div>
  );
}
