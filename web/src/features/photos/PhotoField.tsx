import { useMutation } from '@tanstack/react-query';
import { ImagePlus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { v4 as createId } from 'uuid';
import { Button } from '../../ui/Button';
import { FileButton } from '../../ui/FileButton';
import { Notice } from '../../ui/Notice';
import { encodePhoto } from './encodePhoto';
import { Photo, StoredPhoto } from './Photo';

/** No photo, a stored one, or a new one that is stored when the marker is saved. */
export type PhotoChoice =
  { id: string | null; unsavedJpeg?: undefined } | { id: string; unsavedJpeg: Blob };

interface PhotoFieldProps {
  value: PhotoChoice;
  onChange: (photo: PhotoChoice) => void;
}

export function PhotoField({ value, onChange }: PhotoFieldProps): ReactNode {
  const encoding = useMutation({
    mutationFn: encodePhoto,
    onSuccess: (unsavedJpeg) => onChange({ id: createId(), unsavedJpeg }),
  });

  return (
    <div className="flex flex-col gap-2">
      {value.unsavedJpeg ? (
        <Photo jpeg={value.unsavedJpeg} />
      ) : (
        value.id && <StoredPhoto photoId={value.id} />
      )}
      {encoding.isError && (
        <Notice tone="error">Can't read that photo. Choose a JPEG, PNG or WebP file.</Notice>
      )}
      <div className="flex gap-2 *:flex-1">
        <FileButton
          accept="image/*"
          icon={ImagePlus}
          isBusy={encoding.isPending}
          onChoose={([file]) => encoding.mutate(file!)}
        >
          {value.id ? 'Replace photo' : 'Add a photo'}
        </FileButton>
        {value.id && (
          <Button icon={Trash2} onClick={() => onChange({ id: null })}>
            Remove
          </Button>
        )}
      </div>
    </div>
  );
}
