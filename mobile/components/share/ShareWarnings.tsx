import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/device/openSettings';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useServices } from '@/lib/services/hooks';
import { useShareState } from '@/lib/share/hooks';

const DELIVERY_WARNINGS = {
  stopped: null,
  background: null,
  foreground: 'Sharing pauses when you leave the app. Allow location "Always" in Settings.',
  failed: "Sidehill can't get your position. Check location in Settings.",
};

export function ShareWarnings(): ReactNode {
  const { session, pendingCommands } = useShareState();
  const { delivery } = useStore(useServices().backgroundLocation.store);
  const isOnline = useIsOnline();
  const deliveryWarning = session && DELIVERY_WARNINGS[delivery];
  const offlineMessage =
    pendingCommands.length > 0
      ? 'No signal. Your change is saved, but others can still see the last position you sent until you reconnect.'
      : 'No signal. Positions update when you reconnect.';

  return (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" message={offlineMessage} />}
      {!!deliveryWarning && (
        <Notice tone="warning" message={deliveryWarning} onPress={openSettings} />
      )}
    </>
  );
}
