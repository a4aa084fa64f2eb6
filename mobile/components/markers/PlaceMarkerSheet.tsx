import type { Position } from '@sidehill/core/geodesy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PositionSummary } from '@/components/map/PositionSummary';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useSave } from '@/components/ui/useSave';
import { useRequireFix } from '@/lib/location/hooks';
import { useMapPress } from '@/lib/map/hooks';
import type { ModeProps } from '@/lib/map/mapMode';
import { useAccount } from '@/lib/services/hooks';
import { openNewMarkerEditor } from './openMarkerEditor';

/** Chooses the position of a new marker, or a new position for the marker `movedMarkerId`. */
export function PlaceMarkerSheet({ mode }: ModeProps<'placeMarker'>): ReactNode {
  const { map, records } = useAccount();
  const requireFix = useRequireFix();
  const saveChange = useSave();
  const { position, movedMarkerId, photoId } = mode;
  useMapPress(setPosition);

  function setPosition({ lat, lon }: Position): void {
    map.setMode({ ...mode, position: { lat, lon } });
  }

  function moveToFix(fix: Position): void {
    // The fix can arrive after the user has chosen another point or closed the sheet.
    if (map.store.getState().mode !== mode) return;
    setPosition(fix);
    map.showPosition(fix);
  }

  function confirmPosition(): void {
    if (!movedMarkerId) openNewMarkerEditor(position, { photoId });
    else if (
      saveChange(() => records.updateRecord('marker', movedMarkerId, position), 'Marker moved')
    )
      map.closeMode();
  }

  return (
    <Sheet
      title={movedMarkerId ? 'Move marker' : 'Place a marker'}
      subtitle="Tap the map to choose the spot."
      hasChanges={photoId !== undefined}
      onClose={map.closeMode}
      footer={
        <Row>
          <Button variant="outlined" label="My position" onPress={() => requireFix(moveToFix)} />
          <Button label={movedMarkerId ? 'Move here' : 'Place here'} onPress={confirmPosition} />
        </Row>
      }
    >
      <PositionSummary position={position} />
      {!movedMarkerId && !photoId && (
        <Button
          variant="text"
          icon="qr-code-outline"
          label="Scan a code"
          onPress={() => router.navigate('/hand-off/scan')}
        />
      )}
    </Sheet>
  );
}
