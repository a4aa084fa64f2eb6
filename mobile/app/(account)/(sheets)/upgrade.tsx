import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { UpgradeSheet } from '@/components/upgrade/UpgradeSheet';
import type { ProFeature } from '@sidehill/core/account';

export default function UpgradeRoute(): ReactNode {
  const { feature = 'general' } = useLocalSearchParams<{ feature?: ProFeature }>();
  return <UpgradeSheet feature={feature} />;
}
