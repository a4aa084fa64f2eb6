import type { CapturedPhoto, PhotoDevice } from '@/lib/photos/photoDevice';

/** The start-of-image, APP0 and end-of-image markers of a JPEG. */
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x02, 0xff, 0xd9);

export interface FakePhotoDevice extends PhotoDevice {
  isCameraAllowed: boolean;
  /** What the user picks. Null cancels the picker. */
  libraryPhoto: CapturedPhoto | null;
}

export function createFakePhotoDevice(): FakePhotoDevice {
  const fake: FakePhotoDevice = {
    isCameraAllowed: true,
    libraryPhoto: { uri: 'file:///cache/library.jpg' },
    hasCameraPermission: () => Promise.resolve(fake.isCameraAllowed),
    requestCameraPermission: () => Promise.resolve(fake.isCameraAllowed),
    takePhoto: () => Promise.resolve({ uri: 'file:///cache/camera.jpg' }),
    pickFromLibrary: () => Promise.resolve(fake.libraryPhoto),
    encodeForStorage: () => Promise.resolve(JPEG_BYTES),
  };
  return fake;
}
