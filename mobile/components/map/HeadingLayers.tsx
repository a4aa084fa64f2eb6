import { calculateDestination, toLonLat, unwrapPath } from '@sidehill/core/geodesy';
import type { ReactNode } from 'react';
import { useHeading } from '@/lib/heading/useHeading';
import { useCurrentFix } from '@/lib/location/hooks';
import { useMapState } from '@/lib/map/hooks';
import { calculateMetersPerPoint } from '@/lib/map/scale';
import { useColors } from '@/lib/theme/useTheme';
import { SourceLayers } from './SourceLayers';

const RADIUS_POINTS = 44;
const ARC_OFFSETS_DEG = [-25, -15, -5, 5, 15, 25];
/** Smaller changes leave the cone as it is, so that a shaky hand does not keep the map drawing. */
const HEADING_STEP_DEG = 5;
const ZOOM_STEP = 0.25;

const roundToStep = (value: number, step: number): number => Math.round(value / step) * step;

/** A cone from the GPS dot in the direction that the phone points, while the compass is reliable. */
export function HeadingLayers(): ReactNode {
  const colors = useColors();
  const fix = useCurrentFix();
  const { trueDeg, status } = useHeading();
  const zoom = useMapState(({ view }) => roundToStep(view.zoom, ZOOM_STEP));
  if (!fix || trueDeg === null || status !== 'ready') return null;

  const radiusM = RADIUS_POINTS * calculateMetersPerPoint(zoom, fix.lat);
  const headingDeg = roundToStep(trueDeg, HEADING_STEP_DEG);
  const arc = ARC_OFFSETS_DEG.map((offsetDeg) =>
    calculateDestination(fix, radiusM, headingDeg + offsetDeg),
  );
  return (
    <SourceLayers
      id="heading-cone"
      slot="tracks"
      data={{ type: 'Polygon', coordinates: [unwrapPath([fix, ...arc, fix].map(toLonLat))] }}
      layers={[
        {
          id: 'heading-fill',
          type: 'fill',
          paint: { 'fill-color': colors.position, 'fill-opacity': 0.4 },
        },
        { id: 'heading-line', type: 'line', paint: { 'line-color': colors.positionOutline } },
      ]}
    />
  );
}
