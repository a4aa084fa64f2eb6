import { type ReactNode, useState } from 'react';
import { Modal } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { PhotoCapture, type StoredPhoto } from './PhotoCapture';
import { PhotoPreview } from './PhotoPreview';

interface PhotoFieldProps {
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function PhotoField({ photoId, onChange }: PhotoFieldProps): ReactNode {
  const [isCapturing, setIsCapturing] = useState(false);
  const closeCapture = (): void => setIsCapturing(false);

  function attachPhoto(photo: StoredPhoto): void {
    onChange(photo.photoId);
    closeCapture();
  }

  return (
    <Section title="Photo">
      {photoId ? (
        <>
          <PhotoPreview photoId={photoId} />
          <Button variant="text" label="Remove photo" onPress={() => onChange(null)} />
        </>
      ) : (
        <Button
          variant="outlined"
          icon="camera-outline"
          label="Add photo"
          onPress={() => setIsCapturing(true)}
        />
      )}
      <Modal visible={isCapturing} animationType="slide" onRequestClose={closeCapture}>
        <PhotoCapture title="Add photo" onStored={attachPhoto} onBack={closeCapture} />
      </Modal>
    </Section>
  );
}
