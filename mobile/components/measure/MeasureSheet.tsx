import { toLonLat } from '@sidehill/core/geodesy';
import {
  addHandle,
  calculatePathLengthM,
  changeDrawingType,
  type Drawing,
  getDrawingGeometry,
  getShapeFields,
  isShapeComplete,
  SHAPE_TYPE_LABELS,
  undoDrawingStep,
} from '@sidehill/core/measure';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LineProfile } from '@/components/terrain/LineProfile';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmAction';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useSave } from '@/components/ui/useSave';
import { useMapPress } from '@/lib/map/hooks';
import { MAX_DRAGGABLE_HANDLE_COUNT } from '@/lib/measure/useDraggableIndexes';
import { useAccount } from '@/lib/services/hooks';
import { ShapeFigures } from './ShapeFigures';

export function MeasureSheet(): ReactNode {
  const { adapters, measure, records } = useAccount();
  const { drawing, editedShapeId } = useStore(measure.store);
  const saveChange = useSave();
  const geometry = getDrawingGeometry(drawing);
  const hasChanges = drawing.undoSteps.length > 0;

  useMapPress((position) => {
    adapters.haptics.signalSelection();
    measure.updateDrawing((current) => addHandle(current, toLonLat(position)));
  });

  function closeSheet(): void {
    // A quick two-point measurement closes without a confirmation.
    const needsConfirmation = hasChanges && (drawing.handles.length > 2 || editedShapeId !== null);
    if (!needsConfirmation) return measure.closeDrawing();
    confirmAction({
      title: 'Discard this drawing?',
      confirmLabel: 'Discard',
      onConfirm: measure.closeDrawing,
    });
  }

  function saveDrawing(): void {
    if (editedShapeId === null) return router.navigate('/shape/new');
    const updateShape = (): unknown =>
      records.updateRecord('shape', editedShapeId, getShapeFields(drawing));
    if (saveChange(updateShape, 'Shape saved')) measure.closeDrawing();
  }

  const footer = (
    <Row>
      <Button
        variant="outlined"
        icon="arrow-undo-outline"
        label="Undo"
        isDisabled={!hasChanges}
        onPress={() => measure.updateDrawing(undoDrawingStep)}
      />
      <Button label="Save" isDisabled={!isShapeComplete(geometry)} onPress={saveDrawing} />
    </Row>
  );
  return (
    <Sheet
      title={editedShapeId === null ? 'Measure' : 'Reshape'}
      subtitle={getInstruction(drawing)}
      onClose={closeSheet}
      footer={footer}
    >
      <ShapeFigures geometry={geometry} />
      <SegmentedControl
        label="Shape"
        options={SHAPE_TYPE_LABELS}
        value={drawing.type}
        onChange={(type) => measure.updateDrawing((current) => changeDrawingType(current, type))}
      />
      {geometry.type === 'line' && (
        <LineProfile coords={geometry.coords} lengthM={calculatePathLengthM(geometry.coords)} />
      )}
    </Sheet>
  );
}

function getInstruction(drawing: Drawing): string {
  if (drawing.handles.length > MAX_DRAGGABLE_HANDLE_COUNT)
    return 'Centre a point, then hold and drag it';
  if (isShapeComplete(getDrawingGeometry(drawing))) return 'Hold a point, then drag to move it';
  switch (drawing.type) {
    case 'line':
      return 'Tap the map to add points';
    case 'polygon':
      return 'Tap at least 3 corners on the map';
    case 'circle':
      return drawing.handles.length === 0 ? 'Tap the centre on the map' : 'Tap the edge';
  }
}
