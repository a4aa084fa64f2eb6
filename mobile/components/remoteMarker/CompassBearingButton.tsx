import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFocusEffect } from 'expo-router';
import { Button } from '@/components/ui/Button';
import type { HeadingState } from '@/lib/heading/headingService';
import { useServices } from '@/lib/services/hooks';

/** Runs the compass, and reports the direction in which the phone points when it is pressed. */
export function CompassBearingButton({
  onHeading,
}: {
  onHeading: (heading: HeadingState) => void;
}): ReactNode {
  const { heading } = useServices();
  const hasHeading = useStore(heading.store, ({ magneticDeg }) => magneticDeg !== null);
  useFocusEffect(heading.acquireSensors);
  return (
    <Button
      variant="outlined"
      label="Use compass"
      isDisabled={!hasHeading}
      onPress={() => onHeading(heading.store.getState())}
    />
  );
}
