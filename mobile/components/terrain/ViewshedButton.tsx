import { calculatePathBounds, createCircleRing, type Position } from '@sidehill/core/geodesy';
import { VIEWSHED_RADIUS_M } from '@sidehill/core/viewshed';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';

export function ViewshedButton({ position }: { position: Position }): ReactNode {
  const { map } = useAccount();
  const requirePro = useRequirePro();

  function openViewshed(): void {
    map.setMode({ name: 'viewshed', position, posture: 'standing' });
    map.showBounds(calculatePathBounds(createCircleRing(position, VIEWSHED_RADIUS_M)));
  }

  return (
    <Button
      variant="outlined"
      icon="eye-outline"
      label="Viewshed"
      onPress={() => requirePro('viewshed', openViewshed)}
    />
  );
}
