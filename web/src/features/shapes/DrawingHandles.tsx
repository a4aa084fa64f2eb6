import { doBoundsOverlap, toLonLat, toPosition } from '@sidehill/core/geodesy';
import { addUndoStep, type Drawing, moveHandle } from '@sidehill/core/measure';
import { Marker } from '@vis.gl/react-maplibre';
import { Move, Plus } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { DragHandle } from '../map/DragHandle';
import { useMapInstance } from '../map/hooks';
import { useViewBounds } from '../map/useViewBounds';
import {
  calculateDrawingCenter,
  calculatePathCenter,
  insertHandle,
  moveDrawing,
  removeHandle,
} from './drawingEdits';

/** Each handle is a DOM element, and an imported boundary can have 100,000 points. */
const MAX_VISIBLE_HANDLE_COUNT = 200;
const MIN_SPLITTABLE_EDGE_PX = 64;

export type UpdateDrawing = (update: (drawing: Drawing) => Drawing) => void;

interface HandlesProps {
  drawing: Drawing;
  updateDrawing: UpdateDrawing;
}

export function DrawingHandles(props: HandlesProps): ReactNode {
  const { type, handles } = props.drawing;
  const viewBounds = useViewBounds();
  const visibleIndexes = handles.flatMap((handle, index) =>
    viewBounds && doBoundsOverlap(viewBounds, [...handle, ...handle]) ? index : [],
  );

  if (type === 'circle') {
    return (
      <>
        {handles.length > 0 && <CenterHandle {...props} />}
        {handles.length > 1 && <VertexHandle {...props} index={1} />}
      </>
    );
  }
  return (
    <>
      {handles.length > 2 && <CenterHandle {...props} />}
      {visibleIndexes.length > MAX_VISIBLE_HANDLE_COUNT ? (
        <p className="text-secondary-text">Zoom in to move single points.</p>
      ) : (
        visibleIndexes.map((index) => (
          <Fragment key={index}>
            <VertexHandle {...props} index={index} />
            {(index > 0 || (type === 'polygon' && handles.length > 2)) && (
              <SplitButton {...props} index={index} />
            )}
          </Fragment>
        ))
      )}
    </>
  );
}

function VertexHandle({
  drawing,
  updateDrawing,
  index,
}: HandlesProps & { index: number }): ReactNode {
  return (
    <DragHandle
      label={`Point ${index + 1}`}
      position={toPosition(drawing.handles[index]!)}
      onMoveStart={() => updateDrawing(addUndoStep)}
      onMove={(position) =>
        updateDrawing((current) => moveHandle(current, index, toLonLat(position)))
      }
      onRemove={() => updateDrawing((current) => removeHandle(current, index))}
    >
      <span className="size-3.5 rounded-pill border-3 border-map-control bg-on-map-control" />
    </DragHandle>
  );
}

function CenterHandle({ drawing, updateDrawing }: HandlesProps): ReactNode {
  return (
    <DragHandle
      label="Move the whole shape"
      position={toPosition(calculateDrawingCenter(drawing))}
      onMoveStart={() => updateDrawing(addUndoStep)}
      onMove={(position) => updateDrawing((current) => moveDrawing(current, toLonLat(position)))}
    >
      <Move className="size-6 rounded-pill bg-map-control p-1 text-on-map-control" />
    </DragHandle>
  );
}

/** Adds a point in the middle of the edge that ends at the handle at `index`. */
function SplitButton({
  drawing,
  updateDrawing,
  index,
}: HandlesProps & { index: number }): ReactNode {
  const map = useMapInstance();
  const [start, end] = [drawing.handles.at(index - 1)!, drawing.handles[index]!];
  if (map.project(start).dist(map.project(end)) < MIN_SPLITTABLE_EDGE_PX) return null;

  const [lon, lat] = calculatePathCenter([start, end]);
  return (
    <Marker
      longitude={lon}
      latitude={lat}
      onClick={({ originalEvent }) => {
        originalEvent.stopPropagation();
        updateDrawing((current) => insertHandle(current, index, [lon, lat]));
      }}
    >
      <button
        type="button"
        aria-label={`Add a point before point ${index + 1}`}
        className="block rounded-pill p-1"
      >
        <Plus className="size-4 rounded-pill border border-map-control bg-on-map-control stroke-3 p-px text-map-control" />
      </button>
    </Marker>
  );
}
