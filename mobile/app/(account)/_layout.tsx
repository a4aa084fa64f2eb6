import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DownloadKeepAwake } from '@/components/offline/DownloadKeepAwake';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { useServices } from '@/lib/services/hooks';
import { useColors } from '@/lib/theme/useTheme';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On iOS, a plain `transparentModal` would cover the toast that reports a failed save.
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactNode {
  const account = useStore(useServices().store, (state) => state.account);
  const colors = useColors();
  const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.screen } };

  if (!account) return null;
  return (
    <AccountProvider key={account.userId} account={account}>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : screenOptions
        }
      />
      <DownloadKeepAwake />
    </AccountProvider>
  );
}
