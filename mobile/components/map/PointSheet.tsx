import type { ReactNode } from 'react';
import { openNewMarkerEditor } from '@/components/markers/openMarkerEditor';
import { NavigateButton } from '@/components/navigation/NavigateButton';
import { PointFacts } from '@/components/terrain/PointFacts';
import { ViewshedButton } from '@/components/terrain/ViewshedButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { ModeProps } from '@/lib/map/mapMode';
import { useAccount } from '@/lib/services/hooks';
import { PositionSummary } from './PositionSummary';

/** Describes a tapped or long-pressed point, and offers what can be done with it. */
export function PointSheet({ mode: { position, placeName } }: ModeProps<'point'>): ReactNode {
  const { map } = useAccount();
  const footer = (
    <Row>
      <NavigateButton
        variant="outlined"
        target={{ ...position, name: placeName ?? 'Dropped pin' }}
      />
      <Button
        icon="location-outline"
        label="Marker"
        onPress={() => openNewMarkerEditor(position, { name: placeName })}
      />
    </Row>
  );
  return (
    <Sheet title={placeName ?? 'This spot'} onClose={map.closeMode} footer={footer}>
      <PositionSummary position={position} />
      <PointFacts position={position} />
      <ViewshedButton position={position} />
    </Sheet>
  );
}
