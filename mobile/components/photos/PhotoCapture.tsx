import type { Position } from '@sidehill/core/geodesy';
import { readExifPosition } from '@sidehill/core/photos';
import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { openSettings } from '@/lib/device/openSettings';
import type { CapturedPhoto } from '@/lib/photos/photoDevice';
import { useAccount } from '@/lib/services/hooks';
import { getSaveFailureMessage } from '@/lib/storage/saveFailure';
import { CameraPreview } from './CameraPreview';
import { useCameraPermission } from './useCameraPermission';

export interface StoredPhoto {
  photoId: string;
  exifPosition: Position | null;
}

interface PhotoCaptureProps {
  title: string;
  onStored: (photo: StoredPhoto) => void;
  onBack?: () => void;
}

/** Takes or picks a photo and stores it. Without camera permission it offers only the library. */
export function PhotoCapture({ title, onStored, onBack }: PhotoCaptureProps): ReactNode {
  const { adapters, photos } = useAccount();
  const isCameraAllowed = useCameraPermission();
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const {
    mutate: storeCapture,
    isPending,
    error,
  } = useMutation({
    async mutationFn(capturePhoto: () => Promise<CapturedPhoto | null>) {
      const photo = await capturePhoto();
      if (photo)
        onStored({
          photoId: await photos.storePhoto(photo.uri),
          exifPosition: readExifPosition(photo.exif),
        });
    },
  });
  const pickPhoto = (): void => storeCapture(adapters.photoDevice.pickFromLibrary);

  const cameraActions = (
    <Row>
      <Button
        variant="outlined"
        icon="images-outline"
        label="Library"
        isDisabled={isPending}
        onPress={pickPhoto}
      />
      <Button
        icon="camera-outline"
        label="Take photo"
        isDisabled={!isCameraReady}
        isLoading={isPending}
        onPress={() => camera && storeCapture(() => adapters.photoDevice.takePhoto(camera))}
      />
    </Row>
  );

  return (
    <Screen
      title={title}
      isScrollable={!isCameraAllowed}
      onBack={onBack}
      footer={isCameraAllowed && cameraActions}
    >
      {error && <Notice tone="error" message={getSaveFailureMessage(error)} />}
      {isCameraAllowed && (
        <CameraPreview
          ref={setCamera}
          animateShutter={false}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsCameraReady(true)}
          onMountError={() => setIsCameraReady(false)}
        />
      )}
      {isCameraAllowed === false && (
        <EmptyState
          icon="camera-outline"
          title="The camera is off"
          message="Pick a photo from your library, or allow the camera in Settings."
          action={{ label: 'Choose from library', isLoading: isPending, onPress: pickPhoto }}
          secondaryAction={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
    </Screen>
  );
}
