import { parseGeoUri } from '@sidehill/core/geoUri';
import { type BarcodeScanningResult } from 'expo-camera';
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { openNewMarkerEditor } from '@/components/markers/openMarkerEditor';
import { CameraPreview } from '@/components/photos/CameraPreview';
import { useCameraPermission } from '@/components/photos/useCameraPermission';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { openSettings } from '@/lib/device/openSettings';
import { useAccount } from '@/lib/services/hooks';

/** Reads a partner's marker from a QR code, and continues in the marker editor. */
export function ScanScreen(): ReactNode {
  const { map } = useAccount();
  const isCameraAllowed = useCameraPermission();
  const [isWrongCode, setIsWrongCode] = useState(false);
  // The camera reports the code on every frame until the screen has closed.
  const isDoneRef = useRef(false);

  function handleScan({ data, raw }: BarcodeScanningResult): void {
    if (isDoneRef.current) return;
    // For a geo: code, Android's `data` is a display text and only `raw` is the URI.
    const content = parseGeoUri(raw ?? data);
    if (!content) return setIsWrongCode(true);
    isDoneRef.current = true;
    map.showPosition(content);
    router.back();
    openNewMarkerEditor(content, { name: content.name });
  }

  const hint = isWrongCode ? (
    <Notice tone="warning" message="That code is not a marker." />
  ) : (
    <Notice message="Your partner opens the marker and taps Hand off." />
  );
  return (
    <Screen title="Scan a code" isScrollable={!isCameraAllowed} footer={isCameraAllowed && hint}>
      {isCameraAllowed && (
        <CameraPreview
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
        />
      )}
      {isCameraAllowed === false && (
        <EmptyState
          icon="qr-code-outline"
          title="The camera is off"
          message="Allow the camera in Settings, or type your partner's coordinates into Search."
          action={{ label: 'Open Settings', onPress: openSettings }}
          secondaryAction={{ label: 'Type coordinates', onPress: () => router.replace('/search') }}
        />
      )}
    </Screen>
  );
}
