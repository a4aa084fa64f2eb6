import { Camera, type CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_PHOTO_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

export interface CapturedPhoto {
  /** A temporary file. */
  uri: string;
  exif?: unknown;
}

export interface PhotoDevice {
  hasCameraPermission(): Promise<boolean>;
  /** Resolves with whether permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** `camera` must have called `onCameraReady`. Before that, Android never settles the promise. */
  takePhoto(camera: CameraView): Promise<CapturedPhoto>;
  /** Resolves with null if the user cancels. The system picker needs no permission. */
  pickFromLibrary(): Promise<CapturedPhoto | null>;
  /**
   * Returns the photo as an upright JPEG of at most 2,048 px a side, without its metadata. Deletes
   * the temporary file at `uri`, which would otherwise outlive a sign-out.
   */
  encodeForStorage(uri: string): Promise<Uint8Array>;
}

export const nativePhotoDevice: PhotoDevice = {
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  // A shutter sound would alert game.
  takePhoto: (camera) => camera.takePictureAsync({ exif: true, shutterSound: false }),
  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true });
    return assets?.[0] ?? null;
  },
  async encodeForStorage(uri) {
    const resizedFile = new File(await saveResizedCopy(uri));
    const bytes = await resizedFile.bytes();
    resizedFile.delete();
    new File(uri).delete();
    return bytes;
  },
};

/** Resolves with the URI of a temporary JPEG. */
async function saveResizedCopy(uri: string): Promise<string> {
  // The context must stay referenced: Android cancels its rendering when it is garbage collected.
  const context = ImageManipulator.manipulate(uri);
  // Rendering applies the EXIF orientation, which can swap width and height.
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const copy = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return copy.uri;
}
