import type { Position } from '@sidehill/core/geodesy';
import { Marker } from '@vis.gl/react-maplibre';
import type { ReactNode } from 'react';

/** Marks the position that a panel describes. */
export function PositionDot({ position }: { position: Position }): ReactNode {
  return (
    <Marker longitude={position.lon} latitude={position.lat} className="pointer-events-none">
      <div className="size-4 rounded-pill border-3 border-on-accent bg-accent ring-6 ring-accent/40" />
    </Marker>
  );
}
