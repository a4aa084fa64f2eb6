import { calculateBearingDeg } from '@sidehill/core/geodesy';
import { calculateDeviation, describeDeviation } from '@sidehill/core/navigation';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useHeading } from '@/lib/heading/useHeading';
import { useAccount } from '@/lib/services/hooks';

/** Shows the deviation from a locked bearing. It needs no current GPS fix. */
export function HeadingLockNotice(): ReactNode {
  const { target, lockedLine } = useStore(useAccount().navigation.store);
  const { trueDeg } = useHeading();
  if (!target || !lockedLine || trueDeg === null) return null;

  const bearingDeg = calculateBearingDeg(lockedLine.origin, lockedLine.destination);
  const deviation = calculateDeviation(bearingDeg, trueDeg);
  return (
    <Notice
      tone={deviation.isOffCourse ? 'warning' : 'info'}
      icon="lock-closed-outline"
      message={`Locked on ${target.name} · ${describeDeviation(deviation)}`}
    />
  );
}
