import { getExpiryWarningDays, PRO_FEATURE_PITCHES } from '@sidehill/core/account';
import { formatByteCount } from '@sidehill/core/units';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ProExpiryNotice } from '@/components/upgrade/ProExpiryNotice';
import { useNowMs } from '@/lib/device/useNowMs';
import { navigateToMap } from '@/lib/map/hooks';
import { createInitialCorners, toBoundingBox } from '@/lib/offline/areaRectangle';
import { useOfflineAreas } from '@/lib/offline/hooks';
import { calculateTotalBytes, MAX_AREA_COUNT, MAX_TOTAL_BYTES } from '@/lib/offline/limits';
import { openUpgradeSheet, useIsPro, useUser } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { AreaRow } from './AreaRow';

export function OfflineScreen(): ReactNode {
  const { files, map } = useAccount();
  const isPro = useIsPro();
  const areas = useOfflineAreas();
  const remainingDays = getExpiryWarningDays(useUser(), useNowMs(millisecondsInMinute));

  function chooseArea(): void {
    const corners = createInitialCorners(map.store.getState().view.bounds);
    map.setMode({ name: 'offlineArea', corners });
    map.showBounds(toBoundingBox(corners));
    navigateToMap();
  }

  const downloadAction = { label: 'Download an area', onPress: chooseArea };
  const usage = `${areas.length} of ${MAX_AREA_COUNT} areas · ${formatByteCount(calculateTotalBytes(areas))} of ${formatByteCount(MAX_TOTAL_BYTES)}`;
  return (
    <Screen
      isTab
      title="Offline areas"
      footer={areas.length > 0 && <Button icon="add" {...downloadAction} />}
    >
      {remainingDays !== null && (
        <ProExpiryNotice
          remainingDays={remainingDays}
          onPress={() => openUpgradeSheet('offlineAreas')}
        />
      )}
      {!isPro && (
        <EmptyState
          icon="cloud-download-outline"
          title="Offline maps need Pro"
          message={`${PRO_FEATURE_PITCHES.offlineAreas} Areas you already downloaded come back when you renew.`}
          action={{ label: 'See Pro', onPress: () => openUpgradeSheet('offlineAreas') }}
        />
      )}
      {isPro && areas.length === 0 && (
        <EmptyState
          icon="cloud-download-outline"
          title="No offline areas yet"
          message="Download your hunting area while you have a signal."
          action={downloadAction}
        />
      )}
      {areas.length > 0 && (
        <Section title={usage}>
          {areas.map((area) => (
            <AreaRow key={area.id} area={area} />
          ))}
          <Text variant="caption" color="secondaryText">
            {formatByteCount(files.getFreeByteCount())} free on this phone. Keep Sidehill open while
            an area downloads.
          </Text>
        </Section>
      )}
    </Screen>
  );
}
