import { getDrawingGeometry, isShapeComplete, type ShapeGeometry } from '@sidehill/core/measure';
import { buildShapeFeatures, type DrawnShape } from '@sidehill/core/recordLayers';
import { DEFAULT_RECORD_COLOR } from '@sidehill/core/records';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SourceLayers } from '@/components/map/SourceLayers';
import { useDraggableIndexes } from '@/lib/measure/useDraggableIndexes';
import { useAccount } from '@/lib/services/hooks';
import { useRecordColor } from '@/lib/theme/useRecordColor';
import { useColors } from '@/lib/theme/useTheme';
import { DrawingHandle } from './DrawingHandle';

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** Above this count, redrawing and measuring on every frame of a drag would block the app. */
const MAX_LIVE_POINT_COUNT = 200;

/** The shape that is being drawn, with handles on the points nearest the map's centre. */
export function MeasureLayers(): ReactNode {
  const drawing = useStore(useAccount().measure.store, (state) => state.drawing);
  const { positionOutline } = useColors();
  const { fill } = useRecordColor(DEFAULT_RECORD_COLOR);
  const handles = useDraggableIndexes().map((index) => (
    <DrawingHandle
      key={index}
      index={index}
      lonLat={drawing.handles[index]!}
      isLive={drawing.handles.length <= MAX_LIVE_POINT_COUNT}
    />
  ));
  return (
    <>
      <SourceLayers
        id="drawing"
        slot="tools"
        data={buildShapeFeatures(getVisibleShapes(getDrawingGeometry(drawing)))}
        layers={[
          {
            id: 'drawing-fill',
            type: 'fill',
            filter: ['==', ['geometry-type'], 'Polygon'],
            paint: { 'fill-color': fill, 'fill-opacity': 0.2 },
          },
          {
            id: 'drawing-casing',
            type: 'line',
            layout: LINE_LAYOUT,
            paint: { 'line-color': positionOutline, 'line-width': 6 },
          },
          {
            id: 'drawing-line',
            type: 'line',
            layout: LINE_LAYOUT,
            paint: { 'line-color': fill, 'line-width': 3 },
          },
        ]}
      />
      {handles}
    </>
  );
}

/** A polygon of two points is drawn as a line, and a single point only as its handle. */
function getVisibleShapes(geometry: ShapeGeometry): DrawnShape[] {
  const type = isShapeComplete(geometry) ? geometry.type : 'line';
  return [{ ...geometry, type, id: 'drawing', name: '', color: null }].filter(isShapeComplete);
}
