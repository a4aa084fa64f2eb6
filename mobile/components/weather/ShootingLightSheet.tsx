import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/preferences/usePreference';

const STEP_MINUTES = 5;
const MIN_OFFSET_MINUTES = -60;
const MAX_OFFSET_MINUTES = 120;
const OFFSET_LABELS = {
  shootingMinutesBeforeSunrise: {
    title: 'Starts',
    event: 'sunrise',
    positive: 'before',
    negative: 'after',
  },
  shootingMinutesAfterSunset: {
    title: 'Ends',
    event: 'sunset',
    positive: 'after',
    negative: 'before',
  },
};

export function ShootingLightSheet(): ReactNode {
  return (
    <ModalSheet title="Shooting light">
      <OffsetRow preferenceName="shootingMinutesBeforeSunrise" />
      <OffsetRow preferenceName="shootingMinutesAfterSunset" />
      <Text variant="secondary" color="secondaryText">
        Legal hours differ by state and species, and some states publish their own tables. Check
        your regulations.
      </Text>
    </ModalSheet>
  );
}

function OffsetRow({ preferenceName }: { preferenceName: keyof typeof OFFSET_LABELS }): ReactNode {
  const [minutes, setMinutes] = usePreference(preferenceName);
  const { title, event, positive, negative } = OFFSET_LABELS[preferenceName];
  const relation = minutes > 0 ? positive : negative;
  return (
    <ListRow
      title={title}
      subtitle={minutes === 0 ? `At ${event}` : `${Math.abs(minutes)} min ${relation} ${event}`}
      trailing={
        <>
          <IconButton
            icon="remove-circle-outline"
            label={`Less time ${positive} ${event}`}
            isDisabled={minutes <= MIN_OFFSET_MINUTES}
            onPress={() => setMinutes(minutes - STEP_MINUTES)}
          />
          <IconButton
            icon="add-circle-outline"
            label={`More time ${positive} ${event}`}
            isDisabled={minutes >= MAX_OFFSET_MINUTES}
            onPress={() => setMinutes(minutes + STEP_MINUTES)}
          />
        </>
      }
    />
  );
}
