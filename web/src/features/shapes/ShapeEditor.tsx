import { zodResolver } from '@hookform/resolvers/zod';
import { type Position, toLonLat } from '@sidehill/core/geodesy';
import {
  addHandle,
  changeDrawingType,
  createDrawing,
  createDrawingFromShape,
  type Drawing,
  getDrawingGeometry,
  getShapeFields,
  isShapeComplete,
  SHAPE_TYPE_LABELS,
  undoDrawingStep,
} from '@sidehill/core/measure';
import { DEFAULT_RECORD_COLOR, type Shape } from '@sidehill/core/records';
import { Undo2 } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DetailsFields } from '../records/DetailsFields';
import { detailsSchema } from '../records/detailsSchema';
import { EditorPanel } from '../records/EditorPanel';
import type { MapToolProps } from '../shell/mapTool';
import { useShortcut } from '../shell/useShortcut';
import { DrawingOverlay } from './DrawingOverlay';
import { ShapeStats } from './ShapeStats';

/** A short unsaved measurement closes without confirmation. */
const MAX_DISPOSABLE_HANDLE_COUNT = 2;

const START_HINTS: Record<Shape['type'], string> = {
  line: 'Click the map to add points.',
  polygon: 'Click the map to add at least 3 corners.',
  circle: 'Click the centre, then the edge.',
};

function createInitialDrawing(shape?: Shape, startPosition?: Position): Drawing {
  if (shape) return createDrawingFromShape(shape);
  return startPosition
    ? addHandle(createDrawing('line'), toLonLat(startPosition))
    : createDrawing('line');
}

/** Edits `shape`, or measures and creates one without it. */
export function ShapeEditor({ shape, startPosition }: MapToolProps & { shape?: Shape }): ReactNode {
  const [initialDrawing] = useState(() => createInitialDrawing(shape, startPosition));
  const [drawing, setDrawing] = useState(initialDrawing);
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      name: shape?.name ?? '',
      color: shape?.color ?? DEFAULT_RECORD_COLOR,
      notes: shape?.notes ?? '',
    },
  });
  const color = useWatch({ control: form.control, name: 'color' });
  const geometry = useMemo(() => getDrawingGeometry(drawing), [drawing]);
  const isComplete = isShapeComplete(geometry);
  const canUndo = drawing.undoSteps.length > 0;
  const hasUnsavedDrawing = shape ? canUndo : drawing.handles.length > MAX_DISPOSABLE_HANDLE_COUNT;
  const undoStep = (): void => setDrawing(undoDrawingStep);
  useShortcut('mod+z', undoStep);

  return (
    <EditorPanel
      title={shape ? 'Edit shape' : 'Measure'}
      subtitle={
        isComplete ? 'Drag a point, or right-click to remove it.' : START_HINTS[drawing.type]
      }
      form={form}
      hasUnsavedChanges={form.formState.isDirty || hasUnsavedDrawing}
      canSave={isComplete}
      buildEdit={(values) => ({
        type: 'shape',
        id: shape?.id ?? createId(),
        fields: {
          ...values,
          notes: values.notes || null,
          ...(drawing !== initialDrawing && getShapeFields(drawing)),
        },
      })}
    >
      <div className="grid grid-cols-[1fr_auto] gap-2">
        <SegmentedControl
          label="Shape"
          options={SHAPE_TYPE_LABELS}
          value={drawing.type}
          onChange={(type) => setDrawing(changeDrawingType(drawing, type))}
        />
        <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onClick={undoStep} />
      </div>
      <ShapeStats geometry={geometry} />
      {isComplete && <DetailsFields form={form} />}
      <DrawingOverlay drawing={drawing} color={color} updateDrawing={setDrawing} />
    </EditorPanel>
  );
}
