import { createDrawing, createDrawingFromShape, type Drawing } from '@sidehill/core/measure';
import type { Shape } from '@sidehill/core/records';
import { createStore } from 'zustand/vanilla';
import type { MapService } from '@/lib/map/mapService';
import type { ReadonlyStore } from '@/lib/services/store';

export interface MeasureState {
  drawing: Drawing;
  /** The saved shape that the drawing replaces, or null for a new one. */
  editedShapeId: string | null;
}

export interface MeasureService {
  store: ReadonlyStore<MeasureState>;
  /** Opens Measure. A drawing that another map mode interrupted is still there. */
  openDrawing(): void;
  editShape(shape: Shape): void;
  updateDrawing(update: (drawing: Drawing) => Drawing): void;
  /** Closes Measure and clears the drawing. */
  closeDrawing(): void;
}

export function createMeasureService(
  map: Pick<MapService, 'setMode' | 'closeMode'>,
): MeasureService {
  const store = createStore<MeasureState>(() => ({
    drawing: createDrawing('line'),
    editedShapeId: null,
  }));

  return {
    store,
    openDrawing: () => map.setMode({ name: 'measure' }),
    editShape(shape) {
      store.setState({ drawing: createDrawingFromShape(shape), editedShapeId: shape.id });
      map.setMode({ name: 'measure' });
    },
    updateDrawing: (update) => store.setState(({ drawing }) => ({ drawing: update(drawing) })),
    closeDrawing() {
      store.setState(({ drawing }) => ({
        drawing: createDrawing(drawing.type),
        editedShapeId: null,
      }));
      map.closeMode();
    },
  };
}
