import { buildShapeFeatures, buildShapeSources } from '@sidehill/core/recordLayers';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { RecordSources } from '@/components/map/RecordSources';
import { useMapState } from '@/lib/map/hooks';
import { useRecords } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';

/** The saved shapes, except the one that Measure is drawing instead. */
export function ShapeLayers(): ReactNode {
  const shapes = useRecords('shape');
  const isMeasuring = useMapState(({ mode }) => mode?.name === 'measure');
  const hiddenId = useStore(useAccount().measure.store, (state) =>
    isMeasuring ? state.editedShapeId : null,
  );
  const features = useMemo(
    () => buildShapeFeatures(shapes.filter(({ id }) => id !== hiddenId)),
    [shapes, hiddenId],
  );
  return <RecordSources slot="shapes" buildSources={buildShapeSources} features={features} />;
}
