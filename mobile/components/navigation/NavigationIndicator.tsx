import { formatDistance } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { useModeOpener } from '@/components/map/useModeOpener';
import { Notice } from '@/components/ui/Notice';
import { useMapState } from '@/lib/map/hooks';
import { useGuidance } from '@/lib/navigation/useGuidance';
import { useUnits } from '@/lib/profile/hooks';

/** Shows the target and its distance on the Map while the Navigate sheet is closed. */
export function NavigationIndicator(): ReactNode {
  const openSheet = useModeOpener({ name: 'navigate' });
  const units = useUnits();
  const { target, guidance } = useGuidance();
  const isSheetOpen = useMapState(({ mode }) => mode?.name === 'navigate');
  if (!target || isSheetOpen) return null;

  const distance = guidance ? formatDistance(guidance.distanceM, units) : 'No GPS';
  return (
    <Notice
      tone="active"
      icon="navigate"
      message={`${target.name} · ${guidance?.hasArrived ? 'Arrived' : distance}`}
      onPress={openSheet}
    />
  );
}
