import { getShapeFields, SHAPE_TYPE_LABELS } from '@sidehill/core/measure';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { type RecordDetails, RecordDetailsSheet } from '@/components/records/RecordDetailsSheet';
import { generateRecordName } from '@/lib/records/defaults';
import { useAccount } from '@/lib/services/hooks';

/** Saves the current drawing as a new shape. */
export function SaveShapeSheet(): ReactNode {
  const { adapters, measure, records } = useAccount();
  const drawing = useStore(measure.store, (state) => state.drawing);
  const [openedAtMs] = useState(adapters.clock.getNowMs);

  function saveShape(details: RecordDetails): void {
    records.createRecord('shape', { ...getShapeFields(drawing), ...details });
    measure.closeDrawing();
  }

  return (
    <RecordDetailsSheet
      title="Save shape"
      initialValues={{ name: generateRecordName(SHAPE_TYPE_LABELS[drawing.type], openedAtMs) }}
      onSave={saveShape}
      successMessage="Shape saved"
    />
  );
}
