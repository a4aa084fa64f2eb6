import { type Position } from '@sidehill/core/geodesy';
import { formatCoordinates } from '@sidehill/core/coordinates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { openNewMarkerEditor } from '@/components/markers/openMarkerEditor';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useCurrentFix } from '@/lib/location/hooks';
import { useUser } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { PhotoCapture, type StoredPhoto } from './PhotoCapture';
import { PhotoPreview } from './PhotoPreview';

/** Captures a photo, settles where it belongs, and continues in the marker editor. */
export function PhotoMarkerScreen(): ReactNode {
  const { location, map } = useAccount();
  const { coordFormat } = useUser();
  const fix = useCurrentFix();
  const [photo, setPhoto] = useState<StoredPhoto | null>(null);
  const disableDiscardGuard = useDiscardGuard(photo !== null);

  function closeScreen(): void {
    disableDiscardGuard();
    router.back();
  }

  function editMarker(position: Position, photoId: string): void {
    closeScreen();
    openNewMarkerEditor(position, { photoId });
  }

  function placeOnMap(photoId: string): void {
    closeScreen();
    map.setMode({
      name: 'placeMarker',
      position: map.getCenter(),
      photoId,
    });
  }

  function handleStoredPhoto(storedPhoto: StoredPhoto): void {
    const { currentFix } = location.store.getState();
    if (currentFix && !storedPhoto.exifPosition) editMarker(currentFix, storedPhoto.photoId);
    else setPhoto(storedPhoto);
  }

  if (!photo) return <PhotoCapture title="Photo marker" onStored={handleStoredPhoto} />;
  const { photoId, exifPosition } = photo;
  return (
    <Screen title="Where does it go?">
      <PhotoPreview photoId={photoId} />
      {exifPosition && (
        <ListRow
          title="Photo location"
          subtitle={formatCoordinates(exifPosition, coordFormat)}
          leading={<IconTile name="image-outline" />}
          onPress={() => editMarker(exifPosition, photoId)}
        />
      )}
      <ListRow
        title="Current location"
        subtitle={fix ? formatCoordinates(fix, coordFormat) : 'No GPS position yet'}
        leading={<IconTile name="locate-outline" />}
        onPress={fix ? () => editMarker(fix, photoId) : undefined}
      />
      <ListRow
        title="Choose on the map"
        leading={<IconTile name="map-outline" />}
        onPress={() => placeOnMap(photoId)}
      />
    </Screen>
  );
}
