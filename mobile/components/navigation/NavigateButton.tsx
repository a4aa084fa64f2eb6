import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useRequireLocation } from '@/lib/location/hooks';
import type { NavigationTarget } from '@/lib/navigation/navigationService';
import { useAccount } from '@/lib/services/hooks';

interface NavigateButtonProps extends Partial<Pick<ButtonProps, 'label' | 'variant'>> {
  target: NavigationTarget;
}

/** Starts navigating to `target` from a sheet on the Map. */
export function NavigateButton({
  target,
  label = 'Navigate',
  variant,
}: NavigateButtonProps): ReactNode {
  const { navigation } = useAccount();
  const requireLocation = useRequireLocation();
  return (
    <Button
      variant={variant}
      icon="navigate-outline"
      label={label}
      onPress={() => requireLocation(() => navigation.startNavigation(target))}
    />
  );
}
