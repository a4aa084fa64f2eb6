import { useEffect, useState } from 'react';
import { useServices } from '@/lib/services/hooks';

/** Requests camera permission on mount. Returns whether it is granted, or null until it is known. */
export function useCameraPermission(): boolean | null {
  const { photoDevice } = useServices().adapters;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    photoDevice.requestCameraPermission().then(setIsGranted, () => setIsGranted(false));
  }, [photoDevice]);
  return isGranted;
}
