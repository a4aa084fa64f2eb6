import { useLiveQuery } from 'dexie-react-hooks';
import { type ReactNode, useEffect, useRef } from 'react';
import { useAccount } from '../../services/context';

/** Shows the photo as soon as it is in local storage. */
export function StoredPhoto({ photoId }: { photoId: string }): ReactNode {
  const { database } = useAccount();
  const jpeg = useLiveQuery(async () => {
    const photo = await database.photos.get(photoId);
    return photo ? new Blob([photo.bytes], { type: 'image/jpeg' }) : null;
  }, [database, photoId]);

  if (jpeg) return <Photo jpeg={jpeg} />;
  return (
    <p className="grid h-44 shrink-0 place-items-center rounded-sm bg-subdued text-secondary-text">
      {jpeg === null && "This photo hasn't synced yet."}
    </p>
  );
}

export function Photo({ jpeg }: { jpeg: Blob }): ReactNode {
  const imageRef = useRef<HTMLImageElement>(null);

  useEffect(() => {
    const url = URL.createObjectURL(jpeg);
    imageRef.current?.setAttribute('src', url);
    return () => URL.revokeObjectURL(url);
  }, [jpeg]);

  function toggleFullscreen(): void {
    if (document.fullscreenElement) void document.exitFullscreen();
    else void imageRef.current?.requestFullscreen();
  }

  return (
    <button
      type="button"
      title="View full screen"
      className="shrink-0 rounded-sm"
      onClick={toggleFullscreen}
    >
      <img
        ref={imageRef}
        alt="Marker photo"
        className="h-44 w-full cursor-zoom-in rounded-sm object-cover [&:fullscreen]:cursor-zoom-out [&:fullscreen]:rounded-[0] [&:fullscreen]:object-contain"
      />
    </button>
  );
}
