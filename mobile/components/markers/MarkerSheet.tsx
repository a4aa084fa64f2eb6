import { MARKER_ICON_LABELS } from '@sidehill/core/records';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PositionSummary } from '@/components/map/PositionSummary';
import { NavigateButton } from '@/components/navigation/NavigateButton';
import { PhotoPreview } from '@/components/photos/PhotoPreview';
import { useSheetRecord } from '@/components/records/useSheetRecord';
import { PointFacts } from '@/components/terrain/PointFacts';
import { ViewshedButton } from '@/components/terrain/ViewshedButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { openHuntWind } from '@/lib/huntWind/openHuntWind';
import type { ModeProps } from '@/lib/map/mapMode';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { MarkerBadge } from './MarkerBadge';
import { openMarkerEditor } from './openMarkerEditor';

export function MarkerSheet({ mode: { id } }: ModeProps<'marker'>): ReactNode {
  const account = useAccount();
  const { map } = account;
  const requirePro = useRequirePro();
  const marker = useSheetRecord('marker', id);
  if (!marker) return null;

  const position = { lat: marker.lat, lon: marker.lon };
  return (
    <Sheet
      title={marker.name}
      subtitle={`${MARKER_ICON_LABELS[marker.icon]} · ${format(marker.recordedAt ?? marker.updatedAt, 'PP')}`}
      leading={<MarkerBadge icon={marker.icon} color={marker.color} />}
      onClose={map.closeMode}
      footer={
        <Row>
          <Button
            variant="outlined"
            icon="create-outline"
            label="Edit"
            onPress={() => openMarkerEditor(id)}
          />
          <NavigateButton target={marker} />
        </Row>
      }
    >
      <PositionSummary position={position} />
      {!!marker.notes && <Text selectable>{marker.notes}</Text>}
      {marker.photoId !== null && <PhotoPreview photoId={marker.photoId} />}
      <PointFacts position={position} />
      <Row>
        <Button
          variant="outlined"
          icon="leaf-outline"
          label="HuntWind"
          onPress={() => requirePro('huntWind', () => openHuntWind(account, id))}
        />
        <ViewshedButton position={position} />
      </Row>
      <Row>
        <Button
          variant="outlined"
          icon="qr-code-outline"
          label="Hand off"
          onPress={() => router.navigate({ pathname: '/hand-off/[id]', params: { id } })}
        />
        <Button
          variant="outlined"
          icon="move-outline"
          label="Move"
          onPress={() => map.setMode({ name: 'placeMarker', position, movedMarkerId: id })}
        />
      </Row>
    </Sheet>
  );
}
