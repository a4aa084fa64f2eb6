import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/device/openSettings';
import { useAccount } from '@/lib/services/hooks';

/** Explains anything that keeps the recording from being complete, and how to fix it. */
export function RecordingWarnings(): ReactNode {
  const { backgroundLocation, recorder } = useAccount();
  const delivery = useStore(backgroundLocation.store, (state) => state.delivery);
  const hasWriteFailed = useStore(recorder.store, (state) => state.hasWriteFailed);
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
