import { formatShapeFigures, measureShape, type ShapeGeometry } from '@sidehill/core/measure';
import { type ReactNode, useMemo } from 'react';
import { MetricTile } from '@/components/ui/MetricTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useUnits } from '@/lib/profile/hooks';

export function ShapeFigures({ geometry }: { geometry: ShapeGeometry }): ReactNode {
  const units = useUnits();
  const measurement = useMemo(() => measureShape(geometry), [geometry]);
  return (
    <>
      <Row>
        {Object.entries(formatShapeFigures(geometry, measurement, units)).map(([label, value]) => (
          <MetricTile key={label} label={label} value={value} />
        ))}
      </Row>
      {measurement.isSelfIntersecting && (
        <Notice tone="warning" message="The outline crosses itself, so it has no area." />
      )}
    </>
  );
}
