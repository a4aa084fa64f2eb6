import { DRIVERS } from '@sidehill/core/rangefinder';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useToast } from 'react-native-toast-notifications';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useIsPro, useRequirePro } from '@/lib/profile/hooks';
import type { BluetoothState } from '@/lib/rangefinder/bluetooth';
import type { MeasurementListener, PairedDevice } from '@/lib/rangefinder/rangefinderService';
import { applyReading, type RemoteMarkerDraft } from '@/lib/remoteMarker/draft';
import { useAccount } from '@/lib/services/hooks';

interface RangefinderLinkProps {
  draft: RemoteMarkerDraft;
  onReading: (draft: RemoteMarkerDraft) => void;
}

/** Connects the paired rangefinders, shows their state and fills `draft` from their readings. */
export function RangefinderLink({ draft, onReading }: RangefinderLinkProps): ReactNode {
  const { adapters, heading, location, rangefinders } = useAccount();
  const { devices } = useStore(rangefinders.store);
  const bluetoothState = useStore(rangefinders.access.store).state;
  const requirePro = useRequirePro();
  const toast = useToast();
  const needsBluetooth = useIsPro() && devices.length > 0;

  const handleMeasurement = useEffectEvent<MeasurementListener>((measurement, device) => {
    if (measurement.type === 'miss') {
      toast.show('No target. Range again.', { type: 'danger' });
      return;
    }
    const newDraft = applyReading(draft, measurement.reading, {
      azimuthReference: device.northReference,
      fix: location.store.getState().currentFix,
      heading: heading.store.getState(),
    });
    onReading(newDraft);
    adapters.haptics.signalSelection();
    if (!newDraft.isBearingMeasured) {
      toast.show('No compass reading. Type the bearing.', { type: 'danger' });
    } else if (measurement.reading.azimuthDeg === null) {
      toast.show('Bearing taken from where the phone points');
    }
  });

  useEffect(
    () => (needsBluetooth ? rangefinders.access.acquireBluetooth() : undefined),
    [needsBluetooth, rangefinders],
  );
  useEffect(
    () =>
      rangefinders.subscribeToMeasurements((measurement, device) =>
        handleMeasurement(measurement, device),
      ),
    [rangefinders],
  );

  return (
    <Notice
      icon="bluetooth-outline"
      tone={devices.some(({ state }) => state === 'connected') ? 'active' : 'info'}
      message={describeDevices(devices, bluetoothState)}
      onPress={() => requirePro('devices', () => router.navigate('/devices'))}
    />
  );
}

function describeDevices(devices: PairedDevice[], bluetoothState: BluetoothState): string {
  if (devices.length === 0) return 'Connect a rangefinder';
  if (bluetoothState === 'off' || bluetoothState === 'denied')
    return 'Turn on Bluetooth to use your rangefinder';
  const device = devices.find(({ state }) => state === 'connected');
  if (!device) return 'Wake your rangefinder to connect';
  return DRIVERS[device.driverId].canSendAzimuth
    ? `${device.name} is ready`
    : `${device.name} is ready. Point the phone at the spot as you range it.`;
}
