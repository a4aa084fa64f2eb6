import { millisecondsInMinute } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useNowMs } from '@/lib/device/useNowMs';
import { useAccount } from '@/lib/services/hooks';
import { DeleteAccountButton } from './DeleteAccountButton';
import { PlanSection } from './PlanSection';
import { SettingsSections } from './SettingsSections';
import { SignOutButton } from './SignOutButton';
import { SyncSection } from './SyncSection';

export function AccountScreen(): ReactNode {
  const nowMs = useNowMs(millisecondsInMinute);
  useFocusEffect(useAccount().profile.refreshProfile);

  return (
    <Screen title="Account" isTab>
      <PlanSection nowMs={nowMs} />
      <SyncSection nowMs={nowMs} />
      <SettingsSections />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
}
