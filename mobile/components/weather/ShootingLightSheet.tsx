import type { ReactNode } from 'react';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/preferences/usePreference';

const OFFSET_RANGE_MINUTES = { min: -60, max: 120, step: 5 };

export function ShootingLightSheet(): ReactNode {
  const [beforeMinutes, setBeforeMinutes] = usePreference('shootingMinutesBeforeSunrise');
  const [afterMinutes, setAfterMinutes] = usePreference('shootingMinutesAfterSunset');
  return (
    <ModalSheet title="Shooting light">
      <Stepper
        label="Minutes before sunrise"
        value={beforeMinutes}
        onChange={setBeforeMinutes}
        {...OFFSET_RANGE_MINUTES}
      />
      <Stepper
        label="Minutes after sunset"
        value={afterMinutes}
        onChange={setAfterMinutes}
        {...OFFSET_RANGE_MINUTES}
      />
      <Text variant="secondary" color="secondaryText">
        Legal hours differ by state and species, and some states publish their own tables. Check
        your regulations.
      </Text>
    </ModalSheet>
  );
}
