/** The edits of a drawing that need a mouse or keyboard. The phone shares the others, in core. */
import { calculatePathBounds, type LonLat, wrapLongitude } from '@sidehill/core/geodesy';
import { addUndoStep, type Drawing } from '@sidehill/core/measure';

export function insertHandle(drawing: Drawing, handleIndex: number, handle: LonLat): Drawing {
  return { ...addUndoStep(drawing), handles: drawing.handles.toSpliced(handleIndex, 0, handle) };
}

export function removeHandle(drawing: Drawing, handleIndex: number): Drawing {
  return { ...addUndoStep(drawing), handles: drawing.handles.toSpliced(handleIndex, 1) };
}

/** Returns the point by which the whole drawing is dragged. */
export function calculateDrawingCenter({ type, handles }: Drawing): LonLat {
  return calculatePathCenter(type === 'circle' ? handles.slice(0, 1) : handles);
}

export function calculatePathCenter(path: LonLat[]): LonLat {
  const [west, south, east, north] = calculatePathBounds(path);
  return [wrapLongitude((west + east) / 2), (south + north) / 2];
}

/** Moves every point, so that the drawing's centre is at `[lon, lat]`. Adds no undo step. */
export function moveDrawing(drawing: Drawing, [lon, lat]: LonLat): Drawing {
  const [centerLon, centerLat] = calculateDrawingCenter(drawing);
  const shiftPath = (path: LonLat[]): LonLat[] =>
    path.map((point) => [wrapLongitude(point[0] + lon - centerLon), point[1] + lat - centerLat]);
  return {
    ...drawing,
    handles: shiftPath(drawing.handles),
    holes: drawing.holes?.map(shiftPath) ?? null,
  };
}
