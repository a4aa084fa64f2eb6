import { formatShapeFigures, measureShape, type ShapeGeometry } from '@sidehill/core/measure';
import { MAX_PROFILE_LENGTH_M } from '@sidehill/core/terrain';
import { type ReactNode, useMemo } from 'react';
import { useUnits } from '../../services/hooks';
import { Notice } from '../../ui/Notice';
import { FigureRow } from '../../ui/StatGrid';
import { LineProfile } from '../terrain/LineProfile';

export function ShapeStats({ geometry }: { geometry: ShapeGeometry }): ReactNode {
  const units = useUnits();
  const measurement = useMemo(() => measureShape(geometry), [geometry]);
  const figures = formatShapeFigures(geometry, measurement, units);
  const { lengthM } = measurement;
  const hasProfile = geometry.type === 'line' && lengthM > 0 && lengthM <= MAX_PROFILE_LENGTH_M;

  return (
    <>
      <FigureRow figures={figures} />
      {hasProfile && <LineProfile coords={geometry.coords} />}
      {measurement.isSelfIntersecting && (
        <Notice tone="warning">The outline crosses itself. Move a point to get the area.</Notice>
      )}
    </>
  );
}
