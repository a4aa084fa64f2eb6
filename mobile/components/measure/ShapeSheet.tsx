import { calculatePathLengthM, SHAPE_TYPE_LABELS } from '@sidehill/core/measure';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheetRecord } from '@/components/records/useSheetRecord';
import { LineProfile } from '@/components/terrain/LineProfile';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ModeProps } from '@/lib/map/mapMode';
import { useAccount } from '@/lib/services/hooks';
import { ShapeFigures } from './ShapeFigures';

export function ShapeSheet({ mode: { id } }: ModeProps<'shape'>): ReactNode {
  const { map, measure } = useAccount();
  const shape = useSheetRecord('shape', id);
  if (!shape) return null;

  const footer = (
    <Row>
      <Button
        variant="outlined"
        icon="move-outline"
        label="Reshape"
        onPress={() => measure.editShape(shape)}
      />
      <Button icon="create-outline" label="Edit" onPress={() => router.navigate(`/shape/${id}`)} />
    </Row>
  );
  return (
    <Sheet
      title={shape.name}
      subtitle={`${SHAPE_TYPE_LABELS[shape.type]} · ${format(shape.updatedAt, 'PP')}`}
      onClose={map.closeMode}
      footer={footer}
    >
      <ShapeFigures geometry={shape} />
      {!!shape.notes && <Text selectable>{shape.notes}</Text>}
      {shape.type === 'line' && (
        <LineProfile coords={shape.coords} lengthM={calculatePathLengthM(shape.coords)} />
      )}
    </Sheet>
  );
}
