import {
  calculateBearingDeg,
  calculateDistanceM,
  type LonLat,
  toLonLat,
  toPosition,
  unwrapPath,
} from '@sidehill/core/geodesy';
import { THEME_COLORS } from '@sidehill/core/theme';
import { formatBearing, formatDistance } from '@sidehill/core/units';
import { Layer, Marker, Source } from '@vis.gl/react-maplibre';
import type { ReactNode } from 'react';
import { useUnits } from '../../services/hooks';
import { useCursorPosition } from '../map/useCursorPosition';

const { card, text } = THEME_COLORS.light;

/** A dashed line from `origin` to the mouse, labelled with its distance and true bearing. */
export function CursorGuide({ origin }: { origin: LonLat | undefined }): ReactNode {
  const units = useUnits();
  const cursor = useCursorPosition();
  const coordinates = origin && cursor ? [unwrapPath([origin, toLonLat(cursor)])] : [];

  return (
    <>
      <Source id="cursor-guide" type="geojson" data={{ type: 'MultiLineString', coordinates }}>
        <Layer
          id="cursor-guide-casing"
          type="line"
          paint={{ 'line-color': card, 'line-width': 3.5 }}
        />
        <Layer
          id="cursor-guide-line"
          type="line"
          paint={{ 'line-color': text, 'line-width': 1.5, 'line-dasharray': [3, 3] }}
        />
      </Source>
      {origin && cursor && (
        <Marker
          longitude={cursor.lon}
          latitude={cursor.lat}
          anchor="top-left"
          offset={[14, 14]}
          className="pointer-events-none"
        >
          <span className="rounded-xs bg-map-control px-2 py-1 text-xs font-semibold whitespace-nowrap text-on-map-control tabular-nums">
            {formatDistance(calculateDistanceM(toPosition(origin), cursor), units)} ·{' '}
            {formatBearing(calculateBearingDeg(toPosition(origin), cursor))} true
          </span>
        </Marker>
      )}
    </>
  );
}
