import { formatLength } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useModeOpener } from '@/components/map/useModeOpener';
import { Notice } from '@/components/ui/Notice';
import { useMapState } from '@/lib/map/hooks';
import { useUnits } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';

/** Shows on the Map, in every other mode, that a track is being recorded. */
export function RecordingIndicator(): ReactNode {
  const { backgroundLocation, recorder } = useAccount();
  const { recording, hasWriteFailed } = useStore(recorder.store);
  const hasGpsFailed = useStore(backgroundLocation.store, (state) => state.delivery === 'failed');
  const isSheetOpen = useMapState(({ mode }) => mode?.name === 'recorder');
  const units = useUnits();
  const openSheet = useModeOpener({ name: 'recorder' });
  if (!recording || isSheetOpen) return null;

  const distance = formatLength(recording.accumulator.statistics.distanceM, units);
  if (hasWriteFailed || hasGpsFailed)
    return <Notice tone="error" message="Your track needs attention" onPress={openSheet} />;
  return recording.state === 'paused' ? (
    <Notice
      tone="warning"
      icon="pause"
      message={`Track paused · ${distance}`}
      onPress={openSheet}
    />
  ) : (
    <Notice tone="active" message={`Recording · ${distance}`} onPress={openSheet} />
  );
}

/** Explains anything that keeps the recording from being complete, and how to fix it. */
export function RecordingWarnings(): ReactNode {
  const { backgroundLocation, recorder } = useAccount();
  const delivery = useStore(backgroundLocation.store, (state) => state.delivery);
  const hasWriteFailed = useStore(recorder.store, (state) => state.hasWriteFailed);
  const openSettings = (): void => void Linking.openSettings();
  return (
    <>
      {hasWriteFailed && (
        <Notice
          tone="error"
          message="The latest part of your track isn't stored yet. Free some space and keep Sidehill running."
        />
      )}
      {delivery === 'failed' && (
        <Notice
          tone="error"
          message="The GPS didn't start. Check that location is on and allowed."
          onPress={openSettings}
        />
      )}
      {delivery === 'foreground' && (
        <Notice
          tone="warning"
          message='Recording only while Sidehill is open. Set location to "Always" to record with the screen off.'
          onPress={openSettings}
        />
      )}
    </>
  );
}
