import { PRO_FEATURE_PITCHES } from '@sidehill/core/account';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { openUpgradeSheet, useIsPro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { BluetoothHelp } from './BluetoothHelp';
import { DeviceScan } from './DeviceScan';
import { PairedDeviceRow } from './PairedDeviceRow';

export function DevicesScreen(): ReactNode {
  const isPro = useIsPro();
  return (
    <Screen title="Devices">
      {isPro ? (
        <DeviceList />
      ) : (
        <EmptyState
          icon="bluetooth-outline"
          title="Rangefinders need Pro"
          message={PRO_FEATURE_PITCHES.devices}
          action={{ label: 'See Pro', onPress: () => openUpgradeSheet('devices') }}
        />
      )}
    </Screen>
  );
}

function DeviceList(): ReactNode {
  const { access, store } = useAccount().rangefinders;
  const { devices } = useStore(store);
  const { state } = useStore(access.store);

  useEffect(() => {
    void access.requestPermission();
    return access.acquireBluetooth();
  }, [access]);

  return (
    <>
      {devices.length > 0 && (
        <Section title="Paired">
          {devices.map((device) => (
            <PairedDeviceRow key={device.id} device={device} />
          ))}
        </Section>
      )}
      {state === 'on' ? <DeviceScan pairedDevices={devices} /> : <BluetoothHelp state={state} />}
    </>
  );
}
