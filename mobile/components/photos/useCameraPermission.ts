import { useEffect, useState } from 'react';
import { useServices } from '@/lib/services/hooks';

/** Requests camera permission on mount. Returns whether it is granted, or null until it is known. */
export function useCameraPermission(): boolean | null {
  const { appActivity, photoDevice } = useServices().adapters;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    photoDevice.requestCameraPermission().then(setIsGranted, () => setIsGranted(false));
    // Android keeps the app running while the user allows the camera in Settings.
    return appActivity.subscribe((isInForeground) => {
      if (isInForeground) void photoDevice.hasCameraPermission().then(setIsGranted);
    });
  }, [appActivity, photoDevice]);
  return isGranted;
}
