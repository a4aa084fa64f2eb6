/** The immutable state of a shape that is being drawn or edited, on the phone and the desktop. */
import {
  calculateDestination,
  calculateDistanceM,
  type LonLat,
  toLonLat,
  toPosition,
  wrapLongitude,
} from '../geodesy';
import type { Shape } from '../records';
import { measureShape, type ShapeGeometry } from './shapeMeasurement';

const MAX_UNDO_STEP_COUNT = 100;
const RADIUS_HANDLE_BEARING_DEG = 90;

interface DrawingStep {
  type: Shape['type'];
  /** The points that the user can drag: the vertices, or a circle's centre and a point on it. */
  handles: LonLat[];
  holes: Shape['holes'];
}

export interface Drawing extends DrawingStep {
  undoSteps: DrawingStep[];
}

export function createDrawing(type: Shape['type']): Drawing {
  return { type, handles: [], holes: null, undoSteps: [] };
}

export function createDrawingFromShape({ type, coords, holes, radiusM }: ShapeGeometry): Drawing {
  if (type !== 'circle' || radiusM === null) return { type, handles: coords, holes, undoSteps: [] };
  const center = toPosition(coords[0]!);
  const edge = calculateDestination(center, radiusM, RADIUS_HANDLE_BEARING_DEG);
  return { ...createDrawing(type), handles: [toLonLat(center), toLonLat(edge)] };
}

/** Adds a vertex. For a circle, the first call sets the centre and later ones set the radius. */
export function addHandle(drawing: Drawing, [lon, lat]: LonLat): Drawing {
  const keptHandles = drawing.type === 'circle' ? drawing.handles.slice(0, 1) : drawing.handles;
  return { ...addUndoStep(drawing), handles: [...keptHandles, [wrapLongitude(lon), lat]] };
}

/** Adds no undo step: call `addUndoStep` when a drag starts, so that one undo reverts all of it. */
export function moveHandle(drawing: Drawing, handleIndex: number, [lon, lat]: LonLat): Drawing {
  const handles = [...drawing.handles];
  handles[handleIndex] = [wrapLongitude(lon), lat];
  return { ...drawing, handles };
}

/** Keeps the points, except that a circle keeps only the first two. */
export function changeDrawingType(drawing: Drawing, type: Shape['type']): Drawing {
  if (type === drawing.type) return drawing;
  if (drawing.handles.length === 0) return { ...drawing, type };
  const handles = type === 'circle' ? drawing.handles.slice(0, 2) : drawing.handles;
  return { ...addUndoStep(drawing), type, handles, holes: null };
}

export function addUndoStep({ undoSteps, ...step }: Drawing): Drawing {
  return { ...step, undoSteps: [...undoSteps, step].slice(-MAX_UNDO_STEP_COUNT) };
}

export function undoDrawingStep(drawing: Drawing): Drawing {
  return { ...drawing, ...drawing.undoSteps.at(-1), undoSteps: drawing.undoSteps.slice(0, -1) };
}

export function getDrawingGeometry({ type, handles, holes }: Drawing): ShapeGeometry {
  if (type !== 'circle') return { type, coords: handles, holes, radiusM: null };
  const [center, edge] = handles.map(toPosition);
  const radiusM = center && edge ? calculateDistanceM(center, edge) : 0;
  return { type, coords: handles.slice(0, 1), holes, radiusM: radiusM > 0 ? radiusM : null };
}

/** Returns the fields of a Shape record that `drawing` determines. */
export function getShapeFields(
  drawing: Drawing,
): ShapeGeometry & Pick<Shape, 'lengthM' | 'areaM2'> {
  const geometry = getDrawingGeometry(drawing);
  const { lengthM, areaM2 } = measureShape(geometry);
  return { ...geometry, lengthM, areaM2 };
}
