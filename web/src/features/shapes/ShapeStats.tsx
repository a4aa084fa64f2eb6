import { formatShapeFigures, measureShape, type ShapeGeometry } from '@sidehill/core/measure';
import { type ReactNode, useMemo } from 'react';
import { useUnits } from '../../services/hooks';
import { Notice } from '../../ui/Notice';
import { StatGrid } from '../../ui/StatGrid';

export function ShapeStats({ geometry }: { geometry: ShapeGeometry }): ReactNode {
  const units = useUnits();
  const measurement = useMemo(() => measureShape(geometry), [geometry]);
  const figures = formatShapeFigures(geometry, measurement, units);

  return (
    <>
      <StatGrid stats={Object.entries(figures).map(([label, value]) => ({ label, value }))} />
      {measurement.isSelfIntersecting && (
        <Notice tone="warning">The outline crosses itself. Move a point to get the area.</Notice>
      )}
    </>
  );
}
