import { formatLength } from '@sidehill/core/units';
import type { ReactNode } from 'react';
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
