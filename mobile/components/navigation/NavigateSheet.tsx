import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HeadingLockNotice } from '@/components/compass/HeadingLockNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useGuidance } from '@/lib/navigation/useGuidance';
import { useAccount } from '@/lib/services/hooks';
import { ArrivalPanel, GuidancePanel } from './GuidancePanel';

/** Closing the sheet keeps the line and the distance on the Map; End clears them. */
export function NavigateSheet(): ReactNode {
  const { map, navigation } = useAccount();
  const { target, lockedLine, guidance } = useGuidance();

  if (!target) {
    return (
      <Sheet
        title="Navigate"
        onClose={map.closeMode}
        footer={
          <Button
            label="Choose a marker or favourite"
            onPress={() => router.navigate('/navigate-to')}
          />
        }
      >
        <Text color="secondaryText">
          Tap a marker, or press and hold any spot on the map, and choose Navigate.
        </Text>
      </Sheet>
    );
  }

  if (guidance?.hasArrived) {
    return (
      <Sheet
        title={target.name}
        onClose={navigation.stopNavigation}
        footer={<Button label="Done" onPress={navigation.stopNavigation} />}
      >
        <ArrivalPanel guidance={guidance} />
      </Sheet>
    );
  }

  const footer = (
    <Row>
      <Button variant="outlined" label="End" onPress={navigation.stopNavigation} />
      {lockedLine ? (
        <Button label="Unlock" onPress={() => navigation.setLockedLine(null)} />
      ) : (
        <Button
          label="Lock heading"
          isDisabled={!guidance}
          onPress={() => navigation.setLockedLine(guidance?.line ?? null)}
        />
      )}
    </Row>
  );
  return (
    <Sheet title={target.name} onClose={map.closeMode} footer={footer}>
      {guidance ? (
        <GuidancePanel guidance={guidance} isLocked={lockedLine !== null} />
      ) : (
        <>
          <Notice icon="locate-outline" message="Waiting for GPS. Move into the open." />
          <HeadingLockNotice />
        </>
      )}
    </Sheet>
  );
}
