import { act, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { pressButton } from './user';

/** Calls the camera's `handlerName` prop, as its native side would. */
export async function emitCameraEvent(handlerName, event) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  await act(async () => camera.props[handlerName](event));
}

export async function takePhoto() {
  await emitCameraEvent('onCameraReady');
  await pressButton('Take photo');
}
