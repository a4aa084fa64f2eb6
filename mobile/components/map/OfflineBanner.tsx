import { type ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/lib/network/useIsOnline';

export function OfflineBanner(): ReactNode {
  return !useIsOnline() && <Notice icon="cloud-offline-outline" message="You're offline" />;
}
