import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { openHuntWind } from '@/lib/huntWind/openHuntWind';
import { navigateToMap } from '@/lib/map/hooks';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';

export function HuntWindButton(): ReactNode {
  const account = useAccount();
  const requirePro = useRequirePro();

  function showHuntWind(): void {
    openHuntWind(account);
    navigateToMap();
  }

  return (
    <Button
      variant="text"
      icon="leaf-outline"
      label="HuntWind"
      onPress={() => requirePro('huntWind', showHuntWind)}
    />
  );
}
