import { DRIVERS } from '@sidehill/core/rangefinder';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { PairedDevice } from '@/lib/rangefinder/rangefinderService';
import { useAccount } from '@/lib/services/hooks';

export function DeviceScan({ pairedDevices }: { pairedDevices: PairedDevice[] }): ReactNode {
  const { pairDevice, scanner } = useAccount().rangefinders;
  const { status, foundDevices } = useStore(scanner.store);
  const newDevices = foundDevices.filter(
    (device) => !pairedDevices.some(({ id }) => id === device.id),
  );
  const isScanning = status === 'scanning';
  useEffect(() => scanner.resetScan, [scanner]);

  return (
    <>
      {pairedDevices.length === 0 && newDevices.length === 0 && (
        <EmptyState
          icon="bluetooth-outline"
          title="No rangefinder yet"
          message="Switch on your rangefinder and its Bluetooth, then scan for it."
        />
      )}
      {newDevices.length > 0 && (
        <Section title="Nearby">
          {newDevices.map((device) => (
            <ListRow
              key={device.id}
              leading={<IconTile name="bluetooth-outline" />}
              title={device.name}
              subtitle={DRIVERS[device.driverId].vendor}
              detail="Pair"
              onPress={() => pairDevice(device)}
            />
          ))}
        </Section>
      )}
      {status === 'finished' && newDevices.length === 0 && (
        <Notice message="No rangefinder found. Wake it, close its maker's app and scan again." />
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          message="Couldn't scan. Check that Bluetooth and location are on, then try again."
        />
      )}
      <Button
        label={isScanning ? 'Scanning…' : 'Scan for rangefinders'}
        isLoading={isScanning}
        onPress={scanner.startScan}
      />
      <Text variant="secondary" color="secondaryText">
        Sidehill looks for SIG Sauer KILO BDX, Vectronix Terrapin X, ATN and TruPulse rangefinders.
        With any other, type its reading into Remote Marker.
      </Text>
    </>
  );
}
