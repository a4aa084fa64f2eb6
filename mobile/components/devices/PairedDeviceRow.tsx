import { DRIVERS } from '@sidehill/core/rangefinder';
import { formatAge } from '@sidehill/core/weather';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { confirmAction } from '@/components/ui/confirmAction';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/lib/device/useNowMs';
import type { PairedDevice } from '@/lib/rangefinder/rangefinderService';
import { useAccount } from '@/lib/services/hooks';

export function PairedDeviceRow({ device }: { device: PairedDevice }): ReactNode {
  const { forgetDevice, setNorthReference } = useAccount().rangefinders;
  const nowMs = useNowMs(millisecondsInMinute);
  const { vendor, canSendAzimuth } = DRIVERS[device.driverId];

  function confirmForget(): void {
    confirmAction({
      title: `Forget ${device.name}?`,
      confirmLabel: 'Forget',
      onConfirm: () => forgetDevice(device.id),
    });
  }

  return (
    <>
      <ListRow
        leading={<IconTile name="bluetooth-outline" />}
        title={device.name}
        subtitle={vendor}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Forget ${device.name}`}
            onPress={confirmForget}
          />
        }
      >
        <Text variant="label" color={device.state === 'connected' ? 'accentText' : 'secondaryText'}>
          {describeConnection(device, nowMs)}
        </Text>
      </ListRow>
      {canSendAzimuth && (
        <>
          <Text variant="secondary" color="secondaryText">
            Which north does it use? Choose true north only if you set a declination on it.
          </Text>
          <SegmentedControl
            label={`North reference of ${device.name}`}
            options={{ magnetic: 'Magnetic north', true: 'True north' }}
            value={device.northReference}
            onChange={(northReference) => setNorthReference(device.id, northReference)}
          />
        </>
      )}
    </>
  );
}

function describeConnection(
  { state, batteryPercent, lastSeenAt }: PairedDevice,
  nowMs: number,
): string {
  if (state === 'connected')
    return batteryPercent === null ? 'Connected' : `Connected · Battery ${batteryPercent}%`;
  return `${state === 'connecting' ? 'Connecting' : 'Disconnected'} · Last seen ${formatAge(lastSeenAt, nowMs)}`;
}
