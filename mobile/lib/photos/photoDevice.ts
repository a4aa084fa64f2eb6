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
  /** Resolves with whether permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(camera: CameraView): Promise<CapturedPhoto>;
  /** Resolves with null if the user cancels. The system picker needs no permission. */
  pickFromLibrary(): Promise<CapturedPhoto | null>;
  /** Returns the photo as an upright JPEG of at most 2,048 px a side, without its metadata. */
  encodeForStorage(uri: string): Promise<Uint8Array>;
}

export const nativePhotoDevice: PhotoDevice = {
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  // A shutter sound would alert game.
  takePhoto: (camera) => camera.takePictureAsync({ exif: true, shutterSound: false }),
  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true });
    return assets?.[0] ?? null;
  },
  async encodeForStorage(uri) {
    // Rendering applies the EXIF orientation, which can swap width and height.
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(original.width, original.height));
    const resized = await ImageManipulator.manipulate(original)
      .resize({ width: Math.round(original.width * scale) })
      .renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return new File(saved.uri).bytes();
  },
};
