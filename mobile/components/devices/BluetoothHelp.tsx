import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/device/openSettings';
import type { BluetoothState } from '@/lib/rangefinder/bluetooth';

export function BluetoothHelp({ state }: { state: Exclude<BluetoothState, 'on'> }): ReactNode {
  switch (state) {
    case 'unknown':
      return <Notice icon="bluetooth-outline" message="Starting Bluetooth…" />;
    case 'off':
      return (
        <EmptyState
          icon="bluetooth-outline"
          title="Bluetooth is off"
          message="Turn on Bluetooth in your phone's settings to connect a rangefinder."
        />
      );
    case 'unsupported':
      return (
        <EmptyState
          icon="bluetooth-outline"
          title="No Bluetooth on this phone"
          message="You can still type any rangefinder's reading into Remote Marker."
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="bluetooth-outline"
          title="Allow Bluetooth"
          message={`To connect a rangefinder, open Settings and allow ${getPermissionName()} for Sidehill.`}
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      );
  }
}

/** Returns the name that the phone's settings give the permission. */
function getPermissionName(): string {
  if (Platform.OS !== 'android') return 'Bluetooth';
  return Platform.Version >= 31 ? 'Nearby devices' : 'Location';
}
